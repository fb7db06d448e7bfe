//! Answers a `send` that had the wrong key set with the current one. A large room's set takes
//! milliseconds to load, so this runs apart from the send writers.

use std::sync::Arc;

use sqlx::PgConnection;
use uuid::Uuid;

use super::batch::BatchHandler;
use super::frames::{SendErrorCode, SendRefusedFrame, ServerFrame};
use super::send::PendingSend;
use crate::device_keys::store::list_profiles;

pub struct KeySetJob {
    pub pending_send: Arc<PendingSend>,
    pub conversation_id: Uuid,
    pub peer_account_id: Option<Uuid>,
}

#[derive(Clone)]
pub struct KeySetReporter;

impl BatchHandler for KeySetReporter {
    type Job = KeySetJob;

    const NAME: &'static str = "key_set_reporter";
    const MAX_WEIGHT: usize = 1;

    async fn process_batch(
        &self,
        connection: &mut PgConnection,
        jobs: &[KeySetJob],
    ) -> sqlx::Result<()> {
        for job in jobs {
            report_key_set(connection, job).await?;
        }
        Ok(())
    }

    fn fail_job(&self, job: &KeySetJob) {
        job.pending_send.refuse_send(SendErrorCode::ServerBusy);
    }
}

async fn report_key_set(connection: &mut PgConnection, job: &KeySetJob) -> sqlx::Result<()> {
    let pending_send = &job.pending_send;
    let sender_id = pending_send.sender.identity.account_id;
    let account_ids = match job.peer_account_id {
        Some(peer_account_id) => vec![sender_id, peer_account_id],
        None => {
            sqlx::query_scalar!(
                "SELECT account_id FROM room_members WHERE room_id = $1",
                job.conversation_id
            )
            .fetch_all(&mut *connection)
            .await?
        }
    };
    // The sender may have been removed since its `send` was checked.
    if !account_ids.contains(&sender_id) {
        pending_send.refuse_send(SendErrorCode::NotAMember);
        return Ok(());
    }
    let refusal = SendRefusedFrame {
        members: Some(list_profiles(connection, &account_ids).await?),
        ..SendRefusedFrame::new(pending_send.message_id, SendErrorCode::KeySetMismatch)
    };
    pending_send
        .sender
        .push_frame(&ServerFrame::SendRefused(refusal));
    Ok(())
}
