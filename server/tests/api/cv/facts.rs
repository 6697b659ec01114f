use serde_json::{Value, json};
use sqlx::PgPool;

use super::NURSE_CV;
use crate::support::TestApp;

async fn check_facts(app: &TestApp, source_text: &str, draft_text: &str) -> Vec<Value> {
    let body = json!({ "sourceText": source_text, "generatedText": draft_text });
    app.create_user()
        .await
        .post("/cv/check")
        .json(&body)
        .await
        .json()
}

pub async fn list_unsupported_facts(
    app: &TestApp,
    source_text: &str,
    draft_text: &str,
) -> Vec<Value> {
    let facts = check_facts(app, source_text, draft_text).await;
    facts
        .into_iter()
        .map(|mut fact| fact["text"].take())
        .collect()
}

#[sqlx::test]
async fn lists_each_invented_fact_with_its_line(pool: PgPool) {
    let facts = check_facts(
        &TestApp::new(pool),
        NURSE_CV,
        "MSc Nursing, 2019\n\nCut infections by 50%",
    )
    .await;

    assert_eq!(
        facts,
        [
            json!({ "kind": "skill", "text": "MSc", "lineIndex": 0 }),
            json!({ "kind": "date", "text": "2019", "lineIndex": 0 }),
            json!({ "kind": "number", "text": "50%", "lineIndex": 2 }),
        ]
    );
}

#[sqlx::test]
async fn known_number_with_another_unit_is_unsupported(pool: PgPool) {
    let facts =
        list_unsupported_facts(&TestApp::new(pool), NURSE_CV, "In five years I saved 28%").await;

    assert_eq!(facts, ["five years", "28%"]);
}

#[sqlx::test]
async fn known_year_with_another_month_is_unsupported(pool: PgPool) {
    let facts = list_unsupported_facts(&TestApp::new(pool), NURSE_CV, "Since January 2021").await;

    assert_eq!(facts, ["January 2021"]);
}

#[sqlx::test]
async fn other_spelling_of_a_fact_is_supported(pool: PgPool) {
    let source_text = "Six years, from March 2021. Saved £1,200 and 15 per cent with k8s.";
    let draft_text = "6 years, 03/2021, Mar 2021, 2021. £1200, 15%, Kubernetes";

    assert!(
        list_unsupported_facts(&TestApp::new(pool), source_text, draft_text)
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn planned_qualification_does_not_support_holding_it(pool: PgPool) {
    let facts = list_unsupported_facts(
        &TestApp::new(pool),
        "Working towards NMC registration",
        "NMC registered",
    )
    .await;

    assert_eq!(facts, ["NMC registered"]);
}

#[sqlx::test]
async fn invented_employer_title_or_qualification_is_unsupported(pool: PgPool) {
    let app = TestApp::new(pool);

    for (draft_text, expected_name) in [
        (
            "Staff Nurse, Royal Sample Infirmary",
            "Royal Sample Infirmary",
        ),
        (
            "Staff Nurse, Lagos General Hospital",
            "Lagos General Hospital",
        ),
        ("• Kept stock records at Zenco.", "Zenco"),
        ("Charge Nurse, Example General Hospital", "Charge Nurse"),
        ("Matron at Example General Hospital", "Matron"),
        ("Worked as a ward manager.", "manager"),
        ("BSc Nursing, University of Leeds", "University of Leeds"),
        ("BSc Dietetics, Sample University", "BSc Dietetics"),
    ] {
        assert_eq!(
            check_facts(&app, NURSE_CV, draft_text).await,
            [json!({ "kind": "name", "text": expected_name, "lineIndex": 0 })]
        );
    }
}

#[sqlx::test]
async fn reworded_draft_has_no_new_name(pool: PgPool) {
    let draft_text = "AMARA OKAFOR\n\nPROFILE\nDedicated nurse in Leeds. Today I support families.\n\n\
        WORK EXPERIENCE\nExample General Hospital - Staff Nurse Mar 2021 to Present\n• Ran Band 5 rotas";

    let facts = list_unsupported_facts(&TestApp::new(pool), NURSE_CV, draft_text).await;

    assert!(facts.is_empty(), "{facts:?}");
}
