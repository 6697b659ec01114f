use std::{
    net::{SocketAddr, TcpListener},
    sync::Arc,
    time::Duration,
};

use axum_test::{TestResponse, TestServer};
use clap::Parser;
use serde_json::json;
use sqlx::PgPool;
use stayward_server::{
    accounts::{PremiumTier, find_or_create_account},
    auth::create_session,
    config::ServerConfig,
    http::build_router,
    purchases::grant_premium,
    state::{Adapters, AppState},
};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::{TestUser, mailer_fake::FakeMailer, verifier_fake::FakeVerifier};

pub const ENCRYPTION_KEY: &str = "AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=";
/// Shared by all tests, because every path in it starts with an account id.
pub const STORAGE_URL: &str = concat!("file://", env!("CARGO_TARGET_TMPDIR"), "/storage");

pub struct TestApp {
    pub server: TestServer,
    pub state: AppState,
    pub mailer: Arc<FakeMailer>,
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::with_state(pool, |_| {})
    }

    /// Starts a server after `configure` has replaced parts of its state.
    pub fn with_state(pool: PgPool, configure: impl FnOnce(&mut AppState)) -> Self {
        let config = ServerConfig::parse_from([
            "test",
            "--database-url=unused",
            "--client-ip-source=RightmostXForwardedFor",
            &format!("--storage-url={STORAGE_URL}"),
            &format!("--encryption-key={ENCRYPTION_KEY}"),
        ]);
        let mailer = Arc::new(FakeMailer::default());
        let adapters = Adapters {
            mailer: mailer.clone(),
            purchase_verifier: Some(Arc::new(FakeVerifier)),
        };
        let mut state = AppState::new(&config, pool, adapters).unwrap();
        state.text_extractor.executable = env!("CARGO_BIN_EXE_stayward-server").into();
        configure(&mut state);

        let service =
            build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let mut server = TestServer::builder()
            .http_transport_with_tcp_listener(listener)
            .build(service);
        server.add_header("x-forwarded-for", "192.0.2.1");
        Self {
            server,
            state,
            mailer,
        }
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.state.pool).await.unwrap();
    }

    pub async fn fetch_column(&self, sql: &'static str) -> Vec<String> {
        sqlx::query_scalar(sql)
            .fetch_all(&self.state.pool)
            .await
            .unwrap()
    }

    /// Panics unless `expected_count` queries wait for a lock on `table` within a minute.
    pub async fn wait_for_blocked_queries(&self, table: &str, expected_count: i64) {
        let sql =
            "SELECT count(*) >= $2 FROM pg_locks WHERE relation = $1::regclass AND NOT granted";
        let polling = async {
            loop {
                let query = sqlx::query_scalar(sql).bind(table).bind(expected_count);
                if query.fetch_one(&self.state.pool).await.unwrap() {
                    return;
                }
                sleep(Duration::from_millis(10)).await;
            }
        };
        timeout(Duration::from_mins(1), polling).await.unwrap();
    }

    pub async fn request_code(&self, email: &str) -> TestResponse {
        self.server
            .post("/auth/code")
            .json(&json!({ "email": email }))
            .await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.server
            .post("/auth/verify")
            .json(&json!({ "email": email, "code": code }))
            .await
    }

    /// Creates a signed-in free account without the mail round trip.
    pub async fn create_user(&self) -> TestUser<'_> {
        let email = format!("{}@example.com", Uuid::new_v4()).parse().unwrap();
        let profile = find_or_create_account(&self.state.pool, &self.state.master_cipher, &email)
            .await
            .unwrap();
        let token = create_session(&self.state.pool, profile.id).await.unwrap();
        TestUser {
            server: &self.server,
            email,
            token,
        }
    }

    pub async fn create_premium_user(&self) -> TestUser<'_> {
        let user = self.create_user().await;
        grant_premium(&self.state.pool, &user.email, PremiumTier::Yearly)
            .await
            .unwrap();
        user
    }

    pub async fn expire_premium_plans(&self) {
        self.execute_sql(
            "UPDATE accounts SET premium_until = '2020-01-01' WHERE premium_until IS NOT NULL",
        )
        .await;
    }
}
