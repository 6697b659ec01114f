//! Fills the public listings through the importers, and searches them.

use serde_json::Value;
use stayward_server::import::{ImportKind, ImportOptions, ImportReport, import_text};

use super::{TestApp, TestUser};

pub const REGISTER_HEADER: &str = "Organisation Name,Town/City,County,Type & Rating,Route\n";

pub fn build_register(names: &[impl AsRef<str>]) -> String {
    names.iter().fold(REGISTER_HEADER.to_owned(), |text, name| {
        text + name.as_ref() + ",Leeds,,Worker (A rating),Skilled Worker\n"
    })
}

impl TestApp {
    pub async fn import_csv(&self, kind: ImportKind, text: &str) -> ImportReport {
        import_text(&self.state.pool, kind, text, &ImportOptions::default())
            .await
            .unwrap()
    }

    pub async fn get_import_error(&self, kind: ImportKind, text: &str) -> String {
        import_text(&self.state.pool, kind, text, &ImportOptions::default())
            .await
            .unwrap_err()
            .to_string()
    }

    pub async fn import_sponsors(&self, names: &[&str]) -> ImportReport {
        self.import_csv(ImportKind::Sponsors, &build_register(names))
            .await
    }
}

impl TestUser<'_> {
    /// Returns one field of each item on a page.
    pub async fn list_field(&self, path: &str, field: &str) -> Vec<Value> {
        let page: Value = self.get(path).expect_success().await.json();
        page["items"]
            .as_array()
            .unwrap()
            .iter()
            .map(|item| item[field].clone())
            .collect()
    }
}
