use axum_test::{TestRequest, TestResponse, TestServer};
use serde_json::{Value, json};
use stayward_server::auth::EmailAddress;

pub struct TestUser<'a> {
    pub server: &'a TestServer,
    pub email: EmailAddress,
    pub token: String,
}

impl TestUser<'_> {
    pub fn get(&self, path: &str) -> TestRequest {
        self.server.get(path).authorization_bearer(&self.token)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.server.post(path).authorization_bearer(&self.token)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.server.put(path).authorization_bearer(&self.token)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.server.delete(path).authorization_bearer(&self.token)
    }

    pub async fn put_record(&self, record: &Value) -> TestResponse {
        self.put(&get_record_path(record)).json(record).await
    }

    pub async fn put_batch(&self, records: &[&Value]) -> TestResponse {
        self.post("/records/batch")
            .json(&json!({ "records": records }))
            .await
    }

    pub fn delete_record(&self, record: &Value) -> TestRequest {
        self.delete(&get_record_path(record))
    }

    pub async fn fetch_changes(&self, since: i64) -> Value {
        self.get("/sync")
            .add_query_param("since", since)
            .expect_success()
            .await
            .json()
    }

    pub async fn fetch_records(&self) -> Vec<Value> {
        serde_json::from_value(self.fetch_changes(0).await["records"].take()).unwrap()
    }
}

fn get_record_path(record: &Value) -> String {
    format!(
        "/records/{}/{}",
        record["type"].as_str().unwrap(),
        record["id"].as_str().unwrap()
    )
}
