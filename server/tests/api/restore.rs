use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use time::{Duration, OffsetDateTime, format_description::well_known::Rfc3339};

use crate::support::{
    TestApp, TestUser, assert_error, assert_field_error, attachments::PDF, fixtures::*,
};

async fn restore_records(user: &TestUser<'_>, records: &[&Value]) -> TestResponse {
    user.post("/restore")
        .json(&json!({ "records": records }))
        .await
}

fn parse_updated_at(version: &Value) -> OffsetDateTime {
    OffsetDateTime::parse(version["updatedAt"].as_str().unwrap(), &Rfc3339).unwrap()
}

/// Returns the account's records with the edit time of the fixtures, which a restore replaces.
async fn fetch_normalized_records(user: &TestUser<'_>) -> Vec<Value> {
    let reset_edit_time = |record| merge_fields(record, json!({ "updatedAt": EDIT_TIME }));
    user.fetch_records()
        .await
        .iter()
        .map(reset_edit_time)
        .collect()
}

fn build_reminder(fire_at: &str) -> Value {
    build_record("reminder", json!({ "kind": "expiry", "fireAt": fire_at }))
}

#[sqlx::test]
async fn restores_children_that_precede_their_parents(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let application = build_application();
    let step = build_route_step(&application);
    let requirement = build_requirement(&step);

    restore_records(&user, &[&requirement, &step, &application]).await;

    assert_eq!(
        fetch_normalized_records(&user).await,
        [application, step, requirement]
    );
}

#[sqlx::test]
async fn other_devices_get_a_tombstone_for_each_record_that_the_backup_lacks(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let application = build_application();
    user.put_batch(&[&application, &build_route_step(&application)])
        .await;
    let cursor = user.fetch_changes(0).await["cursor"].as_i64().unwrap();

    restore_records(&user, &[&build_visa()]).await;

    let changes = user.fetch_changes(cursor).await;
    assert_eq!(changes["tombstones"].as_array().unwrap().len(), 2);
    assert_eq!(changes["records"].as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn restores_a_record_that_was_deleted_after_the_backup(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let visa = build_visa();
    user.put_record(&visa).await;
    user.delete_record(&visa).await;

    restore_records(&user, &[&visa]).await;

    assert_eq!(fetch_normalized_records(&user).await, [visa]);
}

#[sqlx::test]
async fn restores_a_trip_whose_dates_another_trip_has_taken(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let march_trip = build_absence("2025-03-01", Some("2025-03-10"));
    let june_trip = build_absence("2025-06-01", Some("2025-06-10"));
    user.put_record(&merge_fields(&march_trip, json!({ "id": june_trip["id"] })))
        .await;

    let response = restore_records(&user, &[&march_trip, &june_trip]).await;

    response.assert_status(StatusCode::NO_CONTENT);
}

#[sqlx::test]
async fn restored_version_is_later_than_an_edit_stamped_in_the_future(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let visa = build_visa();
    let edit_time = OffsetDateTime::now_utc() + Duration::minutes(4);
    let fields = json!({ "updatedAt": edit_time.format(&Rfc3339).unwrap() });
    user.put_record(&merge_fields(&visa, fields))
        .await
        .assert_status_ok();

    restore_records(&user, &[&visa]).await;

    assert!(parse_updated_at(&user.fetch_records().await[0]) > edit_time);
}

#[sqlx::test]
async fn future_edit_time_in_the_backup_is_replaced(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let visa = merge_fields(
        &build_visa(),
        json!({ "updatedAt": "2199-01-01T00:00:00Z" }),
    );

    restore_records(&user, &[&visa]).await;

    assert!(parse_updated_at(&user.fetch_records().await[0]) <= OffsetDateTime::now_utc());
}

#[sqlx::test]
async fn earlier_edits_from_an_offline_device_change_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let (restored_visa, removed_visa) = (build_visa(), build_visa());
    user.put_batch(&[&restored_visa, &removed_visa]).await;
    restore_records(&user, &[&restored_visa]).await;

    for visa in [&restored_visa, &removed_visa] {
        let fields = json!({ "visaType": "graduate", "updatedAt": LATER_TIME });
        user.put_record(&merge_fields(visa, fields))
            .await
            .assert_status_ok();
    }

    assert_eq!(fetch_normalized_records(&user).await, [restored_visa]);
}

#[sqlx::test]
async fn one_invalid_record_leaves_the_account_unchanged(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let attachment = user.attach_file(PDF).await;
    let orphaned_step = build_route_step(&build_application());

    let response = restore_records(&user, &[&build_visa(), &orphaned_step]).await;

    assert_field_error(&response, "applicationId");
    assert_eq!(user.download_file(&attachment).await.as_bytes(), PDF);
    assert_eq!(user.fetch_records().await, [attachment]);
}

#[sqlx::test]
async fn restore_into_another_account_leaves_the_first_unchanged(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, other_user) = (
        app.create_premium_user().await,
        app.create_premium_user().await,
    );
    let dependant = build_dependant();
    owner.put_record(&dependant).await;

    restore_records(&other_user, &[&dependant]).await;

    let expected_records = [dependant];
    assert_eq!(
        fetch_normalized_records(&other_user).await,
        expected_records
    );
    assert_eq!(owner.fetch_records().await, expected_records);
}

#[sqlx::test]
async fn storage_key_of_another_account_returns_422(pool: PgPool) {
    let app = TestApp::new(pool);
    let attachment = app.create_user().await.attach_file(PDF).await;

    let response = restore_records(&app.create_premium_user().await, &[&attachment]).await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "upload_not_found",
    );
}

#[sqlx::test]
async fn only_past_reminders_are_restored_as_sent(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;

    for (fire_at, expected_sent) in [(EDIT_TIME, true), ("2199-01-01T09:00:00Z", false)] {
        restore_records(&user, &[&build_reminder(fire_at)]).await;

        assert_eq!(user.fetch_records().await[0]["sent"], expected_sent);
    }
}

#[sqlx::test]
async fn due_reminder_that_awaits_delivery_stays_unsent(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let reminder = build_reminder(EDIT_TIME);
    user.put_record(&reminder).await;

    restore_records(&user, &[&reminder])
        .await
        .assert_status_success();

    assert_eq!(user.fetch_records().await[0]["sent"], false);
}

#[sqlx::test]
async fn repeated_id_returns_422(pool: PgPool) {
    let app = TestApp::new(pool);
    let visa = build_visa();

    let response = restore_records(&app.create_premium_user().await, &[&visa, &visa]).await;

    assert_field_error(&response, "records");
}

#[sqlx::test]
async fn record_count_over_the_account_limit_returns_413(pool: PgPool) {
    let app = TestApp::new(pool);
    let record = json!({});

    let response = restore_records(&app.create_premium_user().await, &vec![&record; 50_001]).await;

    assert_error(
        &response,
        StatusCode::PAYLOAD_TOO_LARGE,
        "record_limit_exceeded",
    );
}
