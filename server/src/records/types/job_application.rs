use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "job_application_state", rename_all = "snake_case")]
pub enum JobApplicationState {
    Saved,
    Applied,
    Interview,
    Offer,
    Rejected,
}

/// A tracked job. It holds its own copy of the advert's details.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobApplication {
    pub id: Uuid,
    /// Null for a job found elsewhere.
    pub job_id: Option<Uuid>,
    pub state: JobApplicationState,
    #[serde(default)]
    pub title: String,
    #[serde(default)]
    pub employer: String,
    #[serde(default)]
    pub city: String,
    /// Pounds a year.
    pub salary_min: Option<i32>,
    pub apply_url: Option<String>,
    #[serde(default)]
    pub description: String,
    #[serde(default)]
    pub notes: String,
}

impl StoredRecord for JobApplication {
    const REQUIRES_PREMIUM: bool = true;

    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO job_applications (
                 account_id, id, job_id, state, title, employer, city, salary_min, apply_url, description,
                 notes
             )
             SELECT $1, id, job_id, state, title, employer, city, salary_min, apply_url, description, notes
             FROM jsonb_populate_recordset(NULL::job_applications, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 job_id = excluded.job_id, state = excluded.state, title = excluded.title,
                 employer = excluded.employer, city = excluded.city, salary_min = excluded.salary_min,
                 apply_url = excluded.apply_url, description = excluded.description, notes = excluded.notes",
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
            r#"SELECT id, job_id, state AS "state: _", title, employer, city, salary_min, apply_url,
                   description, notes
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM job_applications WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
