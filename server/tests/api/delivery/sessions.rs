use serde_json::json;

use super::{
    pause_envelope_inserts, start_with_two_users, wait_for_paused_batch, wait_for_row_count,
};
use crate::helpers::{TestApp, TestSocket, TestUser, build_direct_send};

async fn revoke_device(owner: &TestUser, device: &TestUser) {
    let path = format!("/device-keys/{}", device.device_key_id);
    owner.delete(&path).await.expect_status(204);
}

#[tokio::test]
async fn an_unknown_token_closes_the_socket_as_unauthorized() {
    let app = TestApp::start().await;
    let mut socket = TestSocket::open(&app.node.url).await;
    socket
        .send_frame(&json!({ "type": "authenticate", "token": "unknown" }))
        .await;
    assert_eq!(socket.receive_close_code().await, 4001);
}

#[tokio::test]
async fn signing_out_closes_only_that_devices_socket() {
    let app = TestApp::start().await;
    let phone = app.sign_up("alice").await;
    let tablet = phone.add_device().await;
    let (mut phone_socket, mut tablet_socket) = (phone.connect().await, tablet.connect().await);
    phone_socket.exchange_heartbeat().await;

    phone.delete("/sessions/current").await.expect_status(204);

    assert_eq!(phone_socket.receive_close_code().await, 4001);
    tablet_socket.exchange_heartbeat().await;
}

#[tokio::test]
async fn a_revoked_devices_socket_closes() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;
    let lost_phone = alice.add_device().await;
    let mut socket = lost_phone.connect().await;
    socket.exchange_heartbeat().await;

    revoke_device(&alice, &lost_phone).await;

    assert_eq!(socket.receive_close_code().await, 4002);
}

#[tokio::test]
async fn a_second_socket_of_one_key_replaces_the_first() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;
    let mut old_socket = alice.connect().await;

    let mut new_socket = alice.connect().await;

    assert_eq!(old_socket.receive_close_code().await, 4003);
    new_socket.exchange_heartbeat().await;
}

#[tokio::test]
async fn a_revocation_deletes_the_envelopes_to_the_key_and_keeps_those_from_it() {
    let (app, alice, bob) = start_with_two_users().await;
    let lost_phone = alice.add_device().await;
    bob.connect()
        .await
        .store_message(&build_direct_send(&bob, &[&alice, &lost_phone]))
        .await;
    let send = build_direct_send(&lost_phone, &[&bob, &alice]);
    let mut socket = lost_phone.connect().await;
    socket.expect_frame("envelope").await;
    socket.store_message(&send).await;

    revoke_device(&alice, &lost_phone).await;

    assert_eq!(app.count_rows("envelopes").await, 3);
    bob.connect().await.expect_envelope(&send).await;
}

#[tokio::test]
async fn an_account_deletion_empties_its_queues_in_both_directions() {
    let (app, alice, bob) = start_with_two_users().await;
    let mut alice_socket = alice.connect().await;
    alice_socket.exchange_heartbeat().await;
    for _ in 0..2 {
        alice_socket
            .store_message(&build_direct_send(&alice, &[&bob]))
            .await;
    }
    let mut bob_socket = bob.connect().await;
    let envelope = bob_socket.expect_frame("envelope").await;
    bob_socket.acknowledge_envelope(&envelope).await;
    wait_for_row_count(&app, "receipts", 1).await;
    bob_socket
        .send_frame(&build_direct_send(&bob, &[&alice]))
        .await;
    wait_for_row_count(&app, "envelopes", 2).await;

    alice.delete_account().await;

    for table_name in ["envelopes", "receipts", "presence"] {
        assert_eq!(app.count_rows(table_name).await, 0, "{table_name}");
    }
}

#[tokio::test]
async fn a_send_that_commits_during_an_account_deletion_leaves_no_envelope() {
    let (app, alice, bob) = start_with_two_users().await;
    let mut socket = alice.connect().await;
    let pause = pause_envelope_inserts(&app).await;
    socket.send_frame(&build_direct_send(&alice, &[&bob])).await;
    wait_for_paused_batch(&app).await;

    let resume_after_deletion = async {
        wait_for_row_count(&app, "accounts", 1).await;
        pause.rollback().await.unwrap();
    };
    tokio::join!(bob.delete_account(), resume_after_deletion);

    socket.expect_frame("sent").await;
    assert_eq!(app.count_rows("envelopes").await, 0);
}

#[tokio::test]
async fn the_sweep_deletes_envelopes_that_an_interrupted_purge_left() {
    let (app, alice, bob) = start_with_two_users().await;
    alice
        .connect()
        .await
        .store_message(&build_direct_send(&alice, &[&bob]))
        .await;
    app.execute_sql("DELETE FROM accounts WHERE username = 'bob'")
        .await;

    app.run_sweeps().await;

    assert_eq!(app.count_rows("envelopes").await, 0);
}
