use serde_json::{Value, json};

use super::{
    TestApp, TestUser,
    attachments::{PDF, build_attachment},
    fixtures::*,
};

impl TestApp {
    /// Creates a premium account with one record of every type, and the attachment's file.
    pub async fn create_full_account(&self) -> TestUser<'_> {
        let user = self.create_premium_user().await;
        let records = build_every_record(user.upload_file(PDF).expect_success().await.json());
        user.put_batch(&Vec::from_iter(&records))
            .await
            .assert_status_ok();
        user
    }
}

fn build_every_record(upload: Value) -> Vec<Value> {
    let application = build_application();
    let step = build_route_step(&application);
    let reminder_settings = json!({ "disabledKinds": [], "leadDays": [7], "emailEnabled": true });
    let cv = json!({ "sourceText": "Nurse", "matchScore": 0, "gaps": [], "generatedText": "" });
    vec![
        build_requirement(&step),
        step,
        application,
        build_absence("2025-03-01", Some("2025-03-10")),
        build_attachment(upload),
        build_dependant(),
        build_visa(),
        build_record(
            "badge",
            json!({ "kind": "first_doc", "earnedAt": EDIT_TIME }),
        ),
        build_record("cv_doc", cv),
        build_record("job_application", json!({ "state": "applied" })),
        build_record("reminder", json!({ "kind": "expiry", "fireAt": EDIT_TIME })),
        build_record("reminder_settings", reminder_settings),
        build_record(
            "saved_item",
            json!({ "kind": "resource", "itemId": "fees" }),
        ),
    ]
}
