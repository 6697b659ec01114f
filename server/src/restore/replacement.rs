use std::collections::BTreeSet;

use time::OffsetDateTime;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    records::{AccountScope, Record, RecordType},
};

/// `scope` must belong to a `RecordWriter`, which locks the account and advances its revision.
pub async fn replace_records(scope: &mut AccountScope, records: &[Record]) -> ApiResult<()> {
    // Phones compare edit times in whole milliseconds.
    let restored_at = OffsetDateTime::now_utc().truncate_to_millisecond();
    suppress_past_reminders(scope, records, restored_at).await?;
    delete_all_records(scope, restored_at).await?;

    insert_versions(scope, records, restored_at).await?;
    Record::upsert_rows(scope, &Vec::from_iter(records)).await
}

/// Records a delivery for each past reminder that the account lacks, so that it is not sent late.
async fn suppress_past_reminders(
    scope: &mut AccountScope,
    records: &[Record],
    restored_at: OffsetDateTime,
) -> ApiResult<()> {
    let reminder_ids: Vec<Uuid> = records
        .iter()
        .filter(|record| matches!(record, Record::Reminder(reminder) if reminder.fire_at <= restored_at))
        .map(Record::id)
        .collect();
    sqlx::query!(
        "INSERT INTO reminder_deliveries (account_id, reminder_id)
         SELECT $1::uuid, unnest($2::uuid[]) EXCEPT SELECT account_id, id FROM reminders WHERE account_id = $1
         ON CONFLICT DO NOTHING",
        scope.account_id,
        &reminder_ids,
    )
    .execute(&mut *scope.transaction)
    .await?;
    Ok(())
}

/// Leaves each record a tombstone that is later than its last edit, even one stamped in the future.
async fn delete_all_records(
    scope: &mut AccountScope,
    restored_at: OffsetDateTime,
) -> ApiResult<()> {
    let record_types = sqlx::query_scalar!(
        r#"UPDATE record_versions
           SET revision = (SELECT revision FROM accounts WHERE id = $1),
               updated_at = greatest($2, updated_at + interval '1 millisecond')
           WHERE account_id = $1
           RETURNING record_type AS "record_type: RecordType""#,
        scope.account_id,
        restored_at,
    )
    .fetch_all(&mut *scope.transaction)
    .await?;

    for record_type in BTreeSet::from_iter(record_types).into_iter().rev() {
        record_type.delete_all_rows(scope).await?;
    }
    Ok(())
}

/// A record that has a tombstone takes over that tombstone's edit time.
async fn insert_versions(
    scope: &mut AccountScope,
    records: &[Record],
    restored_at: OffsetDateTime,
) -> ApiResult<()> {
    let record_types: Vec<RecordType> = records.iter().map(Record::record_type).collect();
    let ids: Vec<Uuid> = records.iter().map(Record::id).collect();
    sqlx::query!(
        "INSERT INTO record_versions (account_id, record_type, id, revision, updated_at)
         SELECT $1, restored.record_type, restored.id, (SELECT revision FROM accounts WHERE id = $1), $4
         FROM unnest($2::text[], $3::uuid[]) AS restored (record_type, id)
         ON CONFLICT (account_id, record_type, id) DO UPDATE SET deleted = false",
        scope.account_id,
        record_types as _,
        &ids,
        restored_at,
    )
    .execute(&mut *scope.transaction)
    .await?;
    Ok(())
}
