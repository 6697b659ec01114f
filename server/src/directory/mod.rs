//! Searchable public listings: jobs, solicitors and the register of licensed sponsors.

mod jobs;
mod search;
mod solicitors;
mod sponsor_query;
mod sponsors;

use utoipa_axum::router::OpenApiRouter;

pub use sponsors::SponsorLicence;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    jobs::build_router()
        .merge(solicitors::build_router())
        .merge(sponsors::build_router())
}
