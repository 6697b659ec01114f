use serde_json::{Value, json};
use sqlx::PgPool;
use stayward_server::import::ImportKind::{Jobs, Occupations};

use crate::support::TestApp;

const BOARD: &str = "title,employer,city,salary,occupation_code,posted_at,description
C++ Engineer,Zenco,Leeds,£60000,9901,2026-12-03,Uses Kafka
IT Technician,Quickbite,Newcastle upon Tyne,£30000 to £45000,,2026-12-02,Helps each engineer
C# Engineer,Zencon,Leeds,Competitive,,2026-12-01,";

async fn create_board(pool: PgPool) -> TestApp {
    let app = TestApp::new(pool);
    app.import_csv(Jobs, BOARD).await;
    app
}

async fn search_board(app: &TestApp, query_string: &str, field: &str) -> Vec<Value> {
    app.create_premium_user()
        .await
        .list_field(&format!("/jobs?{query_string}"), field)
        .await
}

#[sqlx::test]
async fn query_and_filters_select_jobs_newest_first(pool: PgPool) {
    let app = create_board(pool).await;
    app.import_sponsors(&["Zencon Ltd"]).await;

    for (query_string, expected_titles) in [
        ("q=engineers", &["C++ Engineer", "C# Engineer"][..]),
        ("q=c%23", &["C# Engineer"]),
        ("q=it", &["IT Technician"]),
        ("q=techni", &["IT Technician"]),
        ("q=kafka", &["C++ Engineer"]),
        ("city=newcastle", &["IT Technician"]),
        ("city=%25", &[]),
        ("minSalary=45000", &["C++ Engineer", "IT Technician"]),
        ("licensedOnly=true", &["C# Engineer"]),
    ] {
        assert_eq!(
            search_board(&app, query_string, "title").await,
            expected_titles,
            "{query_string}"
        );
    }
}

#[sqlx::test]
async fn next_offset_leads_to_the_remaining_jobs(pool: PgPool) {
    let app = TestApp::new(pool);
    app.execute_sql(
        "INSERT INTO jobs (title, employer, posted_at)
         SELECT 'Job ' || age, 'Zenco', current_date - age FROM generate_series(1, 21) AS age",
    )
    .await;

    let page: Value = app.create_premium_user().await.get("/jobs").await.json();

    assert_eq!(
        search_board(&app, &format!("offset={}", page["nextOffset"]), "title").await,
        ["Job 21"]
    );
}

#[sqlx::test]
async fn new_register_refreshes_flags_by_exact_legal_or_trading_name(pool: PgPool) {
    let app = create_board(pool).await;
    app.import_sponsors(&["Zencon Ltd"]).await;

    app.import_sponsors(&["ZENCO LIMITED", "Mock Foods Ltd T/A Quickbite"])
        .await;

    assert_eq!(
        search_board(&app, "", "sponsorLicensed").await,
        [true, true, false]
    );
}

#[sqlx::test]
async fn trading_name_of_several_companies_licenses_no_job(pool: PgPool) {
    let app = create_board(pool).await;

    app.import_sponsors(&["North Ltd t/a Quickbite", "South Ltd trading as Quickbite"])
        .await;

    assert!(
        search_board(&app, "licensedOnly=true", "title")
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn job_added_in_sql_is_matched_against_the_register(pool: PgPool) {
    let app = TestApp::new(pool);
    app.import_sponsors(&["Zenco Ltd"]).await;

    app.execute_sql("INSERT INTO jobs (title, employer) VALUES ('Chef', 'Zenco Limited')")
        .await;

    assert_eq!(search_board(&app, "", "sponsorLicensed").await, [true]);
}

#[sqlx::test]
async fn job_carries_the_going_rate_of_its_occupation(pool: PgPool) {
    let app = create_board(pool).await;

    app.import_csv(
        Occupations,
        "code;title;going_rate\n9901;Engineers;£54,700 (£28.05 per hour)",
    )
    .await;

    assert_eq!(
        search_board(&app, "", "occupation").await[0]["goingRate"],
        54_700
    );
}

#[sqlx::test]
async fn search_omits_closed_and_expired_jobs(pool: PgPool) {
    let app = create_board(pool).await;

    app.execute_sql(
        "UPDATE jobs SET closed = true WHERE employer = 'Zenco';
         UPDATE jobs SET closes_at = current_date - 1 WHERE employer = 'Zencon';
         UPDATE jobs SET closes_at = current_date WHERE employer = 'Quickbite'",
    )
    .await;

    assert_eq!(search_board(&app, "", "employer").await, ["Quickbite"]);
}

#[sqlx::test]
async fn closed_job_keeps_its_page(pool: PgPool) {
    let app = create_board(pool).await;
    let ids = search_board(&app, "", "id").await;

    app.execute_sql("UPDATE jobs SET closed = true").await;

    let path = format!("/jobs/{}", ids[0].as_str().unwrap());
    let job: Value = app.create_premium_user().await.get(&path).await.json();
    assert_eq!(job["isClosed"], true);
}

#[sqlx::test]
async fn repeated_import_keeps_the_editors_additions(pool: PgPool) {
    let app = create_board(pool).await;
    app.execute_sql("UPDATE jobs SET closed = true, salary_min = 50000, occupation_code = '9902' WHERE employer = 'Zencon'").await;

    app.import_csv(Jobs, BOARD).await;

    let sql =
        "SELECT (closed, salary_min, occupation_code)::text FROM jobs WHERE employer = 'Zencon'";
    assert_eq!(app.fetch_column(sql).await, ["(t,50000,9902)"]);
}

#[sqlx::test]
async fn cities_are_listed_by_job_count(pool: PgPool) {
    let app = create_board(pool).await;

    let response = app.create_premium_user().await.get("/jobs/cities").await;

    response.assert_json(&json!(["Leeds", "Newcastle upon Tyne"]));
}
