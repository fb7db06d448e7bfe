//! Deletes what devices have acknowledged, and queues the receipts for it.

use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Data;
use sqlx::PgConnection;

use super::batch::BatchHandler;
use super::frames::CloseReason;
use super::mailbox::{Acknowledgement, Mailbox};
use super::notices::{NOTICE_CHANNEL, encode_queued_notices};
use super::registry::Registry;
use crate::state::AppState;

pub struct AckJob {
    pub mailbox: Arc<Mailbox>,
    pub acknowledgement: Acknowledgement,
}

#[derive(Clone)]
pub struct AckWriter {
    pub state: Data<AppState>,
    pub registry: Arc<Registry>,
}

impl BatchHandler for AckWriter {
    type Job = AckJob;

    const NAME: &'static str = "ack_writer";
    const MAX_WEIGHT: usize = 4096;
    /// Commits that notify take turns on one PostgreSQL lock. Nobody waits for an `ack`, so rare and
    /// large batches leave that lock to the sends, and put several receipts in one socket write.
    const DELAY: Option<Duration> = Some(Duration::from_millis(100));

    fn get_weight(job: &AckJob) -> usize {
        job.acknowledgement.envelopes.len() + job.acknowledgement.receipt_message_ids.len()
    }

    async fn process_batch(
        &self,
        connection: &mut PgConnection,
        jobs: &[AckJob],
    ) -> sqlx::Result<()> {
        let (mut recipient_key_ids, mut sequences, mut causes_receipts) = (vec![], vec![], vec![]);
        let (mut receipt_key_ids, mut receipt_message_ids) = (vec![], vec![]);
        let mut woken_key_ids = vec![];
        for job in jobs {
            let key_id = job.mailbox.identity.key_id;
            for envelope in &job.acknowledgement.envelopes {
                recipient_key_ids.push(key_id);
                sequences.push(envelope.sequence);
                causes_receipts.push(envelope.receipt_key_id.is_some());
                woken_key_ids.extend(envelope.receipt_key_id);
            }
            for &message_id in &job.acknowledgement.receipt_message_ids {
                receipt_key_ids.push(key_id);
                receipt_message_ids.push(message_id);
            }
        }

        let queued_receipts = sqlx::query_file!(
            "src/delivery/sql/store_acks.sql",
            &recipient_key_ids,
            &sequences,
            &causes_receipts,
            &receipt_key_ids,
            &receipt_message_ids,
            NOTICE_CHANNEL,
            &encode_queued_notices(self.registry.node_id, woken_key_ids.into_iter()),
            self.state.clock.now(),
        )
        .fetch_all(connection)
        .await?;

        for job in jobs {
            job.mailbox.finish_acknowledgement(&job.acknowledgement);
        }
        for receipt in queued_receipts {
            if let Some(mailbox) = self.registry.find_mailbox(receipt.sender_key_id) {
                mailbox.offer_receipt(receipt.message_id);
            }
        }
        Ok(())
    }

    /// The client reconnects, receives the same items and acknowledges them again.
    fn fail_job(&self, job: &AckJob) {
        job.mailbox.close_socket(CloseReason::Restarting);
    }
}
