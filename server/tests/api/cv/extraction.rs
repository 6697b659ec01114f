use std::time::Duration;

use axum::http::StatusCode;
use axum_test::{
    TestResponse,
    multipart::{MultipartForm, Part},
};
use serde_json::json;
use sqlx::PgPool;

use super::documents::{
    build_paragraph, build_pdf, build_text_content, build_zip, encrypt_pdf, serialize_pdf,
};
use crate::support::{TestApp, assert_error};

const SENTENCE: &str = "Registered nurse with six years in acute medicine.";

async fn upload_file(app: &TestApp, bytes: Vec<u8>) -> TestResponse {
    let form = MultipartForm::new().add_part("file", Part::bytes(bytes).file_name("cv"));
    app.create_premium_user()
        .await
        .post("/cv/extract")
        .multipart(form)
        .await
}

async fn assert_refusal(pool: PgPool, bytes: Vec<u8>, expected_code: &str) {
    let response = upload_file(&TestApp::new(pool), bytes).await;
    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, expected_code);
}

async fn assert_text(pool: PgPool, bytes: Vec<u8>, expected_text: &str) {
    let response = upload_file(&TestApp::new(pool), bytes).await;
    response.assert_json_contains(&json!({ "text": expected_text }));
}

#[sqlx::test]
async fn reads_every_page_of_a_pdf(pool: PgPool) {
    let page = build_text_content(SENTENCE);

    let response = upload_file(
        &TestApp::new(pool),
        serialize_pdf(build_pdf(&[&page, &page])),
    )
    .await;

    response.assert_json(&json!({ "text": format!("{SENTENCE}\n{SENTENCE}"), "pageCount": 2 }));
}

#[sqlx::test]
async fn distinguishes_letter_spacing_from_a_word_gap(pool: PgPool) {
    let page = format!(
        "BT /F1 10 Tf 50 820 Td [(K) -120 (EY) -280 (S) -120 (KILLS)] TJ ET {}",
        build_text_content(SENTENCE)
    );

    assert_text(
        pool,
        serialize_pdf(build_pdf(&[&page])),
        &format!("KEY SKILLS\n{SENTENCE}"),
    )
    .await;
}

#[sqlx::test]
async fn reads_a_restricted_pdf_that_opens_without_a_password(pool: PgPool) {
    let document = encrypt_pdf(build_pdf(&[&build_text_content(SENTENCE)]), "");

    assert_text(pool, serialize_pdf(document), SENTENCE).await;
}

#[sqlx::test]
async fn reads_a_header_text_box_once_and_first(pool: PgPool) {
    let name = build_paragraph("Amara Okafor");
    let header =
        format!("<w:hdr><mc:Choice>{name}</mc:Choice><mc:Fallback>{name}</mc:Fallback></w:hdr>");
    let file = build_zip(&[
        ("word/document.xml", &build_paragraph(SENTENCE)),
        ("word/header1.xml", &header),
        ("word/header2.xml", &header),
    ]);

    assert_text(pool, file, &format!("Amara Okafor\n{SENTENCE}")).await;
}

#[sqlx::test]
async fn reads_a_list_item_without_its_tracked_deletion(pool: PgPool) {
    let body = format!(
        "<w:p><w:numPr/><w:t>A&amp;E: </w:t><w:delText>Student</w:delText><w:t>{SENTENCE}</w:t></w:p>"
    );

    assert_text(
        pool,
        build_zip(&[("word/document.xml", &body)]),
        &format!("• A&E: {SENTENCE}"),
    )
    .await;
}

#[sqlx::test]
async fn refuses_a_scan_with_only_a_watermark(pool: PgPool) {
    let document = build_pdf(&[&build_text_content("Scanned with a phone")]);

    assert_refusal(pool, serialize_pdf(document), "cv_no_text").await;
}

#[sqlx::test]
async fn refuses_a_pdf_with_a_password(pool: PgPool) {
    let document = encrypt_pdf(build_pdf(&[&build_text_content(SENTENCE)]), "secret");

    assert_refusal(pool, serialize_pdf(document), "cv_encrypted").await;
}

#[sqlx::test]
async fn refuses_a_docx_with_a_password(pool: PgPool) {
    let mut file = b"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1".to_vec();
    file.extend("EncryptedPackage".encode_utf16().flat_map(u16::to_le_bytes));

    assert_refusal(pool, file, "cv_encrypted").await;
}

#[sqlx::test]
async fn refuses_a_truncated_pdf(pool: PgPool) {
    assert_refusal(pool, b"%PDF-1.5\n1 0 obj".to_vec(), "cv_corrupt").await;
}

#[sqlx::test]
async fn reports_a_parser_panic_as_a_corrupt_file(pool: PgPool) {
    let text_without_font = build_pdf(&["BT (Text) Tj ET"]);

    assert_refusal(pool, serialize_pdf(text_without_font), "cv_corrupt").await;
}

#[sqlx::test]
async fn refuses_an_archive_that_is_not_docx(pool: PgPool) {
    assert_refusal(
        pool,
        build_zip(&[("content.xml", SENTENCE)]),
        "cv_unsupported_type",
    )
    .await;
}

#[sqlx::test]
async fn refuses_a_part_over_the_decompression_limit(pool: PgPool) {
    let file = build_zip(&[("word/document.xml", &" ".repeat(21 * 1024 * 1024))]);

    assert_refusal(pool, file, "cv_too_complex").await;
}

#[cfg(target_os = "linux")]
#[sqlx::test]
async fn refuses_parts_that_together_exceed_the_memory_limit(pool: PgPool) {
    let file = build_zip(&[("word/document.xml", &" ".repeat(17 * 1024 * 1024))]);
    let mut writer = zip::ZipWriter::new_append(std::io::Cursor::new(file)).unwrap();
    for index in 0..32 {
        let name = format!("word/header{index}.xml");
        writer.deep_copy_file("word/document.xml", &name).unwrap();
    }

    assert_refusal(
        pool,
        writer.finish().unwrap().into_inner(),
        "cv_too_complex",
    )
    .await;
}

#[sqlx::test]
async fn refuses_text_over_the_character_limit(pool: PgPool) {
    let file = build_zip(&[("word/document.xml", &build_paragraph(&"a".repeat(50_001)))]);

    assert_refusal(pool, file, "cv_file_too_long").await;
}

#[sqlx::test]
async fn refuses_a_file_over_10_mib(pool: PgPool) {
    let response = upload_file(&TestApp::new(pool), vec![0; 10 * 1024 * 1024 + 4096]).await;

    response.assert_status(StatusCode::PAYLOAD_TOO_LARGE);
}

#[sqlx::test]
async fn stops_extraction_at_the_timeout(pool: PgPool) {
    let app = TestApp::with_state(pool, |state| state.text_extractor.timeout = Duration::ZERO);
    let document = build_pdf(&[&"q Q ".repeat(100_000)]);

    let response = upload_file(&app, serialize_pdf(document)).await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "cv_too_complex",
    );
}
