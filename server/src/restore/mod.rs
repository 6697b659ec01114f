//! Replaces all of an account's records with those of a backup, which the phone has decrypted.

mod replacement;
mod routes;

pub use routes::build_router;
