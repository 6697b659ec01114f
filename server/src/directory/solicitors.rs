use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::search::{FETCH_LIMIT, Page, SearchText};
use crate::{
    auth::Session,
    error::ApiResult,
    http::extract::{Json, Query},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_solicitors))
        .routes(routes!(list_solicitor_cities))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Solicitor {
    id: Uuid,
    firm_name: String,
    city: String,
    postcode: String,
    specialties: Vec<String>,
    phone: Option<String>,
    email: Option<String>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(default)]
#[into_params(parameter_in = Query)]
struct SolicitorSearch {
    /// Matches the firm's name, city, postcode and specialties.
    #[param(inline)]
    q: SearchText,
    #[param(inline)]
    city: SearchText,
    offset: u32,
}

/// Search approved solicitors
#[utoipa::path(get, path = "/solicitors", params(SolicitorSearch), responses((status = OK, body = Page<Solicitor>)))]
async fn search_solicitors(
    State(state): State<AppState>,
    _session: Session,
    Query(search): Query<SolicitorSearch>,
) -> ApiResult<Json<Page<Solicitor>>> {
    // The subqueries normalize each parameter once, and not for each row.
    let rows = sqlx::query_as!(
        Solicitor,
        "SELECT id, firm_name, city, postcode, specialties, phone, email FROM solicitors
         WHERE approved AND NOT withdrawn
             AND ($1::text IS NULL OR terms @@ (SELECT to_prefix_query($1)))
             AND ($2::text IS NULL OR city_key LIKE (SELECT normalize_words($2) || ' %'))
         ORDER BY lower(firm_name), city, id LIMIT $3 OFFSET $4",
        search.q.as_filter(),
        search.city.as_filter(),
        FETCH_LIMIT,
        i64::from(search.offset),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(Page::from_rows(rows, search.offset)))
}

/// List the cities of approved solicitors, most offices first
#[utoipa::path(get, path = "/solicitors/cities", responses((status = OK, body = Vec<String>)))]
async fn list_solicitor_cities(
    State(state): State<AppState>,
    _session: Session,
) -> ApiResult<Json<Vec<String>>> {
    let cities = sqlx::query_scalar!(
        "SELECT city FROM solicitors WHERE approved AND NOT withdrawn AND city <> ''
         GROUP BY city ORDER BY count(*) DESC, city"
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(cities))
}
