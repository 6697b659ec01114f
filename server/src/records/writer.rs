use std::collections::BTreeMap;

use sqlx::{Connection, PgPool};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use super::{AccountScope, Record, RecordType, RecordVersion, VersionedRecord};
use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    live::{LiveEvent, publish_event},
    state::AppState,
};

pub const MAX_RECORDS_PER_ACCOUNT: u64 = 50_000;
const MAX_CLOCK_SKEW: Duration = Duration::minutes(5);

/// One write transaction. It holds the account's row lock, so writes commit in revision order.
pub struct RecordWriter {
    pub scope: AccountScope,
    pool: PgPool,
    revision: i64,
    may_exceed_record_limit: bool,
}

impl RecordWriter {
    /// The transaction must create at most `record_count` records.
    pub async fn begin(
        state: &AppState,
        session: &Session,
        record_count: usize,
    ) -> ApiResult<Self> {
        let transaction = state
            .pool
            .begin_with("BEGIN; SET LOCAL stayward.notifies_after_commit = on")
            .await?;
        let mut scope = AccountScope::new(transaction, state, session)?;
        let account = sqlx::query!(
            "UPDATE accounts SET revision = revision + 1, record_allowance = record_allowance - $2
             WHERE id = $1 RETURNING revision, record_allowance",
            scope.account_id,
            record_count as i64,
        )
        .fetch_optional(&mut *scope.transaction)
        .await?
        .ok_or(ApiError::AccountDeleted)?;
        Ok(Self {
            scope,
            pool: state.pool.clone(),
            revision: account.revision,
            may_exceed_record_limit: account.record_allowance < 0,
        })
    }

    /// Writes each record unless its stored version or tombstone is at least as recent.
    pub async fn put_records(&mut self, records: &[VersionedRecord]) -> ApiResult<()> {
        let versions: Vec<_> = records
            .iter()
            .map(|versioned| RecordVersion {
                record_type: versioned.record.record_type(),
                id: versioned.record.id(),
                updated_at: versioned.updated_at,
            })
            .collect();
        let stored_indexes = self.upsert_versions(&versions, false).await?;
        let newer_records: Vec<_> = stored_indexes
            .into_iter()
            .map(|index| &records[index].record)
            .collect();
        Record::upsert_rows(&mut self.scope, &newer_records).await
    }

    /// Deletes each record and its children unless its stored version is at least as recent.
    pub async fn delete_records(&mut self, tombstones: &[RecordVersion]) -> ApiResult<()> {
        for index in self.upsert_versions(tombstones, true).await? {
            let RecordVersion {
                record_type, id, ..
            } = tombstones[index];
            // The `tombstone` triggers mark the children's versions as deleted.
            record_type.delete_row(&mut self.scope, id).await?;
        }
        Ok(())
    }

    /// Returns the account's new revision.
    pub async fn commit(mut self) -> ApiResult<i64> {
        if self.may_exceed_record_limit {
            self.enforce_record_limit().await?;
        }
        // A pooled connection would keep a buffer as large as its largest statement.
        self.scope.transaction.shrink_buffers();
        self.scope.transaction.commit().await?;
        // Transactions that notify commit one at a time, each with its own disk flush. If this step
        // fails, the client repeats its request, which notifies again.
        let event = LiveEvent::Changed {
            revision: self.revision,
        };
        publish_event(&self.pool, self.scope.account_id, event).await?;
        Ok(self.revision)
    }

    /// Returns the indexes of the `versions` that were stored, in ascending order.
    async fn upsert_versions(
        &mut self,
        versions: &[RecordVersion],
        deleted: bool,
    ) -> ApiResult<Vec<usize>> {
        if versions.is_empty() {
            return Ok(Vec::new());
        }
        for version in versions {
            validate_updated_at(version.updated_at)?;
        }
        let latest_indexes = find_latest_indexes(versions);
        let (record_types, ids, edit_times): (Vec<_>, Vec<_>, Vec<_>) = latest_indexes
            .iter()
            .map(|(&(record_type, id), &index)| (record_type, id, versions[index].updated_at))
            .collect();
        let stored_rows = sqlx::query!(
            r#"INSERT INTO record_versions AS versions (account_id, revision, deleted, record_type, id, updated_at)
               SELECT $1, $2, $3, * FROM unnest($4::text[], $5::uuid[], $6::timestamptz[])
               ON CONFLICT (account_id, record_type, id) DO UPDATE
               SET revision = $2, deleted = $3, updated_at = excluded.updated_at
               WHERE versions.updated_at < excluded.updated_at
               RETURNING record_type AS "record_type: RecordType", id"#,
            self.scope.account_id,
            self.revision,
            deleted,
            record_types as _,
            &ids,
            &edit_times,
        )
        .fetch_all(&mut *self.scope.transaction)
        .await?;

        let mut stored_indexes: Vec<_> = stored_rows
            .iter()
            .map(|row| latest_indexes[&(row.record_type, row.id)])
            .collect();
        stored_indexes.sort_unstable();
        Ok(stored_indexes)
    }

    /// Counting reads every record of the account, so `record_allowance` postpones the next count.
    async fn enforce_record_limit(&mut self) -> ApiResult<()> {
        let record_count = sqlx::query_scalar!(
            r#"UPDATE accounts SET record_allowance = $2 - stored.count
               FROM (SELECT count(*) FROM record_versions WHERE account_id = $1 AND NOT deleted) AS stored
               WHERE id = $1 RETURNING stored.count AS "count!""#,
            self.scope.account_id,
            MAX_RECORDS_PER_ACCOUNT as i64,
        )
        .fetch_one(&mut *self.scope.transaction)
        .await?
        .unsigned_abs();
        validate_record_count(record_count)
    }
}

/// Maps each record to the index of its latest version. The first of equally recent versions wins.
fn find_latest_indexes(versions: &[RecordVersion]) -> BTreeMap<(RecordType, Uuid), usize> {
    let mut latest_indexes = BTreeMap::new();
    for (index, version) in versions.iter().enumerate() {
        let latest_index = latest_indexes
            .entry((version.record_type, version.id))
            .or_insert(index);
        if version.updated_at > versions[*latest_index].updated_at {
            *latest_index = index;
        }
    }
    latest_indexes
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
