use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use stayward_server::import::ImportKind::Sponsors;
use url::form_urlencoded::byte_serialize;

use crate::support::{TestApp, directory::REGISTER_HEADER};

async fn search_register(app: &TestApp, query: &str, field: &str) -> Vec<Value> {
    let path = format!(
        "/sponsors?q={}",
        String::from_iter(byte_serialize(query.as_bytes()))
    );
    app.create_user().await.list_field(&path, field).await
}

#[sqlx::test]
async fn finds_a_sponsor_however_its_name_is_typed(pool: PgPool) {
    let app = TestApp::new(pool);
    let name = "O’Dell & Café Partners Ltd t/a Quickbite";
    app.import_sponsors(&[name, "Other Partners Ltd"]).await;

    for query in [
        name,
        "ODELL AND CAFE PARTNERS LIMITED",
        "o'dell  cafe",
        "odell cafe partners lim",
        "odell cafe uk",
        "quickbite",
        "quick bite",
        "quickb",
        "qiuckbite",
        "quikbyte",
        "odell partnrs",
    ] {
        assert_eq!(
            search_register(&app, query, "name").await,
            [name],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn ranks_exact_then_whole_word_then_prefix_then_similar(pool: PgPool) {
    let app = TestApp::new(pool);
    let expected_names = [
        "Zenco plc",
        "Zenco Stores Limited",
        "Zencon Ltd",
        "AZENCO LTD",
    ];
    app.import_sponsors(&expected_names).await;

    assert_eq!(search_register(&app, "zenco", "name").await, expected_names);
}

#[sqlx::test]
async fn marks_exact_and_approximate_matches(pool: PgPool) {
    let app = TestApp::new(pool);
    app.import_sponsors(&["Zenco plc", "Zenco Stores", "Azenco"])
        .await;

    assert_eq!(
        search_register(&app, "zenco", "isExactMatch").await,
        [true, false, false]
    );
    assert_eq!(
        search_register(&app, "zenco", "isApproximate").await,
        [false, false, true]
    );
}

#[sqlx::test]
async fn merges_the_lines_of_one_organisation(pool: PgPool) {
    let app = TestApp::new(pool);
    let lines = "Zenco Ltd ,\"LONDON, \",,Worker (A (Premium)),Skilled Worker
Zenco Ltd,London,,Worker (A rating),Skilled Worker
 Zenco  Ltd,london,,Temporary Worker (B rating),Charity Worker ";
    app.import_csv(Sponsors, &format!("{REGISTER_HEADER}{lines}"))
        .await;

    let expected_licences = json!([
        { "route": "Charity Worker", "rating": "B" },
        { "route": "Skilled Worker", "rating": "A" },
    ]);
    assert_eq!(
        search_register(&app, "zenco", "licences").await,
        [expected_licences]
    );
    assert_eq!(search_register(&app, "zenco", "town").await, ["London"]);
}

#[sqlx::test]
async fn query_operators_are_plain_text(pool: PgPool) {
    let app = TestApp::new(pool);
    app.import_sponsors(&["Zenco Ltd"]).await;

    for query in [
        "",
        "%",
        "!x",
        "a:* | (b",
        "'\\",
        "<->",
        "the ltd",
        "ltd",
        "＇ ½ 从",
    ] {
        assert!(
            search_register(&app, query, "name").await.is_empty(),
            "{query}"
        );
    }
}

#[sqlx::test]
async fn query_over_200_characters_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let response = user
        .get("/sponsors")
        .add_query_param("q", "a".repeat(201))
        .await;

    response.assert_status(StatusCode::BAD_REQUEST);
    response.assert_text_contains("at most 200 characters");
}

#[sqlx::test]
async fn register_is_null_before_the_first_import(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = app.create_user().await.get("/sponsors?q=zenco").await;

    response.assert_json(&json!({ "items": [], "nextOffset": null, "register": null }));
}
