use axum::{
    extract::{
        State,
        ws::{WebSocketUpgrade, rejection::WebSocketUpgradeRejection},
    },
    http::{HeaderMap, header::SEC_WEBSOCKET_PROTOCOL},
    response::Response,
};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{LiveEvent, socket::serve_socket};
use crate::{
    auth::{Session, find_bearer_token},
    error::{ApiError, ApiResult},
    state::AppState,
};

const PROTOCOL: &str = "stayward";
const TOKEN_PROTOCOL_PREFIX: &str = "bearer.";
/// Clients send only control frames. The library's default is 128 KiB for each socket.
const READ_BUFFER_BYTES: usize = 256;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_live_socket))
}

/// Open a WebSocket that announces changes and due reminders
///
/// A client that cannot set `Authorization` offers the subprotocols `stayward` and `bearer.TOKEN`.
/// The server closes with 1008 when the session ends, and with 1001 when it shuts down.
#[utoipa::path(get, path = "/live", responses((status = SWITCHING_PROTOCOLS, body = LiveEvent)))]
async fn open_live_socket(
    State(state): State<AppState>,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let token = find_bearer_token(&headers)
        .or_else(|| find_protocol_token(&headers))
        .ok_or(ApiError::Unauthorized)?
        .to_owned();
    let account_id = Session::from_token(&state, &token).await?.profile.id;
    let tracker = state.live.tracker.clone();
    Ok(upgrade?
        .protocols([PROTOCOL])
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(READ_BUFFER_BYTES)
        .max_message_size(READ_BUFFER_BYTES)
        .write_buffer_size(0)
        .on_upgrade(move |socket| {
            tracker.track_future(serve_socket(socket, state, account_id, token))
        }))
}

fn find_protocol_token(headers: &HeaderMap) -> Option<&str> {
    let protocols = headers.get(SEC_WEBSOCKET_PROTOCOL)?.to_str().ok()?;
    protocols
        .split(',')
        .find_map(|protocol| protocol.trim().strip_prefix(TOKEN_PROTOCOL_PREFIX))
}

impl From<WebSocketUpgradeRejection> for ApiError {
    fn from(rejection: WebSocketUpgradeRejection) -> Self {
        Self::Rejected {
            status: rejection.status(),
            message: rejection.body_text(),
        }
    }
}
