mod app;
pub mod attachments;
pub mod directory;
pub mod fixtures;
mod full_account;
mod live;
#[path = "../../../dev/mailer_fake.rs"]
mod mailer_fake;
mod user;
#[path = "../../../dev/verifier_fake.rs"]
mod verifier_fake;

pub use app::{ENCRYPTION_KEY, STORAGE_URL, TestApp};
use axum::http::StatusCode;
use axum_test::TestResponse;
pub use live::LiveSocket;
use serde_json::Value;
pub use user::TestUser;

#[track_caller]
pub fn assert_error(response: &TestResponse, expected_status: StatusCode, expected_code: &str) {
    response.assert_status(expected_status);
    assert_eq!(response.json::<Value>()["code"], expected_code);
}

#[track_caller]
pub fn assert_field_error(response: &TestResponse, expected_field: &str) {
    assert_error(
        response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "validation_failed",
    );
    let body: Value = response.json();
    assert!(
        body["fields"][expected_field].is_string(),
        "no error for {expected_field} in {body}"
    );
}
