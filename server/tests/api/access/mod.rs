//! Runs every operation of the OpenAPI document against each kind of caller.

mod operations;

use axum::http::{Method, StatusCode};
use operations::list_private_operations;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestUser, assert_error, attachments::PDF, fixtures::*};

/// Checks every operation with every record type. Some operations end their caller's session.
async fn assert_premium_gates<'a>(app: &'a TestApp, create_caller: impl AsyncFn() -> TestUser<'a>) {
    let records = app.create_full_account().await.fetch_records().await;
    for operation in list_private_operations() {
        let caller = create_caller().await;
        for record in &records {
            let request = operation.build_request(app, record);
            let response = request.authorization_bearer(&caller.token).await;

            if operation.requires_premium(record) {
                assert_error(&response, StatusCode::FORBIDDEN, "premium_required");
            } else {
                response.assert_not_status(StatusCode::FORBIDDEN);
            }
        }
    }
}

#[sqlx::test]
async fn private_operations_refuse_a_missing_token(pool: PgPool) {
    let app = TestApp::new(pool);
    for operation in list_private_operations() {
        let response = operation.build_request(&app, &build_visa()).await;

        assert_error(&response, StatusCode::UNAUTHORIZED, "unauthorized");
    }
}

#[sqlx::test]
async fn private_operations_refuse_an_invalid_token(pool: PgPool) {
    let app = TestApp::new(pool);
    let signed_out_user = app.create_user().await;
    signed_out_user.delete("/auth/session").await;
    let deleted_user = app.create_user().await;
    deleted_user.delete("/account").await;
    let cases = [
        (app.create_user().await.token + "x", "unauthorized"),
        (signed_out_user.token, "unauthorized"),
        (deleted_user.token, "account_deleted"),
    ];

    for operation in list_private_operations() {
        for (token, expected_code) in &cases {
            let request = operation.build_request(&app, &build_visa());
            let response = request.authorization_bearer(token).await;

            assert_error(&response, StatusCode::UNAUTHORIZED, expected_code);
        }
    }
}

#[sqlx::test]
async fn free_account_is_refused_exactly_the_premium_operations(pool: PgPool) {
    let app = TestApp::new(pool);

    assert_premium_gates(&app, async || app.create_user().await).await;
}

#[sqlx::test]
async fn lapsed_account_is_refused_exactly_the_premium_operations(pool: PgPool) {
    let app = TestApp::new(pool);
    let create_lapsed_user = async || {
        let user = app.create_premium_user().await;
        app.expire_premium_plans().await;
        user
    };

    assert_premium_gates(&app, create_lapsed_user).await;
}

#[sqlx::test]
async fn lapsed_account_can_read_its_records_and_files(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_full_account().await;
    let records = user.fetch_records().await;

    app.expire_premium_plans().await;

    assert_eq!(user.fetch_records().await, records);
    assert_eq!(download_attachment(&user, &records).await, PDF);
}

#[sqlx::test]
async fn lapsed_account_can_delete_its_records(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_full_account().await;
    app.expire_premium_plans().await;

    for record in &user.fetch_records().await {
        user.delete_record(record).await.assert_status_ok();
    }

    assert!(user.fetch_records().await.is_empty());
}

#[sqlx::test]
async fn ids_of_another_account_are_not_found(pool: PgPool) {
    let app = TestApp::new(pool);
    let records = app.create_full_account().await.fetch_records().await;
    let caller = app.create_premium_user().await;

    // A PUT creates the caller's own record with that id.
    for operation in list_private_operations()
        .filter(|operation| operation.path.contains("{id}") && operation.method != Method::PUT)
    {
        for record in &records {
            let request = operation.build_request(&app, record);
            let response = request.authorization_bearer(&caller.token).await;

            assert_error(&response, StatusCode::NOT_FOUND, "not_found");
        }
    }
    assert!(caller.fetch_records().await.is_empty());
}

#[sqlx::test]
async fn record_cannot_refer_to_a_parent_or_file_of_another_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let records = app.create_full_account().await.fetch_records().await;
    let caller = app.create_premium_user().await;

    for record_type in ["attachment", "requirement", "route_step"] {
        let response = caller.put_record(find_record(&records, record_type)).await;

        response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
    }
}

#[sqlx::test]
async fn no_operation_changes_the_records_of_another_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_full_account().await;
    let records = owner.fetch_records().await;

    for operation in list_private_operations() {
        let caller = app.create_premium_user().await;
        copy_records(&records, &caller).await;
        for record in &caller.fetch_records().await {
            let request = operation.build_request(&app, record);
            let response = request.authorization_bearer(&caller.token).await;

            response.assert_status_not_in_range(500..);
        }
        assert_eq!(owner.fetch_records().await, records, "{}", operation.id);
    }
    assert_eq!(download_attachment(&owner, &records).await, PDF);
}

/// Gives `user` records with the same ids, so that a statement which ignores the account would reach both.
async fn copy_records(records: &[Value], user: &TestUser<'_>) {
    let upload: Value = user.upload_file(b"%PDF-1.7 another file").await.json();
    let fields = json!({ "storageKey": upload["storageKey"], "name": "Copy", "title": "Copy", "reason": "Copy" });
    let copies = Vec::from_iter(
        records
            .iter()
            .map(|record| merge_fields(record, fields.clone())),
    );
    user.put_batch(&Vec::from_iter(&copies))
        .await
        .assert_status_ok();
}

async fn download_attachment(user: &TestUser<'_>, records: &[Value]) -> Vec<u8> {
    let response = user.download_file(find_record(records, "attachment")).await;
    response.as_bytes().to_vec()
}

fn find_record<'a>(records: &'a [Value], record_type: &str) -> &'a Value {
    records
        .iter()
        .find(|record| record["type"] == record_type)
        .unwrap()
}
