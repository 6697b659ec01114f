use std::collections::HashSet;

use axum::http::StatusCode;
use axum_test::TestResponse;
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestUser, assert_error, fixtures::*};

async fn put_visas(user: &TestUser<'_>, visa_count: usize) {
    let visas: Vec<Value> = (0..visa_count).map(|_| build_visa()).collect();
    user.put_batch(&Vec::from_iter(&visas))
        .await
        .assert_status_ok();
}

async fn fetch_next_page(user: &TestUser<'_>, page: &Value) -> TestResponse {
    user.get("/sync")
        .add_query_params(json!({ "since": page["cursor"], "revisionId": page["revisionId"] }))
        .await
}

fn summarize_page(page: &Value) -> (usize, Option<bool>) {
    (
        page["records"].as_array().unwrap().len(),
        page["hasMore"].as_bool(),
    )
}

#[sqlx::test]
async fn only_changes_after_the_cursor_are_returned(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.put_record(&build_application()).await;
    let cursor = user.fetch_changes(0).await["cursor"].as_i64().unwrap();
    let visa = build_visa();
    user.put_record(&visa).await;

    assert_eq!(user.fetch_changes(cursor).await["records"], json!([visa]));
}

#[sqlx::test]
async fn cursor_reaches_the_revision_of_a_replay(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let visa = build_visa();
    user.put_record(&visa).await;

    let replay: Value = user.put_record(&visa).await.json();

    assert_eq!(user.fetch_changes(0).await["cursor"], replay["revision"]);
}

#[sqlx::test]
async fn pages_end_on_a_transaction_boundary(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    for visa_count in [600, 600, 5] {
        put_visas(&user, visa_count).await;
    }

    let first_page = user.fetch_changes(0).await;
    let second_page = user
        .fetch_changes(first_page["cursor"].as_i64().unwrap())
        .await;

    assert_eq!(summarize_page(&first_page), (1_200, Some(true)));
    assert_eq!(summarize_page(&second_page), (5, Some(false)));
}

#[sqlx::test]
async fn polling_during_parallel_writes_misses_no_record(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let write_count = 30;
    let writes = join_all((0..write_count).map(|_| put_visas(&user, 1)));
    let polling = async {
        let mut cursor = 0;
        let mut ids = HashSet::new();
        while cursor < write_count {
            let page = user.fetch_changes(cursor).await;
            cursor = page["cursor"].as_i64().unwrap();
            ids.extend(
                page["records"]
                    .as_array()
                    .unwrap()
                    .iter()
                    .map(|record| record["id"].clone()),
            );
        }
        ids
    };

    let (_, ids) = tokio::join!(writes, polling);

    assert_eq!(ids.len() as i64, write_count);
}

#[sqlx::test]
async fn cursor_ahead_of_the_account_returns_409(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    assert_error(
        &user.get("/sync?since=5").await,
        StatusCode::CONFLICT,
        "cursor_ahead",
    );
}

#[sqlx::test]
async fn revision_id_of_the_previous_page_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    put_visas(&user, 1).await;
    let page = user.fetch_changes(0).await;
    put_visas(&user, 2).await;

    let next_page = fetch_next_page(&user, &page).await.json();

    assert_eq!(summarize_page(&next_page), (2, Some(false)));
}

#[sqlx::test]
async fn revision_that_a_restored_database_has_reused_returns_409(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    put_visas(&user, 1).await;
    let page = user.fetch_changes(0).await;
    app.execute_sql(
        "TRUNCATE visas, record_versions, account_revisions; UPDATE accounts SET revision = 0",
    )
    .await;
    put_visas(&user, 1).await;

    assert_error(
        &fetch_next_page(&user, &page).await,
        StatusCode::CONFLICT,
        "cursor_ahead",
    );
}

#[sqlx::test]
async fn tombstone_of_an_unknown_record_stops_an_earlier_edit(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let visa = build_visa();
    let tombstone = json!({ "type": "visa", "id": visa["id"], "updatedAt": LATER_TIME });
    user.post("/records/batch")
        .json(&json!({ "tombstones": [tombstone] }))
        .await;

    user.put_record(&visa).await.assert_status_ok();

    assert!(user.fetch_records().await.is_empty());
}

#[sqlx::test]
async fn response_forbids_http_caching(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let response = user.get("/sync").add_query_param("since", 0).await;

    response.assert_status_ok();
    response.assert_header("cache-control", "no-store");
}
