//! Tracks what one socket has been sent and not yet acknowledged, which bounds its memory.

use std::collections::HashMap;

use uuid::Uuid;

/// A window accepts more while it is below both limits, and a backlog read adds at most as much again.
pub const WINDOW_ITEM_COUNT: usize = 512;
pub const WINDOW_BYTES: usize = 256 * 1024;

/// An emptied map larger than this is freed, so that an idle socket does not keep its peak size.
const RETAINED_CAPACITY: usize = 16;

#[derive(Clone, Copy)]
pub struct InFlightEnvelope {
    pub id: Uuid,
    pub sequence: i64,
    pub ciphertext_bytes: usize,
    /// `None` for a silent envelope and for a copy from the recipient's own account.
    pub receipt_key_id: Option<Uuid>,
}

/// An item stays in the window from its `ack` until its deletion commits. A backlog read in between
/// would otherwise send it again.
#[derive(PartialEq)]
enum AckState {
    Awaited,
    Committing,
}

#[derive(Default)]
pub struct Window {
    envelopes: HashMap<Uuid, (InFlightEnvelope, AckState)>,
    receipts: HashMap<Uuid, AckState>,
    ciphertext_bytes: usize,
}

impl Window {
    pub fn has_capacity(&self) -> bool {
        self.envelopes.len() + self.receipts.len() < WINDOW_ITEM_COUNT
            && self.ciphertext_bytes < WINDOW_BYTES
    }

    /// Returns false if the envelope is already in flight.
    pub fn add_envelope(&mut self, envelope: InFlightEnvelope) -> bool {
        if self.envelopes.contains_key(&envelope.id) {
            return false;
        }
        self.ciphertext_bytes += envelope.ciphertext_bytes;
        self.envelopes
            .insert(envelope.id, (envelope, AckState::Awaited));
        true
    }

    /// Returns false if the receipt is already in flight.
    pub fn add_receipt(&mut self, message_id: Uuid) -> bool {
        if self.receipts.contains_key(&message_id) {
            return false;
        }
        self.receipts.insert(message_id, AckState::Awaited);
        true
    }

    /// Returns `None` for an unknown ID and for a repeated acknowledgement.
    pub fn acknowledge_envelope(&mut self, id: Uuid) -> Option<InFlightEnvelope> {
        let (envelope, state) = self.envelopes.get_mut(&id)?;
        state.begin_commit().then_some(*envelope)
    }

    /// Returns false for an unknown ID and for a repeated acknowledgement.
    pub fn acknowledge_receipt(&mut self, message_id: Uuid) -> bool {
        self.receipts
            .get_mut(&message_id)
            .is_some_and(AckState::begin_commit)
    }

    pub fn remove_envelope(&mut self, id: Uuid) {
        if let Some((envelope, _)) = self.envelopes.remove(&id) {
            self.ciphertext_bytes -= envelope.ciphertext_bytes;
        }
        if self.envelopes.is_empty() {
            self.envelopes.shrink_to(RETAINED_CAPACITY);
        }
    }

    pub fn remove_receipt(&mut self, message_id: Uuid) {
        self.receipts.remove(&message_id);
        if self.receipts.is_empty() {
            self.receipts.shrink_to(RETAINED_CAPACITY);
        }
    }

    pub fn list_envelope_ids(&self) -> Vec<Uuid> {
        self.envelopes.keys().copied().collect()
    }

    pub fn list_receipt_message_ids(&self) -> Vec<Uuid> {
        self.receipts.keys().copied().collect()
    }
}

impl AckState {
    fn begin_commit(&mut self) -> bool {
        std::mem::replace(self, Self::Committing) == Self::Awaited
    }
}
