//! Imports the content editor's CSV files. Each import is one transaction and can be repeated.

mod dataset;
mod dates;
mod file;
mod jobs;
mod occupations;
mod report;
mod row;
mod salary;
mod solicitors;
mod sponsors;
mod table;
mod values;

use std::path::Path;

use anyhow::Context;
use clap::{Args, ValueEnum};
use sqlx::PgPool;
use time::Date;

use dataset::import_rows;
pub use report::ImportReport;

#[derive(Clone, Copy, ValueEnum)]
pub enum ImportKind {
    Sponsors,
    Solicitors,
    Jobs,
    Occupations,
}

#[derive(Args, Default)]
pub struct ImportOptions {
    /// For jobs and solicitors: the list that this file replaces. Other sources' rows are kept
    #[arg(long, default_value = "default")]
    pub source: String,

    /// Publication date, as YYYY-MM-DD [default: the date in the file's name]
    #[arg(long, value_parser = dates::parse_iso_date)]
    pub date: Option<Date>,

    /// Accept a file that removes most of the existing rows
    #[arg(long)]
    pub allow_mass_removal: bool,
}

pub async fn import_file(
    pool: &PgPool,
    kind: ImportKind,
    path: &Path,
    mut options: ImportOptions,
) -> anyhow::Result<ImportReport> {
    options.date = options.date.or_else(|| file::find_date_in_name(path));
    async { import_text(pool, kind, &file::read_text(path)?, &options).await }
        .await
        .with_context(|| format!("nothing was imported from {}", path.display()))
}

pub async fn import_text(
    pool: &PgPool,
    kind: ImportKind,
    text: &str,
    options: &ImportOptions,
) -> anyhow::Result<ImportReport> {
    match kind {
        ImportKind::Sponsors => import_rows::<sponsors::SponsorRow>(pool, text, options).await,
        ImportKind::Solicitors => {
            import_rows::<solicitors::SolicitorRow>(pool, text, options).await
        }
        ImportKind::Jobs => import_rows::<jobs::JobRow>(pool, text, options).await,
        ImportKind::Occupations => {
            import_rows::<occupations::OccupationRow>(pool, text, options).await
        }
    }
}
