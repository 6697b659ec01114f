use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{DEVELOPER_CV, NURSE_CV, NURSING_ADVERT, SOFTWARE_ADVERT, post_cv};
use crate::support::{TestApp, assert_error};

async fn analyse_cv(app: &TestApp, cv_text: &str, advert_text: &str) -> Value {
    let response = post_cv(
        &app.create_premium_user().await,
        "/ai/analyse",
        cv_text,
        advert_text,
    )
    .await;
    response.assert_status_ok();
    response.json()
}

async fn fetch_score(app: &TestApp, cv_text: &str, advert_text: &str) -> u64 {
    analyse_cv(app, cv_text, advert_text).await["matchScore"]
        .as_u64()
        .unwrap()
}

#[sqlx::test]
async fn each_cv_scores_clearly_higher_in_its_own_field(pool: PgPool) {
    let app = TestApp::new(pool);

    assert!(fetch_score(&app, NURSE_CV, NURSING_ADVERT).await >= 70);
    assert!(fetch_score(&app, NURSE_CV, SOFTWARE_ADVERT).await <= 20);
    assert!(fetch_score(&app, DEVELOPER_CV, SOFTWARE_ADVERT).await >= 70);
    assert!(fetch_score(&app, DEVELOPER_CV, NURSING_ADVERT).await <= 20);
}

#[sqlx::test]
async fn gaps_are_ordered_by_importance_and_exclude_benefits(pool: PgPool) {
    let analysis = analyse_cv(&TestApp::new(pool), NURSE_CV, NURSING_ADVERT).await;

    assert_eq!(
        analysis["gaps"],
        json!(["Safeguarding", "Discharge planning", "Tracheostomy care"])
    );
}

#[sqlx::test]
async fn gap_quotes_the_sentence_that_asks_for_it(pool: PgPool) {
    let analysis = analyse_cv(&TestApp::new(pool), NURSE_CV, NURSING_ADVERT).await;

    assert_eq!(
        analysis["gapDetails"]["Discharge planning"]["sentence"],
        "You will lead discharge planning for your patients."
    );
}

#[sqlx::test]
async fn essential_outweighs_desirable(pool: PgPool) {
    let app = TestApp::new(pool);

    for advert_text in [
        "Python is essential. Kafka is desirable.",
        "You must know Python, ideally with Kafka.",
        "Essential:\r\n* Python\r\nDesirable:\r\n* Kafka",
    ] {
        assert_eq!(
            fetch_score(&app, "Python", advert_text).await,
            75,
            "{advert_text}"
        );
    }
}

#[sqlx::test]
async fn similar_names_are_different_skills(pool: PgPool) {
    let app = TestApp::new(pool);

    for skill in ["Java", "JavaScript", "C", "C++", "C#"] {
        let analysis = analyse_cv(
            &app,
            &format!("I write {skill}."),
            "Java, JavaScript, C/C++ and C#.",
        )
        .await;

        assert_eq!(analysis["matchedSkills"], json!([skill]));
    }
}

#[sqlx::test]
async fn ordinary_words_are_not_skills(pool: PgPool) {
    let cv_text = "R. Patel\nGrade C in art\nAdvised the C-suite on R&D\nGo the extra mile\nI excel and react fast";

    assert_eq!(
        fetch_score(
            &TestApp::new(pool),
            cv_text,
            "We use C, R, Go, Excel and React."
        )
        .await,
        0
    );
}

#[sqlx::test]
async fn aliases_and_spellings_match(pool: PgPool) {
    let cv_text = "k8s, POSTGRES, data-visualization, health & safety";
    let advert_text = "Kubernetes, PostgreSQL, data visualisation, health and safety";

    assert_eq!(
        fetch_score(&TestApp::new(pool), cv_text, advert_text).await,
        100
    );
}

#[sqlx::test]
async fn disclaimed_skill_is_a_gap(pool: PgPool) {
    let cv_text = "Working towards NMC registration.\nIELTS (pending)\nNo experience of triage";

    assert_eq!(
        fetch_score(
            &TestApp::new(pool),
            cv_text,
            "NMC registration, IELTS and triage"
        )
        .await,
        0
    );
}

#[sqlx::test]
async fn key_phrase_outside_the_table_matches_in_another_inflection(pool: PgPool) {
    let analysis = analyse_cv(
        &TestApp::new(pool),
        "Priced sea freight",
        "Experience of freight pricing.",
    )
    .await;

    assert_eq!(analysis["matchedSkills"], json!(["Freight pricing"]));
}

#[sqlx::test]
async fn one_of_several_alternatives_is_enough(pool: PgPool) {
    let analysis = analyse_cv(
        &TestApp::new(pool),
        "Azure",
        "AWS, Azure or GCP, and Docker.",
    )
    .await;

    assert_eq!(analysis["gaps"], json!(["Docker"]));
}

#[sqlx::test]
async fn alternatives_are_read_in_each_wording(pool: PgPool) {
    let app = TestApp::new(pool);

    for advert_text in [
        "ACCA or CIMA or AAT",
        "CIMA and/or ACCA",
        "A CIMA qualification or the ACCA",
        "CIMA (or ACCA)",
        "ACCA is essential. You hold CIMA or ACCA.",
    ] {
        assert_eq!(
            fetch_score(&app, "ACCA", advert_text).await,
            100,
            "{advert_text}"
        );
    }
}

#[sqlx::test]
async fn unmet_alternatives_are_one_gap(pool: PgPool) {
    let analysis = analyse_cv(
        &TestApp::new(pool),
        "Docker",
        "AWS, Azure or GCP, and Docker.",
    )
    .await;

    assert_eq!(analysis["gaps"], json!(["AWS, Azure or Google Cloud"]));
    assert_eq!(analysis["matchScore"], 50);
}

#[sqlx::test]
async fn modifier_without_its_noun_is_not_a_gap(pool: PgPool) {
    let app = TestApp::new(pool);

    for advert_text in [
        "Build batch and nightly feeds.",
        "Experience of batch and nightly feeds.",
    ] {
        let analysis = analyse_cv(&app, "Python", advert_text).await;

        assert_eq!(analysis["gaps"], json!(["Nightly feeds"]), "{advert_text}");
    }
}

#[sqlx::test]
async fn key_phrase_keeps_its_generic_noun(pool: PgPool) {
    let analysis = analyse_cv(&TestApp::new(pool), "Python", "Build batch jobs in Python.").await;

    assert_eq!(analysis["gaps"], json!(["Batch jobs"]));
}

#[sqlx::test]
async fn clause_fragment_is_not_a_gap(pool: PgPool) {
    let advert_text = "Help clinicians answer questions with SQL. Knowledge of the School’s staff.";

    assert_eq!(
        fetch_score(&TestApp::new(pool), "SQL", advert_text).await,
        100
    );
}

#[sqlx::test]
async fn description_of_the_employer_gives_no_key_phrase(pool: PgPool) {
    let advert_text =
        "Acme is a firm helping online retailers. We are passionate about fresh ideas. Python.";

    assert_eq!(
        fetch_score(&TestApp::new(pool), "Python", advert_text).await,
        100
    );
}

#[sqlx::test]
async fn skill_added_by_the_editor_applies_at_once(pool: PgPool) {
    let app = TestApp::new(pool);
    app.execute_sql("INSERT INTO skills (name, category, aliases) VALUES ('Beekeeping', 'farming', '{apiculture}')").await;

    assert_eq!(fetch_score(&app, "Apiculture", "Beekeeping").await, 100);
}

#[sqlx::test]
async fn advert_without_skills_gets_no_score(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = post_cv(
        &app.create_premium_user().await,
        "/ai/analyse",
        NURSE_CV,
        "Join us!",
    )
    .await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "advert_without_skills",
    );
}
