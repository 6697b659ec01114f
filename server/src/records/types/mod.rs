//! One module for each record type: its fields and its SQL.

pub mod absence;
pub mod application;
pub mod attachment;
pub mod badge;
pub mod cv_doc;
pub mod dependant;
pub mod job_application;
pub mod reminder;
pub mod reminder_settings;
pub mod requirement;
pub mod route_step;
pub mod saved_item;
pub mod visa;
