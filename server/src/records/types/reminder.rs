use serde::{Deserialize, Serialize};
use time::{Date, OffsetDateTime};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "reminder_kind", rename_all = "snake_case")]
pub enum ReminderKind {
    Expiry,
    Eligibility,
    Deadline,
    StepDue,
    Absence,
    DependantExpiry,
}

/// A message that a phone planned, and that the server sends once at `fireAt`.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    pub id: Uuid,
    pub kind: ReminderKind,
    /// 09:00 on `fireDate`, in the time zone of the phone that wrote the record last.
    #[serde(with = "time::serde::rfc3339")]
    pub fire_at: OffsetDateTime,
    /// The local day on which every phone notifies. Defaults to the date of `fireAt`.
    pub fire_date: Option<Date>,
    /// Shared by all reminders about one subject, whatever its date.
    #[serde(default)]
    pub topic: String,
    #[serde(default)]
    pub title: String,
    #[serde(default)]
    pub body: String,
    /// The date that the reminder warns of.
    pub event_date: Option<Date>,
    pub person_id: Option<String>,
    /// The id of the step, or the name of the stage, that a tap opens.
    pub target_id: Option<String>,
    #[serde(default)]
    pub read: bool,
    /// Set by the server, which ignores the client's value.
    #[serde(default)]
    pub sent: bool,
}

impl StoredRecord for Reminder {
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        // The default is read from the text of `fire_at`, because a `timestamptz` loses its offset.
        sqlx::query!(
            "INSERT INTO reminders (
                 account_id, id, kind, fire_at, fire_date, topic, title, body, event_date, person_id,
                 target_id, read, sent
             )
             SELECT $1, id, kind, fire_at, COALESCE(fire_date, default_fire_date), topic, title, body,
                 event_date, person_id, target_id, read,
                 EXISTS (SELECT FROM reminder_deliveries WHERE account_id = $1 AND reminder_id = id)
             FROM jsonb_array_elements($2), jsonb_populate_record(NULL::reminders, value),
                 CAST(left(value->>'fire_at', 10) AS date) AS default_fire_date
             ON CONFLICT (account_id, id) DO UPDATE SET
                 kind = excluded.kind, fire_at = excluded.fire_at, fire_date = excluded.fire_date,
                 topic = excluded.topic, title = excluded.title, body = excluded.body,
                 event_date = excluded.event_date, person_id = excluded.person_id,
                 target_id = excluded.target_id, read = excluded.read",
            scope.account_id,
            encode_rows(records)? as _,
        )
        .execute(&mut *scope.transaction)
        .await?;
        Ok(())
    }

    async fn fetch_rows(scope: &mut AccountScope, ids: &[Uuid]) -> ApiResult<Vec<Self>> {
        let rows = sqlx::query_as!(
            Self,
            r#"SELECT id, kind AS "kind: _", fire_at, fire_date AS "fire_date?", topic, title, body,
                      event_date, person_id, target_id, read, sent
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM reminders WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
