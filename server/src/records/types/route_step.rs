use serde::{Deserialize, Serialize};
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    records::{AccountScope, StoredRecord},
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
    async fn upsert_row(&self, scope: &mut AccountScope) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO route_steps (
                 account_id, id, application_id, title, due_date, status
             )
             VALUES ($1, $2, $3, $4, $5, $6)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 application_id = $3, title = $4, due_date = $5, status = $6",
            scope.account_id,
            self.id,
            self.application_id,
            self.title,
            self.due_date as _,
            self.status as _,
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
