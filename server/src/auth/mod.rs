//! Sign-in by mailed code, and the sessions that it creates.

mod codes;
mod email_address;
mod hashing;
mod routes;
mod session_loader;
mod sessions;

pub use codes::CODE_LIFETIME;
pub use email_address::EmailAddress;
pub use routes::build_router;
pub use session_loader::SessionLoader;
pub use sessions::{
    PremiumSession, SESSION_IDLE_TIMEOUT, Session, create_session, find_bearer_token,
};
