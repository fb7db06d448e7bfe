//! Reads queued envelopes and receipts for sockets that just opened, fell behind, or were woken by
//! another node.

use std::sync::Arc;

use sqlx::PgConnection;
use uuid::Uuid;

use super::batch::BatchHandler;
use super::frames::{CloseReason, EnvelopeFrame, EnvelopeKind};
use super::mailbox::{Mailbox, OutgoingEnvelope};
use super::window::{WINDOW_BYTES, WINDOW_ITEM_COUNT};

#[derive(Default)]
struct BacklogPage {
    envelopes: Vec<OutgoingEnvelope>,
    ciphertext_bytes: usize,
    receipt_message_ids: Vec<Uuid>,
}

impl BacklogPage {
    fn is_full(&self) -> bool {
        self.envelopes.len() >= WINDOW_ITEM_COUNT
            || self.ciphertext_bytes >= WINDOW_BYTES
            || self.receipt_message_ids.len() >= WINDOW_ITEM_COUNT
    }
}

#[derive(Clone)]
pub struct BacklogReader;

impl BatchHandler for BacklogReader {
    type Job = Arc<Mailbox>;

    const NAME: &'static str = "backlog_reader";
    const MAX_WEIGHT: usize = 32;

    async fn process_batch(
        &self,
        connection: &mut PgConnection,
        mailboxes: &[Arc<Mailbox>],
    ) -> sqlx::Result<()> {
        let (mut key_ids, mut skipped_envelope_ids) = (vec![], vec![]);
        let (mut skipped_receipt_key_ids, mut skipped_receipt_message_ids) = (vec![], vec![]);
        for mailbox in mailboxes {
            let key_id = mailbox.identity.key_id;
            let (envelope_ids, receipt_message_ids) = mailbox.list_in_flight_ids();
            key_ids.push(key_id);
            skipped_envelope_ids.extend(envelope_ids);
            skipped_receipt_key_ids.extend(receipt_message_ids.iter().map(|_| key_id));
            skipped_receipt_message_ids.extend(receipt_message_ids);
        }

        let mut envelope_rows = sqlx::query_file!(
            "src/delivery/sql/read_envelopes.sql",
            &key_ids,
            &skipped_envelope_ids,
            WINDOW_ITEM_COUNT as i64,
            WINDOW_BYTES as i64,
        )
        .fetch_all(&mut *connection)
        .await?;
        let receipt_rows = sqlx::query_file!(
            "src/delivery/sql/read_receipts.sql",
            &key_ids,
            &skipped_receipt_key_ids,
            &skipped_receipt_message_ids,
            WINDOW_ITEM_COUNT as i64,
        )
        .fetch_all(connection)
        .await?;

        envelope_rows.sort_by_key(|row| row.sequence);
        let mut pages: Vec<BacklogPage> = mailboxes.iter().map(|_| Default::default()).collect();
        for row in envelope_rows {
            let index = row.request_index as usize - 1;
            let envelope = EnvelopeFrame {
                id: row.id,
                message_id: row.message_id,
                conversation_id: row.conversation_id,
                sender_id: row.sender_id,
                sender_key_id: row.sender_key_id,
                recipient_key_id: key_ids[index],
                ciphertext: &row.ciphertext,
                nonce: &row.nonce,
                kind: row.kind,
                is_silent: row.is_silent,
                attachment_id: row.attachment_id,
                sent_at: row.sent_at,
            };
            let envelope = mailboxes[index].prepare_envelope(row.sequence, envelope);
            pages[index].envelopes.push(envelope);
            pages[index].ciphertext_bytes += row.ciphertext.len();
        }
        for row in receipt_rows {
            let index = row.request_index as usize - 1;
            pages[index].receipt_message_ids.push(row.message_id);
        }
        for (mailbox, page) in mailboxes.iter().zip(pages) {
            let has_more = page.is_full();
            mailbox.finish_backlog_read(page.envelopes, page.receipt_message_ids, has_more);
        }
        Ok(())
    }

    fn fail_job(&self, mailbox: &Arc<Mailbox>) {
        mailbox.close_socket(CloseReason::Restarting);
    }
}
