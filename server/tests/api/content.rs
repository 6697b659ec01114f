use axum::http::{
    StatusCode,
    header::{ETAG, IF_NONE_MATCH},
};
use serde_json::Value;
use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn every_visa_type_and_goal_has_a_template(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let content: Value = user.get("/content").await.json();

    assert_eq!(content["templates"].as_array().unwrap().len(), 7 * 3);
}

#[sqlx::test]
async fn unchanged_content_returns_304(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let etag = user.get("/content").await.header(ETAG);

    let response = user.get("/content").add_header(IF_NONE_MATCH, etag).await;

    response.assert_status(StatusCode::NOT_MODIFIED);
}

#[sqlx::test]
async fn console_edit_reaches_a_client_with_cached_content(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let etag = user.get("/content").await.header(ETAG);
    app.execute_sql("UPDATE absence_rules SET warn_at_percent = 70")
        .await;

    let content: Value = user
        .get("/content")
        .add_header(IF_NONE_MATCH, etag)
        .await
        .json();

    assert_eq!(content["absenceRules"][0]["warnAtPercent"], 70);
}

#[sqlx::test]
async fn editor_cannot_save_a_window_without_a_limit(pool: PgPool) {
    let error = sqlx::query("UPDATE absence_rules SET max_days_in_window = NULL")
        .execute(&pool)
        .await
        .unwrap_err();

    assert_eq!(
        error.as_database_error().unwrap().constraint(),
        Some("window_has_limit")
    );
}
