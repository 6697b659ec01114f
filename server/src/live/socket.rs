use std::time::Duration;

use axum::extract::ws::{CloseCode, CloseFrame, Message, WebSocket, close_code};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::{LiveEvent, hub::Signal};
use crate::{
    auth::Session,
    error::{ApiError, ApiResult},
    state::AppState,
};

/// Shorter than the idle timeout of common proxies.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const SEND_TIMEOUT: Duration = Duration::from_secs(5);

pub async fn serve_socket(mut socket: WebSocket, state: AppState, account_id: Uuid, token: String) {
    let code = match stream_events(&mut socket, &state, account_id, &token).await {
        Ok(code) => code,
        Err(ApiError::Unauthorized | ApiError::AccountDeleted) => close_code::POLICY,
        Err(_) => close_code::ERROR,
    };
    let frame = CloseFrame {
        code,
        reason: Default::default(),
    };
    // Fails if the client has already gone.
    send_message(&mut socket, Message::Close(Some(frame)))
        .await
        .ok();
}

async fn stream_events(
    socket: &mut WebSocket,
    state: &AppState,
    account_id: Uuid,
    token: &str,
) -> ApiResult<CloseCode> {
    let mut subscription = state.live.subscribe(account_id);
    // Covers whatever happened between the handshake and the subscription.
    let mut signal = Signal::Revalidate;
    loop {
        let event = match signal {
            Signal::Event(event) => event,
            // Boxed, so that an idle socket does not reserve the memory of a query.
            Signal::Revalidate => LiveEvent::Changed {
                revision: Box::pin(Session::from_token(state, token)).await?.revision,
            },
        };
        send_event(socket, event).await?;
        signal = tokio::select! {
            signal = subscription.receive_signal() => signal,
            () = sleep(HEARTBEAT_INTERVAL) => Signal::Event(LiveEvent::Heartbeat),
            // Only a client that sent an invalid frame is still there to receive this code.
            () = wait_for_disconnect(socket) => return Ok(close_code::PROTOCOL),
            () = state.live.shutdown.cancelled() => return Ok(close_code::AWAY),
        };
    }
}

/// Reading also answers the client's pings and its close frame.
async fn wait_for_disconnect(socket: &mut WebSocket) {
    while let Some(Ok(_)) = socket.recv().await {}
}

async fn send_event(socket: &mut WebSocket, event: LiveEvent) -> anyhow::Result<()> {
    send_message(socket, Message::text(serde_json::to_string(&event)?)).await
}

async fn send_message(socket: &mut WebSocket, message: Message) -> anyhow::Result<()> {
    Ok(timeout(SEND_TIMEOUT, socket.send(message)).await??)
}
