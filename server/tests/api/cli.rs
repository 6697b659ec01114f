use std::{
    env,
    process::{Output, Stdio},
    sync::Arc,
};

use sqlx::PgPool;
use stayward_server::crypto::Cipher;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::Command,
};
use url::Url;

use crate::support::{ENCRYPTION_KEY, STORAGE_URL, TestApp, TestUser, fixtures::build_dependant};

const NEW_ENCRYPTION_KEY: &str = "AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE=";

/// Returns the production binary with a valid configuration.
fn build_command(pool: &PgPool) -> Command {
    let mut database_url = Url::parse(&env::var("DATABASE_URL").unwrap()).unwrap();
    database_url.set_path(pool.connect_options().get_database().unwrap());
    let mut command = Command::new(env!("CARGO_BIN_EXE_stayward-server"));
    command.kill_on_drop(true).env_remove("RUST_LOG").envs([
        ("DATABASE_URL", database_url.as_str()),
        ("BIND_ADDRESS", "127.0.0.1:0"),
        ("ENCRYPTION_KEY", ENCRYPTION_KEY),
        ("STORAGE_URL", STORAGE_URL),
        ("SMTP_URL", "smtp://localhost"),
        ("MAIL_FROM", "hello@example.com"),
    ]);
    command
}

async fn rotate_key(pool: &PgPool, old_key: &str) -> Output {
    build_command(pool)
        .arg("rotate-key")
        .env("OLD_ENCRYPTION_KEY", old_key)
        .env("ENCRYPTION_KEY", NEW_ENCRYPTION_KEY)
        .output()
        .await
        .unwrap()
}

#[sqlx::test]
async fn invalid_setting_stops_startup_with_its_name(pool: PgPool) {
    for name in [
        "DATABASE_URL",
        "BIND_ADDRESS",
        "ENCRYPTION_KEY",
        "STORAGE_URL",
        "SMTP_URL",
        "MAIL_FROM",
    ] {
        let output = build_command(&pool)
            .arg("serve")
            .env(name, "invalid")
            .output()
            .await
            .unwrap();

        assert!(!output.status.success());
        assert!(String::from_utf8_lossy(&output.stderr).contains(name));
    }
}

#[sqlx::test]
async fn sigterm_stops_the_server_with_success(pool: PgPool) {
    let mut server = build_command(&pool)
        .arg("serve")
        .stderr(Stdio::piped())
        .spawn()
        .unwrap();
    let mut log_lines = BufReader::new(server.stderr.take().unwrap()).lines();
    while !log_lines
        .next_line()
        .await
        .unwrap()
        .unwrap()
        .contains("listening on")
    {}

    Command::new("kill")
        .arg(server.id().unwrap().to_string())
        .status()
        .await
        .unwrap();

    assert!(server.wait().await.unwrap().success());
}

#[sqlx::test]
async fn grant_premium_sets_the_tier(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    build_command(&app.state.pool)
        .args(["grant-premium", user.email.as_str(), "lifetime"])
        .output()
        .await
        .unwrap();

    assert_eq!(
        user.fetch_changes(0).await["profile"]["premiumTier"],
        "lifetime"
    );
}

#[sqlx::test]
async fn grant_premium_fails_for_an_unknown_address(pool: PgPool) {
    let output = build_command(&pool)
        .args(["grant-premium", "unknown@example.com", "yearly"])
        .output()
        .await
        .unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("no account has the email"));
}

#[sqlx::test]
async fn new_key_decrypts_records_after_rotation(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_premium_user().await;
    let dependant = build_dependant();
    user.put_record(&dependant).await;

    rotate_key(&pool, ENCRYPTION_KEY).await;

    let new_cipher = Cipher::from_setting("ENCRYPTION_KEY", NEW_ENCRYPTION_KEY).unwrap();
    let new_app = TestApp::with_state(pool, |state| state.master_cipher = Arc::new(new_cipher));
    let user = TestUser {
        server: &new_app.server,
        ..user
    };
    assert_eq!(user.fetch_records().await, [dependant]);
}

#[sqlx::test]
async fn repeated_rotation_changes_only_accounts_under_the_old_key(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    app.create_user().await;
    rotate_key(&pool, ENCRYPTION_KEY).await;
    app.create_user().await;

    let output = rotate_key(&pool, ENCRYPTION_KEY).await;

    assert_eq!(output.stdout, b"accounts changed to ENCRYPTION_KEY: 1\n");
}

#[sqlx::test]
async fn rotation_fails_with_a_wrong_old_key(pool: PgPool) {
    TestApp::new(pool.clone()).create_user().await;

    let output = rotate_key(&pool, NEW_ENCRYPTION_KEY).await;

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("OLD_ENCRYPTION_KEY"));
}
