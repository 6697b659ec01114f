use std::{
    io::{IsTerminal, stderr},
    path::PathBuf,
    process::ExitCode,
    sync::Arc,
};

use clap::Parser;
use tracing_subscriber::EnvFilter;

use crate::{
    accounts::{PremiumTier, rotate_master_key, verify_master_key},
    auth::EmailAddress,
    config::{DatabaseConfig, KeyRotationConfig, ServerConfig},
    crypto::Cipher,
    cv::extraction::print_extracted_text,
    database, http,
    import::{ImportKind, ImportOptions, import_file},
    mail::{SmtpConfig, SmtpMailer},
    purchases,
    state::{Adapters, AppState},
};

#[derive(Parser)]
#[command(version, about)]
pub enum Command {
    /// Run pending migrations, then serve the API
    Serve {
        #[command(flatten)]
        server: Box<ServerConfig>,
        #[command(flatten)]
        smtp: SmtpConfig,
    },
    /// Print the OpenAPI document
    Openapi,
    /// Run pending migrations, then import a CSV file in one transaction
    Import {
        kind: ImportKind,
        file: PathBuf,
        #[command(flatten)]
        options: ImportOptions,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Print the text of a PDF or DOCX file as JSON. The server runs this for each CV
    ExtractText { file: PathBuf },
    /// Set the plan of an existing account, starting today
    GrantPremium {
        email: EmailAddress,
        tier: PremiumTier,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Replace OLD_ENCRYPTION_KEY with ENCRYPTION_KEY. Stop every instance first
    RotateKey(KeyRotationConfig),
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Serve { server, smtp } => run_server(&server, smtp).await?,
            Self::Openapi => println!("{}", http::build_openapi().to_pretty_json()?),
            Self::Import {
                kind,
                file,
                options,
                database,
            } => {
                let pool = database::connect_pool(&database).await?;
                database::disable_statement_logging(&pool);
                database::run_migrations(&pool).await?;
                println!("{}", import_file(&pool, kind, &file, options).await?);
            }
            Self::ExtractText { file } => print_extracted_text(&file)?,
            Self::GrantPremium {
                email,
                tier,
                database,
            } => {
                let pool = database::connect_pool(&database).await?;
                purchases::grant_premium(&pool, &email, tier).await?;
                println!("{email} now has the tier {tier:?}");
            }
            Self::RotateKey(config) => run_key_rotation(&config).await?,
        }
        Ok(())
    }
}

async fn run_server(config: &ServerConfig, smtp: SmtpConfig) -> anyhow::Result<()> {
    let adapters = Adapters {
        mailer: Arc::new(SmtpMailer::new(smtp)?),
        purchase_verifier: None,
    };
    let pool = database::connect_pool(&config.database).await?;
    database::run_migrations(&pool).await?;
    let state = AppState::new(config, pool, adapters)?;
    verify_master_key(&state.pool, &state.master_cipher).await?;
    http::serve_router(
        config.bind_address,
        http::build_router(state.clone()),
        &state,
    )
    .await
}

async fn run_key_rotation(config: &KeyRotationConfig) -> anyhow::Result<()> {
    let old_cipher = Cipher::from_setting("OLD_ENCRYPTION_KEY", &config.old_encryption_key)?;
    let new_cipher = Cipher::from_setting("ENCRYPTION_KEY", &config.encryption_key)?;
    let pool = database::connect_pool(&config.database).await?;
    let account_count = rotate_master_key(&pool, &old_cipher, &new_cipher).await?;
    println!("accounts changed to ENCRYPTION_KEY: {account_count}");
    Ok(())
}

/// Logs to standard error, at the level in `RUST_LOG`.
pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| "info,sqlx=warn,tokio_cron_scheduler=warn".into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(stderr)
        .with_ansi(stderr().is_terminal())
        .init();
}

/// Prints an error and its causes on one line.
pub fn report_outcome(outcome: anyhow::Result<()>) -> ExitCode {
    match outcome {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
