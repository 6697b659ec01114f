use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{Session, codes, create_session};
use crate::{
    accounts::{Profile, find_or_create_account},
    error::ApiResult,
    http::extract::{ClientIp, Json},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(delete_session))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
}

/// Mail a six-digit sign-in code
#[utoipa::path(post, path = "/auth/code", security(()), responses((status = NO_CONTENT)))]
async fn request_code(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Json(request): Json<CodeRequest>,
) -> ApiResult<StatusCode> {
    codes::send_code(&state, &request.email.parse()?, &client_ip.to_network()).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct VerifyRequest {
    email: String,
    code: String,
}

#[derive(Serialize, ToSchema)]
struct VerifyResponse {
    token: String,
    profile: Profile,
}

/// Exchange a code for a session, creating the account on first sign-in
#[utoipa::path(post, path = "/auth/verify", security(()), responses((status = OK, body = VerifyResponse)))]
async fn verify_code(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Json(request): Json<VerifyRequest>,
) -> ApiResult<Json<VerifyResponse>> {
    let email = request.email.parse()?;
    codes::redeem_code(&state.pool, &email, &client_ip.to_network(), request.code).await?;
    let profile = find_or_create_account(&state.pool, &state.master_cipher, &email).await?;
    let token = create_session(&state.pool, profile.id).await?;
    Ok(Json(VerifyResponse { token, profile }))
}

/// Sign out on this device
#[utoipa::path(delete, path = "/auth/session", responses((status = NO_CONTENT)))]
async fn delete_session(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}
