use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const MAX_ACCOUNT_BYTES: u64 = 2 * 1024 * 1024 * 1024;
/// Allows a full restore on the day that a full account's files were deleted.
const MAX_UNREFERENCED_BYTES: u64 = 2 * MAX_ACCOUNT_BYTES;

/// Refuses if the account's attachments and `added_bytes` together exceed the quota.
pub async fn enforce_storage_quota(
    connection: &mut PgConnection,
    account_id: Uuid,
    added_bytes: u64,
) -> ApiResult<()> {
    let attached_bytes = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(size_bytes), 0)::bigint AS "sum!" FROM attachments WHERE account_id = $1"#,
        account_id,
    )
    .fetch_one(connection)
    .await?;
    let total_bytes = attached_bytes.unsigned_abs() + added_bytes;
    enforce_limit("storage_quota_exceeded", total_bytes, MAX_ACCOUNT_BYTES)
}

/// Bounds the uploads that the quota does not count, because no attachment refers to them.
pub async fn enforce_unreferenced_limit(
    connection: &mut PgConnection,
    account_id: Uuid,
    added_bytes: u64,
) -> ApiResult<()> {
    let unreferenced_bytes = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(size_bytes), 0)::bigint AS "sum!" FROM uploads
           WHERE account_id = $1 AND unreferenced_since IS NOT NULL"#,
        account_id,
    )
    .fetch_one(connection)
    .await?;
    let total_bytes = unreferenced_bytes.unsigned_abs() + added_bytes;
    enforce_limit(
        "daily_upload_limit_exceeded",
        total_bytes,
        MAX_UNREFERENCED_BYTES,
    )
}

pub fn enforce_limit(code: &'static str, size_bytes: u64, limit: u64) -> ApiResult<()> {
    if size_bytes > limit {
        return Err(ApiError::LimitExceeded {
            code,
            parameter: "size_bytes",
            value: size_bytes,
            limit,
        });
    }
    Ok(())
}
