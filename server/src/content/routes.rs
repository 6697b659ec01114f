use anyhow::Context;
use axum::{
    extract::State,
    http::{
        HeaderMap, StatusCode,
        header::{CONTENT_TYPE, ETAG, IF_NONE_MATCH},
    },
    response::{IntoResponse, Response},
};
use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    absence_rules::{AbsenceRule, fetch_absence_rules},
    dependant_requirements::{DependantRequirement, fetch_dependant_requirements},
    fees::{Fee, FeeOverride, fetch_fee_overrides, fetch_fees},
    pathways::{Pathway, fetch_pathways},
    requirements::{RequirementTemplate, fetch_requirement_templates},
    resources::{Resource, fetch_resources},
    salary_thresholds::{SalaryThreshold, fetch_salary_thresholds},
    templates::{RouteTemplate, fetch_route_templates},
};
use crate::{auth::Session, database::begin_snapshot, error::ApiResult, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_content))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Content {
    templates: Vec<RouteTemplate>,
    pathways: Vec<Pathway>,
    requirements: Vec<RequirementTemplate>,
    dependant_requirements: Vec<DependantRequirement>,
    absence_rules: Vec<AbsenceRule>,
    fees: Vec<Fee>,
    fee_overrides: Vec<FeeOverride>,
    resources: Vec<Resource>,
    salary_thresholds: Vec<SalaryThreshold>,
}

/// Get all rules and templates
#[utoipa::path(
    get,
    path = "/content",
    params(("If-None-Match" = Option<String>, Header, description = "ETag of the cached content")),
    responses((status = OK, body = Content), (status = NOT_MODIFIED))
)]
async fn get_content(
    State(state): State<AppState>,
    _session: Session,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let content = fetch_content(&state.pool).await?;
    let body = serde_json::to_vec(&content).context("cannot serialize content")?;
    // Weak, because a compressing proxy would otherwise rewrite it.
    let etag = format!(
        "W/\"{}\"",
        BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(&body))
    );

    if headers
        .get(IF_NONE_MATCH)
        .is_some_and(|cached| cached == &etag)
    {
        return Ok((StatusCode::NOT_MODIFIED, [(ETAG, etag)]).into_response());
    }
    Ok((
        [(ETAG, etag.as_str()), (CONTENT_TYPE, "application/json")],
        body,
    )
        .into_response())
}

pub async fn fetch_content(pool: &PgPool) -> sqlx::Result<Content> {
    let mut snapshot = begin_snapshot(pool).await?;
    let content = Content {
        templates: fetch_route_templates(&mut snapshot).await?,
        pathways: fetch_pathways(&mut snapshot).await?,
        requirements: fetch_requirement_templates(&mut snapshot).await?,
        dependant_requirements: fetch_dependant_requirements(&mut snapshot).await?,
        absence_rules: fetch_absence_rules(&mut snapshot).await?,
        fees: fetch_fees(&mut snapshot).await?,
        fee_overrides: fetch_fee_overrides(&mut snapshot).await?,
        resources: fetch_resources(&mut snapshot).await?,
        salary_thresholds: fetch_salary_thresholds(&mut snapshot).await?,
    };
    snapshot.commit().await?;
    Ok(content)
}
