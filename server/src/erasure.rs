//! Deletes an account: its rows and key at once, and its files by a task.

use anyhow::Context;
use axum::{extract::State, http::StatusCode};
use sqlx::PgConnection;
use time::Duration;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{accounts::Profile, auth::Session, error::ApiResult, state::AppState};

/// The second task removes whatever an upload that was in progress wrote after the first.
const TASK_DELAYS: [Duration; 2] = [Duration::ZERO, Duration::DAY];
const RETRY_DELAY: Duration = Duration::minutes(10);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(delete_account))
}

/// Delete the account with all its records and files
///
/// Each of its sessions then gets 401 `account_deleted` for 30 days.
#[utoipa::path(delete, path = "/account", responses((status = NO_CONTENT)))]
async fn delete_account(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    // Spawned, so that a client which times out on a large account does not roll the deletion back.
    let deletion = tokio::spawn(async move {
        let mut transaction = state.pool.begin().await?;
        delete_account_rows(&mut transaction, &session.profile).await?;
        enqueue_erasure_tasks(&mut transaction, session.profile.id).await?;
        transaction.commit().await?;
        // An operator who restores a backup needs these ids, to delete the accounts again.
        tracing::info!(account_id = %session.profile.id, "account deleted");
        Ok::<_, sqlx::Error>(())
    });
    deletion.await.context("account deletion panicked")??;
    Ok(StatusCode::NO_CONTENT)
}

async fn delete_account_rows(connection: &mut PgConnection, profile: &Profile) -> sqlx::Result<()> {
    // Starts the 30 days for which the sessions outlive their account.
    sqlx::query!(
        "UPDATE sessions SET last_used_at = now() WHERE account_id = $1",
        profile.id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM sign_in_codes WHERE email = $1", profile.email)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM accounts WHERE id = $1", profile.id)
        .execute(connection)
        .await?;
    Ok(())
}

/// A task names the account by its id, which a new account with the same address does not share.
async fn enqueue_erasure_tasks(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO erasure_tasks (account_id, due_at) SELECT $1, now() + unnest($2::interval[])",
        account_id,
        TASK_DELAYS as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn run_erasure_tasks(state: AppState) -> anyhow::Result<()> {
    // The claim postpones the task, so it is repeated after a failure or a crash and blocks no other.
    while let Some(task) = sqlx::query!(
        "UPDATE erasure_tasks SET due_at = now() + $1::interval
         WHERE id = (
             SELECT id FROM erasure_tasks WHERE due_at <= now() ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         RETURNING id, account_id",
        RETRY_DELAY as _,
    )
    .fetch_optional(&state.pool)
    .await?
    {
        state
            .storage
            .delete_account_files(task.account_id)
            .await
            .with_context(|| format!("cannot delete the files of account {}", task.account_id))?;
        sqlx::query!("DELETE FROM erasure_tasks WHERE id = $1", task.id)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}
