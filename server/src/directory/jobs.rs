use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, types::Json as Jsonb};
use time::Date;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::search::{FETCH_LIMIT, Page, SearchText, begin_search};
use crate::{
    auth::PremiumSession,
    error::{ApiError, ApiResult},
    http::extract::{Json, Path, Query},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_jobs))
        .routes(routes!(list_job_cities))
        .routes(routes!(get_job))
}

/// Salaries are in pounds a year, and null where unknown.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Job {
    id: Uuid,
    title: String,
    employer: String,
    city: String,
    salary_min: Option<i32>,
    salary_max: Option<i32>,
    /// The pay in the advert's own words.
    salary_text: String,
    sponsor_licensed: bool,
    posted_at: Date,
    closes_at: Option<Date>,
    is_closed: bool,
    apply_url: Option<String>,
    description: String,
    #[schema(value_type = Option<Occupation>)]
    occupation: Option<Jsonb<Occupation>>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Occupation {
    code: String,
    title: String,
    skill_level: String,
    going_rate: Option<i32>,
    new_entrant_rate: Option<i32>,
    published_date: Option<Date>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(default, rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct JobSearch {
    /// Matches whole words of the title, employer and city. Failing that, it matches the start of any word of the advert.
    #[param(inline)]
    q: SearchText,
    #[param(inline)]
    city: SearchText,
    /// Keeps jobs whose advertised range reaches this amount.
    min_salary: Option<i32>,
    licensed_only: bool,
    offset: u32,
}

#[derive(PartialEq)]
enum MatchScope {
    Heading,
    WholeAdvert,
}

/// Search open jobs, newest first
#[utoipa::path(get, path = "/jobs", params(JobSearch), responses((status = OK, body = Page<Job>)))]
async fn search_jobs(
    State(state): State<AppState>,
    _session: PremiumSession,
    Query(search): Query<JobSearch>,
) -> ApiResult<Json<Page<Job>>> {
    let mut transaction = begin_search(&state.pool).await?;
    let mut rows = fetch_matching_jobs(&mut transaction, &search, MatchScope::Heading).await?;
    if rows.is_empty() && search.q.as_filter().is_some() {
        rows = fetch_matching_jobs(&mut transaction, &search, MatchScope::WholeAdvert).await?;
    }
    transaction.commit().await?;
    Ok(Json(Page::from_rows(rows, search.offset)))
}

async fn fetch_matching_jobs(
    connection: &mut PgConnection,
    search: &JobSearch,
    scope: MatchScope,
) -> sqlx::Result<Vec<Job>> {
    sqlx::query_as!(
        Job,
        r#"SELECT id, title, employer, city, salary_min, salary_max, salary_text, sponsor_licensed, posted_at,
               closes_at, false AS "is_closed!", apply_url, description,
               describe_occupation(occupation_code) AS "occupation: _"
           FROM jobs
           WHERE NOT is_job_closed(jobs)
               AND CASE WHEN $1::text IS NULL THEN true
                   WHEN $2 THEN heading_terms @@ plainto_tsquery('job_title', normalize_words($1))
                   ELSE all_terms @@ to_prefix_query($1) END
               AND ($3::text IS NULL OR city_key LIKE normalize_words($3) || ' %')
               AND ($4::integer IS NULL OR greatest(salary_min, salary_max) >= $4)
               AND (sponsor_licensed OR NOT $5)
           ORDER BY posted_at DESC, id LIMIT $6 OFFSET $7"#,
        search.q.as_filter(),
        scope == MatchScope::Heading,
        search.city.as_filter(),
        search.min_salary,
        search.licensed_only,
        FETCH_LIMIT,
        i64::from(search.offset),
    )
    .fetch_all(connection)
    .await
}

/// Get a job, open or closed
#[utoipa::path(get, path = "/jobs/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Job)))]
async fn get_job(
    State(state): State<AppState>,
    _session: PremiumSession,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Job>> {
    sqlx::query_as!(
        Job,
        r#"SELECT id, title, employer, city, salary_min, salary_max, salary_text, sponsor_licensed, posted_at,
               closes_at, is_job_closed(jobs) AS "is_closed!", apply_url, description,
               describe_occupation(occupation_code) AS "occupation: _"
           FROM jobs WHERE id = $1"#,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .map(Json)
    .ok_or(ApiError::NotFound("job"))
}

/// List the 1,000 cities with the most open jobs
#[utoipa::path(get, path = "/jobs/cities", responses((status = OK, body = Vec<String>)))]
async fn list_job_cities(
    State(state): State<AppState>,
    _session: PremiumSession,
) -> ApiResult<Json<Vec<String>>> {
    let cities = sqlx::query_scalar!(
        "SELECT city FROM jobs WHERE NOT is_job_closed(jobs) AND city <> ''
         GROUP BY city ORDER BY count(*) DESC, city LIMIT 1000"
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(cities))
}
