use std::time::Duration;

use axum::extract::{DefaultBodyLimit, Multipart, State, multipart::MultipartRejection};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tokio::time::timeout;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    collector::delete_incomplete_upload,
    quota::{enforce_storage_quota, enforce_unreferenced_limit},
    receiver::{MAX_ATTACHMENT_BYTES, ReceivedFile, receive_file},
    upload_rows,
};
use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    http::extract::{Json, Query},
    state::AppState,
    storage::{StoredFile, map_storage_error},
};

/// Bounds the parts of a body other than its file.
const MAX_BODY_BYTES: usize = 2 * MAX_ATTACHMENT_BYTES as usize;
/// Keeps a storage outage from delaying the error past the app's timeout.
const CLEANUP_TIMEOUT: Duration = Duration::from_secs(5);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_attachment))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

#[derive(Deserialize, IntoParams)]
struct UploadQuery {
    /// The file is part of a restore, so the attachments that it replaces do not count against the quota.
    #[serde(default)]
    restore: bool,
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the streamed body in the OpenAPI document"
)]
struct AttachmentForm {
    /// A PDF, JPEG, PNG or HEIC file of at most 20 MiB.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Upload {
    storage_key: Uuid,
    /// Detected from the content.
    mime_type: &'static str,
    size_bytes: u64,
}

/// Store a file
///
/// The same content gets the same `storageKey` within an account, so a retry stores nothing twice.
/// The file is deleted after 24 hours unless an attachment record refers to it.
#[utoipa::path(
    post,
    path = "/attachments",
    params(UploadQuery),
    request_body(content = AttachmentForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Upload))
)]
async fn upload_attachment(
    State(state): State<AppState>,
    session: Session,
    Query(query): Query<UploadQuery>,
    form: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<Upload>> {
    let form = form.map_err(|rejection| ApiError::Rejected {
        status: rejection.status(),
        message: rejection.body_text(),
    })?;
    let target = begin_upload(&state, &session).await?;
    let outcome = store_upload(&state.pool, &target, form, &query).await;
    // A refused or duplicate file is still incomplete. The collector repeats a failed deletion.
    let cleanup = timeout(CLEANUP_TIMEOUT, delete_incomplete_upload(&state, &target));
    if let Err(error) = cleanup.await.map_err(anyhow::Error::from).flatten() {
        tracing::warn!(storage_key = %target.storage_key, "{error:#}");
    }
    outcome.map(Json)
}

async fn begin_upload(state: &AppState, session: &Session) -> ApiResult<StoredFile> {
    let (account_id, storage_key) = (session.profile.id, Uuid::new_v4());
    upload_rows::insert_incomplete(&state.pool, account_id, storage_key).await?;
    let cipher = session.unwrap_account_key(state)?;
    Ok(state.storage.open_file(account_id, storage_key, cipher))
}

async fn store_upload(
    pool: &PgPool,
    target: &StoredFile,
    form: Multipart,
    query: &UploadQuery,
) -> ApiResult<Upload> {
    let file = receive_file(form, target).await?;
    let upload = complete_upload(pool, target, &file, query).await?;
    // `target` is about to be deleted as a duplicate, and may be the only intact copy.
    if upload.storage_key != target.storage_key {
        target
            .repair_duplicate(upload.storage_key, upload.size_bytes)
            .await
            .map_err(map_storage_error)?;
    }
    Ok(upload)
}

/// Returns the account's earlier upload of the same content, or else marks `target` as complete.
async fn complete_upload(
    pool: &PgPool,
    target: &StoredFile,
    file: &ReceivedFile,
    query: &UploadQuery,
) -> ApiResult<Upload> {
    let mut transaction = pool.begin().await?;
    upload_rows::lock_account(&mut transaction, target.account_id).await?;
    if !query.restore {
        enforce_storage_quota(&mut transaction, target.account_id, file.size_bytes).await?;
    }
    let earlier_key =
        upload_rows::renew_duplicate(&mut transaction, target.account_id, file).await?;
    if earlier_key.is_none() {
        enforce_unreferenced_limit(&mut transaction, target.account_id, file.size_bytes).await?;
        upload_rows::mark_complete(&mut transaction, target, file).await?;
    }
    transaction.commit().await?;
    Ok(Upload {
        storage_key: earlier_key.unwrap_or(target.storage_key),
        mime_type: file.mime_type,
        size_bytes: file.size_bytes,
    })
}
