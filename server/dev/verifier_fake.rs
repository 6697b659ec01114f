use async_trait::async_trait;
use clap::ValueEnum;
use stayward_server::{
    accounts::PremiumTier,
    purchases::{PurchaseVerifier, VerifiedPurchase, calculate_premium_until},
};

/// Accepts the receipts of the app's billing fake: `fake:<tier>:<transaction id>`.
pub struct FakeVerifier;

#[async_trait]
impl PurchaseVerifier for FakeVerifier {
    async fn verify_receipt(&self, receipt: &str) -> anyhow::Result<Option<VerifiedPurchase>> {
        Ok(parse_receipt(receipt))
    }
}

fn parse_receipt(receipt: &str) -> Option<VerifiedPurchase> {
    let (tier, transaction_id) = receipt.strip_prefix("fake:")?.split_once(':')?;
    let tier = PremiumTier::from_str(tier, false).ok()?;
    Some(VerifiedPurchase {
        transaction_id: transaction_id.to_owned(),
        tier,
        premium_until: calculate_premium_until(tier),
    })
}
