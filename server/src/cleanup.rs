//! Deletes rows that no request can use any more.

use sqlx::PgPool;
use time::Duration;

use crate::{
    auth::{CODE_LIFETIME, SESSION_IDLE_TIMEOUT},
    state::AppState,
};

/// How long the sessions of a deleted account answer `account_deleted`.
const DELETED_SESSION_LIFETIME: Duration = Duration::days(30);

pub async fn delete_expired_rows(state: AppState) -> anyhow::Result<()> {
    delete_expired_codes(&state.pool).await?;
    delete_expired_rate_limits(&state.pool).await?;
    delete_expired_sessions(&state.pool).await?;
    delete_expired_revisions(&state.pool).await?;
    Ok(())
}

async fn delete_expired_codes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email IN (
             SELECT email FROM sign_in_codes WHERE sent_at < now() - $1::interval FOR UPDATE SKIP LOCKED
         )",
        CODE_LIFETIME as _,
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn delete_expired_rate_limits(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limits WHERE (name, subject) IN (
             SELECT name, subject FROM rate_limits WHERE expires_at < now() FOR UPDATE SKIP LOCKED
         )",
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn delete_expired_sessions(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE id IN (
             SELECT id FROM sessions
             WHERE last_used_at < now() - CASE WHEN account_id IS NULL THEN $1::interval ELSE $2::interval END
             FOR UPDATE SKIP LOCKED
         )",
        DELETED_SESSION_LIFETIME as _,
        SESSION_IDLE_TIMEOUT as _,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Keeps each account's current revision. A device whose cursor is deleted downloads its records again.
async fn delete_expired_revisions(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM account_revisions WHERE (account_id, revision) IN (
             SELECT account_id, revisions.revision
             FROM account_revisions AS revisions JOIN accounts ON accounts.id = account_id
             WHERE revisions.created_at < now() - $1::interval AND revisions.revision < accounts.revision
             FOR UPDATE OF revisions SKIP LOCKED
         )",
        SESSION_IDLE_TIMEOUT as _,
    )
    .execute(pool)
    .await?;
    Ok(())
}
