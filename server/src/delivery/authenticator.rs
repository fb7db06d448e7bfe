//! Resolves the tokens of new sockets, and closes the sockets whose session has ended.

use std::sync::Arc;
use std::time::Duration;

use sqlx::PgConnection;
use tokio::sync::mpsc;
use uuid::Uuid;

use super::batch::BatchHandler;
use super::frames::CloseReason;
use super::mailbox::{Mailbox, SocketIdentity};
use super::notices::{Notice, publish_notices};

pub struct AuthenticationJob {
    pub token_hash: Vec<u8>,
    pub reply: mpsc::Sender<Result<SocketIdentity, CloseReason>>,
}

#[derive(Clone)]
pub struct Authenticator;

impl BatchHandler for Authenticator {
    type Job = AuthenticationJob;

    const NAME: &'static str = "authenticator";
    const MAX_WEIGHT: usize = 512;

    async fn process_batch(
        &self,
        connection: &mut PgConnection,
        jobs: &[AuthenticationJob],
    ) -> sqlx::Result<()> {
        let token_hashes: Vec<Vec<u8>> = jobs.iter().map(|job| job.token_hash.clone()).collect();
        let rows = sqlx::query!(
            r#"SELECT request.index AS "request_index!", session.id, key.account_id,
                   session.device_key_id, clock_timestamp() AS "opened_at!"
               FROM unnest($1::bytea[]) WITH ORDINALITY AS request (token_hash, index)
               CROSS JOIN LATERAL (
                   SELECT id, device_key_id FROM sessions WHERE token_hash = request.token_hash OFFSET 0
               ) AS session
               CROSS JOIN LATERAL (
                   SELECT account_id, revoked FROM device_keys WHERE id = session.device_key_id OFFSET 0
               ) AS key
               WHERE NOT key.revoked"#,
            &token_hashes,
        )
        .fetch_all(connection)
        .await?;

        let mut results: Vec<_> = jobs
            .iter()
            .map(|_| Err(CloseReason::Unauthorized))
            .collect();
        for row in rows {
            results[row.request_index as usize - 1] = Ok(SocketIdentity {
                session_id: row.id,
                account_id: row.account_id,
                key_id: row.device_key_id,
                opened_at: row.opened_at,
            });
        }
        for (job, result) in jobs.iter().zip(results) {
            // This fails only if the socket has closed meanwhile.
            let _ = job.reply.try_send(result);
        }
        Ok(())
    }

    /// Dropping the job closes its reply channel, which closes the socket with `Restarting`.
    fn fail_job(&self, _job: &AuthenticationJob) {}
}

/// Runs for each new socket, whose session can end before the socket is registered, and again
/// whenever the account's sessions change. It also tells other nodes to close the key's older sockets.
#[derive(Clone)]
pub struct SessionChecker;

impl BatchHandler for SessionChecker {
    type Job = Arc<Mailbox>;

    const NAME: &'static str = "session_checker";
    const MAX_WEIGHT: usize = 1024;
    /// Limits how often a flood of connections takes the `NOTIFY` lock from the sends.
    const DELAY: Option<Duration> = Some(Duration::from_millis(20));

    async fn process_batch(
        &self,
        connection: &mut PgConnection,
        mailboxes: &[Arc<Mailbox>],
    ) -> sqlx::Result<()> {
        let (session_ids, key_ids): (Vec<Uuid>, Vec<Uuid>) = mailboxes
            .iter()
            .map(|mailbox| (mailbox.identity.session_id, mailbox.identity.key_id))
            .unzip();
        let rows = sqlx::query!(
            r#"SELECT
                   EXISTS (SELECT FROM sessions WHERE id = session_id OFFSET 0) AS "has_session!",
                   (SELECT revoked FROM device_keys WHERE id = key_id) IS FALSE AS "has_active_key!"
               FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS socket (session_id, key_id, index)
               ORDER BY index"#,
            &session_ids,
            &key_ids,
        )
        .fetch_all(&mut *connection)
        .await?;

        let mut notices = Vec::new();
        for (mailbox, row) in mailboxes.iter().zip(rows) {
            if !row.has_active_key {
                mailbox.close_socket(CloseReason::Revoked);
            } else if !row.has_session {
                mailbox.close_socket(CloseReason::Unauthorized);
            } else {
                notices.push(Notice::SocketOpened {
                    key_id: mailbox.identity.key_id,
                    opened_at: mailbox.identity.opened_at,
                });
            }
        }
        publish_notices(connection, notices).await
    }

    /// The client reconnects, which checks its session.
    fn fail_job(&self, mailbox: &Arc<Mailbox>) {
        mailbox.close_socket(CloseReason::Restarting);
    }
}
