//! The Stayward API server: identity, record storage, entitlements and content.

pub mod accounts;
pub mod attachments;
pub mod auth;
pub mod cleanup;
pub mod cli;
pub mod config;
pub mod content;
pub mod crypto;
pub mod cv;
pub mod database;
pub mod directory;
pub mod erasure;
pub mod error;
pub mod health;
pub mod http;
pub mod import;
pub mod live;
pub mod mail;
pub mod purchases;
pub mod rate_limit;
pub mod records;
pub mod reminders;
pub mod restore;
pub mod scheduler;
pub mod state;
pub mod storage;
