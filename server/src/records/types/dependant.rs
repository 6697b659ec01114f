use anyhow::Context;
use serde::{Deserialize, Serialize};
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    content::{Relationship, VisaType},
    error::{ApiError, ApiResult},
    records::{AccountScope, StoredRecord},
};

/// A family member managed under the account.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dependant {
    pub id: Uuid,
    pub name: String,
    pub relationship: Relationship,
    pub dob: Date,
    /// 6 to 12 letters or digits. Encrypted at rest.
    pub passport_number: String,
    pub passport_expiry: Date,
    pub visa_type: VisaType,
    /// Start of the dependant's first visa on this route, from which a partner's qualifying period counts.
    pub visa_start: Option<Date>,
    /// Null for ILR and citizenship.
    pub visa_expiry: Option<Date>,
    pub first_entry_date: Option<Date>,
    /// The day a partner came to live in the country, on any visa. Null means `visaStart`.
    pub residence_start_date: Option<Date>,
    /// The settlement pathway of a partner who holds a visa of their own.
    pub pathway_key: Option<String>,
}

impl StoredRecord for Dependant {
    const REQUIRES_PREMIUM: bool = true;

    /// Writes one row at a time, because `encode_rows` would send the plain passport number.
    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        for record in records {
            record.upsert_row(scope).await?;
        }
        Ok(())
    }

    async fn fetch_rows(scope: &mut AccountScope, ids: &[Uuid]) -> ApiResult<Vec<Self>> {
        let rows = sqlx::query!(
            r#"SELECT id, name, relationship AS "relationship: Relationship", dob, encrypted_passport_number,
                   passport_expiry, visa_type AS "visa_type: VisaType", visa_start, visa_expiry, first_entry_date,
                   residence_start_date, pathway_key
               FROM unnest($2::uuid[]) AS record_id,
                   LATERAL (SELECT * FROM dependants WHERE account_id = $1 AND id = record_id LIMIT 1) AS record"#,
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;

        rows.into_iter()
            .map(|row| {
                let passport_number = scope
                    .cipher
                    .decrypt(&row.encrypted_passport_number, row.id)?;
                Ok(Self {
                    id: row.id,
                    name: row.name,
                    relationship: row.relationship,
                    dob: row.dob,
                    passport_number: String::from_utf8(passport_number)
                        .context("passport_number is not UTF-8")?,
                    passport_expiry: row.passport_expiry,
                    visa_type: row.visa_type,
                    visa_start: row.visa_start,
                    visa_expiry: row.visa_expiry,
                    first_entry_date: row.first_entry_date,
                    residence_start_date: row.residence_start_date,
                    pathway_key: row.pathway_key,
                })
            })
            .collect()
    }
}

impl Dependant {
    async fn upsert_row(&self, scope: &mut AccountScope) -> ApiResult<()> {
        validate_passport_number(&self.passport_number)?;
        sqlx::query!(
            "INSERT INTO dependants (
                 account_id, id, name, relationship, dob, encrypted_passport_number, passport_expiry,
                 visa_type, visa_start, visa_expiry, first_entry_date, residence_start_date, pathway_key
             )
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 name = $3, relationship = $4, dob = $5, encrypted_passport_number = $6,
                 passport_expiry = $7, visa_type = $8, visa_start = $9, visa_expiry = $10,
                 first_entry_date = $11, residence_start_date = $12, pathway_key = $13",
            scope.account_id,
            self.id,
            self.name,
            self.relationship as _,
            self.dob as _,
            scope.cipher.encrypt(self.passport_number.as_bytes(), self.id)?,
            self.passport_expiry as _,
            self.visa_type as _,
            self.visa_start as _,
            self.visa_expiry as _,
            self.first_entry_date as _,
            self.residence_start_date as _,
            self.pathway_key,
        )
        .execute(&mut *scope.transaction)
        .await?;
        Ok(())
    }
}

/// Checked here because the database sees only ciphertext.
fn validate_passport_number(passport_number: &str) -> ApiResult<()> {
    let is_valid = (6..=12).contains(&passport_number.len())
        && passport_number
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric());
    if !is_valid {
        return Err(ApiError::invalid_field(
            "passportNumber",
            "must be 6 to 12 letters or digits",
        ));
    }
    Ok(())
}
