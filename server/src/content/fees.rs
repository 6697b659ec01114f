use serde::Serialize;
use sqlx::PgConnection;
use time::Date;
use utoipa::ToSchema;

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "fee_unit", rename_all = "snake_case")]
pub enum FeeUnit {
    Application,
    Year,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Fee {
    key: String,
    title: String,
    amount_pence: i32,
    unit: FeeUnit,
    source_url: String,
    source_date: Date,
}

pub async fn fetch_fees(connection: &mut PgConnection) -> sqlx::Result<Vec<Fee>> {
    sqlx::query_as!(
        Fee,
        r#"SELECT key, title, amount_pence, unit AS "unit: _", source_url, source_date
           FROM fees ORDER BY key"#
    )
    .fetch_all(connection)
    .await
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeeOverride {
    fee_key: String,
    requires_health_and_care: bool,
    max_visa_months: Option<i32>,
    replacement_fee_key: Option<String>,
}

pub async fn fetch_fee_overrides(connection: &mut PgConnection) -> sqlx::Result<Vec<FeeOverride>> {
    sqlx::query_as!(
        FeeOverride,
        "SELECT fee_key, requires_health_and_care, max_visa_months, replacement_fee_key
         FROM fee_overrides ORDER BY fee_key, position"
    )
    .fetch_all(connection)
    .await
}
