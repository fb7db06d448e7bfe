use serde_json::{Value, json};

use super::{pause_envelope_inserts, start_with_two_users, wait_for_paused_batch};
use crate::helpers::{TestUser, build_direct_send};

async fn attach_upload(uploader: &TestUser, mut send: Value) -> Value {
    let attachment_id = uploader.upload_blob(b"ciphertext").await;
    send["kind"] = json!("file");
    send["attachment_id"] = json!(attachment_id);
    send
}

#[tokio::test]
async fn a_send_references_its_attachment_and_grants_each_recipient_the_download() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = build_direct_send(&alice, &[&bob, &bob.add_device().await]);
    let send = attach_upload(&alice, send).await;

    alice.connect().await.store_message(&send).await;

    assert_eq!(app.count_rows("attachments WHERE is_referenced").await, 1);
    assert_eq!(app.count_rows("attachment_recipients").await, 2);
}

#[tokio::test]
async fn a_resend_with_the_same_attachment_is_accepted() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = attach_upload(&alice, build_direct_send(&alice, &[&bob])).await;
    let mut socket = alice.connect().await;

    socket.store_message(&send).await;
    socket.store_message(&send).await;

    assert_eq!(app.count_rows("attachment_recipients").await, 1);
}

#[tokio::test]
async fn another_accounts_attachment_cannot_be_sent() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = attach_upload(&bob, build_direct_send(&alice, &[&bob])).await;

    alice
        .connect()
        .await
        .expect_refusal(&send, "attachment_not_found")
        .await;

    assert_eq!(app.count_rows("attachment_recipients").await, 0);
}

#[tokio::test]
async fn a_blocker_is_granted_no_download() {
    let (app, alice, bob) = start_with_two_users().await;
    bob.block(&alice).await;
    let send = attach_upload(&alice, build_direct_send(&alice, &[&bob])).await;

    alice.connect().await.store_message(&send).await;

    assert_eq!(app.count_rows("attachment_recipients").await, 0);
}

#[tokio::test]
async fn a_refused_send_leaves_its_attachment_unreferenced() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = attach_upload(&alice, build_direct_send(&alice, &[&bob])).await;
    bob.add_device().await;

    alice
        .connect()
        .await
        .expect_refusal(&send, "key_set_mismatch")
        .await;

    assert_eq!(app.count_rows("attachments WHERE is_referenced").await, 0);
    assert_eq!(app.count_rows("attachment_recipients").await, 0);
}

#[tokio::test]
async fn no_envelope_is_stored_if_its_download_cannot_be_granted() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = attach_upload(&alice, build_direct_send(&alice, &[&bob])).await;
    app.execute_sql("ALTER TABLE attachment_recipients ADD CHECK (false)")
        .await;

    alice
        .connect()
        .await
        .expect_refusal(&send, "server_busy")
        .await;

    assert_eq!(app.count_rows("envelopes").await, 0);
}

#[tokio::test]
async fn another_accounts_attachment_is_refused_in_its_uploaders_batch() {
    let (app, alice, bob) = start_with_two_users().await;
    let own_send = attach_upload(&alice, build_direct_send(&alice, &[&bob])).await;
    let mut unauthorized_send = build_direct_send(&bob, &[&alice]);
    unauthorized_send["attachment_id"] = own_send["attachment_id"].clone();
    let (mut alice_socket, mut bob_socket) = (alice.connect().await, bob.connect().await);
    let pause = pause_envelope_inserts(&app).await;
    alice_socket.send_frame(&own_send).await;
    wait_for_paused_batch(&app).await;

    // These two queue behind the paused batch, so they form the next one.
    bob_socket.send_frame(&unauthorized_send).await;
    bob_socket.exchange_heartbeat().await;
    alice_socket.send_frame(&own_send).await;
    alice_socket.exchange_heartbeat().await;
    pause.rollback().await.unwrap();

    alice_socket.expect_frame("sent").await;
    alice_socket.expect_frame("sent").await;
    let unauthorized_rows = format!("envelopes WHERE sender_id = '{}'", bob.account_id);
    assert_eq!(app.count_rows(&unauthorized_rows).await, 0);
}

#[tokio::test]
async fn a_send_that_waits_for_its_attachment_delays_no_text() {
    let (app, alice, bob) = start_with_two_users().await;
    let carol = app.sign_up("carol").await;
    let file_send = attach_upload(&alice, build_direct_send(&alice, &[&bob])).await;
    let mut socket = alice.connect().await;
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM attachments FOR UPDATE")
        .execute(&mut *transaction)
        .await
        .unwrap();

    socket.send_frame(&file_send).await;

    socket
        .store_message(&build_direct_send(&alice, &[&carol]))
        .await;
}
