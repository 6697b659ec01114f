use axum::{
    extract::FromRequestParts,
    http::{HeaderMap, header::AUTHORIZATION, request::Parts},
};
use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use sqlx::{PgExecutor, PgPool};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use super::hashing;
use crate::{
    accounts::Profile,
    crypto::Cipher,
    error::{ApiError, ApiResult},
    state::AppState,
};

pub const SESSION_IDLE_TIMEOUT: Duration = Duration::days(90);
/// `last_used_at` is written at most this often, so that reads stay reads.
const RENEWAL_INTERVAL: Duration = Duration::HOUR;

/// The authenticated caller. A handler requires sign-in by taking this extractor.
pub struct Session {
    pub id: Uuid,
    pub profile: Profile,
    /// The account's revision when the request was authenticated.
    pub revision: i64,
    /// The id of `revision`. `None` before the account's first write.
    pub revision_id: Option<Uuid>,
    wrapped_key: Vec<u8>,
}

/// A `Session` whose account has an active premium plan.
pub struct PremiumSession(pub Session);

impl Session {
    pub async fn from_token(state: &AppState, token: &str) -> ApiResult<Self> {
        let (id, secret) = parse_token(token).ok_or(ApiError::Unauthorized)?;
        let Some(row) = state.session_loader.fetch_row(id).await? else {
            return Err(explain_missing_account(&state.pool, id, secret).await?);
        };

        let idle_duration = OffsetDateTime::now_utc() - row.last_used_at;
        if idle_duration > SESSION_IDLE_TIMEOUT || !hashing::verify_hash(secret, &row.secret_hash) {
            return Err(ApiError::Unauthorized);
        }
        if idle_duration > RENEWAL_INTERVAL {
            sqlx::query!("UPDATE sessions SET last_used_at = now() WHERE id = $1", id)
                .execute(&state.pool)
                .await?;
        }

        let profile = Profile {
            id: row.account_id,
            email: row.email,
            country: row.country,
            premium_tier: row.premium_tier,
            premium_until: row.premium_until,
            created_at: row.created_at,
        };
        Ok(Self {
            id,
            profile,
            revision: row.revision,
            revision_id: row.revision_id,
            wrapped_key: row.wrapped_key,
        })
    }

    /// Returns the cipher for the account's data at rest.
    pub fn unwrap_account_key(&self, state: &AppState) -> anyhow::Result<Cipher> {
        state
            .master_cipher
            .unwrap_key(&self.wrapped_key, self.profile.id)
    }
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = find_bearer_token(&parts.headers).ok_or(ApiError::Unauthorized)?;
        Self::from_token(state, token).await
    }
}

impl FromRequestParts<AppState> for PremiumSession {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = Session::from_request_parts(parts, state).await?;
        session.profile.require_premium()?;
        Ok(Self(session))
    }
}

/// Returns the bearer token, `<session id>.<secret>`.
pub async fn create_session(executor: impl PgExecutor<'_>, account_id: Uuid) -> ApiResult<String> {
    let id = Uuid::new_v4();
    let secret = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO sessions (id, account_id, secret_hash) VALUES ($1, $2, $3)",
        id,
        account_id,
        hashing::hash_session_secret(&secret)?,
    )
    .execute(executor)
    .await?;
    Ok(format!("{id}.{secret}"))
}

pub fn find_bearer_token(headers: &HeaderMap) -> Option<&str> {
    headers
        .get(AUTHORIZATION)?
        .to_str()
        .ok()?
        .strip_prefix("Bearer ")
}

fn parse_token(token: &str) -> Option<(Uuid, &str)> {
    let (id, secret) = token.split_once('.')?;
    Some((id.parse().ok()?, secret))
}

/// Distinguishes the session of a deleted account from an unknown session.
async fn explain_missing_account(pool: &PgPool, id: Uuid, secret: &str) -> sqlx::Result<ApiError> {
    let secret_hash = sqlx::query_scalar!(
        "SELECT secret_hash FROM sessions WHERE id = $1 AND account_id IS NULL",
        id
    )
    .fetch_optional(pool)
    .await?;
    Ok(match secret_hash {
        Some(hash) if hashing::verify_hash(secret, &hash) => ApiError::AccountDeleted,
        _ => ApiError::Unauthorized,
    })
}
