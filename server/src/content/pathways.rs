use serde::Serialize;
use sqlx::PgConnection;
use time::Date;
use utoipa::ToSchema;

use super::VisaType;

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "stage", rename_all = "snake_case")]
pub enum Stage {
    Settlement,
    Citizenship,
}

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "period_start_basis", rename_all = "snake_case")]
pub enum PeriodStartBasis {
    VisaStart,
    FirstEntry,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pathway {
    key: String,
    stage: Stage,
    title: String,
    description: String,
    qualifying_months: i32,
    counted_visa_types: Vec<VisaType>,
    period_start_basis: PeriodStartBasis,
    absence_rule_id: Option<String>,
    early_application_days: i32,
    effective_start_date: Option<Date>,
    effective_end_date: Option<Date>,
    deadline_days: Option<i32>,
    wait_months: i32,
    requires_british_spouse: bool,
    source_url: String,
    source_date: Date,
}

pub async fn fetch_pathways(connection: &mut PgConnection) -> sqlx::Result<Vec<Pathway>> {
    sqlx::query_as!(
        Pathway,
        r#"SELECT key, stage AS "stage: _", title, description, qualifying_months,
               counted_visa_types AS "counted_visa_types: _", period_start_basis AS "period_start_basis: _",
               absence_rule_id, early_application_days, effective_start_date, effective_end_date,
               deadline_days, wait_months, requires_british_spouse, source_url, source_date
           FROM pathways ORDER BY position, key"#
    )
    .fetch_all(connection)
    .await
}
