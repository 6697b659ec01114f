use anyhow::Context;
use serde::Serialize;
use sqlx::PgConnection;

use super::{
    dataset::{ImportedRow, RowBatch, build_key},
    row::Row,
    table::Column,
    values::{parse_city, parse_name},
};
use crate::directory::SponsorLicence;

const NAME: Column = &["organisation_name", "organization_name"];
const TOWN: Column = &["town_city", "town", "city"];
const RATING: Column = &["type_rating", "type_and_rating", "rating"];
const ROUTE: Column = &["route"];

/// The register has a line for each route. The lines of one organisation and town are merged.
#[derive(PartialEq, Serialize)]
pub struct SponsorRow {
    name: String,
    town: String,
    licences: Vec<SponsorLicence>,
}

impl ImportedRow for SponsorRow {
    const DATASET: &str = "sponsors";
    const REQUIRED_COLUMNS: &[Column] = &[NAME, TOWN, RATING, ROUTE];
    const REFRESH_SQL: Option<&str> = Some(
        "SELECT gin_clean_pending_list('sponsors_terms_index');
         REFRESH MATERIALIZED VIEW sponsor_words;
         ANALYZE sponsors (legal_key, trading_key, terms), sponsor_words;
         WITH employers AS MATERIALIZED (
             SELECT employer_key, EXISTS (SELECT FROM find_sponsors(employer_key)) AS is_licensed
             FROM jobs GROUP BY employer_key
         )
         UPDATE jobs SET sponsor_licensed = is_licensed FROM employers
         WHERE jobs.employer_key = employers.employer_key AND sponsor_licensed <> is_licensed;
         ANALYZE jobs (sponsor_licensed)",
    );

    fn read_key(row: &Row) -> String {
        build_key(row, &[NAME, TOWN])
    }

    fn parse_row(row: &Row) -> anyhow::Result<Option<Self>> {
        Ok(Some(Self {
            name: row.parse_required(NAME, parse_name)?,
            town: row.parse_optional(TOWN, parse_city)?.unwrap_or_default(),
            licences: vec![SponsorLicence {
                route: row.parse_required(ROUTE, parse_name)?,
                rating: row.parse_required(RATING, parse_rating)?,
            }],
        }))
    }

    fn merge_duplicate(&mut self, duplicate: Self) -> anyhow::Result<()> {
        self.licences.extend(duplicate.licences);
        self.licences.sort();
        self.licences.dedup();
        Ok(())
    }

    async fn upsert_rows(
        connection: &mut PgConnection,
        rows: RowBatch<'_, Self>,
        _source: &str,
    ) -> sqlx::Result<Vec<bool>> {
        // ON CONFLICT would run the costly `index_name` trigger for unchanged rows too.
        sqlx::query_scalar!(
            r#"WITH changes AS (
                   SELECT stored.id, key, incoming.*
                   FROM jsonb_each($1)
                   CROSS JOIN LATERAL (
                       SELECT value->>'name' AS name, value->>'town' AS town, value->'licences' AS licences
                   ) AS incoming
                   LEFT JOIN LATERAL (SELECT * FROM sponsors WHERE import_key = key LIMIT 1) AS stored ON true
                   WHERE (stored.name, stored.town, stored.licences)
                       IS DISTINCT FROM (incoming.name, incoming.town, incoming.licences)
               ), updated AS (
                   UPDATE sponsors SET name = changes.name, town = changes.town, licences = changes.licences
                   FROM changes WHERE sponsors.id = changes.id AND changes.id IS NOT NULL
               ), inserted AS (
                   INSERT INTO sponsors (import_key, name, town, licences)
                   SELECT key, name, town, licences FROM changes WHERE id IS NULL
               )
               SELECT id IS NULL AS "is_new!" FROM changes"#,
            rows as _,
        )
        .fetch_all(connection)
        .await
    }

    async fn remove_other_rows(
        connection: &mut PgConnection,
        retained_keys: &[String],
        _source: &str,
    ) -> sqlx::Result<u64> {
        let query = sqlx::query!(
            "DELETE FROM sponsors WHERE import_key <> ALL($1)",
            retained_keys
        );
        Ok(query.execute(connection).await?.rows_affected())
    }
}

/// Reads `Worker (A rating)`, `Worker (A (Premium))` or `Worker (UK Expansion Worker: Provisional )`.
fn parse_rating(cell: &str) -> anyhow::Result<String> {
    cell.split(|character: char| !character.is_alphabetic())
        .find_map(|word| {
            ["A", "B", "Provisional"]
                .into_iter()
                .find(|rating| rating.eq_ignore_ascii_case(word))
        })
        .map(str::to_owned)
        .with_context(|| format!("{cell:?} names no A, B or Provisional rating"))
}
