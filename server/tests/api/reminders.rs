use std::sync::Arc;

use async_trait::async_trait;
use serde_json::{Value, json};
use sqlx::PgPool;
use stayward_server::{
    live::start_relay,
    mail::{Mail, Mailer},
    reminders::{deliver_due_reminders, send_reminder_mails},
};
use time::{Duration, OffsetDateTime, format_description::well_known::Rfc3339};
use uuid::Uuid;

use crate::support::{LiveSocket, TestApp, TestUser, assert_field_error};

struct FailingMailer;

#[async_trait]
impl Mailer for FailingMailer {
    async fn send_mail(&self, _: Mail) -> anyhow::Result<()> {
        anyhow::bail!("connection refused")
    }
}

fn format_time_from_now(offset_hours: i64) -> String {
    let time = OffsetDateTime::now_utc() + Duration::hours(offset_hours);
    time.format(&Rfc3339).unwrap()
}

fn build_reminder(offset_hours: i64) -> Value {
    json!({
        "type": "reminder", "id": Uuid::new_v4(), "updatedAt": format_time_from_now(-100),
        "kind": "expiry", "fireAt": format_time_from_now(offset_hours), "sent": false,
        "title": "Your visa expires on 10 Jan 2029", "body": "That is in 30 days.",
    })
}

fn build_settings(email_enabled: bool) -> Value {
    json!({
        "type": "reminder_settings", "id": Uuid::nil(), "updatedAt": format_time_from_now(0),
        "disabledKinds": ["step_due"], "leadDays": [90, 30, 7], "emailEnabled": email_enabled,
    })
}

async fn create_subscriber<'a>(app: &'a TestApp, reminders: &[&Value]) -> TestUser<'a> {
    let user = app.create_user().await;
    user.put_record(&build_settings(true))
        .await
        .assert_status_ok();
    user.put_batch(reminders).await.assert_status_ok();
    user
}

async fn run_pollers(app: &TestApp) {
    deliver_due_reminders(app.state.clone()).await.unwrap();
    send_reminder_mails(app.state.clone()).await.unwrap();
}

fn list_mail(app: &TestApp, user: &TestUser) -> Vec<Mail> {
    app.mailer.list_mail(user.email.as_str())
}

async fn fetch_reminder(user: &TestUser<'_>) -> Value {
    let mut records = user.fetch_records().await.into_iter();
    records.find(|record| record["type"] == "reminder").unwrap()
}

#[sqlx::test]
async fn due_reminder_syncs_as_sent(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.put_record(&build_reminder(-1)).await;

    run_pollers(&app).await;

    assert_eq!(user.fetch_changes(1).await["records"][0]["sent"], true);
}

#[sqlx::test]
async fn future_reminder_stays_unsent_whatever_the_client_writes(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut reminder = build_reminder(1);
    reminder["sent"] = json!(true);
    let user = create_subscriber(&app, &[&reminder]).await;

    run_pollers(&app).await;

    assert_eq!(fetch_reminder(&user).await["sent"], false);
}

#[sqlx::test]
async fn due_reminder_is_announced_through_another_instance(pool: PgPool) {
    let listening_app = TestApp::new(pool.clone());
    let reminder = build_reminder(-1);
    let user = create_subscriber(&listening_app, &[&reminder]).await;
    start_relay(&listening_app.state).await.unwrap();
    let mut socket = LiveSocket::connect(&listening_app, &user.token).await;

    run_pollers(&TestApp::new(pool)).await;

    assert_eq!(socket.receive_event().await["type"], "changed");
    let expected_event = json!({ "type": "reminder_due", "id": reminder["id"] });
    assert_eq!(socket.receive_event().await, expected_event);
    listening_app.state.live.shut_down().await;
}

#[sqlx::test]
async fn concurrent_instances_mail_each_account_once(pool: PgPool) {
    let (first, second) = (TestApp::new(pool.clone()), TestApp::new(pool));
    let mut users = Vec::new();
    for _ in 0..20 {
        users.push(create_subscriber(&first, &[&build_reminder(-1), &build_reminder(-2)]).await);
    }

    tokio::join!(run_pollers(&first), run_pollers(&second));

    for user in &users {
        let mails = [list_mail(&first, user), list_mail(&second, user)].concat();
        assert_eq!(mails.len(), 1);
        assert_eq!(mails[0].subject, "2 reminders from Stayward");
    }
}

#[sqlx::test]
async fn rewrite_from_another_time_zone_is_not_sent_again(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut reminder = build_reminder(-9);
    let user = create_subscriber(&app, &[&reminder]).await;
    run_pollers(&app).await;

    reminder["fireAt"] = json!(format_time_from_now(-1));
    reminder["updatedAt"] = json!(format_time_from_now(0));
    user.put_record(&reminder).await.assert_status_ok();

    assert_eq!(fetch_reminder(&user).await["sent"], true);
    run_pollers(&app).await;
    assert_eq!(list_mail(&app, &user).len(), 1);
}

#[sqlx::test]
async fn recreated_reminder_is_not_sent_again(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut reminder = build_reminder(-1);
    let user = create_subscriber(&app, &[&reminder]).await;
    run_pollers(&app).await;

    let deletion = user.delete_record(&reminder).expect_success();
    deletion
        .add_query_param("updatedAt", format_time_from_now(-1))
        .await;
    reminder["updatedAt"] = json!(format_time_from_now(0));
    user.put_record(&reminder).await.assert_status_ok();

    assert_eq!(fetch_reminder(&user).await["sent"], true);
    run_pollers(&app).await;
    assert_eq!(list_mail(&app, &user).len(), 1);
}

#[sqlx::test]
async fn no_mail_is_sent_when_email_is_disabled(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    user.put_batch(&[&build_settings(false), &build_reminder(-1)])
        .await;

    run_pollers(&app).await;

    assert_eq!(fetch_reminder(&user).await["sent"], true);
    assert!(list_mail(&app, &user).is_empty());
}

#[sqlx::test]
async fn stale_reminder_is_not_mailed(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = create_subscriber(&app, &[&build_reminder(-72)]).await;

    run_pollers(&app).await;

    assert!(list_mail(&app, &user).is_empty());
}

#[sqlx::test]
async fn failed_mail_is_retried(pool: PgPool) {
    let failing_app =
        TestApp::with_state(pool.clone(), |state| state.mailer = Arc::new(FailingMailer));
    let app = TestApp::new(pool);
    let user = create_subscriber(&app, &[&build_reminder(-1)]).await;
    run_pollers(&failing_app).await;

    app.execute_sql("UPDATE reminder_mail_tasks SET due_at = now()")
        .await;
    run_pollers(&app).await;

    let expected_text = "Your visa expires on 10 Jan 2029\nThat is in 30 days.";
    assert!(list_mail(&app, &user)[0].body.starts_with(expected_text));
}

#[sqlx::test]
async fn line_break_in_title_does_not_reach_the_subject(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut reminder = build_reminder(-1);
    reminder["title"] = json!("Amara\nOkafor");
    let user = create_subscriber(&app, &[&reminder]).await;

    run_pollers(&app).await;

    assert_eq!(list_mail(&app, &user)[0].subject, "Reminder: Amara Okafor");
}

#[sqlx::test]
async fn invalid_lead_days_are_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let mut settings = build_settings(false);

    for lead_days in [json!([]), json!([0]), json!([30, 366])] {
        settings["leadDays"] = lead_days;
        assert_field_error(&user.put_record(&settings).await, "leadDays");
    }
}

#[sqlx::test]
async fn fire_date_defaults_to_the_local_date_of_fire_at(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let mut reminder = build_reminder(0);
    reminder["fireAt"] = json!("2199-01-10T09:00:00+13:00");

    user.put_record(&reminder).await;

    assert_eq!(user.fetch_records().await[0]["fireDate"], "2199-01-10");
}
