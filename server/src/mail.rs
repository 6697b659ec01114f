use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use clap::Args;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use tokio::time::timeout;

/// Shorter than the app's request timeout, so that the user sees the cause.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}

#[derive(Args)]
pub struct SmtpConfig {
    /// SMTP relay, such as smtps://user:password@host
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender, such as "Stayward <hello@example.com>"
    #[arg(long, env)]
    pub mail_from: Mailbox,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: SmtpConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is not an SMTP address")?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(mail.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        timeout(SEND_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}
