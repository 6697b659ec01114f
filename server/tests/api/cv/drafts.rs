use serde_json::{Value, json};
use sqlx::PgPool;

use super::{NURSE_CV, NURSING_ADVERT, facts::list_unsupported_facts, post_cv};
use crate::support::{
    TestApp,
    fixtures::{build_record, merge_fields},
};

async fn generate_draft(app: &TestApp, cv_text: &str) -> String {
    let response = post_cv(
        &app.create_premium_user().await,
        "/ai/generate",
        cv_text,
        NURSING_ADVERT,
    )
    .await;
    response.json::<Value>()["generatedText"]
        .as_str()
        .unwrap()
        .to_owned()
}

fn get_next_line<'a>(text: &'a str, prefix: &str) -> &'a str {
    text.lines()
        .skip_while(|line| !line.starts_with(prefix))
        .nth(1)
        .unwrap()
}

#[sqlx::test]
async fn draft_has_standard_headings(pool: PgPool) {
    let draft = generate_draft(&TestApp::new(pool), NURSE_CV).await;

    let first_lines: Vec<_> = draft
        .split("\n\n")
        .filter_map(|block| block.lines().next())
        .collect();
    assert_eq!(
        first_lines,
        [
            "Amara Okafor",
            "PROFILE",
            "KEY SKILLS",
            "WORK EXPERIENCE",
            "EDUCATION"
        ]
    );
}

#[sqlx::test]
async fn draft_starts_with_the_name_alone(pool: PgPool) {
    let app = TestApp::new(pool);

    for (header, expected_header) in [
        ("Curriculum Vitae\nName: Ada Obi", "Ada Obi"),
        ("Staff Nurse\nAda Obi", "Ada Obi\nStaff Nurse"),
        ("Ada Obi | Staff Nurse", "Ada Obi\nStaff Nurse"),
        (
            "Ada Obi · Leeds · 07700 900123",
            "Ada Obi\nLeeds · 07700 900123",
        ),
        (
            "Site Engineer\nAda\nObi\nada.obi@example.com",
            "Ada Obi\nSite Engineer\nada.obi@example.com",
        ),
        ("Ada\nLeeds", "Ada\nLeeds"),
    ] {
        let draft = generate_draft(&app, header).await;

        assert_eq!(draft.split("\n\n").next(), Some(expected_header));
    }
}

#[sqlx::test]
async fn most_relevant_bullet_leads_under_its_own_employer(pool: PgPool) {
    let draft = generate_draft(&TestApp::new(pool), NURSE_CV).await;

    assert!(get_next_line(&draft, "Staff Nurse").starts_with("• Administered medication"));
    assert!(get_next_line(&draft, "Nurse, Lagos").starts_with("• Provided wound care"));
}

#[sqlx::test]
async fn draft_keeps_every_bullet(pool: PgPool) {
    let draft = generate_draft(&TestApp::new(pool), NURSE_CV).await;

    for bullet in NURSE_CV.lines().filter_map(|line| line.strip_prefix("- ")) {
        assert!(draft.contains(bullet), "{bullet}");
    }
}

#[sqlx::test]
async fn draft_adds_no_fact(pool: PgPool) {
    let app = TestApp::new(pool);
    let draft = generate_draft(&app, NURSE_CV).await;

    assert!(
        list_unsupported_facts(&app, NURSE_CV, &draft)
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn cv_doc_syncs_with_its_analysis(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_premium_user().await;
    let analysis: Value = post_cv(&user, "/ai/analyse", NURSE_CV, NURSING_ADVERT)
        .await
        .json();
    let texts = json!({ "sourceText": NURSE_CV, "generatedText": "Draft" });
    let cv_doc = build_record("cv_doc", merge_fields(&analysis, texts));

    user.put_record(&cv_doc).await.assert_status_ok();

    user.get("/sync")
        .await
        .assert_json_contains(&json!({ "records": [cv_doc] }));
}
