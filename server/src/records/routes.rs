use std::collections::BTreeMap;

use anyhow::Context;
use axum::extract::{DefaultBodyLimit, State};
use serde::{Deserialize, Serialize};
use serde_json::value::{RawValue, to_raw_value};
use time::OffsetDateTime;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{RecordList, RecordType, RecordVersion, RecordWriter, VersionedRecord};
use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    http::extract::{Json, Path, Query},
    state::AppState,
};

const MAX_BATCH_RECORDS: u64 = 5_000;
const MAX_BATCH_BYTES: usize = 16 * 1024 * 1024;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(write_batch))
        .layer(DefaultBodyLimit::max(MAX_BATCH_BYTES))
        .routes(routes!(put_record, delete_record))
}

#[derive(Deserialize, IntoParams)]
struct RecordPath {
    #[serde(rename = "type")]
    record_type: RecordType,
    id: Uuid,
}

type RawFields = BTreeMap<String, Box<RawValue>>;

#[derive(Serialize, ToSchema)]
struct WriteResponse {
    /// A sync that reaches this revision includes the outcome of the write.
    revision: i64,
}

/// Create or replace a record
///
/// The path's `type` and `id` take precedence, and the body may omit both.
#[utoipa::path(
    put,
    path = "/records/{type}/{id}",
    params(RecordPath),
    request_body = VersionedRecord,
    responses((status = OK, body = WriteResponse))
)]
async fn put_record(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<RecordPath>,
    Json(fields): Json<RawFields>,
) -> ApiResult<Json<WriteResponse>> {
    let json = merge_path(fields, &path).context("cannot serialize the record")?;
    let record = VersionedRecord::from_json(&json)?;
    write_changes(&state, &session, &[record], &[]).await
}

fn merge_path(mut fields: RawFields, path: &RecordPath) -> serde_json::Result<String> {
    fields.insert("type".to_owned(), to_raw_value(&path.record_type)?);
    fields.insert("id".to_owned(), to_raw_value(&path.id)?);
    serde_json::to_string(&fields)
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct DeleteQuery {
    /// Time of the deletion. Defaults to the server's time.
    #[serde(default = "OffsetDateTime::now_utc", with = "time::serde::rfc3339")]
    updated_at: OffsetDateTime,
}

/// Delete a record and its children
#[utoipa::path(
    delete,
    path = "/records/{type}/{id}",
    params(RecordPath, DeleteQuery),
    responses((status = OK, body = WriteResponse))
)]
async fn delete_record(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<RecordPath>,
    Query(query): Query<DeleteQuery>,
) -> ApiResult<Json<WriteResponse>> {
    sqlx::query!(
        "SELECT id FROM record_versions WHERE account_id = $1 AND record_type = $2 AND id = $3",
        session.profile.id,
        path.record_type as _,
        path.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("record"))?;

    let tombstone = RecordVersion {
        record_type: path.record_type,
        id: path.id,
        updated_at: query.updated_at,
    };
    write_changes(&state, &session, &[], &[tombstone]).await
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct BatchRequest {
    #[serde(default)]
    #[schema(value_type = Vec<VersionedRecord>)]
    records: RecordList,
    /// Applied before `records`. A tombstone for an unknown record is stored too.
    #[serde(default)]
    tombstones: Vec<RecordVersion>,
}

/// Write and delete several records in one transaction
#[utoipa::path(post, path = "/records/batch", responses((status = OK, body = WriteResponse)))]
async fn write_batch(
    State(state): State<AppState>,
    session: Session,
    Json(batch): Json<BatchRequest>,
) -> ApiResult<Json<WriteResponse>> {
    let record_count = batch.records.item_count + batch.tombstones.len() as u64;
    if record_count > MAX_BATCH_RECORDS {
        return Err(ApiError::LimitExceeded {
            code: "batch_limit_exceeded",
            parameter: "record_count",
            value: record_count,
            limit: MAX_BATCH_RECORDS,
        });
    }
    let records = batch.records.parse_records()?;
    write_changes(&state, &session, &records, &batch.tombstones).await
}

async fn write_changes(
    state: &AppState,
    session: &Session,
    records: &[VersionedRecord],
    tombstones: &[RecordVersion],
) -> ApiResult<Json<WriteResponse>> {
    if records
        .iter()
        .any(|versioned| versioned.record.record_type().requires_premium())
    {
        session.profile.require_premium()?;
    }

    let mut writer = RecordWriter::begin(state, session, records.len()).await?;
    writer.delete_records(tombstones).await?;
    writer.put_records(records).await?;
    Ok(Json(WriteResponse {
        revision: writer.commit().await?,
    }))
}
