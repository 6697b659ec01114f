//! Sends the reminders that phones planned. The server calculates no reminder date.

mod delivery;
mod mail;

pub use delivery::deliver_due_reminders;
pub use mail::send_reminder_mails;
