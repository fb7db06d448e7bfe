use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::{start_with_two_users, wait_for_row_count};
use crate::helpers::{TestApp, build_direct_send};

#[tokio::test]
async fn an_envelope_arrives_with_the_fields_that_were_sent() {
    let (_app, alice, bob) = start_with_two_users().await;
    let (mut alice_socket, mut bob_socket) = (alice.connect().await, bob.connect().await);

    // The first message is read from the backlog, and the second comes from memory.
    for _ in 0..2 {
        let send = build_direct_send(&alice, &[&bob]);
        alice_socket.store_message(&send).await;
        let envelope = bob_socket.expect_envelope(&send).await;

        let expected_envelope = json!({
            "type": "envelope",
            "id": envelope["id"],
            "message_id": send["message_id"],
            "conversation_id": send["conversation_id"],
            "sender_id": alice.account_id,
            "sender_key_id": alice.device_key_id,
            "recipient_key_id": bob.device_key_id,
            "ciphertext": send["envelopes"][0]["ciphertext"],
            "nonce": send["envelopes"][0]["nonce"],
            "kind": "text",
            "is_silent": false,
            "attachment_id": null,
            "sent_at": envelope["sent_at"],
        });
        assert_eq!(envelope, expected_envelope);
    }
}

#[tokio::test]
async fn sent_follows_the_commit() {
    let (app, alice, bob) = start_with_two_users().await;
    alice
        .connect()
        .await
        .store_message(&build_direct_send(&alice, &[&bob]))
        .await;
    assert_eq!(app.count_rows("envelopes").await, 1);
}

#[tokio::test]
async fn fifty_messages_queued_offline_arrive_in_order() {
    let (_app, alice, bob) = start_with_two_users().await;
    let mut alice_socket = alice.connect().await;
    let sends: Vec<_> = (0..50)
        .map(|_| build_direct_send(&alice, &[&bob]))
        .collect();
    for send in &sends {
        alice_socket.store_message(send).await;
    }

    let mut bob_socket = bob.connect().await;
    for send in &sends {
        bob_socket.expect_envelope(send).await;
    }
}

#[tokio::test]
async fn an_unacknowledged_envelope_is_sent_again_after_a_reconnection() {
    let (_app, alice, bob) = start_with_two_users().await;
    let send = build_direct_send(&alice, &[&bob]);
    alice.connect().await.store_message(&send).await;
    let first_copy = bob.connect().await.expect_envelope(&send).await;

    let second_copy = bob.connect().await.expect_envelope(&send).await;
    assert_eq!(second_copy, first_copy);
}

#[tokio::test]
async fn a_message_reaches_all_other_devices_of_both_accounts() {
    let (_app, alice, bob) = start_with_two_users().await;
    let recipients = [&bob, &bob.add_device().await, &alice.add_device().await];
    let send = build_direct_send(&alice, &recipients);
    alice.connect().await.store_message(&send).await;

    for (index, recipient) in recipients.iter().enumerate() {
        let envelope = recipient.connect().await.expect_envelope(&send).await;
        assert_eq!(
            envelope["ciphertext"],
            send["envelopes"][index]["ciphertext"]
        );
    }
}

#[tokio::test]
async fn a_missing_key_stores_nothing_and_returns_the_current_set() {
    let (app, alice, bob) = start_with_two_users().await;
    bob.add_device().await;

    let send = build_direct_send(&alice, &[&bob]);
    let refusal = alice
        .connect()
        .await
        .expect_refusal(&send, "key_set_mismatch")
        .await;

    assert_eq!(refusal["members"][0]["username"], "alice");
    assert_eq!(
        refusal["members"][1]["device_keys"]
            .as_array()
            .unwrap()
            .len(),
        2
    );
    assert_eq!(app.count_rows("envelopes").await, 0);
}

#[tokio::test]
async fn an_envelope_for_a_third_account_is_refused() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = build_direct_send(&alice, &[&bob, &app.sign_up("carol").await]);
    alice
        .connect()
        .await
        .expect_refusal(&send, "key_set_mismatch")
        .await;
}

#[tokio::test]
async fn a_send_to_a_deleted_account_is_refused() {
    let (_app, alice, bob) = start_with_two_users().await;
    bob.delete_account().await;
    let send = build_direct_send(&alice, &[&bob]);
    alice
        .connect()
        .await
        .expect_refusal(&send, "account_not_found")
        .await;
}

#[tokio::test]
async fn an_invalid_send_is_refused_by_its_message_id() {
    let (_app, alice, bob) = start_with_two_users().await;
    let mut socket = alice.connect().await;
    let oversized_ciphertext = BASE64_STANDARD.encode(vec![0; 128 * 1024 + 1]);
    for (pointer, value) in [
        ("/conversation_id", json!(Uuid::new_v4())),
        ("/recipient_account_id", json!(alice.account_id)),
        ("/kind", json!("voice")),
        ("/envelopes/0/nonce", json!("AAAA")),
        ("/envelopes/0/ciphertext", json!("")),
        ("/envelopes/0/ciphertext", json!("not base64")),
        ("/envelopes/0/ciphertext", json!(oversized_ciphertext)),
    ] {
        let mut send = build_direct_send(&alice, &[&bob]);
        *send.pointer_mut(pointer).unwrap() = value;
        socket.expect_refusal(&send, "invalid_request").await;
    }
}

#[tokio::test]
async fn two_envelopes_for_one_key_are_refused() {
    let (_app, alice, bob) = start_with_two_users().await;
    let send = build_direct_send(&alice, &[&bob, &bob]);
    alice
        .connect()
        .await
        .expect_refusal(&send, "invalid_request")
        .await;
}

#[tokio::test]
async fn a_blocked_sender_gets_sent_and_only_its_own_devices_get_envelopes() {
    let (app, alice, bob) = start_with_two_users().await;
    let alice_tablet = alice.add_device().await;
    bob.block(&alice).await;

    let send = build_direct_send(&alice, &[&bob, &alice_tablet]);
    alice.connect().await.store_message(&send).await;

    alice_tablet.connect().await.expect_envelope(&send).await;
    assert_eq!(app.count_rows("envelopes").await, 1);
}

#[tokio::test]
async fn a_send_over_the_rate_limit_says_when_to_retry() {
    let app = TestApp::start_with(&[("TACET_RATE_SEND_PER_MINUTE", "1")]).await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let mut socket = alice.connect().await;
    socket
        .store_message(&build_direct_send(&alice, &[&bob]))
        .await;

    let refusal = socket
        .expect_refusal(&build_direct_send(&alice, &[&bob]), "rate_limited")
        .await;
    assert!(refusal["retry_after_seconds"].as_u64().unwrap() > 0);
}

#[tokio::test]
async fn a_large_frame_counts_as_several_sends() {
    let app = TestApp::start_with(&[("TACET_RATE_SEND_PER_MINUTE", "3")]).await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let mut socket = alice.connect().await;
    let mut large_send = build_direct_send(&alice, &[&bob]);
    large_send["envelopes"][0]["ciphertext"] = json!(BASE64_STANDARD.encode(vec![0; 64 * 1024]));
    socket.store_message(&large_send).await;

    socket.expect_refusal(&large_send, "rate_limited").await;
}

#[tokio::test]
async fn envelopes_and_receipts_expire_after_30_days() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = build_direct_send(&alice, &[&bob, &bob.add_device().await]);
    alice.connect().await.store_message(&send).await;
    let mut bob_socket = bob.connect().await;
    let envelope = bob_socket.expect_envelope(&send).await;
    bob_socket.acknowledge_envelope(&envelope).await;
    wait_for_row_count(&app, "receipts", 1).await;
    let count_queued_rows = async || {
        (
            app.count_rows("envelopes").await,
            app.count_rows("receipts").await,
        )
    };

    app.clock.advance(TimeDelta::days(30));
    app.run_sweeps().await;
    assert_eq!(count_queued_rows().await, (1, 1));

    app.clock.advance(TimeDelta::seconds(1));
    app.run_sweeps().await;
    assert_eq!(count_queued_rows().await, (0, 0));
}
