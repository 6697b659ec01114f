use axum::extract::State;
use serde::Serialize;
use sqlx::Connection;
use time::OffsetDateTime;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{error::ApiResult, http::extract::Json, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Health {
    version: &'static str,
    /// Lets the client correct its clock.
    #[serde(with = "time::serde::rfc3339")]
    server_time: OffsetDateTime,
}

/// Check that the server can reach its database
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
        server_time: OffsetDateTime::now_utc(),
    }))
}
