//! HTTP plumbing shared by every feature.

mod drain;
pub mod extract;
mod openapi;
mod router;
mod server;

pub use router::{build_openapi, build_router};
pub use server::serve_router;
