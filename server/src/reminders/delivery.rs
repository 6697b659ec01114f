use sqlx::PgConnection;
use uuid::Uuid;

use super::mail::enqueue_mail;
use crate::{
    live::{LiveEvent, publish_event},
    records::RecordType,
    state::AppState,
};

struct LockedAccount {
    id: Uuid,
    revision: i64,
}

/// Marks each due reminder as sent, announces it and queues its mail, in one transaction per account.
pub async fn deliver_due_reminders(state: AppState) -> anyhow::Result<()> {
    loop {
        let mut transaction = state.pool.begin().await?;
        let Some(account) = claim_account(&mut transaction).await? else {
            return Ok(());
        };
        let reminder_ids = mark_reminders_sent(&mut transaction, &account).await?;
        enqueue_mail(&mut transaction, account.id, &reminder_ids).await?;
        for id in reminder_ids {
            publish_event(&mut *transaction, account.id, LiveEvent::ReminderDue { id }).await?;
        }
        transaction.commit().await?;
    }
}

/// Takes the same row lock as `RecordWriter`, which excludes other instances and the account's phones.
async fn claim_account(connection: &mut PgConnection) -> sqlx::Result<Option<LockedAccount>> {
    sqlx::query_as!(
        LockedAccount,
        "UPDATE accounts SET revision = revision + 1
         WHERE id = (
             SELECT accounts.id FROM reminders JOIN accounts ON accounts.id = reminders.account_id
             WHERE NOT sent AND fire_at <= now()
             ORDER BY fire_at LIMIT 1 FOR NO KEY UPDATE OF accounts SKIP LOCKED
         )
         RETURNING id, revision",
    )
    .fetch_optional(connection)
    .await
}

/// Leaves `updated_at` unchanged, so that an edit which a phone has queued still wins.
async fn mark_reminders_sent(
    connection: &mut PgConnection,
    account: &LockedAccount,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH due AS (
             UPDATE reminders SET sent = true
             WHERE account_id = $1 AND NOT sent AND fire_at <= now() RETURNING id
         ), stamped AS (
             UPDATE record_versions SET revision = $2
             WHERE account_id = $1 AND record_type = $3 AND id IN (SELECT id FROM due)
         )
         INSERT INTO reminder_deliveries (account_id, reminder_id) SELECT $1, id FROM due
         ON CONFLICT DO NOTHING RETURNING reminder_id",
        account.id,
        account.revision,
        RecordType::Reminder as _,
    )
    .fetch_all(connection)
    .await
}
