use serde::{Deserialize, Serialize, de::DeserializeOwned};
use serde_json::Deserializer;
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Record, RecordType};
use crate::error::{ApiError, ApiResult};

/// Identifies one edit of a record. Without the record's fields, it is a tombstone.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordVersion {
    #[serde(rename = "type")]
    pub record_type: RecordType,
    pub id: Uuid,
    #[serde(with = "time::serde::rfc3339")]
    pub updated_at: OffsetDateTime,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VersionedRecord {
    #[serde(flatten)]
    pub record: Record,
    /// Time of the edit. The later of two edits wins.
    #[serde(with = "time::serde::rfc3339")]
    pub updated_at: OffsetDateTime,
}

impl VersionedRecord {
    /// Reads `type` first, because serde's tagged enums lose the name of an invalid field.
    pub fn from_json(json: &str) -> ApiResult<Self> {
        let version: RecordVersion = parse_fields(json)?;
        Ok(Self {
            record: version.record_type.parse_record(json)?,
            updated_at: version.updated_at,
        })
    }
}

pub fn parse_fields<T: DeserializeOwned>(json: &str) -> ApiResult<T> {
    serde_path_to_error::deserialize(&mut Deserializer::from_str(json)).map_err(|error| match error
        .path()
        .iter()
        .next()
    {
        Some(field) => ApiError::invalid_field(field, error.inner()),
        None => ApiError::Unprocessable {
            code: "validation_failed",
            message: error.inner().to_string(),
        },
    })
}
