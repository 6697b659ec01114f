use axum::http::StatusCode;
use sqlx::PgPool;

use super::{NURSE_CV, NURSING_ADVERT, post_cv};
use crate::support::{TestApp, assert_error, assert_field_error};

#[sqlx::test]
async fn text_limit_is_50000_characters(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;

    let at_limit = post_cv(&user, "/ai/analyse", &"é".repeat(50_000), NURSING_ADVERT).await;
    let over_limit = post_cv(&user, "/ai/analyse", &"é".repeat(50_001), NURSING_ADVERT).await;

    at_limit.assert_status_ok();
    assert_error(
        &over_limit,
        StatusCode::PAYLOAD_TOO_LARGE,
        "cv_text_too_long",
    );
}

#[sqlx::test]
async fn blank_advert_is_a_field_error(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = post_cv(
        &app.create_premium_user().await,
        "/ai/generate",
        NURSE_CV,
        " \n",
    )
    .await;

    assert_field_error(&response, "advertText");
}

#[sqlx::test]
async fn call_101_of_a_day_gets_429(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    post_cv(&user, "/ai/analyse", NURSE_CV, NURSING_ADVERT).await;
    app.execute_sql("UPDATE rate_limits SET hit_count = 99")
        .await;

    let call_100 = post_cv(&user, "/ai/analyse", NURSE_CV, NURSING_ADVERT).await;
    let call_101 = post_cv(&user, "/ai/generate", NURSE_CV, NURSING_ADVERT).await;

    call_100.assert_status_ok();
    assert_error(&call_101, StatusCode::TOO_MANY_REQUESTS, "ai_limit_reached");
}
