//! Settings from the environment. Secrets stay strings here, because clap prints a value that it fails to parse.

use std::net::SocketAddr;

use axum_client_ip::ClientIpSource;
use clap::{Args, Parser};

use crate::cv::provider::AiConfig;
use crate::storage::StorageConfig;

#[derive(Args)]
pub struct DatabaseConfig {
    /// PostgreSQL address, such as postgres://user:password@host/stayward
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
}

#[derive(Parser)]
pub struct ServerConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,

    #[command(flatten)]
    pub storage: StorageConfig,

    #[command(flatten)]
    pub ai: AiConfig,

    /// IP address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// 32 bytes in base64 that wrap every account's data key
    #[arg(long, env, hide_env_values = true)]
    pub encryption_key: String,

    /// Source of the client's IP address. Behind a proxy, use RightmostXForwardedFor
    #[arg(long, env, default_value = "ConnectInfo")]
    pub client_ip_source: ClientIpSource,
}

#[derive(Args)]
pub struct KeyRotationConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// The key that wraps the accounts' data keys now
    #[arg(long, env, hide_env_values = true)]
    pub old_encryption_key: String,

    /// The key that replaces it
    #[arg(long, env, hide_env_values = true)]
    pub encryption_key: String,
}
