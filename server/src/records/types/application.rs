use serde::{Deserialize, Serialize};
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    content::{Goal, VisaType},
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "application_status", rename_all = "snake_case")]
pub enum ApplicationStatus {
    Planning,
    Preparing,
    Submitted,
    Decided,
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "submission_kind", rename_all = "snake_case")]
pub enum SubmissionKind {
    Switch,
    Extension,
    Settlement,
    Citizenship,
}

/// The user's current visa, goal and answers, from which the app derives the roadmap.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Application {
    pub id: Uuid,
    pub template_id: String,
    pub visa_start: Date,
    /// Null for ILR and citizenship.
    pub visa_expiry: Option<Date>,
    pub goal: Goal,
    #[serde(default)]
    pub dependant_ids: Vec<Uuid>,
    pub status: ApplicationStatus,
    /// The chosen settlement pathway. Null while the user is not sure.
    pub pathway_key: Option<String>,
    /// First arrival on the current visa, if it was granted abroad.
    pub first_entry_date: Option<Date>,
    /// The day the user came to live in the country, on any visa.
    pub residence_start_date: Option<Date>,
    #[serde(default)]
    pub has_british_spouse: bool,
    /// Planned switch to a visa whose time counts. Null means `visaExpiry`.
    pub switch_date: Option<Date>,
    /// Extensions recorded so far, which numbers the next extension step.
    #[serde(default)]
    pub extension_count: i32,
    /// What was applied for, once `status` is `submitted`.
    pub submission_kind: Option<SubmissionKind>,
    pub submitted_date: Option<Date>,
    /// The visa applied for, where `submissionKind` is `switch`.
    pub submitted_visa_type: Option<VisaType>,
    /// Submission date of a refused settlement application, which ends a one-off chance.
    pub refused_settlement_date: Option<Date>,
    /// Expected length of each future visa. Null means the template's `nextVisaMonths`.
    pub next_visa_months: Option<i32>,
    /// Whether future visas are Health and Care visas, which have their own fees.
    #[serde(default)]
    pub is_health_and_care: bool,
}

impl StoredRecord for Application {
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO applications (
                 account_id, id, template_id, visa_start, visa_expiry, goal, dependant_ids, status,
                 pathway_key, first_entry_date, residence_start_date, has_british_spouse, switch_date,
                 extension_count, submission_kind, submitted_date, refused_settlement_date,
                 next_visa_months, is_health_and_care, submitted_visa_type
             )
             SELECT $1, id, template_id, visa_start, visa_expiry, goal, dependant_ids, status, pathway_key,
                 first_entry_date, residence_start_date, has_british_spouse, switch_date, extension_count,
                 submission_kind, submitted_date, refused_settlement_date, next_visa_months,
                 is_health_and_care, submitted_visa_type
             FROM jsonb_populate_recordset(NULL::applications, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 template_id = excluded.template_id, visa_start = excluded.visa_start,
                 visa_expiry = excluded.visa_expiry, goal = excluded.goal,
                 dependant_ids = excluded.dependant_ids, status = excluded.status,
                 pathway_key = excluded.pathway_key, first_entry_date = excluded.first_entry_date,
                 residence_start_date = excluded.residence_start_date,
                 has_british_spouse = excluded.has_british_spouse, switch_date = excluded.switch_date,
                 extension_count = excluded.extension_count, submission_kind = excluded.submission_kind,
                 submitted_date = excluded.submitted_date,
                 refused_settlement_date = excluded.refused_settlement_date,
                 next_visa_months = excluded.next_visa_months,
                 is_health_and_care = excluded.is_health_and_care,
                 submitted_visa_type = excluded.submitted_visa_type",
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
            r#"SELECT id, template_id, visa_start, visa_expiry, goal AS "goal: _",
                   dependant_ids, status AS "status: _", pathway_key,
                   first_entry_date, residence_start_date, has_british_spouse,
                   switch_date, extension_count,
                   submission_kind AS "submission_kind: _", submitted_date,
                   refused_settlement_date, next_visa_months, is_health_and_care,
                   submitted_visa_type AS "submitted_visa_type: _"
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM applications WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
