use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestUser, assert_error};

async fn post_receipt(user: &TestUser<'_>, receipt: &str) -> TestResponse {
    user.post("/purchases")
        .json(&json!({ "receipt": receipt }))
        .await
}

#[sqlx::test]
async fn verified_receipt_sets_the_tier(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    post_receipt(&user, "fake:yearly:1").await;

    assert_eq!(
        user.fetch_changes(0).await["profile"]["premiumTier"],
        "yearly"
    );
}

#[sqlx::test]
async fn shorter_plan_does_not_replace_a_longer_one(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    for tier in ["yearly", "lifetime"] {
        post_receipt(&user, &format!("fake:{tier}:1")).await;
        let profile: Value = post_receipt(&user, "fake:monthly:2").await.json();
        assert_eq!(profile["premiumTier"], tier);
    }
}

#[sqlx::test]
async fn rejected_receipt_returns_422(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let response = post_receipt(&user, "unknown").await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "invalid_receipt",
    );
}

#[sqlx::test]
async fn receipt_of_another_account_returns_409(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    post_receipt(&user, "fake:yearly:1").await;

    let response = post_receipt(&app.create_user().await, "fake:yearly:1").await;

    assert_error(&response, StatusCode::CONFLICT, "purchase_in_use");
}

#[sqlx::test]
async fn server_without_a_verifier_refuses_purchases(pool: PgPool) {
    let app = TestApp::with_state(pool, |state| state.purchase_verifier = None);

    let response = post_receipt(&app.create_user().await, "fake:yearly:1").await;

    assert_error(
        &response,
        StatusCode::SERVICE_UNAVAILABLE,
        "purchases_unavailable",
    );
}
