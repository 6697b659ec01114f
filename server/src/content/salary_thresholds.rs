use serde::Serialize;
use sqlx::PgConnection;
use time::Date;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SalaryThreshold {
    /// `general` or `settlement`.
    key: String,
    title: String,
    /// Pounds a year.
    amount: i32,
    description: String,
    source_url: String,
    source_date: Date,
}

pub async fn fetch_salary_thresholds(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<SalaryThreshold>> {
    sqlx::query_as!(
        SalaryThreshold,
        "SELECT key, title, amount, description, source_url, source_date FROM salary_thresholds ORDER BY key"
    )
    .fetch_all(connection)
    .await
}
