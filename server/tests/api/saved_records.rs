use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, assert_field_error,
    fixtures::{build_record, merge_fields},
};

fn build_job_application() -> Value {
    build_record(
        "job_application",
        json!({
            "jobId": Uuid::new_v4(), "state": "interview", "title": "Chef", "employer": "Zenco",
            "city": "Leeds", "salaryMin": 42000, "applyUrl": "https://jobs.example/1",
            "description": "Cooks", "notes": "Call on Monday",
        }),
    )
}

#[sqlx::test]
async fn free_account_syncs_a_saved_item_without_its_original(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let item = build_record(
        "saved_item",
        json!({
            "kind": "solicitor", "itemId": Uuid::new_v4(), "title": "Alpha Law", "summary": "Leeds",
            "url": null, "phone": "0113 496 0001", "email": "office@law.example", "tags": ["Family"],
            "body": null, "sourceDate": null,
        }),
    );

    user.put_record(&item).await;

    assert_eq!(user.fetch_records().await, [item]);
}

#[sqlx::test]
async fn job_application_outlasts_its_advert_and_premium(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let application = build_job_application();
    user.put_record(&application).await;

    app.expire_premium_plans().await;

    assert_eq!(user.fetch_records().await, [application]);
}

#[sqlx::test]
async fn tracked_link_must_be_a_web_address(pool: PgPool) {
    let app = TestApp::new(pool);
    let application = merge_fields(&build_job_application(), json!({ "applyUrl": "tel:999" }));

    let response = app
        .create_premium_user()
        .await
        .put_record(&application)
        .await;

    assert_field_error(&response, "url");
}
