//! Finds this node's sockets by device key and by account.

use std::collections::HashMap;
use std::sync::{Arc, PoisonError, RwLock, RwLockReadGuard, RwLockWriteGuard};

use uuid::Uuid;

use super::frames::CloseReason;
use super::mailbox::Mailbox;

#[derive(Default)]
struct Indexes {
    by_key_id: HashMap<Uuid, Arc<Mailbox>>,
    key_ids_by_account_id: HashMap<Uuid, Vec<Uuid>>,
}

pub struct Registry {
    /// Lets a node ignore the wake-ups that it published itself.
    pub node_id: Uuid,
    indexes: RwLock<Indexes>,
}

impl Registry {
    pub fn new(node_id: Uuid) -> Self {
        Self {
            node_id,
            indexes: RwLock::default(),
        }
    }

    /// A key has one socket: if it has two, the older one is closed.
    pub fn add_mailbox(&self, mailbox: &Arc<Mailbox>) {
        let identity = &mailbox.identity;
        let mut indexes = self.write_indexes();
        match indexes.by_key_id.get(&identity.key_id) {
            Some(existing) if existing.identity.opened_at > identity.opened_at => {
                mailbox.close_socket(CloseReason::Replaced);
                return;
            }
            Some(existing) => existing.close_socket(CloseReason::Replaced),
            None => indexes
                .key_ids_by_account_id
                .entry(identity.account_id)
                .or_default()
                .push(identity.key_id),
        }
        indexes.by_key_id.insert(identity.key_id, mailbox.clone());
    }

    /// Does nothing if another socket has replaced this one.
    pub fn remove_mailbox(&self, mailbox: &Arc<Mailbox>) {
        let identity = &mailbox.identity;
        let mut indexes = self.write_indexes();
        let registered = indexes.by_key_id.get(&identity.key_id);
        if !registered.is_some_and(|registered| Arc::ptr_eq(registered, mailbox)) {
            return;
        }
        indexes.by_key_id.remove(&identity.key_id);
        if let Some(key_ids) = indexes.key_ids_by_account_id.get_mut(&identity.account_id) {
            key_ids.retain(|&key_id| key_id != identity.key_id);
            if key_ids.is_empty() {
                indexes.key_ids_by_account_id.remove(&identity.account_id);
            }
        }
    }

    pub fn find_mailbox(&self, key_id: Uuid) -> Option<Arc<Mailbox>> {
        self.read_indexes().by_key_id.get(&key_id).cloned()
    }

    pub fn list_account_mailboxes(&self, account_id: Uuid) -> Vec<Arc<Mailbox>> {
        let indexes = self.read_indexes();
        let key_ids = indexes.key_ids_by_account_id.get(&account_id);
        key_ids
            .into_iter()
            .flatten()
            .filter_map(|key_id| indexes.by_key_id.get(key_id).cloned())
            .collect()
    }

    pub fn list_mailboxes(&self) -> Vec<Arc<Mailbox>> {
        self.read_indexes().by_key_id.values().cloned().collect()
    }

    fn read_indexes(&self) -> RwLockReadGuard<'_, Indexes> {
        self.indexes.read().unwrap_or_else(PoisonError::into_inner)
    }

    fn write_indexes(&self) -> RwLockWriteGuard<'_, Indexes> {
        self.indexes.write().unwrap_or_else(PoisonError::into_inner)
    }
}
