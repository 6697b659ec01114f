//! Sign-in by mailed code, and the sessions that it creates.

mod codes;
mod email_address;
mod hashing;
mod routes;
mod sessions;

pub use email_address::EmailAddress;
pub use routes::build_router;
pub use sessions::{PremiumSession, Session, create_session};
