use clap::{CommandFactory, FromArgMatches, Parser};
use stayward_server::config::ServerConfig;

/// Values for the settings that production requires. The environment overrides them.
const DEFAULTS: &[(&str, &str)] = &[
    ("database_url", "postgres:///stayward_dev"),
    (
        "storage_url",
        concat!("file://", env!("CARGO_MANIFEST_DIR"), "/.storage"),
    ),
    // All interfaces, so that a phone on the same network can connect.
    ("bind_address", "0.0.0.0:8080"),
    (
        "encryption_key",
        "c3RheXdhcmQtZGV2ZWxvcG1lbnQta2V5LTMyLWJ5dGU=",
    ),
];

#[derive(Parser)]
pub struct DevConfig {
    #[command(flatten)]
    pub server: ServerConfig,

    /// Drop the database first
    #[arg(long)]
    pub reset_database: bool,

    /// Print the body of GET /content and exit
    #[arg(long)]
    pub print_content: bool,
}

pub fn parse_config() -> Result<DevConfig, clap::Error> {
    let command = DEFAULTS
        .iter()
        .fold(DevConfig::command(), |command, (name, value)| {
            command.mut_arg(name, |argument| {
                argument.required(false).default_value(value)
            })
        });
    DevConfig::from_arg_matches(&command.get_matches())
}
