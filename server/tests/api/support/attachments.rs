use std::{fs, path::PathBuf};

use axum_test::{
    TestRequest, TestResponse,
    multipart::{MultipartForm, Part},
};
use serde_json::{Value, json};
use stayward_server::storage::StorageConfig;
use url::Url;
use uuid::Uuid;
use wiremock::MockServer;

use super::{
    STORAGE_URL, TestUser,
    fixtures::{EDIT_TIME, build_record, merge_fields},
};

pub const PDF: &[u8] = b"%PDF-1.7 payslip for May";

pub fn build_pdf(size_bytes: usize) -> Vec<u8> {
    let mut content = PDF.to_vec();
    content.resize(size_bytes, b' ');
    content
}

/// `upload` is a response body of `POST /attachments`.
pub fn build_attachment(upload: Value) -> Value {
    let fields = json!({
        "requirementId": Uuid::new_v4(),
        "fileName": "Payslip.pdf",
        "uploadedAt": EDIT_TIME,
    });
    merge_fields(&build_record("attachment", fields), upload)
}

pub fn build_s3_config(store: &MockServer) -> StorageConfig {
    StorageConfig {
        storage_url: "s3://evidence/production".to_owned(),
        s3_endpoint: Some(store.uri().parse().unwrap()),
        s3_region: "eu-west-2".to_owned(),
        s3_access_key_id: Some("access-key".to_owned()),
        s3_secret_access_key: Some("secret".to_owned()),
    }
}

impl TestUser<'_> {
    /// Declares a PDF, whatever the content is.
    pub fn upload_file(&self, content: &[u8]) -> TestRequest {
        let part = Part::bytes(content.to_vec())
            .file_name("file.pdf")
            .mime_type("application/pdf");
        self.post("/attachments")
            .multipart(MultipartForm::new().add_part("file", part))
    }

    /// Uploads `content` and returns the attachment record that it stores for it.
    pub async fn attach_file(&self, content: &[u8]) -> Value {
        let attachment = build_attachment(self.upload_file(content).expect_success().await.json());
        self.put_record(&attachment).await.assert_status_ok();
        attachment
    }

    pub async fn download_file(&self, attachment: &Value) -> TestResponse {
        self.get(&format!(
            "/attachments/{}",
            attachment["id"].as_str().unwrap()
        ))
        .await
    }

    pub async fn fetch_account_id(&self) -> Uuid {
        serde_json::from_value(self.fetch_changes(0).await["profile"]["id"].take()).unwrap()
    }

    /// Returns the paths of the account's encrypted chunks on disk.
    pub async fn list_stored_chunks(&self) -> Vec<PathBuf> {
        let root = Url::parse(STORAGE_URL).unwrap().to_file_path().unwrap();
        list_directory(root.join(self.fetch_account_id().await.to_string()))
            .flat_map(list_directory)
            .collect()
    }
}

fn list_directory(directory: PathBuf) -> impl Iterator<Item = PathBuf> {
    fs::read_dir(directory)
        .into_iter()
        .flatten()
        .map(|entry| entry.unwrap().path())
}
