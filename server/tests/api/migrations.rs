use serde_json::json;
use sqlx::PgPool;
use stayward_server::database::run_migrations;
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
