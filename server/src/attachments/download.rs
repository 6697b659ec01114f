use axum::{
    body::Body,
    extract::State,
    http::header::{CONTENT_DISPOSITION, CONTENT_LENGTH, CONTENT_TYPE, X_CONTENT_TYPE_OPTIONS},
    response::IntoResponse,
};
use futures_util::{StreamExt, TryStreamExt, stream};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    http::extract::Path,
    state::AppState,
    storage::{StoredFile, map_storage_error},
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(download_attachment))
}

/// Download the file of an attachment record
#[utoipa::path(
    get,
    path = "/attachments/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The file, with its detected content type", content_type = "*/*"))
)]
async fn download_attachment(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let account_id = session.profile.id;
    let attachment = sqlx::query!(
        "SELECT storage_key, mime_type, size_bytes FROM attachments WHERE account_id = $1 AND id = $2",
        account_id,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("attachment"))?;

    let cipher = session.unwrap_account_key(&state)?;
    let file = state
        .storage
        .open_file(account_id, attachment.storage_key, cipher);
    let headers = [
        (CONTENT_TYPE, attachment.mime_type),
        (CONTENT_LENGTH, attachment.size_bytes.to_string()),
        (CONTENT_DISPOSITION, "attachment".to_owned()),
        (X_CONTENT_TYPE_OPTIONS, "nosniff".to_owned()),
    ];
    Ok((
        headers,
        stream_file(file, attachment.size_bytes.unsigned_abs()).await?,
    ))
}

/// Reads the first chunk before the status is sent. A later failure aborts the response.
async fn stream_file(file: StoredFile, size_bytes: u64) -> ApiResult<Body> {
    let mut chunks = file.read_chunks(size_bytes).boxed();
    let first_chunk = chunks.try_next().await.map_err(map_storage_error)?;
    let later_chunks = chunks.inspect_err(|error| tracing::error!("{error:#}"));
    Ok(Body::from_stream(
        stream::iter(first_chunk.map(Ok)).chain(later_chunks),
    ))
}
