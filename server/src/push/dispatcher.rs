use std::time::Duration;

use actix_web::web::Data;
use sqlx::PgPool;
use tokio::time::sleep;

use super::{Push, store};
use crate::logging::describe_database_error;
use crate::state::AppState;

/// Polling finds new messages and ended presence alike, on any node and after any crash.
const POLL_INTERVAL: Duration = Duration::from_millis(200);
const RETRY_INTERVAL: Duration = Duration::from_secs(2);

/// Bounds how long an `ack` can wait for a row that the dispatcher has locked.
const MAX_BATCH_SIZE: usize = 100;

pub async fn run_dispatcher(pool: PgPool, state: Data<AppState>) {
    loop {
        let delay = match dispatch_due_pushes(&pool, &state).await {
            Ok(()) => POLL_INTERVAL,
            Err(error) => {
                tracing::warn!(
                    error = describe_database_error(&error),
                    "push dispatch failed"
                );
                RETRY_INTERVAL
            }
        };
        sleep(delay).await;
    }
}

/// Passes each pending push of an inactive account to the gateway, once.
pub async fn dispatch_due_pushes(pool: &PgPool, state: &AppState) -> sqlx::Result<()> {
    loop {
        let mut transaction = pool.begin().await?;
        let due_pushes =
            store::claim_due_pushes(&mut transaction, state.clock.now(), MAX_BATCH_SIZE).await?;
        for due_push in &due_pushes {
            let push = Push::new(due_push.conversation_id);
            state
                .push_gateway
                .send_to_accounts(&mut transaction, &due_push.account_ids, push)
                .await?;
        }
        transaction.commit().await?;
        if due_pushes.is_empty() {
            return Ok(());
        }
    }
}
