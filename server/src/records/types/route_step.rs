use serde::{Deserialize, Serialize};
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "step_status", rename_all = "snake_case")]
pub enum StepStatus {
    Locked,
    Upcoming,
    Current,
    Done,
}

/// A dated step of an application's roadmap.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteStep {
    pub id: Uuid,
    pub application_id: Uuid,
    pub title: String,
    pub due_date: Date,
    pub status: StepStatus,
}

impl StoredRecord for RouteStep {
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO route_steps (account_id, id, application_id, title, due_date, status)
             SELECT $1, id, application_id, title, due_date, status
             FROM jsonb_populate_recordset(NULL::route_steps, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 application_id = excluded.application_id, title = excluded.title,
                 due_date = excluded.due_date, status = excluded.status",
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
            r#"SELECT id, application_id, title, due_date, status AS "status: _"
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM route_steps WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
