//! Polls for due tasks on every instance.
//!
//! A task is a row. A polling function claims it with `FOR UPDATE SKIP LOCKED`, so one instance
//! runs it, and a task that a crash interrupts is claimed again.

use std::{sync::Arc, time::Duration};

use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};
use tokio_util::task::TaskTracker;

use crate::state::AppState;

pub struct Scheduler {
    timer: JobScheduler,
    running_polls: TaskTracker,
    state: AppState,
}

impl Scheduler {
    pub async fn start(state: &AppState) -> anyhow::Result<Self> {
        let scheduler = Self {
            timer: JobScheduler::new().await?,
            running_polls: TaskTracker::new(),
            state: state.clone(),
        };
        scheduler.register_pollers().await?;
        scheduler.timer.start().await?;
        Ok(scheduler)
    }

    /// Stops polling and waits for the polls in progress.
    pub async fn shut_down(mut self) -> anyhow::Result<()> {
        self.running_polls.close();
        self.timer.shutdown().await?;
        self.running_polls.wait().await;
        Ok(())
    }

    #[rustfmt::skip]
    async fn register_pollers(&self) -> anyhow::Result<()> {
        self.add_poller(Duration::from_secs(5), crate::reminders::deliver_due_reminders).await?;
        self.add_poller(Duration::from_secs(5), crate::reminders::send_reminder_mails).await?;
        self.add_poller(Duration::from_mins(10), crate::attachments::collect_unreferenced_uploads).await?;
        self.add_poller(Duration::from_secs(5), crate::erasure::run_erasure_tasks).await?;
        self.add_poller(Duration::from_mins(10), crate::cleanup::delete_expired_rows).await?;
        Ok(())
    }

    /// Calls `poll` after each `interval` of whole seconds, unless its previous call is still running.
    async fn add_poller<Poll, Outcome>(&self, interval: Duration, poll: Poll) -> anyhow::Result<()>
    where
        Poll: Fn(AppState) -> Outcome + Send + Sync + 'static,
        Outcome: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        let state = self.state.clone();
        let running_polls = self.running_polls.clone();
        let mutex = Arc::new(Mutex::new(()));
        let trigger = Job::new_repeated_async(interval, move |_, _| {
            let (false, Ok(guard)) = (running_polls.is_closed(), mutex.clone().try_lock_owned())
            else {
                return Box::pin(async {});
            };
            let outcome = poll(state.clone());
            Box::pin(running_polls.track_future(async move {
                if let Err(error) = outcome.await {
                    tracing::error!(poller = std::any::type_name::<Poll>(), "{error:#}");
                }
                drop(guard);
            }))
        })?;
        self.timer.add(trigger).await?;
        Ok(())
    }
}
