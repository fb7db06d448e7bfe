//! The state that one socket's task shares with the batch workers.
//!
//! A committed envelope reaches a socket from memory only while nothing older can be waiting in
//! PostgreSQL. Otherwise it becomes part of the backlog, which is read in sequence order.

use std::collections::HashSet;
use std::mem;
use std::sync::{Mutex, MutexGuard, PoisonError};

use bytestring::ByteString;
use chrono::{DateTime, Utc};
use tokio::sync::Notify;
use uuid::Uuid;

use super::frames::{AckFrame, CloseReason, EnvelopeFrame, ServerFrame};
use super::window::{InFlightEnvelope, Window};

const MAX_RECORDED_CONVERSATION_COUNT: usize = 256;

pub struct SocketIdentity {
    pub session_id: Uuid,
    pub account_id: Uuid,
    pub key_id: Uuid,
    /// Database time, so that all nodes agree on which of a key's sockets is the newest.
    pub opened_at: DateTime<Utc>,
}

/// An encoded envelope, with what its acknowledgement will need.
pub struct OutgoingEnvelope {
    frame: ByteString,
    record: InFlightEnvelope,
}

/// What the socket's task has to do next.
pub struct MailboxOutput {
    pub frames: Vec<ByteString>,
    pub close_reason: Option<CloseReason>,
    pub should_read_backlog: bool,
}

/// The part of an `ack` frame that matched items in flight.
pub struct Acknowledgement {
    pub envelopes: Vec<InFlightEnvelope>,
    pub receipt_message_ids: Vec<Uuid>,
}

#[derive(Default)]
struct MailboxState {
    frames: Vec<ByteString>,
    close_reason: Option<CloseReason>,
    window: Window,
    /// PostgreSQL may hold rows that are neither in the window nor covered by the running read.
    has_backlog: bool,
    is_reading_backlog: bool,
    recorded_conversation_ids: HashSet<Uuid>,
}

pub struct Mailbox {
    pub identity: SocketIdentity,
    state: Mutex<MailboxState>,
    output_ready: Notify,
}

impl Mailbox {
    pub fn new(identity: SocketIdentity) -> Self {
        let mailbox = Self {
            identity,
            state: Mutex::default(),
            output_ready: Notify::new(),
        };
        mailbox.push_frame(&ServerFrame::Authenticated);
        mailbox.mark_backlog();
        mailbox
    }

    pub async fn wait_for_output(&self) -> MailboxOutput {
        self.output_ready.notified().await;
        let mut state = self.lock_state();
        let should_read_backlog = state.can_read_backlog();
        if should_read_backlog {
            state.has_backlog = false;
            state.is_reading_backlog = true;
        }
        MailboxOutput {
            frames: mem::take(&mut state.frames),
            close_reason: state.close_reason,
            should_read_backlog,
        }
    }

    /// Queues a reply or a hint, which needs no acknowledgement.
    pub fn push_frame(&self, frame: &ServerFrame) {
        let frame = frame.encode();
        self.update_state(|state| state.frames.push(frame));
    }

    pub fn close_socket(&self, reason: CloseReason) {
        self.update_state(|state| {
            state.close_reason.get_or_insert(reason);
        });
    }

    /// Records that PostgreSQL may hold something new for this key.
    pub fn mark_backlog(&self) {
        self.update_state(|state| state.has_backlog = true);
    }

    pub fn prepare_envelope(&self, sequence: i64, envelope: EnvelopeFrame) -> OutgoingEnvelope {
        let causes_receipt = !envelope.is_silent && envelope.sender_id != self.identity.account_id;
        let record = InFlightEnvelope {
            id: envelope.id,
            sequence,
            ciphertext_bytes: envelope.ciphertext.len(),
            receipt_key_id: causes_receipt.then_some(envelope.sender_key_id),
        };
        OutgoingEnvelope {
            frame: ServerFrame::Envelope(envelope).encode(),
            record,
        }
    }

    /// Sends a just-committed envelope from memory, or leaves it to the backlog.
    pub fn offer_envelope(&self, envelope: OutgoingEnvelope) {
        self.update_state(|state| {
            if state.is_caught_up() {
                state.send_envelope(envelope);
            } else {
                state.has_backlog = true;
            }
        });
    }

    /// Sends a just-committed receipt from memory, or leaves it to the backlog.
    pub fn offer_receipt(&self, message_id: Uuid) {
        self.update_state(|state| {
            if state.is_caught_up() {
                state.send_receipt(message_id);
            } else {
                state.has_backlog = true;
            }
        });
    }

    /// Returns the IDs of the envelopes, and the message IDs of the receipts, that a read must skip.
    pub fn list_in_flight_ids(&self) -> (Vec<Uuid>, Vec<Uuid>) {
        let window = &self.lock_state().window;
        (
            window.list_envelope_ids(),
            window.list_receipt_message_ids(),
        )
    }

    pub fn finish_backlog_read(
        &self,
        envelopes: Vec<OutgoingEnvelope>,
        receipt_message_ids: Vec<Uuid>,
        has_more: bool,
    ) {
        self.update_state(|state| {
            for envelope in envelopes {
                state.send_envelope(envelope);
            }
            for message_id in receipt_message_ids {
                state.send_receipt(message_id);
            }
            state.is_reading_backlog = false;
            state.has_backlog |= has_more;
        });
    }

    /// Returns `None` if the frame names nothing that awaits an acknowledgement on this socket.
    pub fn begin_acknowledgement(&self, ack: AckFrame) -> Option<Acknowledgement> {
        let window = &mut self.lock_state().window;
        let mut envelopes = Vec::new();
        for id in ack.envelope_ids {
            envelopes.extend(window.acknowledge_envelope(id));
        }
        for id in ack.rejected_envelope_ids {
            if let Some(mut envelope) = window.acknowledge_envelope(id) {
                envelope.receipt_key_id = None;
                envelopes.push(envelope);
            }
        }
        let mut receipt_message_ids = ack.receipt_message_ids;
        receipt_message_ids.retain(|&message_id| window.acknowledge_receipt(message_id));

        let is_empty = envelopes.is_empty() && receipt_message_ids.is_empty();
        (!is_empty).then_some(Acknowledgement {
            envelopes,
            receipt_message_ids,
        })
    }

    pub fn finish_acknowledgement(&self, acknowledgement: &Acknowledgement) {
        self.update_state(|state| {
            for envelope in &acknowledgement.envelopes {
                state.window.remove_envelope(envelope.id);
            }
            for &message_id in &acknowledgement.receipt_message_ids {
                state.window.remove_receipt(message_id);
            }
        });
    }

    /// Records a stored send, and returns whether it is this socket's first in the conversation.
    pub fn record_conversation(&self, conversation_id: Uuid) -> bool {
        let conversation_ids = &mut self.lock_state().recorded_conversation_ids;
        if conversation_ids.len() >= MAX_RECORDED_CONVERSATION_COUNT {
            conversation_ids.clear();
        }
        conversation_ids.insert(conversation_id)
    }

    /// Wakes the socket's task only if the update leaves it something to do.
    fn update_state(&self, update: impl FnOnce(&mut MailboxState)) {
        let mut state = self.lock_state();
        update(&mut state);
        let has_output =
            !state.frames.is_empty() || state.close_reason.is_some() || state.can_read_backlog();
        drop(state);
        if has_output {
            self.output_ready.notify_one();
        }
    }

    fn lock_state(&self) -> MutexGuard<'_, MailboxState> {
        self.state.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl MailboxState {
    fn is_caught_up(&self) -> bool {
        !self.has_backlog && !self.is_reading_backlog && self.window.has_capacity()
    }

    fn can_read_backlog(&self) -> bool {
        self.has_backlog && !self.is_reading_backlog && self.window.has_capacity()
    }

    fn send_envelope(&mut self, envelope: OutgoingEnvelope) {
        if self.window.add_envelope(envelope.record) {
            self.frames.push(envelope.frame);
        }
    }

    fn send_receipt(&mut self, message_id: Uuid) {
        if self.window.add_receipt(message_id) {
            self.frames
                .push(ServerFrame::Receipt { message_id }.encode());
        }
    }
}
