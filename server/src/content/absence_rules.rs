use serde::Serialize;
use sqlx::PgConnection;
use time::Date;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AbsenceRule {
    id: String,
    window_days: Option<i32>,
    max_days_in_window: Option<i32>,
    total_years: Option<i32>,
    max_total_days: Option<i32>,
    final_year_max: Option<i32>,
    max_continuous_months: Option<i32>,
    warn_at_percent: i32,
    source_url: String,
    source_date: Date,
}

pub async fn fetch_absence_rules(connection: &mut PgConnection) -> sqlx::Result<Vec<AbsenceRule>> {
    sqlx::query_as!(
        AbsenceRule,
        "SELECT id, window_days, max_days_in_window, total_years, max_total_days, final_year_max,
             max_continuous_months, warn_at_percent, source_url, source_date
         FROM absence_rules ORDER BY id"
    )
    .fetch_all(connection)
    .await
}
