use serde::Serialize;
use sqlx::PgConnection;

use super::{
    dataset::{ImportedRow, RowBatch},
    row::Row,
    table::Column,
    values::{parse_annual_pounds, parse_name, parse_occupation_code},
};

const CODE: Column = &[
    "code",
    "occupation_code",
    "soc_code",
    "soc_2020_occupation_code",
];
const TITLE: Column = &["title", "job_type"];
const SKILL_LEVEL: Column = &["skill_level"];
const GOING_RATE: Column = &["going_rate", "standard_going_rate"];
const NEW_ENTRANT_RATE: Column = &["new_entrant_rate"];

#[derive(PartialEq, Serialize)]
pub struct OccupationRow {
    code: String,
    title: String,
    skill_level: String,
    going_rate: Option<i32>,
    new_entrant_rate: Option<i32>,
}

impl ImportedRow for OccupationRow {
    const DATASET: &str = "occupations";
    const REQUIRED_COLUMNS: &[Column] = &[CODE, TITLE, GOING_RATE];

    fn read_key(row: &Row) -> String {
        row.parse_required(CODE, parse_occupation_code)
            .unwrap_or_default()
    }

    fn parse_row(row: &Row) -> anyhow::Result<Option<Self>> {
        Ok(Some(Self {
            code: row.parse_required(CODE, parse_occupation_code)?,
            title: row.parse_required(TITLE, parse_name)?,
            skill_level: row
                .parse_optional(SKILL_LEVEL, parse_name)?
                .unwrap_or_default(),
            going_rate: row.parse_optional(GOING_RATE, parse_rate)?,
            new_entrant_rate: row.parse_optional(NEW_ENTRANT_RATE, parse_rate)?,
        }))
    }

    async fn upsert_rows(
        connection: &mut PgConnection,
        rows: RowBatch<'_, Self>,
        _source: &str,
    ) -> sqlx::Result<Vec<bool>> {
        sqlx::query_scalar!(
            r#"INSERT INTO occupations AS stored
               SELECT imported.* FROM jsonb_each($1), jsonb_populate_record(NULL::occupations, value) AS imported
               ON CONFLICT (code) DO UPDATE
               SET title = excluded.title, skill_level = excluded.skill_level, going_rate = excluded.going_rate,
                   new_entrant_rate = excluded.new_entrant_rate
               WHERE stored IS DISTINCT FROM excluded
               RETURNING xmax = 0 AS "is_new!""#,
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
            "DELETE FROM occupations WHERE code <> ALL($1)",
            retained_keys
        );
        Ok(query.execute(connection).await?.rows_affected())
    }
}

/// GOV.UK's table follows each annual rate with an hourly one: `£54,700 (£28.05 per hour)`.
fn parse_rate(cell: &str) -> anyhow::Result<i32> {
    parse_annual_pounds(
        cell.split_once(" (")
            .map_or(cell, |(annual_rate, _)| annual_rate),
    )
}
