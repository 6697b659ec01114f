use time::{Duration, OffsetDateTime};

use super::{AccountScope, RecordVersion, VersionedRecord};
use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    state::AppState,
};

const MAX_RECORDS_PER_ACCOUNT: u64 = 50_000;
const MAX_CLOCK_SKEW: Duration = Duration::minutes(5);

/// One write transaction. It holds the account's row lock, so writes commit in revision order.
pub struct RecordWriter {
    pub scope: AccountScope,
    revision: i64,
    has_created_record: bool,
}

impl RecordWriter {
    pub async fn begin(state: &AppState, session: &Session) -> ApiResult<Self> {
        let mut scope = AccountScope::new(state.pool.begin().await?, state, session)?;
        let revision = sqlx::query_scalar!(
            "UPDATE accounts SET revision = revision + 1 WHERE id = $1 RETURNING revision",
            scope.account_id,
        )
        .fetch_optional(&mut *scope.transaction)
        .await?
        .ok_or(ApiError::AccountDeleted)?;
        Ok(Self {
            scope,
            revision,
            has_created_record: false,
        })
    }

    /// Writes the record unless its stored version or tombstone is at least as recent.
    pub async fn put_record(&mut self, versioned: &VersionedRecord) -> ApiResult<()> {
        let VersionedRecord { record, updated_at } = versioned;
        validate_updated_at(*updated_at)?;
        // The subquery in RETURNING sees the table as it was before this statement.
        let accepted_version = sqlx::query!(
            r#"INSERT INTO record_versions AS versions (account_id, record_type, id, revision, updated_at)
               VALUES ($1, $2, $3, $4, $5)
               ON CONFLICT (account_id, record_type, id) DO UPDATE
               SET revision = $4, updated_at = $5, deleted = false WHERE versions.updated_at < $5
               RETURNING NOT EXISTS (
                   SELECT FROM record_versions
                   WHERE account_id = $1 AND record_type = $2 AND id = $3 AND NOT deleted
               ) AS "is_created!""#,
            self.scope.account_id,
            record.record_type() as _,
            record.id(),
            self.revision,
            updated_at,
        )
        .fetch_optional(&mut *self.scope.transaction)
        .await?;

        if let Some(version) = accepted_version {
            self.has_created_record |= version.is_created;
            record.upsert_row(&mut self.scope).await?;
        }
        Ok(())
    }

    /// Deletes the record and its children unless its stored version is at least as recent.
    pub async fn delete_record(&mut self, tombstone: &RecordVersion) -> ApiResult<()> {
        validate_updated_at(tombstone.updated_at)?;
        let result = sqlx::query!(
            "INSERT INTO record_versions AS versions (account_id, record_type, id, revision, updated_at, deleted)
             VALUES ($1, $2, $3, $4, $5, true)
             ON CONFLICT (account_id, record_type, id) DO UPDATE
             SET revision = $4, updated_at = $5, deleted = true WHERE versions.updated_at < $5",
            self.scope.account_id,
            tombstone.record_type as _,
            tombstone.id,
            self.revision,
            tombstone.updated_at,
        )
        .execute(&mut *self.scope.transaction)
        .await?;

        if result.rows_affected() > 0 {
            // The `tombstone` triggers mark the children's versions as deleted.
            tombstone
                .record_type
                .delete_row(&mut self.scope, tombstone.id)
                .await?;
        }
        Ok(())
    }

    /// Returns the account's new revision.
    pub async fn commit(mut self) -> ApiResult<i64> {
        if self.has_created_record {
            self.enforce_record_limit().await?;
        }
        self.scope.transaction.commit().await?;
        Ok(self.revision)
    }

    async fn enforce_record_limit(&mut self) -> ApiResult<()> {
        let record_count = sqlx::query_scalar!(
            r#"SELECT count(*) AS "count!" FROM record_versions WHERE account_id = $1 AND NOT deleted"#,
            self.scope.account_id,
        )
        .fetch_one(&mut *self.scope.transaction)
        .await?
        .unsigned_abs();
        validate_record_count(record_count)
    }
}

pub fn validate_record_count(record_count: u64) -> ApiResult<()> {
    if record_count > MAX_RECORDS_PER_ACCOUNT {
        return Err(ApiError::LimitExceeded {
            code: "record_limit_exceeded",
            parameter: "record_count",
            value: record_count,
            limit: MAX_RECORDS_PER_ACCOUNT,
        });
    }
    Ok(())
}

fn validate_updated_at(updated_at: OffsetDateTime) -> ApiResult<()> {
    if updated_at < OffsetDateTime::UNIX_EPOCH {
        return Err(ApiError::invalid_field(
            "updatedAt",
            "must be in 1970 or later",
        ));
    }
    if updated_at > OffsetDateTime::now_utc() + MAX_CLOCK_SKEW {
        return Err(ApiError::Unprocessable {
            code: "clock_skew",
            message: format!("updatedAt is more than {MAX_CLOCK_SKEW} ahead of the server"),
        });
    }
    Ok(())
}
