use axum::{extract::ws::close_code, http::StatusCode};
use serde_json::json;
use sqlx::PgPool;
use stayward_server::{
    accounts::PremiumTier,
    auth::create_session,
    live::{LiveEvent, publish_event, start_relay},
    purchases::grant_premium,
};
use uuid::Uuid;

use crate::support::{LiveSocket, TestApp, assert_error, fixtures::build_visa};

async fn start_app(pool: &PgPool) -> TestApp {
    let app = TestApp::new(pool.clone());
    start_relay(&app.state).await.unwrap();
    app
}

#[sqlx::test]
async fn first_event_is_the_current_revision(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.put_record(&build_visa()).await;

    let socket = LiveSocket::connect(&app, &user.token).await;

    assert_eq!(
        socket.initial_event,
        json!({ "type": "changed", "revision": 1 })
    );
}

#[sqlx::test]
async fn write_is_announced_through_another_instance(pool: PgPool) {
    let writing_app = TestApp::new(pool.clone());
    let listening_app = start_app(&pool).await;
    let user = writing_app.create_user().await;
    let mut socket = LiveSocket::connect(&listening_app, &user.token).await;

    user.put_record(&build_visa()).await;

    assert_eq!(
        socket.receive_event().await,
        json!({ "type": "changed", "revision": 1 })
    );
}

#[sqlx::test]
async fn socket_receives_only_the_events_of_its_account(pool: PgPool) {
    let app = start_app(&pool).await;
    let user = app.create_user().await;
    let mut socket = LiveSocket::connect(&app, &user.token).await;
    let id = Uuid::new_v4();

    app.create_user().await.put_record(&build_visa()).await;
    publish_event(
        &pool,
        user.fetch_account_id().await,
        LiveEvent::ReminderDue { id },
    )
    .await
    .unwrap();

    assert_eq!(
        socket.receive_event().await,
        json!({ "type": "reminder_due", "id": id })
    );
}

#[sqlx::test]
async fn plan_change_is_announced(pool: PgPool) {
    let app = start_app(&pool).await;
    let user = app.create_user().await;
    let mut socket = LiveSocket::connect(&app, &user.token).await;

    grant_premium(&pool, &user.email, PremiumTier::Yearly)
        .await
        .unwrap();

    assert_eq!(socket.receive_event().await["type"], "changed");
}

#[sqlx::test]
async fn token_in_the_url_is_not_accepted(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;

    let response = app
        .server
        .get_websocket("/live")
        .add_query_param("token", &user.token)
        .await;

    assert_error(&response, StatusCode::UNAUTHORIZED, "unauthorized");
}

#[sqlx::test]
async fn sign_out_closes_only_the_socket_of_its_session(pool: PgPool) {
    let app = start_app(&pool).await;
    let user = app.create_user().await;
    let other_token = create_session(&pool, user.fetch_account_id().await)
        .await
        .unwrap();
    let mut socket = LiveSocket::connect(&app, &user.token).await;
    let mut other_socket = LiveSocket::connect(&app, &other_token).await;

    user.delete("/auth/session").await;

    assert_eq!(socket.receive_close_code().await, close_code::POLICY);
    assert_eq!(other_socket.receive_event().await["type"], "changed");
}

#[sqlx::test]
async fn shutdown_closes_sockets(pool: PgPool) {
    let app = start_app(&pool).await;
    let mut socket = LiveSocket::connect(&app, &app.create_user().await.token).await;

    app.state.live.shut_down().await;

    assert_eq!(socket.receive_close_code().await, close_code::AWAY);
}

#[sqlx::test]
async fn oversized_client_message_closes_the_socket(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut client = LiveSocket::connect(&app, &app.create_user().await.token).await;

    client.socket.send_text("x".repeat(257)).await;

    assert_eq!(client.receive_close_code().await, close_code::PROTOCOL);
}

#[sqlx::test]
async fn write_during_a_listener_outage_is_announced_after_reconnection(pool: PgPool) {
    let app = start_app(&pool).await;
    let user = app.create_user().await;
    let mut socket = LiveSocket::connect(&app, &user.token).await;

    let terminated = sqlx::query(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .fetch_all(&pool)
    .await
    .unwrap();
    user.put_record(&build_visa()).await;

    assert_eq!(terminated.len(), 1);
    // On a slow machine, the reconnection can precede the write and announce revision 0 first.
    while socket.receive_event().await["revision"] != 1 {}
}
