use serde_json::json;

use super::{insert_envelopes, start_with_two_users, wait_for_row_count};
use crate::helpers::{TestApp, build_direct_send};

async fn terminate_connections(app: &TestApp, application_name: &str) {
    sqlx::query(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1",
    )
    .bind(application_name)
    .execute(&app.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn envelopes_and_receipts_cross_nodes() {
    let (app, alice, bob) = start_with_two_users().await;
    let other_node = app.start_node().await;
    let (mut alice_socket, mut bob_socket) =
        (alice.connect().await, bob.connect_to(&other_node).await);

    for _ in 0..3 {
        let send = build_direct_send(&alice, &[&bob]);
        alice_socket.store_message(&send).await;
        let envelope = bob_socket.expect_envelope(&send).await;
        bob_socket.acknowledge_envelope(&envelope).await;
        assert_eq!(
            alice_socket.expect_frame("receipt").await["message_id"],
            send["message_id"]
        );
    }
}

#[tokio::test]
async fn order_holds_while_the_sender_alternates_between_nodes() {
    let (app, alice, bob) = start_with_two_users().await;
    let other_node = app.start_node().await;
    let mut bob_socket = bob.connect().await;
    let sends: Vec<_> = (0..60)
        .map(|_| build_direct_send(&alice, &[&bob]))
        .collect();

    for (chunk, node) in sends.chunks(3).zip([&app.node, &other_node].iter().cycle()) {
        let mut alice_socket = alice.connect_to(node).await;
        for send in chunk {
            alice_socket.store_message(send).await;
        }
    }

    for send in &sends {
        bob_socket.expect_envelope(send).await;
    }
}

#[tokio::test]
async fn a_message_does_not_overtake_an_earlier_one_whose_notice_is_late() {
    let (app, alice, bob) = start_with_two_users().await;
    let mut bob_socket = bob.connect().await;
    bob_socket.exchange_heartbeat().await;
    insert_envelopes(&app.pool, &alice, &bob, 1, 1).await;

    let send = build_direct_send(&alice, &[&bob]);
    alice.connect().await.store_message(&send).await;

    assert_ne!(
        bob_socket.expect_frame("envelope").await["message_id"],
        send["message_id"]
    );
    bob_socket.expect_envelope(&send).await;
}

#[tokio::test]
async fn a_node_that_lost_its_listener_finds_the_envelopes_it_missed() {
    let (app, alice, bob) = start_with_two_users().await;
    let mut socket = bob.connect().await;
    socket.exchange_heartbeat().await;
    insert_envelopes(&app.pool, &alice, &bob, 1, 1).await;

    terminate_connections(&app, "tacet-background").await;

    socket.expect_frame("envelope").await;
}

#[tokio::test]
async fn a_node_that_lost_its_listener_closes_the_sockets_of_ended_sessions() {
    let app = TestApp::start().await;
    let mut socket = app.sign_up("alice").await.connect().await;
    socket.exchange_heartbeat().await;
    app.execute_sql("DELETE FROM sessions").await;

    terminate_connections(&app, "tacet-background").await;

    assert_eq!(socket.receive_close_code().await, 4001);
}

#[tokio::test]
async fn a_send_succeeds_after_the_writers_lose_their_connections() {
    let (app, alice, bob) = start_with_two_users().await;
    let mut socket = alice.connect().await;
    socket
        .store_message(&build_direct_send(&alice, &[&bob]))
        .await;

    terminate_connections(&app, "tacet-batch").await;

    socket
        .store_message(&build_direct_send(&alice, &[&bob]))
        .await;
}

#[tokio::test]
async fn a_socket_on_another_node_replaces_the_keys_older_socket() {
    let app = TestApp::start().await;
    let other_node = app.start_node().await;
    let alice = app.sign_up("alice").await;
    let mut old_socket = alice.connect().await;

    let mut new_socket = alice.connect_to(&other_node).await;

    assert_eq!(old_socket.receive_close_code().await, 4003);
    new_socket.exchange_heartbeat().await;
}

#[tokio::test]
async fn a_hint_reaches_a_socket_on_another_node() {
    let (app, alice, bob) = start_with_two_users().await;
    let other_node = app.start_node().await;
    let mut socket = alice.connect_to(&other_node).await;

    alice.block(&bob).await;

    socket.expect_frame("account_changed").await;
}

#[tokio::test]
async fn a_stopping_node_closes_its_sockets_with_restarting() {
    let app = TestApp::start().await;
    let other_node = app.start_node().await;
    let mut socket = app.sign_up("alice").await.connect_to(&other_node).await;

    let ((), close_code) = tokio::join!(other_node.stop(), socket.receive_close_code());

    assert_eq!(close_code, 4004);
}

#[tokio::test]
async fn a_stopping_node_commits_the_acks_that_it_has_received() {
    let (app, alice, bob) = start_with_two_users().await;
    let other_node = app.start_node().await;
    let send = build_direct_send(&alice, &[&bob]);
    alice.connect().await.store_message(&send).await;
    let mut socket = bob.connect_to(&other_node).await;
    let envelope = socket.expect_envelope(&send).await;
    socket.acknowledge_envelope(&envelope).await;
    socket
        .send_frame(&json!({ "type": "presence", "is_active": false }))
        .await;
    socket.expect_frame("presence_ack").await;

    tokio::join!(other_node.stop(), async move {
        socket.receive_close_code().await
    });

    wait_for_row_count(&app, "envelopes", 0).await;
}
