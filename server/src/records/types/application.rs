use serde::{Deserialize, Serialize};
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    content::{Goal, VisaType},
    error::ApiResult,
    records::{AccountScope, StoredRecord},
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
    async fn upsert_row(&self, scope: &mut AccountScope) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO applications (
                 account_id, id, template_id, visa_start, visa_expiry, goal,
                 dependant_ids, status, pathway_key, first_entry_date,
                 residence_start_date, has_british_spouse, switch_date,
                 extension_count, submission_kind, submitted_date,
                 refused_settlement_date, next_visa_months, is_health_and_care,
                 submitted_visa_type
             )
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 template_id = $3, visa_start = $4, visa_expiry = $5, goal = $6,
                 dependant_ids = $7, status = $8, pathway_key = $9,
                 first_entry_date = $10, residence_start_date = $11,
                 has_british_spouse = $12, switch_date = $13, extension_count = $14,
                 submission_kind = $15, submitted_date = $16, refused_settlement_date = $17,
                 next_visa_months = $18, is_health_and_care = $19, submitted_visa_type = $20",
            scope.account_id,
            self.id,
            self.template_id,
            self.visa_start as _,
            self.visa_expiry as _,
            self.goal as _,
            self.dependant_ids as _,
            self.status as _,
            self.pathway_key,
            self.first_entry_date as _,
            self.residence_start_date as _,
            self.has_british_spouse,
            self.switch_date as _,
            self.extension_count,
            self.submission_kind as _,
            self.submitted_date as _,
            self.refused_settlement_date as _,
            self.next_visa_months,
            self.is_health_and_care,
            self.submitted_visa_type as _,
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
