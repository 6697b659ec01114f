//! Tests through real HTTP. `sqlx::test` gives each one its own PostgreSQL database.

mod support;

mod absences;
mod access;
mod attachment_quota;
mod attachments;
mod cleanup;
mod cli;
mod content;
mod cv;
mod dependants;
mod erasure;
mod imports;
mod jobs;
mod live;
mod migrations;
mod purchases;
mod record_validation;
mod records;
mod reminders;
mod restore;
mod saved_records;
mod sessions;
mod sign_in;
mod smtp;
mod solicitors;
mod sponsors;
mod storage;
mod storage_s3;
mod sync;
