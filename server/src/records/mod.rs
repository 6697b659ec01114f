//! Users' records: one table for each type, written with last-write-wins and read by revision.

mod list;
mod registry;
mod routes;
mod scope;
mod stored_record;
mod sync;
pub mod types;
mod version;
mod writer;

use utoipa_axum::router::OpenApiRouter;

pub use list::RecordList;
pub use registry::{Record, RecordType};
pub use scope::AccountScope;
pub use stored_record::{StoredRecord, encode_rows};
pub use version::{RecordVersion, VersionedRecord};
pub use writer::RecordWriter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    routes::build_router().merge(sync::build_router())
}
