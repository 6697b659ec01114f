use serde::Serialize;
use sqlx::PgConnection;
use time::Date;
use utoipa::ToSchema;

use super::{Country, VisaType};

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "resource_kind", rename_all = "snake_case")]
pub enum ResourceKind {
    Official,
    Guide,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Resource {
    id: String,
    kind: ResourceKind,
    country: Country,
    topic: String,
    title: String,
    summary: String,
    url: String,
    visa_types: Vec<VisaType>,
    body: Option<String>,
    source_date: Option<Date>,
}

pub async fn fetch_resources(connection: &mut PgConnection) -> sqlx::Result<Vec<Resource>> {
    sqlx::query_as!(
        Resource,
        r#"SELECT id, kind AS "kind: _", country AS "country: _", topic, title, summary, url,
               visa_types AS "visa_types: _", body, source_date
           FROM resources ORDER BY kind, position, id"#
    )
    .fetch_all(connection)
    .await
}
