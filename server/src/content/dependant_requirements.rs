use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::Relationship;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DependantRequirement {
    step_key: String,
    requirement_key: String,
    relationship: Option<Relationship>,
    min_age: Option<i32>,
    max_age: Option<i32>,
}

pub async fn fetch_dependant_requirements(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<DependantRequirement>> {
    sqlx::query_as!(
        DependantRequirement,
        r#"SELECT step_key, requirement_key, relationship AS "relationship: _", min_age, max_age
           FROM dependant_requirements ORDER BY step_key, position, requirement_key"#
    )
    .fetch_all(connection)
    .await
}
