use sqlx::PgPool;
use time::Duration;

use super::{EmailAddress, hashing};
use crate::{
    error::{ApiError, ApiResult},
    mail::Mail,
    rate_limit::RateLimit,
    state::AppState,
};

pub const CODE_LIFETIME: Duration = Duration::minutes(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;

const RESEND_COOLDOWN: RateLimit = RateLimit {
    name: "resends_per_address",
    error_code: "resend_too_soon",
    max_hits: 1,
    window: Duration::seconds(30),
};
const MAILS_PER_ADDRESS: RateLimit = RateLimit {
    name: "mails_per_address",
    error_code: "too_many_codes",
    max_hits: 10,
    window: Duration::HOUR,
};
const MAILS_PER_NETWORK: RateLimit = RateLimit {
    name: "mails_per_network",
    max_hits: 300,
    ..MAILS_PER_ADDRESS
};
const FAILURES_PER_ADDRESS: RateLimit = RateLimit {
    name: "failures_per_address",
    error_code: "too_many_attempts",
    max_hits: 50,
    window: Duration::DAY,
};
const FAILURES_PER_ADDRESS_AND_NETWORK: RateLimit = RateLimit {
    name: "failures_per_address_and_network",
    max_hits: 10,
    ..FAILURES_PER_ADDRESS
};

/// Mails a new code, which replaces any earlier code for `email`.
pub async fn send_code(state: &AppState, email: &EmailAddress, network: &str) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    RESEND_COOLDOWN
        .consume_hit(&mut *transaction, email.as_str())
        .await?;
    MAILS_PER_ADDRESS
        .consume_hit(&mut *transaction, email.as_str())
        .await?;
    MAILS_PER_NETWORK
        .consume_hit(&mut *transaction, network)
        .await?;
    transaction.commit().await?;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    store_code(&state.pool, email, &code).await?;

    if let Err(cause) = state.mailer.send_mail(compose_mail(email, &code)).await {
        RESEND_COOLDOWN
            .refund_hit(&state.pool, email.as_str())
            .await?;
        MAILS_PER_ADDRESS
            .refund_hit(&state.pool, email.as_str())
            .await?;
        return Err(ApiError::Unavailable {
            code: "mail_unavailable",
            cause,
        });
    }
    Ok(())
}

/// Accepts a code once. A failure is counted first and refunded on success, so parallel guesses cannot pass a limit.
pub async fn redeem_code(
    pool: &PgPool,
    email: &EmailAddress,
    network: &str,
    code: String,
) -> ApiResult<()> {
    let address_and_network = format!("{email} {network}");
    FAILURES_PER_ADDRESS_AND_NETWORK
        .consume_hit(pool, &address_and_network)
        .await?;
    FAILURES_PER_ADDRESS
        .consume_hit(pool, email.as_str())
        .await?;

    let code_hash = reserve_attempt(pool, email).await?;
    if !hashing::verify_code_hash(code, code_hash.clone()).await? {
        return Err(ApiError::InvalidCode);
    }
    delete_code(pool, email, &code_hash).await?;

    FAILURES_PER_ADDRESS_AND_NETWORK
        .refund_hit(pool, &address_and_network)
        .await?;
    FAILURES_PER_ADDRESS
        .refund_hit(pool, email.as_str())
        .await?;
    // The next request is a new sign-in, for example on a second device, and not a resend.
    RESEND_COOLDOWN.refund_hit(pool, email.as_str()).await
}

fn compose_mail(email: &EmailAddress, code: &str) -> Mail {
    Mail {
        recipient: email.to_string(),
        subject: "Your Stayward sign-in code".to_owned(),
        body: format!(
            "Your Stayward code is {code}.\n\n\
             It works once, for {} minutes. Never share it.\n\
             If you did not ask for it, you can ignore this e-mail.\n",
            CODE_LIFETIME.whole_minutes()
        ),
    }
}

async fn store_code(pool: &PgPool, email: &EmailAddress, code: &str) -> ApiResult<()> {
    let code_hash = hashing::hash_code(code.to_owned()).await?;
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hash) VALUES ($1, $2)
         ON CONFLICT (email) DO UPDATE SET code_hash = $2, attempt_count = 0, sent_at = now()",
        email.as_str(),
        code_hash,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns the hash to compare against.
async fn reserve_attempt(pool: &PgPool, email: &EmailAddress) -> ApiResult<String> {
    sqlx::query_scalar!(
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND attempt_count < $2 AND sent_at > now() - $3::interval
         RETURNING code_hash",
        email.as_str(),
        MAX_ATTEMPTS_PER_CODE,
        CODE_LIFETIME as _,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::InvalidCode)
}

/// Fails if a parallel request has already used or replaced the code.
async fn delete_code(pool: &PgPool, email: &EmailAddress, code_hash: &str) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2",
        email.as_str(),
        code_hash,
    )
    .execute(pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::InvalidCode);
    }
    Ok(())
}
