use std::{path::PathBuf, time::Duration};

use axum::{extract::ws::close_code, http::StatusCode};
use serde_json::Value;
use sqlx::{AssertSqlSafe, PgPool};
use stayward_server::{
    auth::create_session, erasure::run_erasure_tasks, live::start_relay,
    reminders::deliver_due_reminders, scheduler::Scheduler, storage::Storage,
};
use tokio::time::{sleep, timeout};
use wiremock::MockServer;

use crate::support::{
    LiveSocket, TestApp, TestUser, assert_error,
    attachments::{PDF, build_s3_config},
};

/// Returns the path of the file that the account had.
async fn delete_account(user: &TestUser<'_>) -> PathBuf {
    let chunk_path = user.list_stored_chunks().await.remove(0);
    user.delete("/account")
        .await
        .assert_status(StatusCode::NO_CONTENT);
    chunk_path
}

async fn find_tables_containing(pool: &PgPool, text: &str) -> Vec<String> {
    let table_names: Vec<String> =
        sqlx::query_scalar("SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'")
            .fetch_all(pool)
            .await
            .unwrap();
    let queries = table_names.iter().map(|name| {
        format!("SELECT '{name}' FROM {name} AS entry WHERE strpos(entry::text, $1) > 0")
    });
    sqlx::query_scalar(AssertSqlSafe(Vec::from_iter(queries).join(" UNION ")))
        .bind(text)
        .fetch_all(pool)
        .await
        .unwrap()
}

#[sqlx::test]
async fn only_the_erasure_tasks_refer_to_a_deleted_account(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_full_account().await;
    let account_id = user.fetch_account_id().await.to_string();
    deliver_due_reminders(app.state.clone()).await.unwrap();

    delete_account(&user).await;

    assert_eq!(
        find_tables_containing(&pool, &account_id).await,
        ["erasure_tasks"]
    );
    assert!(
        find_tables_containing(&pool, user.email.as_str())
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn deletion_signs_out_another_device_at_once(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    start_relay(&app.state).await.unwrap();
    let user = app.create_user().await;
    let other_token = create_session(&pool, user.fetch_account_id().await)
        .await
        .unwrap();
    let mut socket = LiveSocket::connect(&app, &other_token).await;

    user.delete("/account").await;

    assert_eq!(socket.receive_close_code().await, close_code::POLICY);
    let response = app
        .server
        .get("/sync")
        .authorization_bearer(other_token)
        .await;
    assert_error(&response, StatusCode::UNAUTHORIZED, "account_deleted");
}

#[sqlx::test]
async fn scheduler_removes_the_files(pool: PgPool) {
    let app = TestApp::new(pool);
    let chunk_path = delete_account(&app.create_full_account().await).await;
    assert!(chunk_path.exists());

    let scheduler = Scheduler::start(&app.state).await.unwrap();

    let removal = async {
        while chunk_path.exists() {
            sleep(Duration::from_millis(100)).await;
        }
    };
    timeout(Duration::from_mins(1), removal).await.unwrap();
    scheduler.shut_down().await.unwrap();
}

#[sqlx::test]
async fn new_account_with_the_same_address_is_empty_and_is_not_erased(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut user = app.create_full_account().await;
    let old_chunk_path = delete_account(&user).await;
    let email = user.email.as_str();
    app.request_code(email).await;
    let code = app.mailer.find_latest_code(email).unwrap();
    let session: Value = app.verify_code(email, &code).await.json();
    user.token = session["token"].as_str().unwrap().to_owned();
    let attachment = user.attach_file(PDF).await;

    app.execute_sql("UPDATE erasure_tasks SET due_at = now()")
        .await;
    run_erasure_tasks(app.state.clone()).await.unwrap();

    assert!(!old_chunk_path.exists());
    assert_eq!(user.download_file(&attachment).await.as_bytes(), PDF);
    assert_eq!(user.fetch_records().await, [attachment]);
}

#[sqlx::test]
async fn task_is_repeated_after_a_storage_failure(pool: PgPool) {
    let app = TestApp::new(pool);
    let chunk_path = delete_account(&app.create_full_account().await).await;
    app.execute_sql("DELETE FROM erasure_tasks WHERE due_at > now()")
        .await;
    let failing_store = MockServer::start().await;
    let mut failing_state = app.state.clone();
    failing_state.storage = Storage::open(&build_s3_config(&failing_store)).unwrap();
    run_erasure_tasks(failing_state).await.unwrap_err();

    app.execute_sql("UPDATE erasure_tasks SET due_at = due_at - interval '10 minutes'")
        .await;
    run_erasure_tasks(app.state.clone()).await.unwrap();

    assert!(!chunk_path.exists());
}
