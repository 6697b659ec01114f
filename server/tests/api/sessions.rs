use axum::http::StatusCode;
use futures_util::future::join_all;
use sqlx::PgPool;

use crate::support::{TestApp, assert_error};

#[sqlx::test]
async fn session_expires_after_90_idle_days(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    app.execute_sql("UPDATE sessions SET last_used_at = now() - interval '91 days'")
        .await;

    user.get("/sync").await.assert_status_unauthorized();
}

#[sqlx::test]
async fn use_renews_the_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let advance_60_days_sql =
        "UPDATE sessions SET last_used_at = last_used_at - interval '60 days'";
    app.execute_sql(advance_60_days_sql).await;
    user.get("/sync").await;
    app.execute_sql(advance_60_days_sql).await;

    user.get("/sync").await.assert_status_ok();
}

#[sqlx::test]
async fn session_of_a_deleted_account_reports_the_deletion(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    app.execute_sql("DELETE FROM accounts").await;

    assert_error(
        &user.get("/sync").await,
        StatusCode::UNAUTHORIZED,
        "account_deleted",
    );
}

#[sqlx::test]
async fn database_outage_returns_503_instead_of_401(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    app.state.pool.close().await;

    assert_error(
        &user.get("/sync").await,
        StatusCode::SERVICE_UNAVAILABLE,
        "database_unavailable",
    );
}

#[sqlx::test]
async fn simultaneous_requests_each_get_their_own_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let users = join_all((0..10).map(|_| app.create_user())).await;
    let callers: Vec<_> = users.iter().cycle().take(150).collect();

    let pages = join_all(callers.iter().map(|user| user.fetch_changes(0))).await;

    for (user, page) in callers.iter().zip(pages) {
        assert_eq!(page["profile"]["email"], user.email.as_str());
    }
}

#[sqlx::test]
async fn session_query_starts_beside_a_stalled_one(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_user().await;
    let lock = pool.begin_with("BEGIN; LOCK sessions").await.unwrap();
    let later_request = async {
        app.wait_for_blocked_queries("sessions", 1).await;
        user.get("/sync").await
    };
    let unlock_after_both_queries = async {
        app.wait_for_blocked_queries("sessions", 2).await;
        lock.commit().await.unwrap();
    };

    let (_, response, ()) =
        tokio::join!(user.get("/sync"), later_request, unlock_after_both_queries);

    response.assert_status_ok();
}
