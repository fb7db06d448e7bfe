use serde_json::{Value, json};

use super::start_with_two_users;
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
