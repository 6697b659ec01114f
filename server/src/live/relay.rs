//! Carries events between instances through PostgreSQL's LISTEN and NOTIFY.

use std::{convert::Infallible, time::Duration};

use anyhow::Context;
use serde::{Deserialize, Serialize};
use sqlx::{Executor, PgExecutor, PgPool, postgres::PgListener, types::Json};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::{LiveEvent, LiveHub, hub::Signal};
use crate::state::AppState;

/// Triggers on `accounts` and `sessions` notify this channel too.
const CHANNEL: &str = "live";
const RECONNECT_DELAY: Duration = Duration::from_millis(500);
const PING_INTERVAL: Duration = Duration::from_secs(30);
const PING_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Deserialize, Serialize)]
struct Notification {
    account_id: Uuid,
    /// `None` when one of the account's sessions has ended.
    event: Option<LiveEvent>,
}

/// Sends `event` to the account's sockets on every instance. Inside a transaction, it is sent on commit.
pub async fn publish_event(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
    event: LiveEvent,
) -> sqlx::Result<()> {
    let notification = Json(Notification {
        account_id,
        event: Some(event),
    });
    sqlx::query!(
        "SELECT pg_notify($1, $2::jsonb::text)",
        CHANNEL,
        notification as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Forwards notifications to this instance's sockets until `LiveHub::shut_down`.
pub async fn start_relay(state: &AppState) -> sqlx::Result<()> {
    let listener = connect_listener(&state.pool).await?;
    let relay = run_relay(listener, state.pool.clone(), state.live.clone());
    let shutdown = state.live.shutdown.clone();
    state
        .live
        .tracker
        .spawn(shutdown.run_until_cancelled_owned(relay));
    Ok(())
}

async fn run_relay(mut listener: PgListener, pool: PgPool, hub: LiveHub) {
    loop {
        let Err(error) = forward_notifications(listener, &hub).await;
        tracing::warn!("live updates are paused: {error:#}");
        listener = reconnect_listener(&pool).await;
        tracing::info!("live updates resumed");
        // PostgreSQL does not keep notifications for a disconnected listener.
        hub.signal_all_accounts(Signal::Revalidate);
    }
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        sleep(RECONNECT_DELAY).await;
        if let Ok(listener) = connect_listener(pool).await {
            return listener;
        }
    }
}

async fn forward_notifications(
    mut listener: PgListener,
    hub: &LiveHub,
) -> anyhow::Result<Infallible> {
    loop {
        if let Ok(received) = timeout(PING_INTERVAL, listener.try_recv()).await {
            let notification = received?.context("the database connection closed")?;
            forward_payload(notification.payload(), hub);
        } else {
            // After a failover, an idle connection can stay open with nothing at its other end.
            timeout(PING_TIMEOUT, listener.execute("SELECT 1")).await??;
        }
    }
}

fn forward_payload(payload: &str, hub: &LiveHub) {
    match serde_json::from_str(payload) {
        Ok(Notification { account_id, event }) => {
            hub.signal_account(account_id, event.map_or(Signal::Revalidate, Signal::Event));
        }
        Err(error) => tracing::warn!("ignored a notification on channel {CHANNEL}: {error}"),
    }
}
