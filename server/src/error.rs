use std::collections::BTreeMap;

use axum::{
    Json,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use heck::ToLowerCamelCase;
use serde::Serialize;
use sqlx::error::DatabaseError;
use utoipa::ToSchema;

/// A NUL character in text, or in JSON.
const INVALID_TEXT_SQLSTATES: [&str; 2] = ["22021", "22P05"];
/// A negative year, year 0, or a UTC offset of 16 hours or more.
const INVALID_DATE_SQLSTATES: [&str; 3] = ["22007", "22008", "22009"];
/// Connection failures, a read-only standby, deadlocks, exhausted resources, lock timeouts, shutdowns and I/O errors.
const TRANSIENT_SQLSTATE_PREFIXES: [&str; 7] = ["08", "25006", "40", "53", "55P03", "57", "58"];

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// An extractor could not read the request.
    #[error("{message}")]
    Rejected { status: StatusCode, message: String },
    #[error("{field}: {reason}")]
    InvalidField { field: String, reason: String },
    /// A well-formed request whose content cannot be used.
    #[error("{message}")]
    Unprocessable { code: &'static str, message: String },
    #[error("{parameter} {value} exceeds the limit of {limit}")]
    LimitExceeded {
        code: &'static str,
        parameter: &'static str,
        value: u64,
        limit: u64,
    },
    #[error("code is invalid or expired")]
    InvalidCode,
    #[error("bearer token is missing, invalid or expired")]
    Unauthorized,
    #[error("the session's account was deleted")]
    AccountDeleted,
    #[error("the account has no active premium plan")]
    PremiumRequired,
    #[error("{0} not found")]
    NotFound(&'static str),
    #[error("{message}")]
    Conflict { code: &'static str, message: String },
    #[error("{message}")]
    RateLimited { code: &'static str, message: String },
    /// A dependency failed, and the request can be retried. `cause` is logged and never sent.
    #[error("a service that this request needs is unavailable")]
    Unavailable {
        code: &'static str,
        cause: anyhow::Error,
    },
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    /// Stable identifier that clients map to their own wording.
    code: &'static str,
    message: String,
    /// The reason for each invalid field.
    #[serde(skip_serializing_if = "Option::is_none")]
    fields: Option<BTreeMap<String, String>>,
}

impl ApiError {
    pub fn invalid_field(field: impl ToString, reason: impl ToString) -> Self {
        Self::InvalidField {
            field: field.to_string(),
            reason: reason.to_string(),
        }
    }

    fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::Rejected {
                status: status @ StatusCode::PAYLOAD_TOO_LARGE,
                ..
            } => (*status, "payload_too_large"),
            Self::Rejected {
                status: status @ StatusCode::UNSUPPORTED_MEDIA_TYPE,
                ..
            } => (*status, "unsupported_media_type"),
            Self::Rejected { status, .. } => (*status, "invalid_request"),
            Self::InvalidField { .. } => (StatusCode::UNPROCESSABLE_ENTITY, "validation_failed"),
            Self::Unprocessable { code, .. } => (StatusCode::UNPROCESSABLE_ENTITY, code),
            Self::LimitExceeded { code, .. } => (StatusCode::PAYLOAD_TOO_LARGE, code),
            Self::InvalidCode => (StatusCode::UNAUTHORIZED, "invalid_code"),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized"),
            Self::AccountDeleted => (StatusCode::UNAUTHORIZED, "account_deleted"),
            Self::PremiumRequired => (StatusCode::FORBIDDEN, "premium_required"),
            Self::NotFound(_) => (StatusCode::NOT_FOUND, "not_found"),
            Self::Conflict { code, .. } => (StatusCode::CONFLICT, code),
            Self::RateLimited { code, .. } => (StatusCode::TOO_MANY_REQUESTS, code),
            Self::Unavailable { code, .. } => (StatusCode::SERVICE_UNAVAILABLE, code),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal_error"),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        if let Self::Unavailable { cause, .. } | Self::Internal(cause) = &self {
            tracing::error!(code, "{cause:#}");
        }
        let message = self.to_string();
        let fields = match self {
            Self::InvalidField { field, reason } => Some(BTreeMap::from([(field, reason)])),
            _ => None,
        };
        (
            status,
            Json(ErrorBody {
                code,
                message,
                fields,
            }),
        )
            .into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if let Some(client_error) = error.as_database_error().and_then(map_client_error) {
            return client_error;
        }
        if is_transient_error(&error) {
            return Self::Unavailable {
                code: "database_unavailable",
                cause: error.into(),
            };
        }
        Self::Internal(error.into())
    }
}

fn is_transient_error(error: &sqlx::Error) -> bool {
    use sqlx::Error::{Database, Io, PoolClosed, PoolTimedOut, Tls};
    match error {
        Io(_) | Tls(_) | PoolTimedOut | PoolClosed => true,
        Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}

/// Maps database errors that the request's values caused. A constraint named `column__rule` becomes a field error.
fn map_client_error(error: &dyn DatabaseError) -> Option<ApiError> {
    let (code, message) = match error.code()?.as_ref() {
        sqlstate if INVALID_TEXT_SQLSTATES.contains(&sqlstate) => {
            ("invalid_text", "text must not contain NUL characters")
        }
        sqlstate if INVALID_DATE_SQLSTATES.contains(&sqlstate) => {
            ("validation_failed", "date is out of range")
        }
        _ => {
            let (column, rule) = error.constraint()?.split_once("__")?;
            let reason = format!("must be {}", rule.replace('_', " "));
            return Some(ApiError::invalid_field(
                column.to_lower_camel_case(),
                reason,
            ));
        }
    };
    Some(ApiError::Unprocessable {
        code,
        message: message.to_owned(),
    })
}
