use anyhow::anyhow;
use axum::extract::State;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::VerifiedPurchase;
use crate::{
    accounts::{Profile, fetch_profile},
    auth::Session,
    error::{ApiError, ApiResult},
    http::extract::Json,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(record_purchase))
}

#[derive(Deserialize, ToSchema)]
struct PurchaseRequest {
    /// Proof of a new or restored purchase, from the app store.
    receipt: String,
}

/// Verify a store receipt and apply its plan
#[utoipa::path(post, path = "/purchases", responses((status = OK, body = Profile)))]
async fn record_purchase(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<PurchaseRequest>,
) -> ApiResult<Json<Profile>> {
    let account_id = session.profile.id;
    let purchase = verify_receipt(&state, &request.receipt).await?;
    claim_transaction(&state.pool, account_id, &purchase.transaction_id).await?;
    extend_plan(&state.pool, account_id, &purchase).await?;
    Ok(Json(fetch_profile(&state.pool, account_id).await?))
}

async fn verify_receipt(state: &AppState, receipt: &str) -> ApiResult<VerifiedPurchase> {
    let result = match &state.purchase_verifier {
        Some(verifier) => verifier.verify_receipt(receipt).await,
        None => Err(anyhow!("the server has no PurchaseVerifier")),
    };
    result
        .map_err(|cause| ApiError::Unavailable {
            code: "purchases_unavailable",
            cause,
        })?
        .ok_or_else(|| ApiError::Unprocessable {
            code: "invalid_receipt",
            message: "the store rejected receipt".to_owned(),
        })
}

/// Binds a store transaction to one account, so that a shared receipt unlocks no other.
async fn claim_transaction(pool: &PgPool, account_id: Uuid, transaction_id: &str) -> ApiResult<()> {
    let owner_id = sqlx::query_scalar!(
        "INSERT INTO purchases (transaction_id, account_id) VALUES ($1, $2)
         ON CONFLICT (transaction_id) DO UPDATE SET account_id = purchases.account_id
         RETURNING account_id",
        transaction_id,
        account_id,
    )
    .fetch_one(pool)
    .await?;
    if owner_id != account_id {
        return Err(ApiError::Conflict {
            code: "purchase_in_use",
            message: "receipt belongs to another account".to_owned(),
        });
    }
    Ok(())
}

/// Applies the purchase unless the current plan lasts longer.
async fn extend_plan(
    pool: &PgPool,
    account_id: Uuid,
    purchase: &VerifiedPurchase,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE accounts SET premium_tier = $2, premium_until = $3
         WHERE id = $1 AND premium_tier <> 'lifetime' AND (premium_until > $3) IS NOT TRUE",
        account_id,
        purchase.tier as _,
        purchase.premium_until,
    )
    .execute(pool)
    .await?;
    Ok(())
}
