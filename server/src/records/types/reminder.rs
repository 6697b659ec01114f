use serde::{Deserialize, Serialize};
use time::{Date, OffsetDateTime};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    records::{AccountScope, StoredRecord},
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
    #[serde(with = "crate::records::timestamp")]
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
    async fn upsert_row(&self, scope: &mut AccountScope) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO reminders (
                 account_id, id, kind, fire_at, fire_date, topic, title, body,
                 event_date, person_id, target_id, read, sent
             )
             VALUES (
                 $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12,
                 EXISTS (SELECT FROM reminder_deliveries WHERE account_id = $1 AND reminder_id = $2)
             )
             ON CONFLICT (account_id, id) DO UPDATE SET
                 kind = $3, fire_at = $4, fire_date = $5, topic = $6, title = $7, body = $8,
                 event_date = $9, person_id = $10, target_id = $11, read = $12",
            scope.account_id,
            self.id,
            self.kind as _,
            self.fire_at,
            self.fire_date.unwrap_or(self.fire_at.date()) as _,
            self.topic,
            self.title,
            self.body,
            self.event_date as _,
            self.person_id as _,
            self.target_id,
            self.read,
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
