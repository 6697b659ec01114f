use std::collections::BTreeSet;

use sqlx::PgTransaction;
use uuid::Uuid;

use super::Record;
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

    /// Writes `records` in order. Rules that span rows apply only to the final state.
    pub async fn upsert_rows(&mut self, records: &[&Record]) -> ApiResult<()> {
        let mut record_types = BTreeSet::new();
        for record in records {
            record.upsert_row(self).await?;
            record_types.insert(record.record_type());
        }
        for record_type in record_types {
            record_type.validate_rows(self).await?;
        }
        Ok(())
    }
}
