//! Answers the sends that stored nothing. It runs apart from the send writers, so that their
//! statement does not pay for finding the cause, or for loading a large room's key set.

use std::sync::Arc;

use sqlx::PgConnection;
use uuid::Uuid;

use super::batch::BatchHandler;
use super::frames::{CloseReason, SendErrorCode, SendRefusedFrame, ServerFrame};
use super::send::PendingSend;
use super::send_store::Refusal;
use crate::device_keys::store::list_profiles;

pub struct RefusalJob {
    pub pending_send: Arc<PendingSend>,
    pub conversation_id: Uuid,
    pub peer_account_id: Option<Uuid>,
    pub refusal: Refusal,
}

#[derive(Clone)]
pub struct RefusalReporter;

impl BatchHandler for RefusalReporter {
    type Job = RefusalJob;

    const NAME: &'static str = "refusal_reporter";
    const MAX_WEIGHT: usize = 1;

    async fn process_batch(
        &self,
        connection: &mut PgConnection,
        jobs: &[RefusalJob],
    ) -> sqlx::Result<()> {
        for job in jobs {
            report_refusal(connection, job).await?;
        }
        Ok(())
    }

    fn fail_job(&self, job: &RefusalJob) {
        job.pending_send.refuse_send(SendErrorCode::ServerBusy);
    }
}

/// A revoked key, a lost membership or a deleted peer takes precedence over `job.refusal`.
async fn report_refusal(connection: &mut PgConnection, job: &RefusalJob) -> sqlx::Result<()> {
    let send = &job.pending_send;
    let sender = &send.sender.identity;
    let conversation = sqlx::query!(
        r#"SELECT
               EXISTS (SELECT FROM device_keys WHERE id = $1 AND NOT revoked) AS "has_active_key!",
               EXISTS (SELECT FROM accounts WHERE id = $2) AS "has_peer!",
               ARRAY(SELECT account_id FROM room_members WHERE room_id = $3) AS "room_member_ids!""#,
        sender.key_id,
        job.peer_account_id,
        job.conversation_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let member_ids = match job.peer_account_id {
        Some(peer_account_id) => vec![sender.account_id, peer_account_id],
        None => conversation.room_member_ids,
    };

    if !conversation.has_active_key {
        send.sender.close_socket(CloseReason::Revoked);
    } else if !member_ids.contains(&sender.account_id) {
        send.refuse_send(SendErrorCode::NotAMember);
    } else if job.peer_account_id.is_some() && !conversation.has_peer {
        send.refuse_send(SendErrorCode::AccountNotFound);
    } else {
        match job.refusal {
            Refusal::KeySetMismatch => report_key_set(connection, send, &member_ids).await?,
            Refusal::QueueFull => send.refuse_send(SendErrorCode::QueueFull),
            Refusal::AttachmentNotFound => send.refuse_send(SendErrorCode::AttachmentNotFound),
        }
    }
    Ok(())
}

async fn report_key_set(
    connection: &mut PgConnection,
    send: &PendingSend,
    member_ids: &[Uuid],
) -> sqlx::Result<()> {
    let refusal = SendRefusedFrame {
        members: Some(list_profiles(connection, member_ids).await?),
        ..SendRefusedFrame::new(send.message_id, SendErrorCode::KeySetMismatch)
    };
    send.sender.push_frame(&ServerFrame::SendRefused(refusal));
    Ok(())
}
