//! The production gateway and its socket.

use serde_json::{Value, json};
use sqlx::postgres::PgListener;
use tokio::time::timeout;
use uuid::Uuid;

use super::{register_push_token, send_message, store_on_device};
use crate::helpers::{TestApp, TestSocket, TestUser, WAIT_TIMEOUT, wait_until};

async fn open_push_socket(server_url: &str, token: &str) -> TestSocket {
    let mut socket = TestSocket::open_path(server_url, "/push").await;
    socket
        .send_frame(&json!({ "type": "authenticate", "token": token }))
        .await;
    socket
}

async fn open_idle_push_socket(server_url: &str, token: &str) -> TestSocket {
    let mut socket = open_push_socket(server_url, token).await;
    socket.expect_frame("caught_up").await;
    socket
}

/// Sends `recipient` a message, and waits until its push has found no open socket.
async fn miss_push(app: &TestApp, recipient: &TestUser) -> Value {
    let frame = send_message(&app.sign_up("sender").await, &[recipient]).await;
    wait_until("the push is dispatched", async || {
        app.count_rows("pending_pushes WHERE is_dispatched").await == 1
    })
    .await;
    frame
}

#[tokio::test]
async fn a_push_reaches_a_socket_on_another_node() {
    let app = TestApp::start().await;
    let other_node = app.start_node().await;
    let recipient = app.sign_up("recipient").await;
    let token = register_push_token(&recipient).await;
    let mut socket = open_idle_push_socket(&other_node.url, &token).await;

    let frame = send_message(&app.sign_up("sender").await, &[&recipient]).await;

    assert_eq!(
        socket.receive_frame().await,
        json!({ "type": "push", "title": "New message", "conversation_id": frame["conversation_id"] })
    );
}

#[tokio::test]
async fn a_push_to_250_tokens_of_50_accounts_shares_its_notices() {
    let app = TestApp::start().await;
    let mut listener = PgListener::connect_with(&app.pool).await.unwrap();
    listener.listen("tacet_delivery").await.unwrap();

    app.execute_sql(
        "INSERT INTO accounts SELECT gen_random_uuid(), 'member' || generate_series(1, 50), now();
         INSERT INTO device_keys (id, account_id, public_key, fingerprint, created_at)
             SELECT gen_random_uuid(), id, int4send(generate_series(1, 5)), '', now() FROM accounts;
         INSERT INTO sessions SELECT id, uuid_send(id), id FROM device_keys;
         INSERT INTO push_tokens SELECT id, account_id, uuid_send(id), 'android' FROM device_keys;
         INSERT INTO pending_pushes (created_at, account_id, subject_id, session_id, conversation_id)
             SELECT now(), account_id, md5('message')::uuid, session_id, md5('room')::uuid
             FROM push_tokens",
    )
    .await;

    let (mut notice_count, mut session_count) = (0, 0);
    while session_count < 250 {
        let notification = timeout(WAIT_TIMEOUT, listener.recv())
            .await
            .unwrap()
            .unwrap();
        let notice: Value = serde_json::from_str(notification.payload()).unwrap();
        notice_count += 1;
        session_count += notice["Push"]["session_ids"].as_array().unwrap().len();
    }
    assert!(notice_count < 10, "got {notice_count} notices");
}

#[tokio::test]
async fn a_missed_push_arrives_on_reconnection() {
    let app = TestApp::start().await;
    let recipient = app.sign_up("recipient").await;
    let token = register_push_token(&recipient).await;
    let frame = miss_push(&app, &recipient).await;

    let mut socket = open_push_socket(&app.node.url, &token).await;

    assert_eq!(
        socket.expect_frame("push").await["conversation_id"],
        frame["conversation_id"]
    );
}

#[tokio::test]
async fn an_acknowledged_push_is_deleted() {
    let app = TestApp::start().await;
    let recipient = app.sign_up("recipient").await;
    let token = register_push_token(&recipient).await;
    miss_push(&app, &recipient).await;
    let mut socket = open_push_socket(&app.node.url, &token).await;
    let push = socket.expect_frame("push").await;

    socket
        .send_frame(&json!({ "type": "ack", "conversation_id": push["conversation_id"] }))
        .await;

    wait_until("the push is deleted", async || {
        app.count_rows("pending_pushes").await == 0
    })
    .await;
}

#[tokio::test]
async fn a_missed_push_is_dropped_once_the_message_is_stored() {
    let app = TestApp::start().await;
    let recipient = app.sign_up("recipient").await;
    let token = register_push_token(&recipient).await;
    let frame = miss_push(&app, &recipient).await;

    store_on_device(&app, &recipient, &frame).await;

    let mut socket = open_push_socket(&app.node.url, &token).await;
    assert_eq!(socket.receive_frame().await["type"], "caught_up");
}

#[tokio::test]
async fn a_test_push_reaches_an_active_user() {
    let app = TestApp::start().await;
    let user = app.sign_up("user").await;
    let token = register_push_token(&user).await;
    user.connect().await.exchange_heartbeat().await;

    user.post("/push-token/test", &Value::Null)
        .await
        .expect_status(204);

    let mut socket = open_push_socket(&app.node.url, &token).await;
    assert_eq!(
        socket.expect_frame("push").await["conversation_id"],
        json!(Uuid::nil())
    );
}

#[tokio::test]
async fn a_session_token_does_not_open_the_push_socket() {
    let app = TestApp::start().await;
    let user = app.sign_up("user").await;

    let mut socket = open_push_socket(&app.node.url, &user.token).await;

    assert_eq!(socket.receive_close_code().await, 4001);
}

#[tokio::test]
async fn a_malformed_frame_closes_the_socket() {
    let app = TestApp::start().await;
    let token = register_push_token(&app.sign_up("user").await).await;
    let mut socket = open_idle_push_socket(&app.node.url, &token).await;

    socket
        .send_frame(&json!({ "type": "ack", "conversation_id": 7 }))
        .await;

    assert_eq!(socket.receive_close_code().await, 4005);
}

#[tokio::test]
async fn shutdown_closes_the_socket_with_restarting() {
    let app = TestApp::start().await;
    let other_node = app.start_node().await;
    let token = register_push_token(&app.sign_up("user").await).await;
    let mut socket = open_idle_push_socket(&other_node.url, &token).await;

    let (close_code, ()) = tokio::join!(socket.receive_close_code(), other_node.stop());

    assert_eq!(close_code, 4004);
}
