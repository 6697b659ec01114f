use std::sync::Arc;

use axum_client_ip::ClientIpSource;
use sqlx::PgPool;

use crate::{
    auth::SessionLoader,
    config::ServerConfig,
    crypto::Cipher,
    cv::{extraction::TextExtractor, provider::AiProvider},
    live::LiveHub,
    mail::Mailer,
    purchases::PurchaseVerifier,
    storage::Storage,
};

/// External services, passed in by the entry point.
pub struct Adapters {
    pub mailer: Arc<dyn Mailer>,
    pub purchase_verifier: Option<Arc<dyn PurchaseVerifier>>,
}

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub session_loader: SessionLoader,
    pub live: LiveHub,
    pub master_cipher: Arc<Cipher>,
    pub storage: Storage,
    pub client_ip_source: ClientIpSource,
    pub text_extractor: TextExtractor,
    pub ai_provider: Option<AiProvider>,
    pub mailer: Arc<dyn Mailer>,
    pub purchase_verifier: Option<Arc<dyn PurchaseVerifier>>,
}

impl AppState {
    pub fn new(config: &ServerConfig, pool: PgPool, adapters: Adapters) -> anyhow::Result<Self> {
        let master_cipher = Cipher::from_setting("ENCRYPTION_KEY", &config.encryption_key)?;
        Ok(Self {
            session_loader: SessionLoader::start(pool.clone()),
            pool,
            live: LiveHub::default(),
            master_cipher: Arc::new(master_cipher),
            storage: Storage::open(&config.storage)?,
            client_ip_source: config.client_ip_source.clone(),
            text_extractor: TextExtractor::from_current_executable()?,
            ai_provider: AiProvider::from_config(&config.ai)?,
            mailer: adapters.mailer,
            purchase_verifier: adapters.purchase_verifier,
        })
    }
}
