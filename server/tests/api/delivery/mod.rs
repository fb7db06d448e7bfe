mod attachments;
mod direct;
mod flow_control;
mod frames;
mod liveness;
mod nodes;
mod plans;
mod presence;
mod receipts;
mod rooms;
mod sessions;

use sqlx::{Postgres, Transaction};

use crate::helpers::{TestApp, TestUser, wait_until};

async fn start_with_two_users() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let (alice, bob) = tokio::join!(app.sign_up("alice"), app.sign_up("bob"));
    (app, alice, bob)
}

async fn wait_for_row_count(app: &TestApp, table_name: &str, expected_count: i64) {
    let description = format!("{table_name} has {expected_count} rows");
    wait_until(&description, async || {
        app.count_rows(table_name).await == expected_count
    })
    .await;
}

/// Queues envelopes with no notice, as a node whose notice is lost would.
async fn insert_envelopes(
    executor: impl sqlx::PgExecutor<'_>,
    sender: &TestUser,
    recipient: &TestUser,
    envelope_count: i32,
    ciphertext_bytes: usize,
) {
    sqlx::query(
        "INSERT INTO envelopes (message_id, conversation_id, sender_id, sender_key_id,
             recipient_account_id, recipient_key_id, kind, is_silent, nonce, ciphertext)
         SELECT gen_random_uuid(), $1, $1, $2, $3, $4, 'text', false, '', $5
         FROM generate_series(1, $6)",
    )
    .bind(sender.account_id)
    .bind(sender.device_key_id)
    .bind(recipient.account_id)
    .bind(recipient.device_key_id)
    .bind(vec![0_u8; ciphertext_bytes])
    .bind(envelope_count)
    .execute(executor)
    .await
    .unwrap();
}

/// Makes every send batch block after its checks, until the returned transaction ends.
async fn pause_envelope_inserts(app: &TestApp) -> Transaction<'static, Postgres> {
    app.execute_sql(
        "CREATE FUNCTION wait_for_test_lock() RETURNS trigger LANGUAGE plpgsql
             AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NEW; END';
         CREATE TRIGGER pause BEFORE INSERT ON envelopes
             FOR EACH ROW EXECUTE FUNCTION wait_for_test_lock();",
    )
    .await;
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query("SELECT pg_advisory_xact_lock(1)")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

async fn wait_for_paused_batch(app: &TestApp) {
    let waiters = "pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'";
    wait_until("a batch is paused", async || {
        app.count_rows(waiters).await > 0
    })
    .await;
}
