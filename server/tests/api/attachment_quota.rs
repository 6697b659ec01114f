use axum::http::StatusCode;
use sqlx::PgPool;

use crate::support::{
    TestApp, assert_error,
    attachments::{PDF, build_attachment},
};

const OTHER_PDF: &[u8] = b"%PDF-1.7 bank statement";
const FILL_QUOTA_SQL: &str = "UPDATE attachments SET size_bytes = 2147483648";

#[sqlx::test]
async fn upload_to_a_full_account_returns_413(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.attach_file(PDF).await;
    app.execute_sql(FILL_QUOTA_SQL).await;

    let response = user.upload_file(OTHER_PDF).await;

    assert_error(
        &response,
        StatusCode::PAYLOAD_TOO_LARGE,
        "storage_quota_exceeded",
    );
}

#[sqlx::test]
async fn deleting_an_attachment_frees_its_quota_at_once(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let attachment = user.attach_file(PDF).await;
    app.execute_sql(FILL_QUOTA_SQL).await;

    user.delete_record(&attachment).await;

    user.upload_file(OTHER_PDF).await.assert_status_ok();
}

#[sqlx::test]
async fn upload_for_a_restore_ignores_the_files_that_it_replaces(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.attach_file(PDF).await;
    app.execute_sql(FILL_QUOTA_SQL).await;

    let response = user
        .upload_file(OTHER_PDF)
        .add_query_param("restore", true)
        .await;

    response.assert_status_ok();
}

#[sqlx::test]
async fn record_that_exceeds_the_quota_returns_413(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.attach_file(PDF).await;
    let attachment = build_attachment(user.upload_file(OTHER_PDF).await.json());
    app.execute_sql(FILL_QUOTA_SQL).await;

    let response = user.put_record(&attachment).await;

    assert_error(
        &response,
        StatusCode::PAYLOAD_TOO_LARGE,
        "storage_quota_exceeded",
    );
}

#[sqlx::test]
async fn unreferenced_uploads_are_limited(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.upload_file(PDF).await;
    app.execute_sql("UPDATE uploads SET size_bytes = 4294967296")
        .await;

    let response = user
        .upload_file(OTHER_PDF)
        .add_query_param("restore", true)
        .await;

    assert_error(
        &response,
        StatusCode::PAYLOAD_TOO_LARGE,
        "daily_upload_limit_exceeded",
    );
}
