use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "badge_kind", rename_all = "snake_case")]
pub enum BadgeKind {
    FirstDoc,
    StepComplete,
    #[serde(rename = "ready_100")]
    #[sqlx(rename = "ready_100")]
    Ready100,
}

/// A milestone. Its id is derived from what was achieved, so it is awarded once.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Badge {
    pub id: Uuid,
    pub kind: BadgeKind,
    #[serde(with = "time::serde::rfc3339")]
    pub earned_at: OffsetDateTime,
}

impl StoredRecord for Badge {
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO badges (account_id, id, kind, earned_at)
             SELECT $1, id, kind, earned_at
             FROM jsonb_populate_recordset(NULL::badges, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 kind = excluded.kind, earned_at = excluded.earned_at",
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
            r#"SELECT id, kind AS "kind: _", earned_at
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM badges WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
