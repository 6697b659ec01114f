use axum::http::StatusCode;
use axum_test::multipart::MultipartForm;
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use stayward_server::storage::CHUNK_BYTES;

use crate::support::{
    TestApp, assert_error, assert_field_error,
    attachments::{PDF, build_attachment, build_pdf},
    fixtures::{
        EDIT_TIME, build_application, build_record, build_requirement, build_route_step,
        merge_fields,
    },
};

const MAX_ATTACHMENT_BYTES: usize = 20 * 1024 * 1024;

#[sqlx::test]
async fn download_returns_the_uploaded_content(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    for size_bytes in [PDF.len(), CHUNK_BYTES, CHUNK_BYTES + 1] {
        let content = build_pdf(size_bytes);
        let response = user.download_file(&user.attach_file(&content).await).await;

        response.assert_header("content-type", "application/pdf");
        assert!(response.as_bytes() == &content, "size_bytes {size_bytes}");
    }
}

#[sqlx::test]
async fn type_is_detected_from_the_content(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let cases: [(&[u8], _); 4] = [
        (b"\xEF\xBB\xBF\r\n%PDF-1.4", "application/pdf"),
        (b"\xFF\xD8\xFF\xE0", "image/jpeg"),
        (b"\x89PNG\r\n\x1A\n", "image/png"),
        (b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", "image/heic"),
    ];

    for (content, expected_type) in cases {
        assert_eq!(
            user.upload_file(content).await.json::<Value>()["mimeType"],
            expected_type
        );
    }
}

#[sqlx::test]
async fn other_content_declared_as_a_pdf_returns_415(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    for content in ["GIF89a", "<html></html>", "plain text", ""] {
        let response = user.upload_file(content.as_bytes()).await;

        assert_error(
            &response,
            StatusCode::UNSUPPORTED_MEDIA_TYPE,
            "unsupported_media_type",
        );
    }
}

#[sqlx::test]
async fn file_at_the_size_limit_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let response = user.upload_file(&build_pdf(MAX_ATTACHMENT_BYTES)).await;

    assert_eq!(response.json::<Value>()["sizeBytes"], MAX_ATTACHMENT_BYTES);
}

#[sqlx::test]
async fn file_over_the_size_limit_returns_413_and_is_not_kept(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let response = user.upload_file(&build_pdf(MAX_ATTACHMENT_BYTES + 1)).await;

    assert_error(
        &response,
        StatusCode::PAYLOAD_TOO_LARGE,
        "attachment_too_large",
    );
    assert!(user.list_stored_chunks().await.is_empty());
}

#[sqlx::test]
async fn form_without_a_file_names_the_field(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let form = MultipartForm::new().add_text("name", "Payslip");

    assert_field_error(&user.post("/attachments").multipart(form).await, "file");
}

#[sqlx::test]
async fn simultaneous_uploads_of_one_file_are_stored_once(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let uploads = join_all((0..4).map(async |_| user.upload_file(PDF).await.json::<Value>())).await;

    assert!(uploads.iter().all(|upload| upload == &uploads[0]));
    assert_eq!(user.list_stored_chunks().await.len(), 1);
}

#[sqlx::test]
async fn upload_changes_no_record(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    user.upload_file(PDF).expect_success().await;

    assert_eq!(user.fetch_changes(0).await["cursor"], 0);
}

#[sqlx::test]
async fn record_takes_its_type_and_size_from_the_upload(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let attachment = build_attachment(user.upload_file(PDF).await.json());

    user.put_record(&merge_fields(
        &attachment,
        json!({ "mimeType": "text/html", "sizeBytes": 1 }),
    ))
    .await;

    assert_eq!(user.fetch_records().await, [attachment]);
}

#[sqlx::test]
async fn storage_key_of_another_account_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let attachment = app.create_user().await.attach_file(PDF).await;

    let response = app.create_user().await.put_record(&attachment).await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "upload_not_found",
    );
}

#[sqlx::test]
async fn attachment_outlives_its_requirement(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let application = build_application();
    let step = build_route_step(&application);
    let requirement = build_requirement(&step);
    let attachment = merge_fields(
        &build_attachment(user.upload_file(PDF).await.json()),
        json!({ "requirementId": requirement["id"] }),
    );
    user.put_batch(&[&application, &step, &requirement, &attachment])
        .await;

    user.delete_record(&requirement).expect_success().await;

    assert_eq!(user.download_file(&attachment).await.as_bytes(), PDF);
}

#[sqlx::test]
async fn badge_of_each_kind_is_synced(pool: PgPool) {
    let app = TestApp::new(pool);

    for kind in ["first_doc", "step_complete", "ready_100"] {
        let user = app.create_user().await;
        let badge = build_record("badge", json!({ "kind": kind, "earnedAt": EDIT_TIME }));
        user.put_record(&badge).await;

        assert_eq!(user.fetch_records().await, [badge]);
    }
}
