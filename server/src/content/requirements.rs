use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::RequirementCategory;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequirementTemplate {
    key: String,
    category: RequirementCategory,
    title: String,
    help: String,
    fee_key: Option<String>,
}

pub async fn fetch_requirement_templates(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<RequirementTemplate>> {
    sqlx::query_as!(
        RequirementTemplate,
        r#"SELECT key, category AS "category: _", title, help, fee_key
           FROM requirement_templates ORDER BY key"#
    )
    .fetch_all(connection)
    .await
}
