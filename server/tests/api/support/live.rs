use std::time::Duration;

use axum_test::{TestWebSocket, WsMessage};
use serde_json::Value;
use tokio::time::timeout;

use super::TestApp;

/// Turns a missing message into a failure instead of a hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

/// A client of `GET /live`. It receives events once `live::start_relay` has been called for `app`.
pub struct LiveSocket {
    pub socket: TestWebSocket,
    pub initial_event: Value,
}

impl LiveSocket {
    pub async fn connect(app: &TestApp, token: &str) -> Self {
        let response = app
            .server
            .get_websocket("/live")
            .add_header(
                "sec-websocket-protocol",
                format!("stayward, bearer.{token}"),
            )
            .await;
        response.assert_header("sec-websocket-protocol", "stayward");
        let mut socket = response.into_websocket().await;
        let initial_event = socket.receive_json().await;
        Self {
            socket,
            initial_event,
        }
    }

    pub async fn receive_event(&mut self) -> Value {
        timeout(RECEIVE_TIMEOUT, self.socket.receive_json())
            .await
            .unwrap()
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match timeout(RECEIVE_TIMEOUT, self.socket.receive_message())
            .await
            .unwrap()
        {
            WsMessage::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }
}
