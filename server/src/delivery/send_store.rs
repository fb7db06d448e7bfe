//! The statements that check and store a batch of sends.

use chrono::{DateTime, Utc};
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::notices::{NOTICE_CHANNEL, encode_queued_notices};
use super::send::SendInput;

/// Why `store_sends.sql` stored nothing for a send.
#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Refusal {
    KeySetMismatch,
    QueueFull,
    AttachmentNotFound,
}

pub struct SendOutcome {
    /// The send's index in its batch, from 1.
    ordinality: i64,
    pub sequence: i64,
    pub refusal: Option<Refusal>,
    /// Parallel to the send's envelopes; `None` for one that a block or a full queue dropped.
    pub recipient_account_ids: Vec<Option<Uuid>>,
}

pub struct SendBatch<'a> {
    pub inputs: Vec<&'a SendInput>,
    pub sent_at: DateTime<Utc>,
    pub node_id: Uuid,
}

impl SendBatch<'_> {
    /// Commits the batch, and returns one outcome per input, in order.
    ///
    /// PostgreSQL initialises every part of a statement on each run, used or not. Attachments
    /// therefore have their own statements, and a batch without any is one short round trip.
    pub async fn store_sends(
        &self,
        connection: &mut PgConnection,
    ) -> sqlx::Result<Vec<SendOutcome>> {
        let has_attachment = |input: &&SendInput| input.attachment_id.is_some();
        if !self.inputs.iter().any(has_attachment) {
            return self.insert_envelopes(connection, &[]).await;
        }
        let mut transaction = connection.begin().await?;
        let missing_ordinalities = self.lock_attachments(&mut transaction).await?;
        let outcomes = self
            .insert_envelopes(&mut transaction, &missing_ordinalities)
            .await?;
        self.grant_downloads(&mut transaction, &outcomes).await?;
        transaction.commit().await?;
        Ok(outcomes)
    }

    async fn insert_envelopes(
        &self,
        connection: &mut PgConnection,
        missing_attachment_ordinalities: &[i64],
    ) -> sqlx::Result<Vec<SendOutcome>> {
        let inputs = self.inputs.as_slice();
        let key_ids = inputs.iter().flat_map(|input| &input.recipient_key_ids);
        let mut outcomes = sqlx::query_file_as!(
            SendOutcome,
            "src/delivery/sql/store_sends.sql",
            inputs as &[&SendInput],
            self.sent_at,
            NOTICE_CHANNEL,
            &encode_queued_notices(self.node_id, key_ids.copied()),
            missing_attachment_ordinalities,
        )
        .fetch_all(connection)
        .await?;
        outcomes.sort_unstable_by_key(|outcome| outcome.ordinality);
        Ok(outcomes)
    }

    /// Returns the ordinalities of the sends whose attachment is missing, expired or not their own.
    async fn lock_attachments(&self, connection: &mut PgConnection) -> sqlx::Result<Vec<i64>> {
        let (attachment_ids, sender_ids): (Vec<Option<Uuid>>, Vec<Uuid>) = self
            .inputs
            .iter()
            .map(|input| (input.attachment_id, input.sender_id))
            .unzip();
        sqlx::query_file_scalar!(
            "src/delivery/sql/lock_attachments.sql",
            &attachment_ids as &[Option<Uuid>],
            &sender_ids,
            self.sent_at,
        )
        .fetch_all(connection)
        .await
    }

    async fn grant_downloads(
        &self,
        connection: &mut PgConnection,
        outcomes: &[SendOutcome],
    ) -> sqlx::Result<()> {
        let mut sent_attachment_ids = vec![];
        let (mut granted_attachment_ids, mut granted_key_ids) = (vec![], vec![]);
        for (input, outcome) in self.inputs.iter().zip(outcomes) {
            if let (Some(attachment_id), None) = (input.attachment_id, outcome.refusal) {
                sent_attachment_ids.push(attachment_id);
                for index in outcome.list_stored_indexes() {
                    granted_attachment_ids.push(attachment_id);
                    granted_key_ids.push(input.recipient_key_ids[index]);
                }
            }
        }
        sqlx::query_file!(
            "src/delivery/sql/grant_downloads.sql",
            &sent_attachment_ids,
            &granted_attachment_ids,
            &granted_key_ids,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

impl SendOutcome {
    /// For a send with no refusal, the indexes of its stored envelopes.
    pub fn list_stored_indexes(&self) -> impl Iterator<Item = usize> {
        let account_ids = self.recipient_account_ids.iter().enumerate();
        account_ids.filter_map(|(index, account_id)| account_id.map(|_| index))
    }
}
