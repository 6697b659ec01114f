use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::reminder::ReminderKind;
use crate::{
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

/// The reminder choices that an account's phones share. They all derive the same `id`.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderSettings {
    pub id: Uuid,
    pub disabled_kinds: Vec<ReminderKind>,
    /// Days before an expiry or a last day to apply.
    pub lead_days: Vec<i32>,
    pub email_enabled: bool,
}

impl StoredRecord for ReminderSettings {
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO reminder_settings (account_id, id, disabled_kinds, lead_days, email_enabled)
             SELECT $1, id, disabled_kinds, lead_days, email_enabled
             FROM jsonb_populate_recordset(NULL::reminder_settings, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 disabled_kinds = excluded.disabled_kinds, lead_days = excluded.lead_days,
                 email_enabled = excluded.email_enabled",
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
            r#"SELECT id, disabled_kinds AS "disabled_kinds: _", lead_days, email_enabled
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM reminder_settings WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
