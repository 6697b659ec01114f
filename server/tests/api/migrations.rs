use std::time::Duration;

use futures_util::future::join;
use serde_json::json;
use sqlx::PgPool;
use stayward_server::database::run_migrations;
use tokio::time::timeout;
use uuid::Uuid;

use crate::support::TestApp;

#[sqlx::test(migrations = false)]
async fn account_keeps_its_revision_id_from_schema_13(pool: PgPool) {
    sqlx::migrate!().run_to(13, &pool).await.unwrap();
    let app = TestApp::new(pool.clone());
    let user = app.create_user().await;
    app.execute_sql("UPDATE accounts SET revision = 1; UPDATE accounts SET revision = 2")
        .await;
    let expected_id: Uuid =
        sqlx::query_scalar("SELECT id FROM account_revisions WHERE revision = 2")
            .fetch_one(&pool)
            .await
            .unwrap();

    run_migrations(&pool).await.unwrap();

    assert_eq!(
        user.fetch_changes(2).await["revisionId"],
        json!(expected_id)
    );
}

#[sqlx::test(migrations = false)]
async fn visa_from_schema_13_has_no_application_fields(pool: PgPool) {
    sqlx::migrate!().run_to(13, &pool).await.unwrap();
    let app = TestApp::new(pool.clone());
    let user = app.create_user().await;
    app.execute_sql(
        "UPDATE accounts SET revision = 1;
         INSERT INTO visas SELECT id, id, 'student', '2021-09-01', '2024-01-09' FROM accounts;
         INSERT INTO record_versions SELECT id, 'visa', id, 1, now() FROM accounts",
    )
    .await;

    run_migrations(&pool).await.unwrap();

    let visa = &user.fetch_records().await[0];
    assert_eq!(visa["expiryDate"], "2024-01-09");
    assert_eq!(visa.get("applicationFields"), Some(&json!(null)));
}

#[sqlx::test]
async fn migration_of_a_later_release_is_ignored(pool: PgPool) {
    TestApp::new(pool.clone())
        .execute_sql("INSERT INTO _sqlx_migrations VALUES (9999, 'later', now(), true, '', 0)")
        .await;

    assert!(run_migrations(&pool).await.is_ok());
}

#[sqlx::test(migrations = false)]
async fn migration_behind_a_backup_lets_other_queries_run(pool: PgPool) {
    sqlx::migrate!().run_to(13, &pool).await.unwrap();
    let backup = pool
        .begin_with("BEGIN; LOCK accounts IN ACCESS SHARE MODE")
        .await
        .unwrap();
    let app = TestApp::new(pool.clone());
    let query_then_end_backup = async {
        app.wait_for_blocked_queries("accounts", 1).await;
        app.execute_sql("SELECT FROM accounts").await;
        backup.commit().await.unwrap();
    };

    let both = join(run_migrations(&pool), query_then_end_backup);
    let outcome = timeout(Duration::from_mins(1), both).await;

    assert!(matches!(outcome, Ok((Ok(()), ()))));
}
