//! Records which accounts have the app in the foreground.

use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Data;
use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use tokio::sync::OwnedSemaphorePermit;
use uuid::Uuid;

use super::batch::BatchHandler;
use super::frames::ServerFrame;
use super::mailbox::Mailbox;
use crate::state::AppState;

/// An account is active for this long after its last `presence` frame.
pub const PRESENCE_DURATION: Duration = Duration::from_secs(30);

pub struct PresenceJob {
    pub mailbox: Arc<Mailbox>,
    pub _inbound_permit: OwnedSemaphorePermit,
}

#[derive(Clone)]
pub struct PresenceWriter {
    pub state: Data<AppState>,
}

impl BatchHandler for PresenceWriter {
    type Job = PresenceJob;

    const NAME: &'static str = "presence_writer";
    const MAX_WEIGHT: usize = 4096;
    const DELAY: Option<Duration> = Some(Duration::from_millis(50));

    async fn process_batch(
        &self,
        connection: &mut PgConnection,
        jobs: &[PresenceJob],
    ) -> sqlx::Result<()> {
        let account_ids: Vec<Uuid> = jobs
            .iter()
            .map(|job| job.mailbox.identity.account_id)
            .collect();
        // An app that is connected has fetched what a hint announces, so its push is obsolete.
        // Sorted, so that the batches of two nodes cannot deadlock.
        sqlx::query!(
            "WITH obsolete_pushes AS (
                 DELETE FROM pending_pushes WHERE ctid = ANY (ARRAY(
                     SELECT ctid FROM pending_pushes WHERE account_id = ANY ($1) AND is_hint
                     FOR UPDATE SKIP LOCKED
                 ))
             )
             INSERT INTO presence (account_id, last_seen)
             SELECT id, $2 FROM accounts WHERE id = ANY ($1) ORDER BY id
             ON CONFLICT (account_id) DO UPDATE SET last_seen = excluded.last_seen",
            &account_ids,
            self.state.clock.now(),
        )
        .execute(connection)
        .await?;
        for job in jobs {
            job.mailbox.push_frame(&ServerFrame::PresenceAck);
        }
        Ok(())
    }

    /// The socket itself is healthy, and the next heartbeat records the presence.
    fn fail_job(&self, job: &PresenceJob) {
        job.mailbox.push_frame(&ServerFrame::PresenceAck);
    }
}

pub async fn delete_expired_presence(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM presence WHERE account_id = ANY (ARRAY(
             SELECT account_id FROM presence WHERE last_seen < $1 FOR UPDATE SKIP LOCKED
         ))",
        now - PRESENCE_DURATION,
    )
    .execute(pool)
    .await?;
    Ok(())
}
