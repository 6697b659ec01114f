use anyhow::anyhow;
use axum::{
    Router,
    extract::Request,
    http::{HeaderValue, StatusCode, header::CACHE_CONTROL},
    middleware::from_fn,
    response::IntoResponse,
};
use tower_http::{
    catch_panic::CatchPanicLayer, set_header::SetResponseHeaderLayer, trace::TraceLayer,
};
use tracing::Span;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use super::{
    drain::drain_request_body,
    openapi::{BaseDocument, add_error_responses},
};
use crate::{error::ApiError, state::AppState};

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(BaseDocument::openapi())
        .merge(crate::attachments::build_router())
        .merge(crate::auth::build_router())
        .merge(crate::content::build_router())
        .merge(crate::directory::build_router())
        .merge(crate::cv::build_router())
        .merge(crate::erasure::build_router())
        .merge(crate::health::build_router())
        .merge(crate::live::build_router())
        .merge(crate::purchases::build_router())
        .merge(crate::records::build_router())
        .merge(crate::restore::build_router())
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = collect_routes().into_openapi();
    add_error_responses(&mut document);
    document
}

pub fn build_router(state: AppState) -> Router {
    // Outermost first. Each call of `Router::layer` would box and clone the route once more.
    let middleware = (
        TraceLayer::new_for_http().make_span_with(create_request_span),
        // A phone's HTTP cache is not encrypted, and outlives signing out.
        SetResponseHeaderLayer::overriding(CACHE_CONTROL, HeaderValue::from_static("no-store")),
        CatchPanicLayer::custom(|_| {
            ApiError::Internal(anyhow!("handler panicked")).into_response()
        }),
        from_fn(drain_request_body),
        state.client_ip_source.clone().into_extension(),
    );
    Router::from(collect_routes())
        .fallback(async || ApiError::NotFound("route"))
        .method_not_allowed_fallback(async || ApiError::Rejected {
            status: StatusCode::METHOD_NOT_ALLOWED,
            message: "method is not allowed on this route".to_owned(),
        })
        .layer(middleware)
        .with_state(state)
}

/// Omits the query string, which can hold what a user searched for.
fn create_request_span(request: &Request) -> Span {
    tracing::info_span!("request", method = %request.method(), path = request.uri().path())
}
