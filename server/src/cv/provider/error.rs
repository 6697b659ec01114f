use reqwest::StatusCode;

use crate::error::ApiError;

/// These messages are logged, so none quotes a request or a reply.
#[derive(Debug, thiserror::Error)]
pub enum ProviderError {
    #[error("AI provider request timed out")]
    Timeout,
    #[error("AI provider returned status 429")]
    RateLimited,
    #[error("AI provider request failed")]
    Request(#[source] reqwest::Error),
    #[error("AI provider reply has finish_reason \"length\"")]
    Truncated,
    #[error("AI provider refused the request")]
    Refused,
    #[error("AI provider reply is malformed: {0}")]
    Malformed(&'static str),
}

impl From<reqwest::Error> for ProviderError {
    fn from(error: reqwest::Error) -> Self {
        if error.is_timeout() {
            Self::Timeout
        } else if error.status() == Some(StatusCode::TOO_MANY_REQUESTS) {
            Self::RateLimited
        } else {
            Self::Request(error.without_url())
        }
    }
}

impl From<serde_json::Error> for ProviderError {
    fn from(error: serde_json::Error) -> Self {
        Self::Malformed(if error.is_data() {
            "JSON does not match the schema"
        } else {
            "invalid JSON"
        })
    }
}

impl From<ProviderError> for ApiError {
    fn from(error: ProviderError) -> Self {
        let code = match error {
            ProviderError::Timeout => "ai_timeout",
            ProviderError::RateLimited => "ai_busy",
            ProviderError::Request(_) => "ai_unavailable",
            ProviderError::Truncated => "ai_truncated",
            ProviderError::Refused => "ai_refused",
            ProviderError::Malformed(_) => "ai_malformed",
        };
        Self::Unavailable {
            code,
            cause: error.into(),
        }
    }
}
