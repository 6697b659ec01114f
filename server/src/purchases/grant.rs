use anyhow::ensure;
use sqlx::PgPool;
use time::{Date, Duration, OffsetDateTime};

use crate::{accounts::PremiumTier, auth::EmailAddress};

/// Returns the last day of a plan that starts today.
pub fn calculate_premium_until(tier: PremiumTier) -> Option<Date> {
    let today = OffsetDateTime::now_utc().date();
    match tier {
        PremiumTier::Monthly => Some(today + Duration::days(31)),
        PremiumTier::Yearly => Some(today + Duration::days(365)),
        PremiumTier::Free | PremiumTier::Lifetime => None,
    }
}

/// Replaces the account's plan. `PremiumTier::Free` revokes premium.
pub async fn grant_premium(
    pool: &PgPool,
    email: &EmailAddress,
    tier: PremiumTier,
) -> anyhow::Result<()> {
    let result = sqlx::query!(
        "UPDATE accounts SET premium_tier = $2, premium_until = $3 WHERE email = $1",
        email.as_str(),
        tier as _,
        calculate_premium_until(tier),
    )
    .execute(pool)
    .await?;
    ensure!(
        result.rows_affected() == 1,
        "no account has the email {email}"
    );
    Ok(())
}
