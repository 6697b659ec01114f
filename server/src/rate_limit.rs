use sqlx::PgExecutor;
use time::Duration;

use crate::error::{ApiError, ApiResult};

/// A fixed-window counter in PostgreSQL, shared by all server instances.
pub struct RateLimit {
    pub name: &'static str,
    /// The `code` of the 429 response.
    pub error_code: &'static str,
    pub max_hits: i32,
    pub window: Duration,
}

impl RateLimit {
    /// Counts one hit for `subject`, or fails if its window is full.
    pub async fn consume_hit(&self, executor: impl PgExecutor<'_>, subject: &str) -> ApiResult<()> {
        let result = sqlx::query!(
            "INSERT INTO rate_limits AS limits (name, subject, hit_count, expires_at)
             VALUES ($1, $2, 1, now() + $3::interval)
             ON CONFLICT (name, subject) DO UPDATE SET
                 hit_count = CASE WHEN limits.expires_at > now() THEN limits.hit_count + 1 ELSE 1 END,
                 expires_at = CASE WHEN limits.expires_at > now() THEN limits.expires_at ELSE excluded.expires_at END
             WHERE limits.hit_count < $4 OR limits.expires_at <= now()",
            self.name,
            subject,
            self.window as _,
            self.max_hits,
        )
        .execute(executor)
        .await?;

        if result.rows_affected() == 0 {
            return Err(ApiError::RateLimited {
                code: self.error_code,
                message: format!(
                    "{} is limited to {} in {}",
                    self.name, self.max_hits, self.window
                ),
            });
        }
        Ok(())
    }

    pub async fn refund_hit(&self, executor: impl PgExecutor<'_>, subject: &str) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE rate_limits SET hit_count = hit_count - 1
             WHERE name = $1 AND subject = $2 AND hit_count > 0",
            self.name,
            subject,
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}
