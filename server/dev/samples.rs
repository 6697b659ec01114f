//! Fictional firms, employers and jobs.

use sqlx::PgPool;
use stayward_server::import::{ImportKind, ImportOptions, import_text};

const SAMPLE_SOURCE: &str = "samples";
const SAMPLE_FILES: [(ImportKind, &str); 4] = [
    (ImportKind::Sponsors, include_str!("samples/sponsors.csv")),
    (
        ImportKind::Occupations,
        include_str!("samples/occupations.csv"),
    ),
    (ImportKind::Jobs, include_str!("samples/jobs.csv")),
    (
        ImportKind::Solicitors,
        include_str!("samples/solicitors.csv"),
    ),
];

/// Does nothing once any file has been imported, so that samples never replace real data.
pub async fn load_samples(pool: &PgPool) -> anyhow::Result<()> {
    let has_imports: bool = sqlx::query_scalar("SELECT EXISTS (SELECT FROM dataset_versions)")
        .fetch_one(pool)
        .await?;
    if has_imports {
        return Ok(());
    }
    let options = ImportOptions {
        source: SAMPLE_SOURCE.to_owned(),
        ..ImportOptions::default()
    };
    for (kind, text) in SAMPLE_FILES {
        import_text(pool, kind, text, &options).await?;
    }
    sqlx::query("UPDATE solicitors SET approved = true WHERE source = $1")
        .bind(SAMPLE_SOURCE)
        .execute(pool)
        .await?;
    // Keeps the intervals between the adverts, and makes the newest three days old.
    sqlx::query(
        "UPDATE jobs SET posted_at = current_date - 3 - ((SELECT max(posted_at) FROM jobs) - posted_at)",
    )
    .execute(pool)
    .await?;
    Ok(())
}
