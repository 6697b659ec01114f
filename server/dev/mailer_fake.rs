use std::sync::Mutex;

use async_trait::async_trait;
use stayward_server::mail::{Mail, Mailer};

/// Keeps mail in memory and logs it instead of sending it.
#[derive(Default)]
pub struct FakeMailer {
    outbox: Mutex<Vec<Mail>>,
}

impl FakeMailer {
    /// Returns the mail sent to `recipient`, oldest first.
    pub fn list_mail(&self, recipient: &str) -> Vec<Mail> {
        let outbox = self.outbox.lock().expect("outbox mutex is poisoned");
        outbox
            .iter()
            .filter(|mail| mail.recipient == recipient)
            .cloned()
            .collect()
    }

    pub fn find_latest_code(&self, recipient: &str) -> Option<String> {
        self.list_mail(recipient).iter().rev().find_map(|mail| {
            let mut numbers = mail
                .body
                .split(|character: char| !character.is_ascii_digit());
            numbers.find(|number| number.len() == 6).map(str::to_owned)
        })
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let first_line = mail.body.lines().next().unwrap_or_default();
        tracing::info!("mail to {}: {first_line}", mail.recipient);
        self.outbox
            .lock()
            .expect("outbox mutex is poisoned")
            .push(mail);
        Ok(())
    }
}
