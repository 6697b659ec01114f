use std::sync::Arc;

use axum::{
    Router,
    extract::{Path, State},
    http::StatusCode,
    routing::get,
};
use sqlx::PgPool;

use crate::mailer_fake::FakeMailer;

/// Routes that let tests and the demo script read a user's inbox and see whether an account exists.
pub fn build_router(mailer: Arc<FakeMailer>, pool: PgPool) -> Router {
    Router::new()
        .route("/dev/codes/{email}", get(get_latest_code))
        .with_state(mailer)
        .route("/dev/accounts/{email}", get(check_account_exists))
        .with_state(pool)
}

async fn get_latest_code(
    State(mailer): State<Arc<FakeMailer>>,
    Path(email): Path<String>,
) -> Result<String, StatusCode> {
    mailer.find_latest_code(&email).ok_or(StatusCode::NOT_FOUND)
}

async fn check_account_exists(State(pool): State<PgPool>, Path(email): Path<String>) -> StatusCode {
    let exists = sqlx::query_scalar("SELECT EXISTS (SELECT FROM accounts WHERE email = $1)")
        .bind(email)
        .fetch_one(&pool)
        .await;
    match exists {
        Ok(true) => StatusCode::NO_CONTENT,
        Ok(false) => StatusCode::NOT_FOUND,
        Err(_) => StatusCode::SERVICE_UNAVAILABLE,
    }
}
