use sqlx::PgTransaction;
use uuid::Uuid;

use crate::{auth::Session, crypto::Cipher, error::ApiResult, state::AppState};

/// A transaction over one account's records.
pub struct AccountScope {
    pub transaction: PgTransaction<'static>,
    pub account_id: Uuid,
    /// Encrypts the account's sensitive columns.
    pub cipher: Cipher,
}

impl AccountScope {
    pub fn new(
        transaction: PgTransaction<'static>,
        state: &AppState,
        session: &Session,
    ) -> ApiResult<Self> {
        Ok(Self {
            transaction,
            account_id: session.profile.id,
            cipher: session.unwrap_account_key(state)?,
        })
    }
}
