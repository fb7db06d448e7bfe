use serde_json::{Value, json};

use super::{start_with_two_users, wait_for_row_count};
use crate::helpers::{TestUser, build_direct_send};

async fn receive_and_acknowledge(recipient: &TestUser, send: &Value) {
    let mut socket = recipient.connect().await;
    let envelope = socket.expect_envelope(send).await;
    socket.acknowledge_envelope(&envelope).await;
}

#[tokio::test]
async fn an_ack_deletes_the_envelope_and_sends_a_receipt() {
    let (app, alice, bob) = start_with_two_users().await;
    let mut alice_socket = alice.connect().await;
    let send = build_direct_send(&alice, &[&bob]);
    alice_socket.store_message(&send).await;

    receive_and_acknowledge(&bob, &send).await;

    assert_eq!(
        alice_socket.expect_frame("receipt").await["message_id"],
        send["message_id"]
    );
    assert_eq!(app.count_rows("envelopes").await, 0);
}

#[tokio::test]
async fn a_sender_that_was_offline_gets_the_receipt_until_it_acknowledges_it() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = build_direct_send(&alice, &[&bob]);
    alice.connect().await.store_message(&send).await;
    receive_and_acknowledge(&bob, &send).await;
    wait_for_row_count(&app, "receipts", 1).await;

    alice.connect().await.expect_frame("receipt").await;
    let mut socket = alice.connect().await;
    let receipt = socket.expect_frame("receipt").await;
    socket
        .send_frame(&json!({ "type": "ack", "receipt_message_ids": [receipt["message_id"]] }))
        .await;

    wait_for_row_count(&app, "receipts", 0).await;
}

#[tokio::test]
async fn two_acks_of_one_message_leave_one_pending_receipt() {
    let (app, alice, bob) = start_with_two_users().await;
    let bob_tablet = bob.add_device().await;
    let send = build_direct_send(&alice, &[&bob, &bob_tablet]);
    alice.connect().await.store_message(&send).await;

    receive_and_acknowledge(&bob, &send).await;
    receive_and_acknowledge(&bob_tablet, &send).await;

    wait_for_row_count(&app, "envelopes", 0).await;
    assert_eq!(app.count_rows("receipts").await, 1);
}

#[tokio::test]
async fn an_ack_by_the_senders_own_device_causes_no_receipt() {
    let (app, alice, bob) = start_with_two_users().await;
    let alice_tablet = alice.add_device().await;
    let send = build_direct_send(&alice, &[&bob, &alice_tablet]);
    alice.connect().await.store_message(&send).await;

    receive_and_acknowledge(&alice_tablet, &send).await;

    wait_for_row_count(&app, "envelopes", 1).await;
    assert_eq!(app.count_rows("receipts").await, 0);
}

#[tokio::test]
async fn a_silent_message_causes_no_receipt() {
    let (app, alice, bob) = start_with_two_users().await;
    let mut send = build_direct_send(&alice, &[&bob]);
    send["is_silent"] = json!(true);
    alice.connect().await.store_message(&send).await;

    receive_and_acknowledge(&bob, &send).await;

    wait_for_row_count(&app, "envelopes", 0).await;
    assert_eq!(app.count_rows("receipts").await, 0);
}

#[tokio::test]
async fn a_rejected_envelope_is_deleted_with_no_receipt() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = build_direct_send(&alice, &[&bob]);
    alice.connect().await.store_message(&send).await;
    let mut socket = bob.connect().await;
    let envelope = socket.expect_envelope(&send).await;

    socket
        .send_frame(&json!({ "type": "ack", "rejected_envelope_ids": [envelope["id"]] }))
        .await;

    wait_for_row_count(&app, "envelopes", 0).await;
    assert_eq!(app.count_rows("receipts").await, 0);
}

#[tokio::test]
async fn another_account_cannot_acknowledge_an_envelope() {
    let (app, alice, bob) = start_with_two_users().await;
    let carol = app.sign_up("carol").await;
    let sends = [&bob, &carol].map(|recipient| build_direct_send(&alice, &[recipient]));
    let mut alice_socket = alice.connect().await;
    for send in &sends {
        alice_socket.store_message(send).await;
    }
    let bob_envelope = bob.connect().await.expect_envelope(&sends[0]).await;
    let mut carol_socket = carol.connect().await;
    let carol_envelope = carol_socket.expect_frame("envelope").await;

    let envelope_ids = [&bob_envelope["id"], &carol_envelope["id"]];
    carol_socket
        .send_frame(&json!({ "type": "ack", "envelope_ids": envelope_ids }))
        .await;

    alice_socket.expect_frame("receipt").await;
    bob.connect().await.expect_envelope(&sends[0]).await;
}
