use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard, PoisonError},
};

use tokio::sync::broadcast::{Receiver, Sender};
use tokio_util::{sync::CancellationToken, task::TaskTracker};
use uuid::Uuid;

use super::LiveEvent;

const SIGNAL_BUFFER_LENGTH: usize = 32;

#[derive(Clone, Copy)]
pub(super) enum Signal {
    Event(LiveEvent),
    /// The socket must read its session again, because it may have ended or missed an event.
    Revalidate,
}

/// The open sockets of this instance, by account.
#[derive(Clone, Default)]
pub struct LiveHub {
    senders: Arc<Mutex<HashMap<Uuid, Sender<Signal>>>>,
    pub(super) shutdown: CancellationToken,
    pub(super) tracker: TaskTracker,
}

impl LiveHub {
    /// Closes every socket and stops the relay.
    pub async fn shut_down(&self) {
        self.shutdown.cancel();
        self.tracker.close();
        self.tracker.wait().await;
    }

    pub(super) fn subscribe(&self, account_id: Uuid) -> Subscription {
        let receiver = self
            .lock_senders()
            .entry(account_id)
            .or_insert_with(|| Sender::new(SIGNAL_BUFFER_LENGTH))
            .subscribe();
        Subscription {
            receiver,
            _guard: SenderGuard {
                hub: self.clone(),
                account_id,
            },
        }
    }

    pub(super) fn signal_account(&self, account_id: Uuid, signal: Signal) {
        if let Some(sender) = self.lock_senders().get(&account_id) {
            sender.send(signal).ok();
        }
    }

    pub(super) fn signal_all_accounts(&self, signal: Signal) {
        for sender in self.lock_senders().values() {
            sender.send(signal).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<Signal>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub(super) struct Subscription {
    // Fields drop in this order, so the guard does not count this receiver.
    receiver: Receiver<Signal>,
    _guard: SenderGuard,
}

impl Subscription {
    pub async fn receive_signal(&mut self) -> Signal {
        // The only possible error is that the buffer overflowed.
        self.receiver.recv().await.unwrap_or(Signal::Revalidate)
    }
}

/// Removes the account's sender when its last subscription drops.
struct SenderGuard {
    hub: LiveHub,
    account_id: Uuid,
}

impl Drop for SenderGuard {
    fn drop(&mut self) {
        let mut senders = self.hub.lock_senders();
        if senders.get(&self.account_id).map(Sender::receiver_count) == Some(0) {
            senders.remove(&self.account_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn sender_is_removed_with_the_last_subscription() {
        let hub = LiveHub::default();
        let first = hub.subscribe(Uuid::nil());
        let second = hub.subscribe(Uuid::nil());

        drop(first);
        assert_eq!(hub.lock_senders().len(), 1);
        drop(second);
        assert!(hub.lock_senders().is_empty());
    }

    #[tokio::test]
    async fn buffer_overflow_requests_revalidation() {
        let hub = LiveHub::default();
        let mut subscription = hub.subscribe(Uuid::nil());

        for _ in 0..=SIGNAL_BUFFER_LENGTH {
            hub.signal_account(Uuid::nil(), Signal::Event(LiveEvent::Heartbeat));
        }

        assert!(matches!(
            subscription.receive_signal().await,
            Signal::Revalidate
        ));
    }
}
