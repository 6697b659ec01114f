//! Deletes the uploads that no attachment refers to.

use time::Duration;
use uuid::Uuid;

use crate::{state::AppState, storage::StoredFile};

const UNREFERENCED_UPLOAD_LIFETIME: Duration = Duration::hours(24);

pub async fn collect_unreferenced_uploads(state: AppState) -> anyhow::Result<()> {
    // A claimed upload is incomplete again, so no attachment can refer to a half-deleted file.
    while let Some(upload) = sqlx::query!(
        "UPDATE uploads SET digest = NULL, mime_type = NULL, size_bytes = NULL, unreferenced_since = now()
         WHERE (account_id, storage_key) = (
             SELECT account_id, storage_key FROM uploads WHERE unreferenced_since < now() - $1::interval
             LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         RETURNING account_id, storage_key",
        UNREFERENCED_UPLOAD_LIFETIME as _,
    )
    .fetch_optional(&state.pool)
    .await?
    {
        delete_upload(&state, upload.account_id, upload.storage_key).await?;
    }
    Ok(())
}

/// Does nothing if the upload is complete. Its row is missing if the account was deleted meanwhile.
pub async fn delete_incomplete_upload(state: &AppState, file: &StoredFile) -> anyhow::Result<()> {
    let digest = sqlx::query_scalar!(
        "SELECT digest FROM uploads WHERE account_id = $1 AND storage_key = $2 FOR SHARE",
        file.account_id,
        file.storage_key,
    )
    .fetch_optional(&state.pool)
    .await?;
    if digest.flatten().is_none() {
        delete_upload(state, file.account_id, file.storage_key).await?;
    }
    Ok(())
}

async fn delete_upload(
    state: &AppState,
    account_id: Uuid,
    storage_key: Uuid,
) -> anyhow::Result<()> {
    state.storage.delete_file(account_id, storage_key).await?;
    sqlx::query!(
        "DELETE FROM uploads WHERE account_id = $1 AND storage_key = $2",
        account_id,
        storage_key,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
