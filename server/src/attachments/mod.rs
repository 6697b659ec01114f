//! Uploading and downloading files.
//!
//! An upload changes no record. It returns a storage key, which an attachment record then refers
//! to. A restore relies on this to send its files before it replaces any data.

mod collector;
mod download;
mod quota;
mod receiver;
mod upload;
mod upload_rows;

pub use collector::collect_unreferenced_uploads;
pub use quota::enforce_storage_quota;
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    upload::build_router().merge(download::build_router())
}
