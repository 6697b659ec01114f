use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, assert_field_error, fixtures::*};

#[sqlx::test]
async fn every_field_round_trips(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let dependant = build_dependant();

    user.put_record(&dependant).await;

    assert_eq!(user.fetch_records().await, [dependant]);
}

#[sqlx::test]
async fn passport_number_is_encrypted_at_rest(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    user.put_record(&build_dependant()).await;

    let stored: Vec<u8> = sqlx::query_scalar("SELECT encrypted_passport_number FROM dependants")
        .fetch_one(&app.state.pool)
        .await
        .unwrap();

    assert!(!String::from_utf8_lossy(&stored).contains("AB1234567"));
}

#[sqlx::test]
async fn malformed_passport_number_is_a_field_error(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;

    for number in ["AB123", "AB12345678901", "AB 123456"] {
        let dependant = merge_fields(&build_dependant(), json!({ "passportNumber": number }));
        assert_field_error(&user.put_record(&dependant).await, "passportNumber");
    }
}

#[sqlx::test]
async fn deleting_a_dependant_deletes_their_trips(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let dependant = build_dependant();
    let absence = merge_fields(
        &build_absence("2025-03-01", None),
        json!({ "personId": dependant["id"] }),
    );
    user.put_batch(&[&dependant, &absence])
        .await
        .assert_status_ok();

    user.delete_record(&dependant).await;

    assert!(user.fetch_records().await.is_empty());
}
