mod master_key;

use clap::ValueEnum;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use time::{Date, OffsetDateTime};
use utoipa::ToSchema;
use uuid::Uuid;

pub use master_key::{rotate_master_key, verify_master_key};

use crate::{
    auth::EmailAddress,
    content::Country,
    crypto::Cipher,
    error::{ApiError, ApiResult},
};

#[derive(
    Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, ValueEnum, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "premium_tier", rename_all = "snake_case")]
pub enum PremiumTier {
    Free,
    Monthly,
    Yearly,
    Lifetime,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    pub id: Uuid,
    pub email: String,
    pub country: Country,
    pub premium_tier: PremiumTier,
    /// Last day of a monthly or yearly plan.
    pub premium_until: Option<Date>,
    #[serde(with = "time::serde::rfc3339")]
    pub created_at: OffsetDateTime,
}

impl Profile {
    pub fn require_premium(&self) -> ApiResult<()> {
        let today = OffsetDateTime::now_utc().date();
        let is_premium = self.premium_tier == PremiumTier::Lifetime
            || self.premium_until.is_some_and(|last_day| last_day >= today);
        if is_premium {
            Ok(())
        } else {
            Err(ApiError::PremiumRequired)
        }
    }
}

pub async fn find_or_create_account(
    executor: impl PgExecutor<'_>,
    master_cipher: &Cipher,
    email: &EmailAddress,
) -> ApiResult<Profile> {
    let id = Uuid::new_v4();
    // The no-op update makes RETURNING yield an existing row.
    let profile = sqlx::query_as!(
        Profile,
        r#"INSERT INTO accounts (id, email, wrapped_key) VALUES ($1, $2, $3)
           ON CONFLICT (email) DO UPDATE SET email = excluded.email
           RETURNING id, email, country AS "country: _", premium_tier AS "premium_tier: _",
               premium_until, created_at"#,
        id,
        email.as_str(),
        master_cipher.generate_wrapped_key(id)?,
    )
    .fetch_one(executor)
    .await?;
    Ok(profile)
}

pub async fn fetch_profile(executor: impl PgExecutor<'_>, account_id: Uuid) -> ApiResult<Profile> {
    sqlx::query_as!(
        Profile,
        r#"SELECT id, email, country AS "country: _", premium_tier AS "premium_tier: _",
               premium_until, created_at
           FROM accounts WHERE id = $1"#,
        account_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::AccountDeleted)
}
