use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::{mail::Mail, state::AppState};

/// The delay starts at one minute and doubles, so the attempts span 17 hours.
const MAX_ATTEMPT_COUNT: i32 = 11;
/// An older reminder, such as one from a restored backup, is marked as sent without a mail.
const MAX_OVERDUE_DAYS: i32 = 2;
const MAX_REMINDERS_PER_MAIL: i64 = 200;
const FOOTER: &str = "Stayward is a planning tool and gives no legal advice.\n\
                      To stop these e-mails, open Stayward and go to More, then Settings.\n";

struct MailTask {
    id: i64,
    account_id: Uuid,
    email: String,
    reminder_ids: Vec<Uuid>,
    attempt_count: i32,
}

struct ReminderText {
    title: String,
    body: String,
}

/// Queues one mail for all of `reminder_ids`, if the account has turned on e-mail reminders.
pub(super) async fn enqueue_mail(
    connection: &mut PgConnection,
    account_id: Uuid,
    reminder_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO reminder_mail_tasks (account_id, reminder_ids) SELECT $1, $2
         WHERE EXISTS (SELECT FROM reminder_settings WHERE account_id = $1 AND email_enabled)",
        account_id,
        reminder_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn send_reminder_mails(state: AppState) -> anyhow::Result<()> {
    while let Some(task) = claim_task(&state.pool).await? {
        if let Err(error) = run_task(&state, &task).await {
            tracing::warn!(
                task.id,
                task.attempt_count,
                "reminder mail failed: {error:#}"
            );
            if task.attempt_count < MAX_ATTEMPT_COUNT {
                continue;
            }
        }
        sqlx::query!("DELETE FROM reminder_mail_tasks WHERE id = $1", task.id)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}

/// Claims a task by moving `due_at` to its next attempt, so that no lock is held during SMTP.
async fn claim_task(pool: &PgPool) -> sqlx::Result<Option<MailTask>> {
    sqlx::query_as!(
        MailTask,
        "UPDATE reminder_mail_tasks AS tasks
         SET attempt_count = attempt_count + 1, due_at = now() + interval '1 minute' * 2 ^ attempt_count
         FROM accounts
         WHERE accounts.id = tasks.account_id AND tasks.id = (
             SELECT id FROM reminder_mail_tasks WHERE due_at <= now()
             ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         RETURNING tasks.id, account_id, email, reminder_ids, attempt_count",
    )
    .fetch_optional(pool)
    .await
}

async fn run_task(state: &AppState, task: &MailTask) -> anyhow::Result<()> {
    let reminders = sqlx::query_as!(
        ReminderText,
        "SELECT title, body FROM reminders
         WHERE account_id = $1 AND id = ANY($2) AND fire_at > now() - make_interval(days => $3)
         ORDER BY kind, title LIMIT $4",
        task.account_id,
        &task.reminder_ids,
        MAX_OVERDUE_DAYS,
        MAX_REMINDERS_PER_MAIL,
    )
    .fetch_all(&state.pool)
    .await?;
    if reminders.is_empty() {
        return Ok(());
    }
    state
        .mailer
        .send_mail(compose_mail(&task.email, &reminders))
        .await
}

fn compose_mail(recipient: &str, reminders: &[ReminderText]) -> Mail {
    let subject = match reminders {
        [reminder] => format!(
            "Reminder: {}",
            reminder.title.replace(char::is_control, " ")
        ),
        _ => format!("{} reminders from Stayward", reminders.len()),
    };
    let paragraphs: Vec<String> = reminders
        .iter()
        .map(|ReminderText { title, body }| format!("{title}\n{body}"))
        .collect();
    Mail {
        recipient: recipient.to_owned(),
        subject,
        body: format!("{}\n\n{FOOTER}", paragraphs.join("\n\n")),
    }
}
