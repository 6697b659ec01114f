//! `GET /live`: tells an account's devices about changes, whichever instance made them.

mod hub;
mod relay;
mod routes;
mod socket;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub use hub::LiveHub;
pub use relay::{publish_event, start_relay};
pub use routes::build_router;

/// A text message from the server. Events hold no personal data: the client syncs to read it.
#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveEvent {
    /// The account's records or plan changed. Also the first message on every socket.
    Changed { revision: i64 },
    /// The reminder record with this `id` became due.
    ReminderDue { id: Uuid },
    /// Sent after 30 seconds without another event.
    Heartbeat,
}
