//! Commits batches of sends, then answers the senders and hands the envelopes to local recipients.

use std::sync::Arc;

use actix_web::web::Data;
use chrono::{DateTime, SubsecRound, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::batch::{BatchHandler, BatchQueue};
use super::frames::{CloseReason, EnvelopeFrame, SendErrorCode, ServerFrame};
use super::key_set_reporter::KeySetJob;
use super::notices::{NOTICE_CHANNEL, encode_queued_notices};
use super::queue_limit::{QueueSample, should_sample_envelope};
use super::registry::Registry;
use super::send::{PendingSend, SendInput};
use crate::state::AppState;

/// The weight of a row apart from its ciphertext.
const ROW_OVERHEAD_BYTES: usize = 256;

pub struct SendJob {
    pub pending_send: Arc<PendingSend>,
    pub input: SendInput,
}

/// Why `store_sends.sql` stored nothing for a send.
#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum Refusal {
    SenderRevoked,
    NotAMember,
    AccountNotFound,
    KeySetMismatch,
    QueueFull,
    AttachmentNotFound,
}

struct SendOutcome {
    sequence: i64,
    refusal: Option<Refusal>,
    /// Parallel to the send's envelopes; `None` for one that a block or a full queue dropped.
    recipient_account_ids: Vec<Option<Uuid>>,
}

#[derive(Clone)]
pub struct SendWriter {
    pub state: Data<AppState>,
    pub registry: Arc<Registry>,
    pub key_set_reports: Arc<BatchQueue<KeySetJob>>,
    pub queue_samples: Arc<BatchQueue<QueueSample>>,
}

impl BatchHandler for SendWriter {
    type Job = SendJob;

    const NAME: &'static str = "send_writer";
    /// In bytes. A batch stays within PostgreSQL's default `work_mem`.
    const MAX_WEIGHT: usize = 1024 * 1024;

    fn get_weight(job: &SendJob) -> usize {
        let ciphertexts = job.input.ciphertexts.iter();
        ROW_OVERHEAD_BYTES
            + ciphertexts
                .map(|ciphertext| ROW_OVERHEAD_BYTES + ciphertext.len())
                .sum::<usize>()
    }

    async fn process_batch(
        &self,
        connection: &mut PgConnection,
        jobs: &[SendJob],
    ) -> sqlx::Result<()> {
        let sent_at = self.state.clock.now().trunc_subsecs(3);
        let inputs: Vec<&SendInput> = jobs.iter().map(|job| &job.input).collect();
        let key_ids = inputs.iter().flat_map(|input| &input.recipient_key_ids);
        let outcomes = sqlx::query_file_as!(
            SendOutcome,
            "src/delivery/sql/store_sends.sql",
            &inputs as &[&SendInput],
            sent_at,
            NOTICE_CHANNEL,
            &encode_queued_notices(self.registry.node_id, key_ids.copied()),
        )
        .fetch_all(connection)
        .await?;

        for (job, outcome) in jobs.iter().zip(outcomes) {
            if let Some(refusal) = outcome.refusal {
                self.refuse_job(job, refusal);
                continue;
            }
            self.deliver_envelopes(job, &outcome, sent_at);
            let message_id = job.input.message_id;
            job.pending_send
                .sender
                .push_frame(&ServerFrame::Sent { message_id });
            self.state.metrics.stored_sends.inc();
        }
        Ok(())
    }

    fn fail_job(&self, job: &SendJob) {
        job.pending_send.refuse_send(SendErrorCode::ServerBusy);
    }
}

impl SendWriter {
    fn deliver_envelopes(&self, job: &SendJob, outcome: &SendOutcome, sent_at: DateTime<Utc>) {
        let input = &job.input;
        // The sender's previous message may have gone through another node, whose notice has not
        // arrived yet. Only a backlog read is sure to put that message before this one.
        let is_first_on_socket = job
            .pending_send
            .sender
            .record_conversation(input.conversation_id);

        for (index, &account_id) in outcome.recipient_account_ids.iter().enumerate() {
            if account_id.is_none() {
                continue;
            }
            let recipient_key_id = input.recipient_key_ids[index];
            if should_sample_envelope() {
                let sample = QueueSample {
                    sender_id: input.sender_id,
                    recipient_key_id,
                };
                self.queue_samples.submit_job(recipient_key_id, sample);
            }

            match self.registry.find_mailbox(recipient_key_id) {
                Some(mailbox) if is_first_on_socket => mailbox.mark_backlog(),
                Some(mailbox) => {
                    let frame = build_envelope_frame(input, index, sent_at);
                    mailbox.offer_envelope(mailbox.prepare_envelope(outcome.sequence, frame));
                }
                None => {}
            }
        }
    }

    fn refuse_job(&self, job: &SendJob, refusal: Refusal) {
        let pending_send = &job.pending_send;
        match refusal {
            Refusal::SenderRevoked => pending_send.sender.close_socket(CloseReason::Revoked),
            Refusal::NotAMember => pending_send.refuse_send(SendErrorCode::NotAMember),
            Refusal::AccountNotFound => pending_send.refuse_send(SendErrorCode::AccountNotFound),
            Refusal::QueueFull => pending_send.refuse_send(SendErrorCode::QueueFull),
            Refusal::AttachmentNotFound => {
                pending_send.refuse_send(SendErrorCode::AttachmentNotFound)
            }
            Refusal::KeySetMismatch => {
                let report = KeySetJob {
                    pending_send: pending_send.clone(),
                    conversation_id: job.input.conversation_id,
                    peer_account_id: job.input.peer_account_id,
                };
                self.key_set_reports
                    .submit_job(report.conversation_id, report);
            }
        }
    }
}

fn build_envelope_frame(
    input: &SendInput,
    index: usize,
    sent_at: DateTime<Utc>,
) -> EnvelopeFrame<'_> {
    EnvelopeFrame {
        id: input.envelope_ids[index],
        message_id: input.message_id,
        conversation_id: input.conversation_id,
        sender_id: input.sender_id,
        sender_key_id: input.sender_key_id,
        recipient_key_id: input.recipient_key_ids[index],
        ciphertext: &input.ciphertexts[index],
        nonce: &input.nonces[index],
        kind: input.kind,
        is_silent: input.is_silent,
        attachment_id: input.attachment_id,
        sent_at,
    }
}
