use axum::extract::State;
use serde::{Deserialize, Serialize};
use time::Duration;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    MAX_TEXT_CHARACTERS,
    analysis::{CvAnalysis, CvMethod},
    extraction,
    facts::{UnsupportedFact, find_unsupported_facts},
    matcher::{self, SkillIndex},
    tailor::tailor_cv,
};
use crate::{
    auth::{PremiumSession, Session},
    error::{ApiError, ApiResult},
    http::extract::Json,
    rate_limit::RateLimit,
    state::AppState,
};

const AI_CALLS: RateLimit = RateLimit {
    name: "ai_calls",
    error_code: "ai_limit_reached",
    max_hits: 100,
    window: Duration::DAY,
};
const FACT_CHECKS: RateLimit = RateLimit {
    name: "cv_fact_checks",
    max_hits: 1000,
    ..AI_CALLS
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(extraction::build_router())
        .routes(routes!(analyse_cv))
        .routes(routes!(generate_cv))
        .routes(routes!(check_cv_facts))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CvRequest {
    source_text: String,
    advert_text: String,
}

/// Score a CV against an advert
#[utoipa::path(post, path = "/ai/analyse", responses((status = OK, body = CvAnalysis)))]
async fn analyse_cv(
    State(state): State<AppState>,
    PremiumSession(session): PremiumSession,
    Json(request): Json<CvRequest>,
) -> ApiResult<Json<CvAnalysis>> {
    enforce_ai_limits(&state, &session, &request).await?;
    let CvRequest {
        source_text,
        advert_text,
    } = &request;
    let analysis = match &state.ai_provider {
        Some(provider) => provider.analyse_cv(source_text, advert_text).await?,
        None => {
            let skills = SkillIndex::fetch_all(&state.pool).await?;
            matcher::analyse_cv(&skills, source_text, advert_text)?
        }
    };
    Ok(Json(analysis))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GeneratedCv {
    generation_method: CvMethod,
    /// Plain text. An upper-case line after an empty line is a heading, and `• ` starts a list item.
    generated_text: String,
}

/// Tailor a CV to an advert
#[utoipa::path(post, path = "/ai/generate", responses((status = OK, body = GeneratedCv)))]
async fn generate_cv(
    State(state): State<AppState>,
    PremiumSession(session): PremiumSession,
    Json(request): Json<CvRequest>,
) -> ApiResult<Json<GeneratedCv>> {
    enforce_ai_limits(&state, &session, &request).await?;
    let CvRequest {
        source_text,
        advert_text,
    } = &request;
    let (generation_method, draft) = match &state.ai_provider {
        Some(provider) => (
            CvMethod::LanguageModel,
            provider.tailor_cv(source_text, advert_text).await?,
        ),
        None => {
            let skills = SkillIndex::fetch_all(&state.pool).await?;
            (
                CvMethod::KeywordMatcher,
                tailor_cv(&skills, source_text, advert_text),
            )
        }
    };
    let generated_text = draft.to_text();
    validate_text("generatedText", &generated_text)?;
    Ok(Json(GeneratedCv {
        generation_method,
        generated_text,
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FactCheckRequest {
    source_text: String,
    generated_text: String,
}

/// List the numbers, dates, known skills and names of a draft that its source CV lacks
///
/// Needs no premium plan, so that a saved draft can be exported after the plan has lapsed.
#[utoipa::path(post, path = "/cv/check", responses((status = OK, body = Vec<UnsupportedFact>)))]
async fn check_cv_facts(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<FactCheckRequest>,
) -> ApiResult<Json<Vec<UnsupportedFact>>> {
    validate_text("sourceText", &request.source_text)?;
    validate_text("generatedText", &request.generated_text)?;
    FACT_CHECKS
        .consume_hit(&state.pool, &session.profile.id.to_string())
        .await?;
    let skills = SkillIndex::fetch_all(&state.pool).await?;
    Ok(Json(find_unsupported_facts(
        &skills,
        &request.source_text,
        &request.generated_text,
    )))
}

async fn enforce_ai_limits(
    state: &AppState,
    session: &Session,
    request: &CvRequest,
) -> ApiResult<()> {
    validate_text("sourceText", &request.source_text)?;
    validate_text("advertText", &request.advert_text)?;
    AI_CALLS
        .consume_hit(&state.pool, &session.profile.id.to_string())
        .await
}

fn validate_text(parameter: &'static str, text: &str) -> ApiResult<()> {
    if text.trim().is_empty() || text.contains('\0') {
        return Err(ApiError::invalid_field(
            parameter,
            "must be non-empty text without NUL characters",
        ));
    }
    let character_count = text.chars().count();
    if character_count > MAX_TEXT_CHARACTERS {
        return Err(ApiError::LimitExceeded {
            code: "cv_text_too_long",
            parameter,
            value: character_count as u64,
            limit: MAX_TEXT_CHARACTERS as u64,
        });
    }
    Ok(())
}
