//! Valid records with every field set, in the form that `GET /sync` returns.

use serde_json::{Value, json};
use uuid::Uuid;

pub const EARLIER_TIME: &str = "2025-01-01T09:00:00Z";
pub const EDIT_TIME: &str = "2025-01-02T09:00:00Z";
pub const LATER_TIME: &str = "2025-01-03T09:00:00Z";

pub fn merge_fields(record: &Value, fields: Value) -> Value {
    let mut merged = record.as_object().unwrap().clone();
    merged.extend(fields.as_object().unwrap().clone());
    merged.into()
}

pub fn build_record(record_type: &str, fields: Value) -> Value {
    merge_fields(
        &json!({ "type": record_type, "id": Uuid::new_v4(), "updatedAt": EDIT_TIME }),
        fields,
    )
}

pub fn build_application() -> Value {
    let fields = json!({
        "templateId": "uk_skilled_worker_settlement",
        "visaStart": "2024-01-10",
        "visaExpiry": "2029-01-10",
        "goal": "settlement",
        "dependantIds": [Uuid::new_v4()],
        "status": "submitted",
        "pathwayKey": "work_high_salary",
        "firstEntryDate": "2024-02-01",
        "residenceStartDate": "2024-02-02",
        "hasBritishSpouse": true,
        "switchDate": "2026-01-01",
        "extensionCount": 1,
        "submissionKind": "switch",
        "submittedVisaType": "spouse_partner",
        "submittedDate": "2026-12-01",
        "refusedSettlementDate": "2026-06-01",
        "nextVisaMonths": 36,
        "isHealthAndCare": true,
    });
    build_record("application", fields)
}

pub fn build_visa() -> Value {
    let fields = json!({
        "visaType": "student",
        "startDate": "2021-09-01",
        "expiryDate": "2024-01-09",
        "firstEntryDate": "2021-09-15",
        "appliedBeforeExpiry": true,
        "dependantVisas": [{
            "id": Uuid::new_v4(),
            "visaType": "dependant",
            "visaStart": "2021-10-01",
            "visaExpiry": "2024-01-09",
            "firstEntryDate": "2021-10-15",
        }],
        "applicationFields": {
            "status": "submitted",
            "submissionKind": "switch",
            "submittedDate": "2023-12-01",
            "submittedVisaType": "skilled_worker",
            "pathwayKey": "work_high_salary",
            "switchDate": "2024-01-01",
            "nextVisaMonths": 36,
            "isHealthAndCare": true,
        },
    });
    build_record("visa", fields)
}

pub fn build_route_step(application: &Value) -> Value {
    let fields = json!({
        "applicationId": application["id"],
        "title": "Save your visa records",
        "dueDate": "2024-02-10",
        "status": "current",
    });
    build_record("route_step", fields)
}

pub fn build_requirement(step: &Value) -> Value {
    let fields = json!({
        "stepId": step["id"],
        "category": "document",
        "title": "Current passport",
        "done": true,
        "notes": "Renewed in May",
        "key": "passport",
        "personId": "self",
    });
    build_record("requirement", fields)
}

pub fn build_absence(exit_date: &str, return_date: Option<&str>) -> Value {
    let fields = json!({
        "personId": "self",
        "exitDate": exit_date,
        "returnDate": return_date,
        "country": "India",
        "reason": "Family visit",
        "permittedReason": "compassionate",
    });
    build_record("absence", fields)
}

pub fn build_dependant() -> Value {
    let fields = json!({
        "name": "Amara Okafor",
        "relationship": "partner",
        "dob": "1990-05-04",
        "passportNumber": "AB1234567",
        "passportExpiry": "2030-06-02",
        "visaType": "dependant",
        "visaStart": "2024-05-01",
        "visaExpiry": "2029-01-10",
        "firstEntryDate": "2024-05-20",
        "residenceStartDate": "2024-05-21",
        "pathwayKey": "work_standard",
    });
    build_record("dependant", fields)
}
