use std::sync::Arc;

use axum::{
    Router,
    extract::{Path, State},
    http::StatusCode,
    routing::get,
};

use crate::mailer_fake::FakeMailer;

/// Routes that let end-to-end tests read what a user would find in their inbox.
pub fn build_router(mailer: Arc<FakeMailer>) -> Router {
    Router::new()
        .route("/dev/codes/{email}", get(get_latest_code))
        .with_state(mailer)
}

async fn get_latest_code(
    State(mailer): State<Arc<FakeMailer>>,
    Path(email): Path<String>,
) -> Result<String, StatusCode> {
    mailer.find_latest_code(&email).ok_or(StatusCode::NOT_FOUND)
}
