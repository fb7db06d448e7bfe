//! Commits batches of sends, then answers the senders and hands the envelopes to local recipients.

use std::sync::Arc;

use actix_web::web::Data;
use chrono::{DateTime, SubsecRound, Utc};
use sqlx::PgConnection;

use super::batch::{BatchHandler, BatchQueue};
use super::frames::{EnvelopeFrame, SendErrorCode, ServerFrame};
use super::queue_limit::{QueueSample, should_sample_envelope};
use super::refusal_reporter::RefusalJob;
use super::registry::Registry;
use super::send::{PendingSend, SendInput};
use super::send_store::{Refusal, SendBatch, SendOutcome};
use crate::state::AppState;

/// The weight of a row apart from its ciphertext.
const ROW_OVERHEAD_BYTES: usize = 256;

pub struct SendJob {
    pub pending_send: Arc<PendingSend>,
    pub input: SendInput,
}

#[derive(Clone)]
pub struct SendWriter {
    pub state: Data<AppState>,
    pub registry: Arc<Registry>,
    pub refusals: Arc<BatchQueue<RefusalJob>>,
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
        let batch = SendBatch {
            inputs: jobs.iter().map(|job| &job.input).collect(),
            sent_at,
            node_id: self.registry.node_id,
        };
        let outcomes = batch.store_sends(connection).await?;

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

        for index in outcome.list_stored_indexes() {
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
        let report = RefusalJob {
            pending_send: job.pending_send.clone(),
            conversation_id: job.input.conversation_id,
            peer_account_id: job.input.peer_account_id,
            refusal,
        };
        self.refusals.submit_job(report.conversation_id, report);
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
