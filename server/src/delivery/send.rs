//! The checks of a `send` that need no database.

use std::sync::Arc;

use tokio::sync::OwnedSemaphorePermit;
use uuid::{Builder, Uuid, uuid};

use super::frames::{EnvelopeKind, SendErrorCode, SendFrame, SendRefusedFrame, ServerFrame};
use super::mailbox::{Mailbox, SocketIdentity};

const DIRECT_CONVERSATION_NAMESPACE: Uuid = uuid!("6f1d7c52-3b0e-5a49-9c84-7e2a5d10b3f6");

/// 1,000 members with 5 keys each.
const MAX_ENVELOPE_COUNT: usize = 5000;
/// Two accounts with 5 keys each. It also keeps large sends out of the direct writers' batches.
const MAX_DIRECT_ENVELOPE_COUNT: usize = 10;
/// Fits 16 KiB of text in which every character needs a JSON escape.
const MAX_CIPHERTEXT_BYTES: usize = 128 * 1024;

/// The PostgreSQL type `send_input`.
#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "send_input")]
pub struct SendInput {
    pub message_id: Uuid,
    pub conversation_id: Uuid,
    pub sender_id: Uuid,
    pub sender_key_id: Uuid,
    pub peer_account_id: Option<Uuid>,
    pub attachment_id: Option<Uuid>,
    pub kind: EnvelopeKind,
    pub is_silent: bool,
    pub envelope_ids: Vec<Uuid>,
    pub recipient_key_ids: Vec<Uuid>,
    pub nonces: Vec<[u8; 24]>,
    pub ciphertexts: Vec<Vec<u8>>,
}

/// A `send` that awaits its answer. It counts against its socket's inbound budget until dropped.
pub struct PendingSend {
    pub sender: Arc<Mailbox>,
    pub message_id: Uuid,
    pub _inbound_permit: OwnedSemaphorePermit,
}

impl PendingSend {
    pub fn refuse_send(&self, error_code: SendErrorCode) {
        let refusal = SendRefusedFrame::new(self.message_id, error_code);
        self.sender.push_frame(&ServerFrame::SendRefused(refusal));
    }
}

pub fn derive_direct_conversation_id(account_id: Uuid, peer_account_id: Uuid) -> Uuid {
    let name = format!(
        "{}:{}",
        account_id.min(peer_account_id),
        account_id.max(peer_account_id)
    );
    Uuid::new_v5(&DIRECT_CONVERSATION_NAMESPACE, name.as_bytes())
}

/// Returns `None` if the frame is invalid whatever the database holds.
pub fn validate_send(sender: &SocketIdentity, mut frame: SendFrame) -> Option<SendInput> {
    let envelopes = &mut frame.envelopes;
    envelopes.sort_unstable_by_key(|envelope| envelope.recipient_key_id);
    let has_unique_keys =
        envelopes.is_sorted_by(|left, right| left.recipient_key_id < right.recipient_key_id);
    let has_valid_sizes = envelopes
        .iter()
        .all(|envelope| (1..=MAX_CIPHERTEXT_BYTES).contains(&envelope.ciphertext.0.len()));
    let has_valid_destination = match frame.recipient_account_id {
        Some(peer_account_id) => {
            peer_account_id != sender.account_id
                && envelopes.len() <= MAX_DIRECT_ENVELOPE_COUNT
                && frame.conversation_id
                    == derive_direct_conversation_id(sender.account_id, peer_account_id)
        }
        None => envelopes.len() <= MAX_ENVELOPE_COUNT,
    };
    if !(has_unique_keys && has_valid_sizes && has_valid_destination) {
        return None;
    }

    Some(SendInput {
        message_id: frame.message_id,
        conversation_id: frame.conversation_id,
        sender_id: sender.account_id,
        sender_key_id: sender.key_id,
        peer_account_id: frame.recipient_account_id,
        attachment_id: frame.attachment_id,
        kind: frame.kind,
        is_silent: frame.is_silent,
        envelope_ids: envelopes.iter().map(|_| generate_id()).collect(),
        recipient_key_ids: envelopes
            .iter()
            .map(|envelope| envelope.recipient_key_id)
            .collect(),
        nonces: envelopes.iter().map(|envelope| envelope.nonce.0).collect(),
        ciphertexts: envelopes
            .drain(..)
            .map(|envelope| envelope.ciphertext.0)
            .collect(),
    })
}

/// Unlike `Uuid::new_v4`, this makes no system call.
fn generate_id() -> Uuid {
    Builder::from_random_bytes(rand::random()).into_uuid()
}
