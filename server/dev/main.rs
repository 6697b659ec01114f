//! Development entry point: the real server, with stand-ins for mail and the app stores.

mod config;
mod mailer_fake;
mod routes;
mod samples;
mod verifier_fake;

use std::{env, process::ExitCode, sync::Arc};

use anyhow::anyhow;
use axum::http::header::ETAG;
use clap::Parser;
use sqlx::{Postgres, migrate::MigrateDatabase};
use stayward_server::{
    cli::{Command, init_logging, report_outcome},
    content::fetch_content,
    database, http,
    state::{Adapters, AppState},
};
use tower_http::cors::CorsLayer;

use crate::{config::DevConfig, mailer_fake::FakeMailer, verifier_fake::FakeVerifier};

#[tokio::main]
async fn main() -> ExitCode {
    init_logging();
    // The server reads each CV in a child process of its own executable.
    if env::args().nth(1).as_deref() == Some("extract-text") {
        return report_outcome(Command::parse().run().await);
    }
    report_outcome(run_dev_server().await)
}

async fn run_dev_server() -> anyhow::Result<()> {
    let config = config::parse_config()?;
    create_database(&config)
        .await
        .map_err(|error| anyhow!("cannot connect to DATABASE_URL: {error}"))?;
    let pool = database::connect_pool(&config.server.database).await?;
    database::run_migrations(&pool).await?;
    if config.print_content {
        println!(
            "{}",
            serde_json::to_string_pretty(&fetch_content(&pool).await?)?
        );
        return Ok(());
    }

    samples::load_samples(&pool).await?;

    let mailer = Arc::new(FakeMailer::default());
    let adapters = Adapters {
        mailer: mailer.clone(),
        purchase_verifier: Some(Arc::new(FakeVerifier)),
    };
    let state = AppState::new(&config.server, pool, adapters)?;
    // Only the browser preview needs CORS.
    let router = http::build_router(state.clone())
        .merge(routes::build_router(mailer, state.pool.clone()))
        .layer(CorsLayer::very_permissive().expose_headers([ETAG]));
    http::serve_router(config.server.bind_address, router, &state).await
}

async fn create_database(config: &DevConfig) -> sqlx::Result<()> {
    let url = &config.server.database.database_url;
    if config.reset_database {
        Postgres::force_drop_database(url).await?;
    }
    if !Postgres::database_exists(url).await? {
        Postgres::create_database(url).await?;
    }
    Ok(())
}
