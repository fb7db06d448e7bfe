use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard};

use tokio::sync::mpsc::{self, Receiver, Sender};
use uuid::Uuid;

use super::Push;

const MAX_QUEUED_PUSH_COUNT: usize = 256;

/// This node's push sockets by session ID. Dropping a sender closes its socket, and the device then
/// reconnects and reads what it missed from `pending_pushes`.
#[derive(Default)]
pub struct PushSocketRegistry(Mutex<HashMap<Uuid, Sender<Push>>>);

impl PushSocketRegistry {
    /// Replaces the session's previous socket, if any.
    pub(super) fn add_socket(&self, session_id: Uuid) -> Receiver<Push> {
        let (sender, receiver) = mpsc::channel(MAX_QUEUED_PUSH_COUNT);
        self.lock_senders().insert(session_id, sender);
        receiver
    }

    /// Leaves a newer socket of the same session in place.
    pub(super) fn remove_socket(&self, session_id: Uuid, receiver: Receiver<Push>) {
        drop(receiver);
        let mut senders = self.lock_senders();
        if senders.get(&session_id).is_some_and(Sender::is_closed) {
            senders.remove(&session_id);
        }
    }

    /// Closes a socket that has fallen `MAX_QUEUED_PUSH_COUNT` pushes behind.
    pub fn deliver_push(&self, session_ids: &[Uuid], push: &Push) {
        let mut senders = self.lock_senders();
        for session_id in session_ids {
            if let Some(sender) = senders.get(session_id)
                && sender.try_send(push.clone()).is_err()
            {
                senders.remove(session_id);
            }
        }
    }

    pub fn close_all_sockets(&self) {
        self.lock_senders().clear();
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<Push>>> {
        self.0
            .lock()
            .expect("no code panics while holding the lock")
    }
}
