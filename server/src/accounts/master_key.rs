//! `ENCRYPTION_KEY`, which wraps every account's data key.

use anyhow::Context;
use sqlx::{PgExecutor, PgPool};

use crate::crypto::Cipher;

/// Stops an instance with the wrong key from creating accounts that the others cannot decrypt.
pub async fn verify_master_key(
    executor: impl PgExecutor<'_>,
    master_cipher: &Cipher,
) -> anyhow::Result<()> {
    let oldest_account =
        sqlx::query!("SELECT id, wrapped_key FROM accounts ORDER BY created_at LIMIT 1")
            .fetch_optional(executor)
            .await?;
    if let Some(account) = oldest_account {
        master_cipher
            .unwrap_key(&account.wrapped_key, account.id)
            .context("ENCRYPTION_KEY is not the key of the accounts at DATABASE_URL")?;
    }
    Ok(())
}

/// Wraps every data key with `new_cipher` in one transaction, and returns how many it changed.
/// It skips keys that `new_cipher` already wraps, so it can be repeated.
pub async fn rotate_master_key(
    pool: &PgPool,
    old_cipher: &Cipher,
    new_cipher: &Cipher,
) -> anyhow::Result<usize> {
    let mut transaction = pool.begin().await?;
    let mut accounts = sqlx::query!("SELECT id, wrapped_key FROM accounts FOR NO KEY UPDATE")
        .fetch_all(&mut *transaction)
        .await?;
    accounts.retain(|account| {
        new_cipher
            .decrypt(&account.wrapped_key, account.id)
            .is_err()
    });
    for account in &accounts {
        let data_key = old_cipher
            .decrypt(&account.wrapped_key, account.id)
            .context("OLD_ENCRYPTION_KEY is not the key of the accounts at DATABASE_URL")?;
        sqlx::query!(
            "UPDATE accounts SET wrapped_key = $2 WHERE id = $1",
            account.id,
            new_cipher.encrypt(&data_key, account.id)?,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;
    Ok(accounts.len())
}
