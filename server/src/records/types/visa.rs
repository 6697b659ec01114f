use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use super::application::{ApplicationStatus, SubmissionKind};
use crate::{
    content::VisaType,
    error::ApiResult,
    records::{AccountScope, StoredRecord, encode_rows},
};

/// A visa that the main applicant held before the current one.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Visa {
    pub id: Uuid,
    pub visa_type: VisaType,
    pub start_date: Date,
    pub expiry_date: Date,
    /// First arrival on this visa, if it was granted abroad.
    pub first_entry_date: Option<Date>,
    /// Whether the next visa was applied for before `expiryDate`. Null while unanswered.
    pub applied_before_expiry: Option<bool>,
    /// The dependants' visas that the same grant replaced. Undoing the grant restores them.
    #[serde(default)]
    #[schema(value_type = Vec<DependantVisa>)]
    pub dependant_visas: Json<Vec<DependantVisa>>,
    /// The values that the same grant reset. Undoing the grant restores them.
    #[schema(value_type = Option<ApplicationFields>)]
    pub application_fields: Option<Json<ApplicationFields>>,
}

/// The fields of an `Application` that a grant can reset.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationFields {
    pub status: ApplicationStatus,
    pub submission_kind: Option<SubmissionKind>,
    pub submitted_date: Option<Date>,
    pub submitted_visa_type: Option<VisaType>,
    pub pathway_key: Option<String>,
    pub switch_date: Option<Date>,
    pub next_visa_months: Option<i32>,
    #[serde(default)]
    pub is_health_and_care: bool,
}

/// The visa fields of the `Dependant` with this `id`.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DependantVisa {
    pub id: Uuid,
    pub visa_type: VisaType,
    pub visa_start: Option<Date>,
    pub visa_expiry: Option<Date>,
    pub first_entry_date: Option<Date>,
}

impl StoredRecord for Visa {
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO visas (
                 account_id, id, visa_type, start_date, expiry_date, first_entry_date,
                 applied_before_expiry, dependant_visas, application_fields
             )
             SELECT $1, id, visa_type, start_date, expiry_date, first_entry_date, applied_before_expiry,
                 dependant_visas, application_fields
             FROM jsonb_populate_recordset(NULL::visas, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 visa_type = excluded.visa_type, start_date = excluded.start_date,
                 expiry_date = excluded.expiry_date, first_entry_date = excluded.first_entry_date,
                 applied_before_expiry = excluded.applied_before_expiry,
                 dependant_visas = excluded.dependant_visas,
                 application_fields = excluded.application_fields",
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
            r#"SELECT id, visa_type AS "visa_type: _", start_date, expiry_date,
                   first_entry_date, applied_before_expiry, dependant_visas AS "dependant_visas: _",
                   application_fields AS "application_fields: _"
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM visas WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
