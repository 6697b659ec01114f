use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, assert_error, assert_field_error, fixtures::*};

async fn put_application(pool: PgPool, fields: Value) -> TestResponse {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.put_record(&merge_fields(&build_application(), fields))
        .await
}

#[sqlx::test]
async fn expiry_before_start_is_a_field_error(pool: PgPool) {
    let response = put_application(
        pool,
        json!({ "visaExpiry": "2023-01-01", "firstEntryDate": null }),
    )
    .await;

    assert_field_error(&response, "visaExpiry");
}

#[sqlx::test]
async fn impossible_date_is_a_field_error(pool: PgPool) {
    let response = put_application(pool, json!({ "visaStart": "2023-02-29" })).await;

    assert_field_error(&response, "visaStart");
}

#[sqlx::test]
async fn date_outside_the_database_range_is_refused(pool: PgPool) {
    let response = put_application(pool, json!({ "visaStart": "-9000-01-01" })).await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "validation_failed",
    );
}

#[sqlx::test]
async fn unknown_template_is_a_field_error(pool: PgPool) {
    let response = put_application(pool, json!({ "templateId": "unknown" })).await;

    assert_field_error(&response, "templateId");
}

#[sqlx::test]
async fn nul_in_text_is_refused(pool: PgPool) {
    let response = put_application(pool, json!({ "pathwayKey": "a\0b" })).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "invalid_text");
}

#[sqlx::test]
async fn unknown_record_type_is_refused(pool: PgPool) {
    let response = put_application(pool, json!({ "type": "profile" })).await;

    assert_error(&response, StatusCode::BAD_REQUEST, "invalid_request");
}

#[sqlx::test]
async fn edit_time_in_the_future_reports_clock_skew(pool: PgPool) {
    let response = put_application(pool, json!({ "updatedAt": "2999-01-01T00:00:00Z" })).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "clock_skew");
}

#[sqlx::test]
async fn missing_parent_is_a_field_error(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let response = user
        .put_record(&build_route_step(&build_application()))
        .await;

    assert_field_error(&response, "applicationId");
}

#[sqlx::test]
async fn malformed_json_is_refused_in_the_error_format(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let response = user
        .post("/records/batch")
        .text("{")
        .content_type("application/json")
        .await;

    assert_error(&response, StatusCode::BAD_REQUEST, "invalid_request");
}

#[sqlx::test]
async fn batch_over_5000_records_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let response = user.put_batch(&vec![&build_visa(); 5_001]).await;

    assert_error(
        &response,
        StatusCode::PAYLOAD_TOO_LARGE,
        "batch_limit_exceeded",
    );
}

async fn insert_record_versions(app: &TestApp, record_count: i32) {
    sqlx::query(
        "INSERT INTO record_versions (account_id, record_type, id, revision, updated_at)
         SELECT id, 'visa', gen_random_uuid(), 0, now() FROM accounts, generate_series(1, $1)",
    )
    .bind(record_count)
    .execute(&app.state.pool)
    .await
    .unwrap();
}

#[sqlx::test]
async fn record_over_the_account_limit_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    insert_record_versions(&app, 50_000).await;

    let response = user.put_record(&build_visa()).await;

    assert_error(
        &response,
        StatusCode::PAYLOAD_TOO_LARGE,
        "record_limit_exceeded",
    );
}

#[sqlx::test]
async fn account_limit_counts_neither_edits_nor_deleted_records(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    insert_record_versions(&app, 49_998).await;
    let [first, second, third] = [build_visa(), build_visa(), build_visa()];
    let edit = merge_fields(&second, json!({ "updatedAt": LATER_TIME }));

    for record in [&first, &second, &edit] {
        user.put_record(record).await.assert_status_ok();
    }
    user.put_record(&third)
        .await
        .assert_status(StatusCode::PAYLOAD_TOO_LARGE);
    user.delete_record(&first).await.assert_status_ok();
    user.put_record(&third).await.assert_status_ok();
}
