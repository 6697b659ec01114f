use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    attachments::enforce_storage_quota,
    error::{ApiError, ApiResult},
    records::{AccountScope, StoredRecord},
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
    #[serde(
        default = "OffsetDateTime::now_utc",
        with = "crate::records::timestamp"
    )]
    pub uploaded_at: OffsetDateTime,
}

impl StoredRecord for Attachment {
    async fn upsert_row(&self, scope: &mut AccountScope) -> ApiResult<()> {
        // The row lock excludes the collector.
        let result = sqlx::query!(
            "INSERT INTO attachments (
                 account_id, id, requirement_id, file_name, uploaded_at, storage_key, mime_type, size_bytes
             )
             SELECT account_id, $2, $3, $4, $5, storage_key, mime_type, size_bytes FROM uploads
             WHERE account_id = $1 AND storage_key = $6 AND digest IS NOT NULL FOR NO KEY UPDATE
             ON CONFLICT (account_id, id) DO UPDATE SET
                 requirement_id = $3, file_name = $4, uploaded_at = $5, storage_key = $6,
                 mime_type = excluded.mime_type, size_bytes = excluded.size_bytes",
            scope.account_id,
            self.id,
            self.requirement_id,
            self.file_name,
            self.uploaded_at,
            self.storage_key,
        )
        .execute(&mut *scope.transaction)
        .await?;

        if result.rows_affected() == 0 {
            return Err(ApiError::Unprocessable {
                code: "upload_not_found",
                message: format!(
                    "storageKey {} is no upload of this account",
                    self.storage_key
                ),
            });
        }
        Ok(())
    }

    async fn validate_rows(scope: &mut AccountScope) -> ApiResult<()> {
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
