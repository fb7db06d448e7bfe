use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;
use tacet_server::delivery::derive_direct_conversation_id;
use tacet_server::sessions::generate_token;

use crate::helpers::{
    TestApp, TestRoom, TestUser, build_direct_send, generate_registration, wait_until,
};

/// Gives `alice` a row in every table, in both directions where there are two.
async fn populate_tables(app: &TestApp, alice: &TestUser, bob: &TestUser) {
    for user in [alice, bob] {
        let body = json!({ "token": generate_token(), "platform": "android" });
        user.put("/push-token", &body).await.expect_status(204);
    }
    let own_room = TestRoom::create(alice, None).await;
    own_room.add_member(bob).await;
    let joined_room = TestRoom::create(bob, None).await;
    joined_room.add_member(alice).await;
    let former_room = TestRoom::create(bob, Some("blue kettle")).await;
    former_room
        .request_join(alice, Some("wrong phrase"))
        .await
        .expect_status(403);
    former_room.add_member(alice).await;
    former_room
        .remove_member(bob, alice)
        .await
        .expect_status(204);
    former_room.create_request(alice).await;

    let acknowledged_send = build_direct_send(alice, &[bob]);
    let mut alice_socket = alice.connect().await;
    alice_socket.exchange_heartbeat().await;
    alice_socket.store_message(&acknowledged_send).await;
    let mut bob_socket = bob.connect().await;
    let envelope = bob_socket.expect_envelope(&acknowledged_send).await;
    drop(alice_socket);
    bob_socket.acknowledge_envelope(&envelope).await;
    wait_until("a receipt is queued", async || {
        app.count_rows("receipts").await == 1
    })
    .await;

    let mut send = build_direct_send(bob, &[alice]);
    send["attachment_id"] = json!(bob.upload_blob(b"from bob").await);
    send["kind"] = json!("file");
    alice.send_attachment(&[bob], b"from alice").await;
    bob_socket.expect_frame("envelope").await;
    bob_socket.store_message(&send).await;
    alice.block(bob).await;
    bob.block(alice).await;
}

#[tokio::test]
async fn after_deletion_only_the_username_reservation_refers_to_the_account() {
    let app = TestApp::start().await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    populate_tables(&app, &alice, &bob).await;

    alice.delete_account().await;

    let dump = app.dump_tables().await;
    let conversation_id = derive_direct_conversation_id(alice.account_id, bob.account_id);
    for id in [alice.account_id, alice.device_key_id, conversation_id] {
        assert!(!dump.contains(&id.to_string()), "{id} is in: {dump}");
    }
    let rows_with_username: Vec<&str> = dump.lines().filter(|row| row.contains("alice")).collect();
    assert!(matches!(rows_with_username[..], [row] if row.starts_with("username_reservations")));
}

#[tokio::test]
async fn deletion_removes_the_blobs_sent_by_and_to_the_account() {
    let app = TestApp::start().await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    populate_tables(&app, &alice, &bob).await;
    assert_eq!(app.count_blobs(), 2);

    alice.delete_account().await;

    assert_eq!(app.count_blobs(), 0);
}

#[tokio::test]
async fn deletion_needs_the_password() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;

    let response = alice
        .send_json(
            Method::DELETE,
            "/accounts/me",
            &json!({ "password": "wrong" }),
        )
        .await;

    response.expect_error(403, "password_incorrect");
    assert_eq!(app.count_rows("accounts").await, 1);
}

#[tokio::test]
async fn deletion_closes_the_sockets_of_other_devices_as_revoked() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;
    let mut socket = alice.add_device().await.connect().await;

    alice.delete_account().await;

    assert_eq!(socket.receive_close_code().await, 4002);
}

#[tokio::test]
async fn the_username_stays_reserved_for_30_days() {
    let app = TestApp::start().await;
    app.sign_up("alice").await.delete_account().await;

    app.clock
        .advance(TimeDelta::days(30) - TimeDelta::seconds(1));
    app.run_sweeps().await;

    assert_eq!(
        app.client.get("/usernames/alice").await.expect_status(200)["is_available"],
        false
    );
    let response = app
        .client
        .post("/accounts", &generate_registration("alice"))
        .await;
    response.expect_error(409, "username_unavailable");
}

#[tokio::test]
async fn a_later_owner_of_the_username_is_a_different_account() {
    let app = TestApp::start().await;
    let first_owner = app.sign_up("alice").await;
    first_owner.delete_account().await;
    app.clock.advance(TimeDelta::days(30));

    let second_owner = app.sign_up("alice").await;

    assert_ne!(second_owner.account_id, first_owner.account_id);
}

#[tokio::test]
async fn an_expired_reservation_is_deleted() {
    let app = TestApp::start().await;
    app.sign_up("alice").await.delete_account().await;
    app.clock.advance(TimeDelta::days(30));

    app.run_sweeps().await;

    assert_eq!(app.count_rows("username_reservations").await, 0);
}

#[tokio::test]
async fn a_committed_deletion_succeeds_even_if_the_purge_fails() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;
    app.execute_sql("DROP TABLE full_queues").await;

    alice.delete_account().await;

    assert_eq!(app.count_rows("accounts").await, 0);
}
