use serde::{Deserialize, Serialize};
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    records::{AccountScope, StoredRecord, encode_rows},
};

/// One person's trip outside the country.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Absence {
    pub id: Uuid,
    /// `self` or the id of a dependant.
    pub person_id: String,
    pub exit_date: Date,
    /// Null while the person is still abroad.
    pub return_date: Option<Date>,
    pub country: String,
    #[serde(default)]
    pub reason: String,
    /// The ground on which the user asks for this absence not to be counted.
    pub permitted_reason: Option<String>,
}

impl StoredRecord for Absence {
    const REQUIRES_PREMIUM: bool = true;

    async fn upsert_rows(scope: &mut AccountScope, records: &[&Self]) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO absences (
                 account_id, id, person_id, exit_date, return_date, country, reason, permitted_reason
             )
             SELECT $1, id, person_id, exit_date, return_date, country, reason, permitted_reason
             FROM jsonb_populate_recordset(NULL::absences, $2)
             ON CONFLICT (account_id, id) DO UPDATE SET
                 person_id = excluded.person_id, exit_date = excluded.exit_date,
                 return_date = excluded.return_date, country = excluded.country, reason = excluded.reason,
                 permitted_reason = excluded.permitted_reason",
            scope.account_id,
            encode_rows(records)? as _,
        )
        .execute(&mut *scope.transaction)
        .await?;
        reject_overlap(scope).await
    }

    async fn fetch_rows(scope: &mut AccountScope, ids: &[Uuid]) -> ApiResult<Vec<Self>> {
        let rows = sqlx::query_as!(
            Self,
            "SELECT id, person_id, exit_date, return_date, country, reason, permitted_reason
             FROM unnest($2::uuid[]) AS record_id,
                 LATERAL (SELECT * FROM absences WHERE account_id = $1 AND id = record_id LIMIT 1) AS record",
            scope.account_id,
            ids,
        )
        .fetch_all(&mut *scope.transaction)
        .await?;
        Ok(rows)
    }
}

/// Trips that share only a travel day do not overlap, which a `daterange` constraint cannot express.
async fn reject_overlap(scope: &mut AccountScope) -> ApiResult<()> {
    let overlap = sqlx::query!(
        r#"SELECT id, previous_id AS "previous_id!"
           FROM (
               SELECT id, exit_date, lag(id) OVER trips AS previous_id,
                   lag(COALESCE(return_date::date, 'infinity')) OVER trips AS previous_return_date
               FROM absences WHERE account_id = $1
               WINDOW trips AS (PARTITION BY person_id ORDER BY exit_date, return_date)
           ) AS pairs
           WHERE exit_date < previous_return_date LIMIT 1"#,
        scope.account_id,
    )
    .fetch_optional(&mut *scope.transaction)
    .await?;

    match overlap {
        None => Ok(()),
        Some(pair) => Err(ApiError::Conflict {
            code: "absence_overlap",
            message: format!("absence {} overlaps absence {}", pair.id, pair.previous_id),
        }),
    }
}
