use std::collections::BTreeMap;

use heck::ToSnakeCase;
use serde::Serialize;
use serde_json::value::{RawValue, to_raw_value};
use sqlx::types::Json;
use uuid::Uuid;

use super::AccountScope;
use crate::error::ApiResult;

/// The SQL of one record type. Table constraints validate the fields.
pub trait StoredRecord: Sized {
    /// Applies to creating and editing. Reading and deleting never need premium.
    const REQUIRES_PREMIUM: bool = false;

    /// `records` holds every record of this type that the transaction writes, each id once.
    fn upsert_rows(
        scope: &mut AccountScope,
        records: &[&Self],
    ) -> impl Future<Output = ApiResult<()>>;

    /// Must look up each id by key, which a `LATERAL` subquery with `LIMIT 1` forces. The planner
    /// assumes an account of average size, so it answers `id = ANY(ids)` by reading all its rows.
    fn fetch_rows(
        scope: &mut AccountScope,
        ids: &[Uuid],
    ) -> impl Future<Output = ApiResult<Vec<Self>>>;
}

/// Returns the argument of `jsonb_populate_recordset`: an object for each record, keyed by column.
pub fn encode_rows(records: &[impl Serialize]) -> anyhow::Result<Json<Vec<Box<RawValue>>>> {
    let rows: Result<_, _> = records.iter().map(encode_row).collect();
    Ok(Json(rows?))
}

fn encode_row(record: &impl Serialize) -> serde_json::Result<Box<RawValue>> {
    let json = serde_json::to_string(record)?;
    let fields: BTreeMap<&str, &RawValue> = serde_json::from_str(&json)?;
    let columns: BTreeMap<_, _> = fields
        .into_iter()
        .map(|(name, value)| (name.to_snake_case(), value))
        .collect();
    to_raw_value(&columns)
}
