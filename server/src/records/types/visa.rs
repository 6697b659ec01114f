use serde::{Deserialize, Serialize};
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    content::VisaType,
    error::ApiResult,
    records::{AccountScope, StoredRecord},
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
}

impl StoredRecord for Visa {
    async fn upsert_row(&self, scope: &mut AccountScope) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO visas (
                 account_id, id, visa_type, start_date, expiry_date,
                 first_entry_date, applied_before_expiry
             )
             VALUES ($1, $2, $3, $4, $5, $6, $7)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 visa_type = $3, start_date = $4, expiry_date = $5,
                 first_entry_date = $6, applied_before_expiry = $7",
            scope.account_id,
            self.id,
            self.visa_type as _,
            self.start_date as _,
            self.expiry_date as _,
            self.first_entry_date as _,
            self.applied_before_expiry,
        )
        .execute(&mut *scope.transaction)
        .await?;
        Ok(())
    }

    async fn fetch_rows(scope: &mut AccountScope, ids: &[Uuid]) -> ApiResult<Vec<Self>> {
        let rows = sqlx::query_as!(
            Self,
            r#"SELECT id, visa_type AS "visa_type: _", start_date, expiry_date,
                   first_entry_date, applied_before_expiry
               FROM visas WHERE account_id = $1 AND id = ANY($2)"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}
