//! The operations of the OpenAPI document, and who may call each.

use std::collections::BTreeSet;

use axum::http::Method;
use axum_test::TestRequest;
use serde_json::{Value, json};
use sqlx::PgPool;
use stayward_server::http::build_openapi;

use crate::support::{TestApp, fixtures::*};

const PUBLIC_OPERATIONS: &[&str] = &["get_health", "request_code", "verify_code"];
const FREE_OPERATIONS: &[&str] = &[
    "check_cv_facts",
    "delete_account",
    "delete_record",
    "delete_session",
    "download_attachment",
    "get_changes",
    "get_content",
    "list_solicitor_cities",
    "open_live_socket",
    "put_record",
    "record_purchase",
    "search_solicitors",
    "search_sponsors",
    "upload_attachment",
    "write_batch",
];
const PREMIUM_OPERATIONS: &[&str] = &[
    "analyse_cv",
    "extract_cv_text",
    "generate_cv",
    "get_job",
    "list_job_cities",
    "restore_records",
    "search_jobs",
];
const PREMIUM_RECORD_TYPES: &[&str] = &["absence", "cv_doc", "dependant", "job_application"];

pub struct Operation {
    pub id: String,
    pub method: Method,
    pub path: String,
    is_documented_as_public: bool,
}

impl Operation {
    /// Builds a request that names `record` in its path and, where it takes records, in its body.
    pub fn build_request(&self, app: &TestApp, record: &Value) -> TestRequest {
        let path = self
            .path
            .replace("{type}", get_text(record, "type"))
            .replace("{id}", get_text(record, "id"));
        assert!(!path.contains('{'), "no value for a parameter of {path}");
        let request = app.server.method(self.method.clone(), &path);
        let edit = merge_fields(record, json!({ "updatedAt": LATER_TIME }));
        match self.id.as_str() {
            "put_record" => request.json(&edit),
            "restore_records" | "write_batch" => request.json(&json!({ "records": [edit] })),
            _ => request,
        }
    }

    pub fn requires_premium(&self, record: &Value) -> bool {
        match self.id.as_str() {
            "put_record" | "write_batch" => {
                PREMIUM_RECORD_TYPES.contains(&get_text(record, "type"))
            }
            id => PREMIUM_OPERATIONS.contains(&id),
        }
    }
}

fn get_text<'a>(object: &'a Value, field: &str) -> &'a str {
    object[field].as_str().unwrap()
}

fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, methods) in json!(build_openapi())["paths"].as_object().unwrap() {
        for (method, operation) in methods.as_object().unwrap() {
            operations.push(Operation {
                id: get_text(operation, "operationId").to_owned(),
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                is_documented_as_public: operation["security"] == json!([{}]),
            });
        }
    }
    operations
}

pub fn list_private_operations() -> impl Iterator<Item = Operation> {
    list_operations()
        .into_iter()
        .filter(|operation| !PUBLIC_OPERATIONS.contains(&operation.id.as_str()))
}

#[test]
fn every_operation_is_in_one_access_list() {
    let mut listed_ids = [PUBLIC_OPERATIONS, FREE_OPERATIONS, PREMIUM_OPERATIONS].concat();
    let mut documented_ids =
        Vec::from_iter(list_operations().into_iter().map(|operation| operation.id));
    listed_ids.sort();
    documented_ids.sort();

    assert_eq!(documented_ids, listed_ids);
}

#[test]
fn only_public_operations_are_documented_as_public() {
    for operation in list_operations() {
        let is_public = PUBLIC_OPERATIONS.contains(&operation.id.as_str());
        assert_eq!(
            operation.is_documented_as_public, is_public,
            "{}",
            operation.id
        );
    }
}

#[sqlx::test]
async fn full_account_has_every_record_type(pool: PgPool) {
    let app = TestApp::new(pool);
    let schema = &json!(build_openapi())["components"]["schemas"]["RecordType"];
    let expected_types: BTreeSet<String> = serde_json::from_value(schema["enum"].clone()).unwrap();

    let records = app.create_full_account().await.fetch_records().await;

    let types = records
        .iter()
        .map(|record| get_text(record, "type").to_owned());
    assert_eq!(BTreeSet::from_iter(types), expected_types);
}
