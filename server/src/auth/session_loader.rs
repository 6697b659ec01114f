//! Reads the sessions of simultaneous requests with one query, because a round trip to PostgreSQL
//! costs more than the rest of a small request.
//!
//! Nothing is cached: a query starts after each of its requests has arrived, and at once
//! if no other is running.

use std::time::Duration;

use anyhow::anyhow;
use futures_util::TryFutureExt;
use sqlx::PgPool;
use time::{Date, OffsetDateTime};
use tokio::{
    sync::{mpsc, oneshot},
    time::timeout,
};
use uuid::Uuid;

use crate::{
    accounts::PremiumTier,
    content::Country,
    error::{ApiError, ApiResult},
};

const MAX_BATCH_SIZE: usize = 100;
/// A slower query continues beside the next, so that a dead connection delays only its own batch.
const MAX_QUERY_WAIT: Duration = Duration::from_millis(50);

#[derive(Clone)]
pub(super) struct SessionRow {
    pub id: Uuid,
    pub secret_hash: String,
    pub last_used_at: OffsetDateTime,
    pub account_id: Uuid,
    pub email: String,
    pub country: Country,
    pub premium_tier: PremiumTier,
    pub premium_until: Option<Date>,
    pub created_at: OffsetDateTime,
    pub revision: i64,
    pub revision_id: Option<Uuid>,
    pub wrapped_key: Vec<u8>,
}

struct Lookup {
    id: Uuid,
    reply_sender: oneshot::Sender<Option<SessionRow>>,
}

#[derive(Clone)]
pub struct SessionLoader(mpsc::UnboundedSender<Lookup>);

impl SessionLoader {
    /// Spawns a task, which ends when the last clone of the loader is dropped.
    pub fn start(pool: PgPool) -> Self {
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(serve_lookups(pool, receiver));
        Self(sender)
    }

    /// Returns `None` if the session is unknown or its account was deleted.
    pub(super) async fn fetch_row(&self, id: Uuid) -> ApiResult<Option<SessionRow>> {
        let (reply_sender, reply) = oneshot::channel();
        // Any failure drops `reply_sender`, which makes `reply` fail.
        self.0.send(Lookup { id, reply_sender }).ok();
        reply.await.map_err(|_| ApiError::Unavailable {
            code: "database_unavailable",
            cause: anyhow!("the session query failed"),
        })
    }
}

async fn serve_lookups(pool: PgPool, mut receiver: mpsc::UnboundedReceiver<Lookup>) {
    loop {
        let mut lookups = Vec::new();
        if receiver.recv_many(&mut lookups, MAX_BATCH_SIZE).await == 0 {
            return;
        }
        let query = answer_lookups(pool.clone(), lookups)
            .unwrap_or_else(|error| tracing::error!("cannot read sessions: {error}"));
        timeout(MAX_QUERY_WAIT, tokio::spawn(query)).await.ok();
    }
}

async fn answer_lookups(pool: PgPool, lookups: Vec<Lookup>) -> sqlx::Result<()> {
    let ids: Vec<_> = lookups.iter().map(|lookup| lookup.id).collect();
    let rows = sqlx::query_as!(
        SessionRow,
        r#"SELECT sessions.id, secret_hash, last_used_at, accounts.id AS account_id, email,
               country AS "country: _", premium_tier AS "premium_tier: _", premium_until, created_at,
               revision, revision_id, wrapped_key
           FROM sessions JOIN accounts ON accounts.id = account_id
           WHERE sessions.id = ANY($1)"#,
        &ids,
    )
    .fetch_all(&pool)
    .await?;
    for Lookup { id, reply_sender } in lookups {
        let row = rows.iter().find(|row| row.id == id).cloned();
        // Fails if the client has disconnected.
        reply_sender.send(row).ok();
    }
    Ok(())
}
