use axum::http::StatusCode;
use sqlx::PgPool;
use stayward_server::storage::{Storage, StorageConfig};
use wiremock::{
    Mock, MockServer, ResponseTemplate,
    matchers::{header_regex, method, path_regex},
};

use crate::support::{
    TestApp, assert_error,
    attachments::{PDF, build_s3_config},
};

fn start_app(pool: PgPool, store: &MockServer) -> TestApp {
    TestApp::with_state(pool, |state| {
        state.storage = Storage::open(&build_s3_config(store)).unwrap()
    })
}

#[sqlx::test]
async fn upload_is_signed_and_sent_to_the_configured_bucket(pool: PgPool) {
    let store = MockServer::start().await;
    Mock::given(method("PUT"))
        .and(path_regex("^/evidence/production/.+/0$"))
        .and(header_regex(
            "authorization",
            "Credential=access-key/.+/eu-west-2/",
        ))
        .respond_with(ResponseTemplate::new(200).insert_header("etag", "\"1\""))
        .expect(1)
        .mount(&store)
        .await;
    let app = start_app(pool, &store);

    app.create_user()
        .await
        .upload_file(PDF)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn refusal_by_the_store_returns_503(pool: PgPool) {
    let store = MockServer::start().await;
    let app = start_app(pool, &store);

    let response = app.create_user().await.upload_file(PDF).await;

    assert_error(
        &response,
        StatusCode::SERVICE_UNAVAILABLE,
        "storage_unavailable",
    );
}

#[tokio::test]
async fn missing_keys_are_refused_by_name() {
    let config = StorageConfig {
        s3_access_key_id: None,
        s3_secret_access_key: None,
        ..build_s3_config(&MockServer::start().await)
    };

    let error = Storage::open(&config).err().unwrap();

    assert!(format!("{error:#}").contains("S3_ACCESS_KEY_ID"));
}
