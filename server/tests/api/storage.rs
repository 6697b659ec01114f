use std::fs;

use axum::http::StatusCode;
use futures_util::future::join_all;
use sqlx::PgPool;
use stayward_server::{attachments::collect_unreferenced_uploads, storage::CHUNK_BYTES};

use crate::support::{
    TestApp, assert_error,
    attachments::{PDF, build_attachment, build_pdf},
};

async fn collect_after_25_hours(app: &TestApp) {
    app.execute_sql(
        "UPDATE uploads SET unreferenced_since = unreferenced_since - interval '25 hours'",
    )
    .await;
    collect_unreferenced_uploads(app.state.clone())
        .await
        .unwrap();
}

#[sqlx::test]
async fn stored_chunk_holds_no_plaintext(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    user.attach_file(PDF).await;

    let chunk = fs::read(&user.list_stored_chunks().await[0]).unwrap();
    assert!(!String::from_utf8_lossy(&chunk).contains("payslip"));
}

#[sqlx::test]
async fn chunk_at_another_index_is_not_served(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let attachment = user.attach_file(&build_pdf(CHUNK_BYTES + 1)).await;
    let chunk_path = user.list_stored_chunks().await.remove(0);

    fs::copy(
        chunk_path.with_file_name("1"),
        chunk_path.with_file_name("0"),
    )
    .unwrap();

    let response = user.download_file(&attachment).await;
    assert_error(
        &response,
        StatusCode::SERVICE_UNAVAILABLE,
        "storage_unavailable",
    );
}

#[sqlx::test]
async fn repeated_upload_repairs_missing_chunks(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let content = build_pdf(CHUNK_BYTES + 1);
    let attachment = user.attach_file(&content).await;
    for chunk_path in user.list_stored_chunks().await {
        fs::remove_file(chunk_path).unwrap();
    }

    user.upload_file(&content).await;

    assert!(user.download_file(&attachment).await.as_bytes() == &content);
}

#[sqlx::test]
async fn repeated_upload_repairs_an_altered_chunk(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let attachment = user.attach_file(PDF).await;
    fs::write(&user.list_stored_chunks().await[0], [0; 64]).unwrap();

    user.upload_file(PDF).await;

    assert_eq!(user.download_file(&attachment).await.as_bytes(), PDF);
}

#[sqlx::test]
async fn unreferenced_upload_is_kept_for_24_hours(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.upload_file(PDF).await;
    app.execute_sql("UPDATE uploads SET unreferenced_since = now() - interval '23 hours'")
        .await;

    collect_unreferenced_uploads(app.state.clone())
        .await
        .unwrap();

    assert_eq!(user.list_stored_chunks().await.len(), 1);
}

#[sqlx::test]
async fn record_of_a_collected_upload_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let attachment = build_attachment(user.upload_file(PDF).await.json());

    collect_after_25_hours(&app).await;

    let response = user.put_record(&attachment).await;
    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "upload_not_found",
    );
}

#[sqlx::test]
async fn record_that_races_the_collector_is_refused_or_keeps_its_file(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let mut attachments = Vec::new();
    for size_bytes in 100..120 {
        let upload = user.upload_file(&build_pdf(size_bytes)).await;
        attachments.push(build_attachment(upload.json()));
    }

    let writes = join_all(attachments.iter().map(|record| user.put_record(record)));
    let (responses, ()) = tokio::join!(writes, collect_after_25_hours(&app));

    for (attachment, response) in attachments.iter().zip(responses) {
        if response.status_code().is_success() {
            user.download_file(attachment).await.assert_status_ok();
        } else {
            assert_error(
                &response,
                StatusCode::UNPROCESSABLE_ENTITY,
                "upload_not_found",
            );
        }
    }
}

#[sqlx::test]
async fn file_of_a_deleted_attachment_is_collected(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.delete_record(&user.attach_file(PDF).await).await;

    collect_after_25_hours(&app).await;

    assert!(user.list_stored_chunks().await.is_empty());
}

#[sqlx::test]
async fn file_is_kept_while_a_second_attachment_refers_to_it(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let kept_attachment = user.attach_file(PDF).await;
    user.delete_record(&user.attach_file(PDF).await).await;

    collect_after_25_hours(&app).await;

    assert_eq!(user.download_file(&kept_attachment).await.as_bytes(), PDF);
}

#[sqlx::test]
async fn repeated_upload_does_not_expose_an_attached_file_to_collection(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let attachment = user.attach_file(PDF).await;
    user.upload_file(PDF).await;

    collect_after_25_hours(&app).await;

    assert_eq!(user.download_file(&attachment).await.as_bytes(), PDF);
}

#[sqlx::test]
async fn delete_account_files_keeps_those_of_other_accounts(pool: PgPool) {
    let app = TestApp::new(pool);
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    user.attach_file(PDF).await;
    other_user.attach_file(PDF).await;

    app.state
        .storage
        .delete_account_files(user.fetch_account_id().await)
        .await
        .unwrap();

    assert!(user.list_stored_chunks().await.is_empty());
    assert_eq!(other_user.list_stored_chunks().await.len(), 1);
}
