use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, assert_error, fixtures::*};

fn build_march_trip() -> Value {
    build_absence("2025-03-01", Some("2025-03-10"))
}

#[sqlx::test]
async fn every_field_round_trips(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let absence = build_march_trip();

    user.put_record(&absence).await;

    assert_eq!(user.fetch_records().await, [absence]);
}

#[sqlx::test]
async fn overlapping_trip_returns_409(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    user.put_record(&build_march_trip()).await;

    for (exit_date, return_date) in [
        ("2025-03-05", Some("2025-03-08")),
        ("2025-03-05", Some("2025-03-05")),
        ("2025-02-01", None),
    ] {
        let response = user
            .put_record(&build_absence(exit_date, return_date))
            .await;
        assert_error(&response, StatusCode::CONFLICT, "absence_overlap");
    }
}

#[sqlx::test]
async fn trip_may_start_on_the_previous_return_date(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    user.put_record(&build_march_trip()).await;

    let response = user
        .put_record(&build_absence("2025-03-10", Some("2025-03-20")))
        .await;

    response.assert_status_ok();
}

#[sqlx::test]
async fn same_day_trip_may_share_either_travel_day(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    user.put_record(&build_march_trip()).await;

    for date in ["2025-03-01", "2025-03-10"] {
        user.put_record(&build_absence(date, Some(date)))
            .await
            .assert_status_ok();
    }
}

#[sqlx::test]
async fn trips_of_different_people_may_overlap(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let dependant = build_dependant();
    let dependant_trip = merge_fields(&build_march_trip(), json!({ "personId": dependant["id"] }));

    let response = user
        .put_batch(&[&dependant, &dependant_trip, &build_march_trip()])
        .await;

    response.assert_status_ok();
}

#[sqlx::test]
async fn batch_with_overlapping_trips_returns_409(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;

    let response = user
        .put_batch(&[&build_march_trip(), &build_march_trip()])
        .await;

    assert_error(&response, StatusCode::CONFLICT, "absence_overlap");
}

#[sqlx::test]
async fn batch_may_add_a_trip_before_it_ends_the_open_trip(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let open_trip = build_absence("2025-02-01", None);
    user.put_record(&open_trip).await;
    let ended_trip = merge_fields(
        &open_trip,
        json!({ "returnDate": "2025-02-10", "updatedAt": LATER_TIME }),
    );

    let response = user.put_batch(&[&build_march_trip(), &ended_trip]).await;

    response.assert_status_ok();
}
