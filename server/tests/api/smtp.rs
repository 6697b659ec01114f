use std::sync::Arc;

use axum::http::StatusCode;
use sqlx::PgPool;
use stayward_server::mail::{SmtpConfig, SmtpMailer};
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpListener,
};

use crate::support::{TestApp, assert_error};

const EMAIL: &str = "user@example.com";

async fn start_app_with_listener(pool: PgPool) -> (TestApp, TcpListener) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let config = SmtpConfig {
        smtp_url: format!("smtp://{}", listener.local_addr().unwrap()),
        mail_from: "Stayward <hello@example.com>".parse().unwrap(),
    };
    let mailer = Arc::new(SmtpMailer::new(config).unwrap());
    (
        TestApp::with_state(pool, |state| state.mailer = mailer),
        listener,
    )
}

/// Accepts one message and returns every line that the client sent.
async fn receive_transcript(listener: TcpListener) -> String {
    let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut transcript = String::new();
    writer.write_all(b"220 localhost\r\n").await.unwrap();
    while !transcript.ends_with("\n.\n") {
        let line = lines.next_line().await.unwrap().unwrap();
        let reply = match line.as_str() {
            "DATA" => "354 continue\r\n",
            "." => "250 queued\r\n",
            _ if transcript.contains("\nDATA\n") => "",
            _ => "250 ok\r\n",
        };
        writer.write_all(reply.as_bytes()).await.unwrap();
        transcript += &format!("{line}\n");
    }
    transcript
}

#[sqlx::test]
async fn mail_is_addressed_to_the_user(pool: PgPool) {
    let (app, listener) = start_app_with_listener(pool).await;

    let (transcript, _) = tokio::join!(receive_transcript(listener), app.request_code(EMAIL));

    assert!(transcript.contains("RCPT TO:<user@example.com>"));
}

#[sqlx::test]
async fn code_delivered_over_smtp_signs_in(pool: PgPool) {
    let (app, listener) = start_app_with_listener(pool).await;

    let (transcript, _) = tokio::join!(receive_transcript(listener), app.request_code(EMAIL));

    let code = &transcript.split_once("code is ").unwrap().1[..6];
    app.verify_code(EMAIL, code).await.assert_status_ok();
}

#[sqlx::test]
async fn failed_delivery_does_not_start_the_cooldown(pool: PgPool) {
    let (app, listener) = start_app_with_listener(pool).await;
    drop(listener);
    app.request_code(EMAIL).await;

    let response = app.request_code(EMAIL).await;

    assert_error(
        &response,
        StatusCode::SERVICE_UNAVAILABLE,
        "mail_unavailable",
    );
}
