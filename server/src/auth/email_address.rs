use std::{fmt, str::FromStr};

use crate::error::ApiError;

const MAX_ADDRESS_BYTES: usize = 254;

/// A valid address, trimmed and in lower case.
#[derive(Clone)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for EmailAddress {
    type Err = ApiError;

    fn from_str(input: &str) -> Result<Self, ApiError> {
        let normalized = input.trim().to_lowercase();
        let is_valid = normalized.len() <= MAX_ADDRESS_BYTES
            && normalized
                .parse::<lettre::Address>()
                .is_ok_and(|address| address.domain().contains('.'));
        if !is_valid {
            return Err(ApiError::invalid_field(
                "email",
                "must be an e-mail address",
            ));
        }
        Ok(Self(normalized))
    }
}

impl fmt::Display for EmailAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}
