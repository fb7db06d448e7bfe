//! Applies the notices of all nodes to this node's sockets.

use std::convert::Infallible;
use std::io;
use std::time::Duration;

use actix_web::web::Data;
use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio::time::{sleep, timeout};

use super::Delivery;
use super::frames::{CloseReason, ServerFrame};
use super::notices::{NOTICE_CHANNEL, Notice};
use crate::logging::describe_database_error;

const RECONNECT_DELAY: Duration = Duration::from_millis(250);

/// A silent connection is probed after this time, and given the same time to answer.
const PROBE_TIMEOUT: Duration = Duration::from_secs(5);

pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    // A lost connection must surface here, because notices are lost with it.
    listener.eager_reconnect(false);
    listener.listen(NOTICE_CHANNEL).await?;
    Ok(listener)
}

pub async fn run_listener(delivery: Data<Delivery>, pool: PgPool, mut listener: PgListener) {
    loop {
        let Err(error) = receive_notices(&delivery, listener).await;
        tracing::warn!(
            error = describe_database_error(&error),
            "listener connection lost"
        );
        listener = loop {
            sleep(RECONNECT_DELAY).await;
            if let Ok(listener) = connect_listener(&pool).await {
                break listener;
            }
        };
        recover_lost_notices(&delivery);
    }
}

async fn receive_notices(
    delivery: &Delivery,
    mut listener: PgListener,
) -> sqlx::Result<Infallible> {
    loop {
        let Ok(received) = timeout(PROBE_TIMEOUT, listener.try_recv()).await else {
            let probe = sqlx::query("SELECT 1").execute(&mut listener);
            timeout(PROBE_TIMEOUT, probe)
                .await
                .map_err(io::Error::from)??;
            continue;
        };
        let notification = received?.ok_or(io::Error::from(io::ErrorKind::ConnectionAborted))?;
        match serde_json::from_str(notification.payload()) {
            Ok(notice) => apply_notice(delivery, notice),
            // During an upgrade, a newer node can send a notice that this one does not know.
            Err(_) => tracing::warn!("ignored an unknown notice"),
        }
    }
}

fn apply_notice(delivery: &Delivery, notice: Notice) {
    let registry = &delivery.registry;
    match notice {
        Notice::Queued { node_id, .. } if node_id == registry.node_id => {}
        Notice::Queued { key_ids, .. } => {
            for key_id in key_ids {
                if let Some(mailbox) = registry.find_mailbox(key_id) {
                    mailbox.mark_backlog();
                }
            }
        }
        Notice::SocketOpened { key_id, opened_at } => {
            if let Some(mailbox) = registry.find_mailbox(key_id)
                && mailbox.identity.opened_at < opened_at
            {
                mailbox.close_socket(CloseReason::Replaced);
            }
        }
        Notice::SessionsChanged { account_id } => {
            for mailbox in registry.list_account_mailboxes(account_id) {
                delivery.session_checks.submit_job(account_id, mailbox);
            }
        }
        Notice::Push { session_ids, push } => {
            delivery
                .state
                .push_sockets
                .deliver_push(&session_ids, &push);
        }
        Notice::Hint { account_ids, hint } => {
            let frame = ServerFrame::from(hint);
            for account_id in account_ids {
                for mailbox in registry.list_account_mailboxes(account_id) {
                    mailbox.push_frame(&frame);
                }
            }
        }
    }
}

/// Assumes that every socket missed every kind of notice.
fn recover_lost_notices(delivery: &Delivery) {
    delivery.state.push_sockets.close_all_sockets();
    for mailbox in delivery.registry.list_mailboxes() {
        mailbox.mark_backlog();
        mailbox.push_frame(&ServerFrame::AccountChanged);
        let account_id = mailbox.identity.account_id;
        delivery.session_checks.submit_job(account_id, mailbox);
    }
}
