//! The SQL that takes an upload from incomplete to complete.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::receiver::ReceivedFile;
use crate::{
    error::{ApiError, ApiResult},
    storage::StoredFile,
};

pub async fn insert_incomplete(
    pool: &PgPool,
    account_id: Uuid,
    storage_key: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO uploads (account_id, storage_key) VALUES ($1, $2)",
        account_id,
        storage_key,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Serializes the account's uploads and record writes until the transaction ends.
pub async fn lock_account(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
        account_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::AccountDeleted)?;
    Ok(())
}

/// Returns the key of the account's upload with the same content, and postpones its collection.
pub async fn renew_duplicate(
    connection: &mut PgConnection,
    account_id: Uuid,
    file: &ReceivedFile,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE uploads SET unreferenced_since = CASE WHEN unreferenced_since IS NOT NULL THEN now() END
         WHERE account_id = $1 AND digest = $2 RETURNING storage_key",
        account_id,
        file.digest,
    )
    .fetch_optional(connection)
    .await
}

pub async fn mark_complete(
    connection: &mut PgConnection,
    target: &StoredFile,
    file: &ReceivedFile,
) -> sqlx::Result<()> {
    // fetch_one fails if the row was collected while the body was arriving.
    sqlx::query!(
        "UPDATE uploads SET digest = $3, mime_type = $4, size_bytes = $5, unreferenced_since = now()
         WHERE account_id = $1 AND storage_key = $2 RETURNING storage_key",
        target.account_id,
        target.storage_key,
        file.digest,
        file.mime_type,
        file.size_bytes.cast_signed(),
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}
