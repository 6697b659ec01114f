use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    content::RequirementCategory,
    error::ApiResult,
    records::{AccountScope, StoredRecord},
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
    async fn upsert_row(&self, scope: &mut AccountScope) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO requirements (
                 account_id, id, step_id, category, title, done, notes, key,
                 person_id
             )
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 step_id = $3, category = $4, title = $5, done = $6, notes = $7,
                 key = $8, person_id = $9",
            scope.account_id,
            self.id,
            self.step_id,
            self.category as _,
            self.title,
            self.done,
            self.notes,
            self.key,
            self.person_id as _,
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
