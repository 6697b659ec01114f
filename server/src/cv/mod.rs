//! CV Studio: text extraction, matching against an advert, tailored drafts and their fact check.

pub mod analysis;
mod draft;
pub mod extraction;
mod facts;
mod header;
mod lines;
pub mod matcher;
mod names;
pub mod provider;
mod quotes;
mod routes;
mod tailor;

pub use routes::build_router;

/// Applies to a CV, an advert and a draft.
const MAX_TEXT_CHARACTERS: usize = 50_000;
