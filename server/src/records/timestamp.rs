//! The serde format of a record's timestamps: RFC 3339, within the years that UTC can express.

use serde::{Deserializer, de::Error};
pub use time::serde::rfc3339::serialize;
use time::{OffsetDateTime, UtcOffset, serde::rfc3339};

/// SQLx converts a timestamp to UTC, and panics if that passes the year 9999.
pub fn deserialize<'de, D: Deserializer<'de>>(deserializer: D) -> Result<OffsetDateTime, D::Error> {
    let timestamp = rfc3339::deserialize(deserializer)?;
    if timestamp.checked_to_offset(UtcOffset::UTC).is_none() {
        return Err(Error::custom("timestamp is out of range"));
    }
    Ok(timestamp)
}
