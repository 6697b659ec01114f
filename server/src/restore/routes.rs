use std::collections::BTreeSet;

use axum::{
    extract::{DefaultBodyLimit, FromRequest, Request, State},
    http::StatusCode,
};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::replacement::replace_records;
use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    http::extract::Json,
    records::{Record, RecordList, RecordWriter, VersionedRecord},
    state::AppState,
};

/// The size limit of the frame that holds a backup's records.
const MAX_RESTORE_BYTES: usize = 32 * 1024 * 1024;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(restore_records))
        .layer(DefaultBodyLimit::max(MAX_RESTORE_BYTES))
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct RestoreRequest {
    /// Each `updatedAt` is replaced. Each attachment needs a `storageKey` of this account.
    #[schema(value_type = Vec<VersionedRecord>)]
    records: RecordList,
}

/// Replace all records in one transaction
///
/// Records that the request lacks become tombstones. Repeating the request gives the same records.
#[utoipa::path(
    post,
    path = "/restore",
    request_body = RestoreRequest,
    responses((status = NO_CONTENT))
)]
async fn restore_records(
    State(state): State<AppState>,
    session: Session,
    request: Request,
) -> ApiResult<StatusCode> {
    // Checked first, so that a free account cannot make the server parse a body of this size.
    session.profile.require_premium()?;
    let Json(body) = Json::<RestoreRequest>::from_request(request, &state).await?;
    let records = parse_records(body.records)?;

    let mut writer = RecordWriter::begin(&state, &session, records.len()).await?;
    replace_records(&mut writer.scope, &records).await?;
    writer.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

fn parse_records(list: RecordList) -> ApiResult<Vec<Record>> {
    let mut keys = BTreeSet::new();
    list.parse_records()?
        .into_iter()
        .map(|VersionedRecord { record, .. }| {
            if !keys.insert((record.record_type(), record.id())) {
                let reason = format!("must not repeat id {}", record.id());
                return Err(ApiError::invalid_field("records", reason));
            }
            Ok(record)
        })
        .collect()
}
