use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, types::Json as Jsonb};
use time::Date;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    search::{FETCH_LIMIT, Page, SearchText, begin_search},
    sponsor_query::SponsorQuery,
};
use crate::{
    auth::Session,
    error::ApiResult,
    http::extract::{Json, Query},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(search_sponsors))
}

#[derive(Deserialize, Serialize, ToSchema, PartialEq, Eq, PartialOrd, Ord)]
pub struct SponsorLicence {
    pub route: String,
    /// `A`, `B` or `Provisional`.
    pub rating: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Sponsor {
    id: i64,
    name: String,
    town: String,
    #[schema(value_type = Vec<SponsorLicence>)]
    licences: Jsonb<Vec<SponsorLicence>>,
    /// Whether `q` identifies this sponsor, by the rule that sets a job's `sponsorLicensed`.
    is_exact_match: bool,
    /// Whether the name matches only after correcting the spelling of `q`.
    is_approximate: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RegisterVersion {
    published_date: Option<Date>,
    imported_date: Date,
}

#[derive(Serialize, ToSchema)]
struct SponsorPage {
    #[serde(flatten)]
    page: Page<Sponsor>,
    /// Null until a register is imported.
    register: Option<RegisterVersion>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(default)]
#[into_params(parameter_in = Query)]
struct SponsorSearch {
    /// A legal or trading name. Blank text matches nothing.
    #[param(inline)]
    q: SearchText,
    offset: u32,
}

/// Search the register of licensed sponsors, best match first
#[utoipa::path(get, path = "/sponsors", params(SponsorSearch), responses((status = OK, body = SponsorPage)))]
async fn search_sponsors(
    State(state): State<AppState>,
    _session: Session,
    Query(search): Query<SponsorSearch>,
) -> ApiResult<Json<SponsorPage>> {
    let mut transaction = begin_search(&state.pool).await?;
    let rows = find_matching_sponsors(&mut transaction, &search).await?;
    let register = sqlx::query_as!(
        RegisterVersion,
        "SELECT published_date, imported_date FROM dataset_versions WHERE dataset = 'sponsors'"
    )
    .fetch_optional(&mut *transaction)
    .await?;
    transaction.commit().await?;
    let page = Page::from_rows(rows, search.offset);
    Ok(Json(SponsorPage { page, register }))
}

async fn find_matching_sponsors(
    connection: &mut PgConnection,
    search: &SponsorSearch,
) -> sqlx::Result<Vec<Sponsor>> {
    let Some(query) = SponsorQuery::parse_text(connection, &search.q).await? else {
        return Ok(Vec::new());
    };
    // One mistyped word is often another sponsor's name. Several words rarely match by accident.
    if query.has_several_words() {
        let rows = fetch_ranked_sponsors(
            connection,
            &query,
            &query.to_literal_tsquery(),
            search.offset,
        )
        .await?;
        if !rows.is_empty() {
            return Ok(rows);
        }
    }
    let tsquery = query.build_tolerant_tsquery(connection).await?;
    fetch_ranked_sponsors(connection, &query, &tsquery, search.offset).await
}

async fn fetch_ranked_sponsors(
    connection: &mut PgConnection,
    query: &SponsorQuery,
    filter_tsquery: &str,
    offset: u32,
) -> sqlx::Result<Vec<Sponsor>> {
    sqlx::query_as!(
        Sponsor,
        r#"SELECT id, name, town, licences AS "licences: _",
               id IN (SELECT id FROM find_sponsors($3)) AS "is_exact_match!",
               NOT terms @@ $2::text::tsquery AS "is_approximate!"
           FROM sponsors WHERE terms @@ $1::text::tsquery
           ORDER BY (legal_key = $3) IS TRUE DESC, (trading_key = $3) IS TRUE DESC,
               terms @@ $2::text::tsquery DESC, words @> $4 DESC,
               (starts_with(legal_key, $3) OR starts_with(trading_key, $3)) IS TRUE DESC,
               least(octet_length(legal_key), octet_length(trading_key)), id
           LIMIT $5 OFFSET $6"#,
        filter_tsquery,
        query.to_literal_tsquery(),
        query.to_company_key(),
        query.words(),
        FETCH_LIMIT,
        i64::from(offset),
    )
    .fetch_all(connection)
    .await
}
