use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    content::RequirementCategory,
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

fn get_main_applicant_id() -> String {
    "self".to_owned()
}

/// A checklist item of a step.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Requirement {
    pub id: Uuid,
    pub step_id: Uuid,
    pub category: RequirementCategory,
    pub title: String,
    pub done: bool,
    #[serde(default)]
    pub notes: String,
    /// Key of the requirement template. Null for the user's own requirement.
    pub key: Option<String>,
    /// `self` or the id of a dependant.
    #[serde(default = "get_main_applicant_id")]
    pub person_id: String,
}

impl StoredRecord for Requirement {
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO requirements (
                 account_id, id, step_id, category, title, done, notes, key, person_id
             )
             SELECT $1, id, step_id, category, title, done, notes, key, person_id
             FROM jsonb_populate_recordset(NULL::requirements, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 step_id = excluded.step_id, category = excluded.category, title = excluded.title,
                 done = excluded.done, notes = excluded.notes, key = excluded.key,
                 person_id = excluded.person_id",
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
            r#"SELECT id, step_id, category AS "category: _", title, done, notes, key,
                   person_id
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM requirements WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
