use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    attachments::enforce_storage_quota,
    error::{ApiError, ApiResult},
    records::{AccountScope, StoredRecord, encode_rows},
};

/// A file that is evidence for a requirement.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    pub id: Uuid,
    /// May name a deleted requirement, which never deletes its attachments.
    pub requirement_id: Uuid,
    pub file_name: String,
    /// A key that `POST /attachments` returned to this account.
    pub storage_key: Uuid,
    #[serde(default)]
    #[schema(read_only)]
    pub mime_type: String,
    #[serde(default)]
    #[schema(read_only)]
    pub size_bytes: i64,
    #[serde(default = "OffsetDateTime::now_utc", with = "time::serde::rfc3339")]
    pub uploaded_at: OffsetDateTime,
}

impl StoredRecord for Attachment {
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        // The row lock excludes the collector.
        let stored_keys = sqlx::query_scalar!(
            "INSERT INTO attachments (
                 account_id, id, requirement_id, file_name, uploaded_at, storage_key, mime_type, size_bytes
             )
             SELECT $1, id, requirement_id, file_name, uploaded_at, storage_key, uploads.mime_type,
                 uploads.size_bytes
             FROM jsonb_populate_recordset(NULL::attachments, $2) JOIN uploads USING (storage_key)
             WHERE uploads.account_id = $1 AND digest IS NOT NULL FOR NO KEY UPDATE OF uploads
             ON CONFLICT (account_id, id) DO UPDATE SET
                 requirement_id = excluded.requirement_id, file_name = excluded.file_name,
                 uploaded_at = excluded.uploaded_at, storage_key = excluded.storage_key,
                 mime_type = excluded.mime_type, size_bytes = excluded.size_bytes
             RETURNING storage_key",
            scope.account_id,
            encode_rows(records)? as _,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;

        reject_missing_upload(records, &HashSet::from_iter(stored_keys))?;
        enforce_storage_quota(&mut scope.transaction, scope.account_id, 0).await
    }

    async fn fetch_rows(scope: &mut AccountScope, ids: &[Uuid]) -> ApiResult<Vec<Self>> {
        let rows = sqlx::query_as!(
            Self,
            "SELECT id, requirement_id, file_name, storage_key, mime_type, size_bytes, uploaded_at
             FROM unnest($2::uuid[]) AS record_id,
                 LATERAL (SELECT * FROM attachments WHERE account_id = $1 AND id = record_id LIMIT 1) AS record",
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}

fn reject_missing_upload(records: &[&Attachment], stored_keys: &HashSet<Uuid>) -> ApiResult<()> {
    for Attachment { storage_key, .. } in records {
        if !stored_keys.contains(storage_key) {
            return Err(ApiError::Unprocessable {
                code: "upload_not_found",
                message: format!("storageKey {storage_key} is no upload of this account"),
            });
        }
    }
    Ok(())
}
