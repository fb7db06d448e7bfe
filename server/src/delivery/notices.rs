//! What nodes tell each other through `NOTIFY`. PostgreSQL sends a notice only if its transaction
//! commits.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::push::Push;

pub const NOTICE_CHANNEL: &str = "tacet_delivery";

/// Keeps a payload below PostgreSQL's limit of 8,000 bytes, at 39 bytes per ID.
const MAX_IDS_PER_NOTICE: usize = 190;

/// Tells a connected device to fetch something again. Hints are not queued for offline devices.
#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub enum Hint {
    JoinRequest {
        room_id: Uuid,
    },
    JoinDecision {
        room_id: Uuid,
        request_id: Uuid,
        is_approved: bool,
    },
    RoomChanged {
        room_id: Uuid,
    },
    AccountChanged,
}

#[derive(Deserialize, Serialize)]
pub enum Notice {
    /// The node `node_id` queued envelopes or receipts for these keys.
    Queued {
        node_id: Uuid,
        key_ids: Vec<Uuid>,
    },
    SocketOpened {
        key_id: Uuid,
        opened_at: DateTime<Utc>,
    },
    SessionsChanged {
        account_id: Uuid,
    },
    Hint {
        account_ids: Vec<Uuid>,
        hint: Hint,
    },
    Push {
        session_ids: Vec<Uuid>,
        push: Push,
    },
}

impl Notice {
    pub fn encode(&self) -> String {
        serde_json::to_string(self).expect("a notice has only serializable fields")
    }
}

/// Sends `hint` to every socket of the accounts, on every node, when the transaction commits.
pub async fn publish_hint(
    connection: &mut PgConnection,
    account_ids: &[Uuid],
    hint: Hint,
) -> sqlx::Result<()> {
    let notices = account_ids
        .chunks(MAX_IDS_PER_NOTICE)
        .map(|chunk| Notice::Hint {
            account_ids: chunk.to_vec(),
            hint,
        });
    publish_notices(connection, notices.collect()).await
}

/// Writes `push` to the sessions' push sockets, on every node, when the transaction commits.
pub async fn publish_push(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    push: Push,
) -> sqlx::Result<()> {
    let notices = session_ids
        .chunks(MAX_IDS_PER_NOTICE)
        .map(|chunk| Notice::Push {
            session_ids: chunk.to_vec(),
            push: push.clone(),
        });
    publish_notices(connection, notices.collect()).await
}

/// Closes the account's sockets whose session has ended, on every node, when the transaction commits.
pub async fn publish_sessions_changed(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    publish_notices(connection, vec![Notice::SessionsChanged { account_id }]).await
}

pub async fn publish_notices(
    connection: &mut PgConnection,
    notices: Vec<Notice>,
) -> sqlx::Result<()> {
    let payloads: Vec<String> = notices.iter().map(Notice::encode).collect();
    sqlx::query!(
        "SELECT count(pg_notify($1, payload)) FROM unnest($2::text[]) AS payload",
        NOTICE_CHANNEL,
        &payloads,
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}

/// Returns the payloads that wake `key_ids` on other nodes, for a batch to send with its own commit.
pub fn encode_queued_notices(node_id: Uuid, key_ids: impl Iterator<Item = Uuid>) -> Vec<String> {
    let mut key_ids: Vec<Uuid> = key_ids.collect();
    key_ids.sort_unstable();
    key_ids.dedup();
    key_ids
        .chunks(MAX_IDS_PER_NOTICE)
        .map(|chunk| {
            let key_ids = chunk.to_vec();
            Notice::Queued { node_id, key_ids }.encode()
        })
        .collect()
}
