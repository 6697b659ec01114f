use serde_json::{Value, json};
use sqlx::PgPool;
use stayward_server::import::ImportKind::Solicitors;

use crate::support::TestApp;

const LEGAL_AID_DIRECTORY: &str = "Date Refreshed: 04/11/2026,,,,,
,,,,,
Firm Name,City,Postcode,Telephone Number,Crime,Immigration Asylum
Alpha Law,LEEDS,LS1 1AA,1134960001,,Yes
Beta Legal,York,YO1 1AA,0,Yes,Yes
Gamma Defence,Leeds,LS2 2BB,0113 496 0003,Yes,";

async fn create_approved_directory(pool: PgPool) -> TestApp {
    let app = TestApp::new(pool);
    app.import_csv(Solicitors, LEGAL_AID_DIRECTORY).await;
    app.execute_sql("UPDATE solicitors SET approved = true")
        .await;
    app
}

async fn search_directory(app: &TestApp, query_string: &str, field: &str) -> Vec<Value> {
    app.create_user()
        .await
        .list_field(&format!("/solicitors?{query_string}"), field)
        .await
}

#[sqlx::test]
async fn imported_solicitors_are_hidden_until_approved(pool: PgPool) {
    let app = TestApp::new(pool);

    app.import_csv(Solicitors, "firm_name,city,approved\nAlpha Law,Leeds,true")
        .await;

    assert!(search_directory(&app, "", "firmName").await.is_empty());
    app.create_user()
        .await
        .get("/solicitors/cities")
        .await
        .assert_json(&json!([]));
}

#[sqlx::test]
async fn query_and_city_select_immigration_firms(pool: PgPool) {
    let app = create_approved_directory(pool).await;

    for (query_string, expected_names) in [
        ("q=asylum", &["Alpha Law", "Beta Legal"][..]),
        ("q=Leeds", &["Alpha Law"]),
        ("q=bet", &["Beta Legal"]),
        ("city=york", &["Beta Legal"]),
        ("q=alpha&city=york", &[]),
    ] {
        assert_eq!(
            search_directory(&app, query_string, "firmName").await,
            expected_names,
            "{query_string}"
        );
    }
}

#[sqlx::test]
async fn import_restores_the_leading_zero_of_a_phone_number(pool: PgPool) {
    let app = create_approved_directory(pool).await;

    assert_eq!(
        search_directory(&app, "q=alpha", "phone").await,
        ["01134960001"]
    );
}

#[sqlx::test]
async fn phone_number_0_means_none(pool: PgPool) {
    let app = create_approved_directory(pool).await;

    assert_eq!(
        search_directory(&app, "q=beta", "phone").await,
        [Value::Null]
    );
}

#[sqlx::test]
async fn firm_removed_from_the_file_is_hidden(pool: PgPool) {
    let app = create_approved_directory(pool).await;

    app.import_csv(
        Solicitors,
        "firm_name,city,postcode\nBeta Legal,York,YO1 1AA",
    )
    .await;

    assert_eq!(search_directory(&app, "", "firmName").await, ["Beta Legal"]);
}

#[sqlx::test]
async fn reimported_firm_keeps_its_approval_and_the_editors_email(pool: PgPool) {
    let app = create_approved_directory(pool).await;
    app.execute_sql("UPDATE solicitors SET email = 'office@law.example'")
        .await;
    app.import_csv(Solicitors, "firm_name,city\nOther Law,Hull")
        .await;

    app.import_csv(Solicitors, LEGAL_AID_DIRECTORY).await;

    assert_eq!(
        search_directory(&app, "q=alpha", "email").await,
        ["office@law.example"]
    );
}
