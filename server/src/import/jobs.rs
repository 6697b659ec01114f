use anyhow::{Context, ensure};
use serde::Serialize;
use sqlx::PgConnection;
use time::Date;
use url::Url;

use super::{
    dataset::{ImportedRow, RowBatch, build_key},
    row::Row,
    salary::{SalaryRange, parse_salary_text},
    table::Column,
    values::{
        limit_length, normalize_line, parse_annual_pounds, parse_city, parse_name,
        parse_occupation_code,
    },
};

const TITLE: Column = &["title", "job_title"];
const EMPLOYER: Column = &["employer", "company"];
const CITY: Column = &["city", "town", "location"];
const SALARY: Column = &["salary", "pay"];
const SALARY_MIN: Column = &["salary_min"];
const SALARY_MAX: Column = &["salary_max"];
const OCCUPATION_CODE: Column = &["occupation_code", "soc_code"];
const POSTED_AT: Column = &["posted_at", "date_posted", "posted"];
const CLOSES_AT: Column = &["closes_at", "closing_date"];
const URL: Column = &["url", "apply_url", "link"];
const DESCRIPTION: Column = &["description"];

#[derive(PartialEq, Serialize)]
pub struct JobRow {
    title: String,
    employer: String,
    city: String,
    salary_min: Option<i32>,
    salary_max: Option<i32>,
    salary_text: String,
    occupation_code: Option<String>,
    posted_at: Option<Date>,
    closes_at: Option<Date>,
    apply_url: Option<String>,
    description: String,
}

impl ImportedRow for JobRow {
    const DATASET: &str = "jobs";
    const REQUIRED_COLUMNS: &[Column] = &[TITLE, EMPLOYER];
    const REFRESH_SQL: Option<&str> = Some(
        "SELECT gin_clean_pending_list('jobs_heading_terms_index'), gin_clean_pending_list('jobs_all_terms_index');
         ANALYZE jobs",
    );

    /// `URL` alone is not enough, because several jobs can link to one careers page.
    fn read_key(row: &Row) -> String {
        build_key(row, &[TITLE, EMPLOYER, CITY, URL])
    }

    fn parse_row(row: &Row) -> anyhow::Result<Option<Self>> {
        let salary_text = row
            .parse_optional(SALARY, |cell| limit_length(&normalize_line(cell), 1000))?
            .unwrap_or_default();
        let salary = read_salary_range(row, &salary_text)?;
        Ok(Some(Self {
            title: row.parse_required(TITLE, parse_name)?,
            employer: row.parse_required(EMPLOYER, parse_name)?,
            city: row.parse_optional(CITY, parse_city)?.unwrap_or_default(),
            salary_min: salary.min,
            salary_max: salary.max,
            salary_text,
            occupation_code: row.parse_optional(OCCUPATION_CODE, parse_occupation_code)?,
            posted_at: row.parse_date(POSTED_AT)?,
            closes_at: row.parse_date(CLOSES_AT)?,
            apply_url: row.parse_optional(URL, parse_web_url)?,
            description: row
                .parse_optional(DESCRIPTION, |cell| limit_length(cell, 50_000))?
                .unwrap_or_default(),
        }))
    }

    /// A blank code or date in the file keeps the stored one, as does an unreadable salary whose text is unchanged.
    async fn upsert_rows(
        connection: &mut PgConnection,
        rows: RowBatch<'_, Self>,
        source: &str,
    ) -> sqlx::Result<Vec<bool>> {
        sqlx::query_scalar!(
            r#"INSERT INTO jobs AS stored (
                   source, import_key, title, employer, city, salary_text, apply_url, description,
                   salary_min, salary_max, occupation_code, posted_at, closes_at
               )
               SELECT $2, key, imported.title, imported.employer, imported.city, imported.salary_text,
                   imported.apply_url, imported.description,
                   CASE WHEN keeps_salary THEN previous.salary_min ELSE imported.salary_min END,
                   CASE WHEN keeps_salary THEN previous.salary_max ELSE imported.salary_max END,
                   COALESCE(imported.occupation_code, previous.occupation_code),
                   COALESCE(imported.posted_at, previous.posted_at, current_date),
                   COALESCE(imported.closes_at, previous.closes_at)
               FROM jsonb_each($1)
               CROSS JOIN jsonb_populate_record(NULL::jobs, value) AS imported
               LEFT JOIN LATERAL (SELECT * FROM jobs WHERE source = $2 AND import_key = key LIMIT 1) AS previous ON true
               CROSS JOIN LATERAL (
                   SELECT (imported.salary_min, imported.salary_max) IS NULL
                       AND imported.salary_text = previous.salary_text AS keeps_salary
               ) AS salary
               ON CONFLICT (source, import_key) DO UPDATE
               SET title = excluded.title, employer = excluded.employer, city = excluded.city,
                   salary_text = excluded.salary_text, apply_url = excluded.apply_url,
                   description = excluded.description, salary_min = excluded.salary_min,
                   salary_max = excluded.salary_max, occupation_code = excluded.occupation_code,
                   posted_at = excluded.posted_at, closes_at = excluded.closes_at, withdrawn = false
               WHERE to_jsonb(stored) - 'id' - 'closed' <> to_jsonb(excluded) - 'id' - 'closed'
               RETURNING xmax = 0 AS "is_new!""#,
            rows as _,
            source,
        )
        .fetch_all(connection)
        .await
    }

    async fn remove_other_rows(
        connection: &mut PgConnection,
        retained_keys: &[String],
        source: &str,
    ) -> sqlx::Result<u64> {
        let query = sqlx::query!(
            "UPDATE jobs SET withdrawn = true WHERE source = $2 AND NOT withdrawn AND import_key <> ALL($1)",
            retained_keys,
            source,
        );
        Ok(query.execute(connection).await?.rows_affected())
    }
}

/// The numeric columns take precedence over `salary_text`.
fn read_salary_range(row: &Row, salary_text: &str) -> anyhow::Result<SalaryRange> {
    let min = row.parse_optional(SALARY_MIN, parse_annual_pounds)?;
    let max = row.parse_optional(SALARY_MAX, parse_annual_pounds)?;
    if let (Some(min), Some(max)) = (min, max) {
        ensure!(min <= max, "salary_min {min} exceeds salary_max {max}");
    }
    Ok(match (min, max) {
        (None, None) => parse_salary_text(salary_text),
        _ => SalaryRange { min, max },
    })
}

fn parse_web_url(cell: &str) -> anyhow::Result<String> {
    let url = Url::parse(cell)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .with_context(|| format!("{cell:?} is not an http or https address"))?;
    limit_length(url.as_str(), 2000)
}
