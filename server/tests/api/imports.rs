use std::{fs, path::Path};

use serde_json::Value;
use sqlx::PgPool;
use stayward_server::import::{
    ImportKind::{Jobs, Occupations, Sponsors},
    ImportOptions, ImportReport, import_file, import_text,
};
use uuid::Uuid;

use crate::support::{
    TestApp,
    directory::{REGISTER_HEADER, build_register},
};

const RATES: &str = "code,title,going_rate\n9901,Bakers,41700\n9902,Cooks,30000\n9903,Divers,";

async fn import_register_bytes(app: &TestApp, bytes: &[u8]) -> anyhow::Result<ImportReport> {
    let path =
        Path::new(env!("CARGO_TARGET_TMPDIR")).join(format!("2026-12-24_{}.csv", Uuid::new_v4()));
    fs::write(&path, bytes).unwrap();
    let result = import_file(&app.state.pool, Sponsors, &path, ImportOptions::default()).await;
    fs::remove_file(path).unwrap();
    result
}

#[sqlx::test]
async fn report_counts_each_outcome_and_names_refused_lines(pool: PgPool) {
    let app = TestApp::new(pool);
    app.import_csv(Occupations, RATES).await;

    let text =
        "code,title,going_rate\n9901,Bakers,41700\n9902,Cooks,31000\n\n99,Pilots,\n9904,Editors,";
    let report = app.import_csv(Occupations, text).await;

    assert_eq!(
        report.to_string(),
        "refused line 5: code: \"99\" is not a four-digit occupation code\n\
         1 added, 1 changed, 1 removed, 1 refused (1 unchanged, 0 merged, 0 skipped)"
    );
}

#[sqlx::test]
async fn spreadsheet_forms_equal_the_clean_file(pool: PgPool) {
    let app = TestApp::new(pool);
    app.import_csv(Occupations, RATES).await;

    for text in [
        RATES.replace(',', "\t"),
        RATES.replace(',', ";").replace("41700", "41 700,00"),
        RATES.replace("41700", "\"£41,700.00\""),
        RATES.replace(
            "code,title,going_rate",
            "Going rates\n,,\n Code ,TITLE,Going Rate",
        ),
        RATES.replace('\n', ",,\n,,,,\n") + "N/A",
    ] {
        assert_eq!(
            app.import_csv(Occupations, &text).await.unchanged_count,
            3,
            "{text}"
        );
    }
}

#[sqlx::test]
async fn refused_row_keeps_its_stored_version(pool: PgPool) {
    let app = TestApp::new(pool);
    app.import_csv(Occupations, RATES).await;

    for malformed_rate in ["41.700", "41,700", "high"] {
        let report = app
            .import_csv(Occupations, &RATES.replace("41700", malformed_rate))
            .await;

        assert_eq!(report.refusals.len(), 1);
        let sql = "SELECT going_rate::text FROM occupations WHERE code = '9901'";
        assert_eq!(app.fetch_column(sql).await, ["41700"]);
    }
}

#[sqlx::test]
async fn empty_wrong_or_truncated_file_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let names: Vec<_> = (0..150).map(|index| format!("Company {index}")).collect();
    app.import_csv(Sponsors, &build_register(&names)).await;

    for (text, expected_cause) in [
        ("", "file is empty"),
        (REGISTER_HEADER, "no sponsors"),
        (RATES, "lacks the columns"),
        (
            &build_register(&["Zenco", "\"Unclosed", "Other"]),
            "line 3 opens a quotation mark",
        ),
        (&build_register(&["Zenco", "", ""]), "2 rows were refused"),
        (&build_register(&["Zenco"]), "--allow-mass-removal"),
    ] {
        let error = app.get_import_error(Sponsors, text).await;
        assert!(error.contains(expected_cause), "{error}");
    }

    let report = app.import_csv(Sponsors, &build_register(&names)).await;
    assert_eq!((report.unchanged_count, report.removed_count), (150, 0));
}

#[sqlx::test]
async fn import_leaves_the_rows_of_other_sources(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    app.execute_sql("INSERT INTO jobs (title, employer) VALUES ('Chef', 'Zenco')")
        .await;
    app.import_csv(Jobs, "title,employer\nBaker,Zenco").await;
    let options = ImportOptions {
        source: "other".to_owned(),
        ..ImportOptions::default()
    };

    let report = import_text(&pool, Jobs, "title,employer\nDiver,Zenco", &options)
        .await
        .unwrap();

    assert_eq!(report.removed_count, 0);
}

#[sqlx::test]
async fn job_link_must_be_a_web_address(pool: PgPool) {
    let app = TestApp::new(pool);

    let error = app
        .get_import_error(Jobs, "title,employer,url\nChef,Zenco,tel:01134960001")
        .await;

    assert!(error.contains("not an http or https address"), "{error}");
}

#[sqlx::test]
async fn register_date_comes_from_the_file_name(pool: PgPool) {
    let app = TestApp::new(pool);

    import_register_bytes(&app, build_register(&["Zenco"]).as_bytes())
        .await
        .unwrap();

    let page: Value = app.create_user().await.get("/sponsors").await.json();
    assert_eq!(page["register"]["publishedDate"], "2026-12-24");
}

#[sqlx::test]
async fn utf16_with_crlf_equals_the_clean_file(pool: PgPool) {
    let app = TestApp::new(pool);
    app.import_sponsors(&["Café Ltd"]).await;
    let text = format!(
        "\u{feff}{}",
        build_register(&["Café Ltd"]).replace('\n', "\r\n")
    );
    let bytes: Vec<_> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_eq!(
        import_register_bytes(&app, &bytes)
            .await
            .unwrap()
            .unchanged_count,
        1
    );
}

#[sqlx::test]
async fn decomposed_accents_and_invisible_characters_equal_the_clean_file(pool: PgPool) {
    let app = TestApp::new(pool);
    app.import_sponsors(&["Café Ltd"]).await;

    for name in ["Cafe\u{301} Ltd", "Ca\u{200b}fé\u{a0}Ltd"] {
        assert_eq!(
            app.import_sponsors(&[name]).await.unchanged_count,
            1,
            "{name:?}"
        );
    }
}

#[sqlx::test]
async fn legacy_encoding_is_refused_with_its_line(pool: PgPool) {
    let app = TestApp::new(pool);

    let error = import_register_bytes(&app, b"Organisation Name\nCaf\xe9")
        .await
        .unwrap_err();

    assert!(format!("{error:#}").contains("line 2 is not UTF-8"));
}
