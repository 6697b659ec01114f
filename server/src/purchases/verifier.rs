use async_trait::async_trait;
use time::Date;

use crate::accounts::PremiumTier;

pub struct VerifiedPurchase {
    /// The store's identifier, which stays the same across renewals.
    pub transaction_id: String,
    pub tier: PremiumTier,
    pub premium_until: Option<Date>,
}

/// Checks a receipt with the app store that issued it.
#[async_trait]
pub trait PurchaseVerifier: Send + Sync {
    /// Returns `None` if the store rejects `receipt`, and an error if the store cannot be reached.
    async fn verify_receipt(&self, receipt: &str) -> anyhow::Result<Option<VerifiedPurchase>>;
}
