use std::collections::HashSet;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use serde_json::{Value, json};

use super::{
    insert_envelopes, pause_envelope_inserts, start_with_two_users, wait_for_paused_batch,
    wait_for_row_count,
};
use crate::helpers::{TestApp, TestSocket, TestUser, build_direct_send, wait_until};

const WINDOW_BYTES: usize = 256 * 1024;
const QUEUE_LIMIT: i32 = 10_000;

/// Returns the envelopes that arrive before the answer to a heartbeat.
async fn receive_pending_envelopes(socket: &mut TestSocket) -> Vec<Value> {
    let mut envelopes = vec![socket.expect_frame("envelope").await];
    socket
        .send_frame(&json!({ "type": "presence", "is_active": true }))
        .await;
    loop {
        let frame = socket.receive_frame().await;
        if frame["type"] == "presence_ack" {
            return envelopes;
        }
        envelopes.push(frame);
    }
}

async fn mark_queue_full(app: &TestApp, sender: &TestUser, recipient: &TestUser) {
    insert_envelopes(&app.pool, sender, recipient, QUEUE_LIMIT, 1).await;
    sqlx::query("INSERT INTO full_queues SELECT $1, $2, min(sequence) FROM envelopes")
        .bind(sender.account_id)
        .bind(recipient.device_key_id)
        .execute(&app.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn a_client_that_stops_reading_is_given_a_bounded_number_of_bytes() {
    const CIPHERTEXT_BYTES: usize = 64 * 1024;
    let (app, alice, bob) = start_with_two_users().await;
    let (mut alice_socket, mut bob_socket) = (alice.connect().await, bob.connect().await);

    for _ in 0..40 {
        let mut send = build_direct_send(&alice, &[&bob]);
        send["envelopes"][0]["ciphertext"] = json!(BASE64_STANDARD.encode([0; CIPHERTEXT_BYTES]));
        alice_socket.store_message(&send).await;
    }

    let envelope_count = receive_pending_envelopes(&mut bob_socket).await.len();
    assert!(
        envelope_count * CIPHERTEXT_BYTES <= 2 * WINDOW_BYTES,
        "got {envelope_count}"
    );
    assert_eq!(app.count_rows("envelopes").await, 40);
}

#[tokio::test]
async fn a_backlog_larger_than_the_window_arrives_once_as_it_is_acknowledged() {
    let (app, alice, bob) = start_with_two_users().await;
    insert_envelopes(&app.pool, &alice, &bob, 1000, 2048).await;
    let mut socket = bob.connect().await;

    let mut envelope_ids = HashSet::new();
    for _ in 0..1000 {
        let envelope = socket.expect_frame("envelope").await;
        assert!(
            envelope_ids.insert(envelope["id"].to_string()),
            "a duplicate arrived"
        );
        socket.acknowledge_envelope(&envelope).await;
    }

    wait_for_row_count(&app, "envelopes", 0).await;
}

#[tokio::test]
async fn an_envelope_that_commits_late_with_a_low_sequence_is_delivered() {
    let (app, alice, bob) = start_with_two_users().await;
    let carol = app.sign_up("carol").await;
    let mut bob_socket = bob.connect().await;
    let mut late_transaction = app.pool.begin().await.unwrap();
    insert_envelopes(&mut *late_transaction, &carol, &bob, 1, 1).await;
    let send = build_direct_send(&alice, &[&bob]);
    alice.connect().await.store_message(&send).await;
    bob_socket.expect_envelope(&send).await;

    late_transaction.commit().await.unwrap();
    alice
        .connect()
        .await
        .store_message(&build_direct_send(&alice, &[&bob]))
        .await;

    assert_eq!(
        bob_socket.expect_frame("envelope").await["sender_id"],
        json!(carol.account_id)
    );
}

#[tokio::test]
async fn a_sender_is_refused_soon_after_it_fills_a_queue() {
    let (app, alice, bob) = start_with_two_users().await;
    insert_envelopes(&app.pool, &alice, &bob, QUEUE_LIMIT, 1).await;
    let mut socket = alice.connect().await;

    wait_until("a send is refused with queue_full", async || {
        for _ in 0..200 {
            socket.send_frame(&build_direct_send(&alice, &[&bob])).await;
        }
        let mut is_refused = false;
        for _ in 0..200 {
            is_refused |= socket.receive_frame().await["error_code"] == "queue_full";
        }
        is_refused
    })
    .await;
}

#[tokio::test]
async fn one_senders_full_queue_does_not_stop_another_sender() {
    let (app, alice, bob) = start_with_two_users().await;
    let carol = app.sign_up("carol").await;
    mark_queue_full(&app, &alice, &bob).await;

    carol
        .connect()
        .await
        .store_message(&build_direct_send(&carol, &[&bob]))
        .await;
}

#[tokio::test]
async fn a_key_with_a_full_queue_is_skipped_while_another_key_accepts() {
    let (app, alice, bob) = start_with_two_users().await;
    let bob_tablet = bob.add_device().await;
    mark_queue_full(&app, &alice, &bob).await;

    let send = build_direct_send(&alice, &[&bob, &bob_tablet]);
    alice.connect().await.store_message(&send).await;

    bob_tablet.connect().await.expect_envelope(&send).await;
    assert_eq!(
        app.count_rows("envelopes").await,
        i64::from(QUEUE_LIMIT) + 1
    );
}

#[tokio::test]
async fn a_queue_below_the_limit_loses_its_mark() {
    let (app, alice, bob) = start_with_two_users().await;
    mark_queue_full(&app, &alice, &bob).await;

    let mut socket = bob.connect().await;
    let envelope = socket.expect_frame("envelope").await;
    socket.acknowledge_envelope(&envelope).await;

    wait_for_row_count(&app, "full_queues", 0).await;
}

#[tokio::test]
async fn a_send_that_the_database_rejects_fails_no_other_in_its_batch() {
    let (app, alice, bob) = start_with_two_users().await;
    app.execute_sql("ALTER TABLE envelopes ADD CHECK (kind <> 'video')")
        .await;
    let mut socket = alice.connect().await;
    let pause = pause_envelope_inserts(&app).await;
    socket.send_frame(&build_direct_send(&alice, &[&bob])).await;
    wait_for_paused_batch(&app).await;

    // These three queue behind the paused batch, so they form the next one.
    for kind in ["text", "video", "text"] {
        let mut send = build_direct_send(&alice, &[&bob]);
        send["kind"] = json!(kind);
        socket.send_frame(&send).await;
    }
    socket.exchange_heartbeat().await;
    pause.rollback().await.unwrap();

    for expected_type in ["sent", "sent", "send_refused", "sent"] {
        socket.expect_frame(expected_type).await;
    }
}

#[tokio::test]
async fn dead_rows_are_vacuumed_without_autovacuum() {
    let (app, alice, bob) = start_with_two_users().await;
    app.execute_sql("ALTER TABLE envelopes SET (autovacuum_enabled = false)")
        .await;
    insert_envelopes(&app.pool, &alice, &bob, 30_000, 1).await;

    app.execute_sql("DELETE FROM envelopes; SELECT pg_stat_force_next_flush()")
        .await;

    let vacuumed_tables = "pg_stat_user_tables WHERE relname = 'envelopes' AND vacuum_count > 0";
    wait_for_row_count(&app, vacuumed_tables, 1).await;
}
