use axum::{
    body::Bytes,
    extract::{
        DefaultBodyLimit, Multipart, State,
        multipart::{MultipartError, MultipartRejection},
    },
    http::StatusCode,
};
use time::Duration;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::ExtractedText;
use crate::{
    auth::PremiumSession,
    error::{ApiError, ApiResult},
    http::extract::Json,
    rate_limit::RateLimit,
    state::AppState,
};

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES: usize = 4096;
const EXTRACTIONS: RateLimit = RateLimit {
    name: "cv_extractions",
    error_code: "ai_limit_reached",
    max_hits: 100,
    window: Duration::DAY,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(extract_cv_text))
        .layer(DefaultBodyLimit::max(
            MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
        ))
}

#[derive(ToSchema)]
struct CvUpload {
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
}

/// Read the text of a PDF or DOCX file, which is not stored
#[utoipa::path(
    post,
    path = "/cv/extract",
    request_body(content = CvUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = ExtractedText)),
)]
async fn extract_cv_text(
    State(state): State<AppState>,
    PremiumSession(session): PremiumSession,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<ExtractedText>> {
    let CvUpload { file } = read_upload(multipart).await?;
    EXTRACTIONS
        .consume_hit(&state.pool, &session.profile.id.to_string())
        .await?;
    Ok(Json(state.text_extractor.extract_text(&file).await?))
}

async fn read_upload(multipart: Result<Multipart, MultipartRejection>) -> ApiResult<CvUpload> {
    let mut multipart =
        multipart.map_err(|rejection| ApiError::invalid_field("file", rejection))?;
    let field = multipart.next_field().await.map_err(map_multipart_error)?;
    let field = field.ok_or_else(|| ApiError::invalid_field("file", "is required"))?;
    let file = field.bytes().await.map_err(map_multipart_error)?;
    if file.len() > MAX_FILE_BYTES {
        return Err(create_size_error());
    }
    Ok(CvUpload { file })
}

fn map_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => create_size_error(),
        status => ApiError::Rejected {
            status,
            message: error.body_text(),
        },
    }
}

fn create_size_error() -> ApiError {
    ApiError::Rejected {
        status: StatusCode::PAYLOAD_TOO_LARGE,
        message: format!("file exceeds the limit of {MAX_FILE_BYTES} bytes"),
    }
}
