use serde_json::json;
use uuid::Uuid;

use super::start_with_two_users;
use crate::helpers::{TestApp, TestUser, build_room_send};

async fn create_room(app: &TestApp, members: &[&TestUser]) -> Uuid {
    let room_id = Uuid::new_v4();
    let body = json!({ "id": room_id, "name_ciphertext": "AAAA" });
    members[0].post("/rooms", &body).await.expect_status(201);
    for member in &members[1..] {
        add_member(app, room_id, member).await;
    }
    room_id
}

async fn add_member(app: &TestApp, room_id: Uuid, member: &TestUser) {
    sqlx::query("INSERT INTO room_members (room_id, account_id, role, joined_at) VALUES ($1, $2, 'member', now())")
        .bind(room_id)
        .bind(member.account_id)
        .execute(&app.pool)
        .await
        .unwrap();
}

async fn remove_member(admin: &TestUser, room_id: Uuid, member: &TestUser) {
    let path = format!("/rooms/{room_id}/members/{}", member.account_id);
    admin.delete(&path).await.expect_status(204);
}

#[tokio::test]
async fn a_room_message_reaches_every_member_key() {
    let (app, alice, bob) = start_with_two_users().await;
    let carol = app.sign_up("carol").await;
    let room_id = create_room(&app, &[&alice, &bob, &carol]).await;
    let recipients = [
        &bob,
        &carol,
        &carol.add_device().await,
        &alice.add_device().await,
    ];

    let send = build_room_send(room_id, &recipients);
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
async fn a_room_of_one_accepts_a_send_with_no_envelopes() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;
    let room_id = create_room(&app, &[&alice]).await;
    alice
        .connect()
        .await
        .store_message(&build_room_send(room_id, &[]))
        .await;
}

#[tokio::test]
async fn a_non_member_is_refused_without_the_member_list() {
    let (app, alice, bob) = start_with_two_users().await;
    let room_id = create_room(&app, &[&alice]).await;

    let refusal = bob
        .connect()
        .await
        .expect_refusal(&build_room_send(room_id, &[]), "not_a_member")
        .await;

    assert_eq!(refusal.get("members"), None);
}

#[tokio::test]
async fn a_removed_member_cannot_post() {
    let (app, alice, bob) = start_with_two_users().await;
    let room_id = create_room(&app, &[&alice, &bob]).await;
    let mut socket = bob.connect().await;
    socket
        .store_message(&build_room_send(room_id, &[&alice]))
        .await;

    remove_member(&alice, room_id, &bob).await;

    socket
        .expect_refusal(&build_room_send(room_id, &[&alice]), "not_a_member")
        .await;
}

#[tokio::test]
async fn a_message_sealed_before_a_removal_is_not_stored_after_it() {
    let (app, alice, bob) = start_with_two_users().await;
    let room_id = create_room(&app, &[&alice, &bob]).await;
    let send = build_room_send(room_id, &[&bob]);

    remove_member(&alice, room_id, &bob).await;
    let refusal = alice
        .connect()
        .await
        .expect_refusal(&send, "key_set_mismatch")
        .await;

    assert_eq!(refusal["members"].as_array().unwrap().len(), 1);
    assert_eq!(app.count_rows("envelopes").await, 0);
}

#[tokio::test]
async fn a_newcomer_gets_no_earlier_message() {
    let (app, alice, bob) = start_with_two_users().await;
    let carol = app.sign_up("carol").await;
    let room_id = create_room(&app, &[&alice, &bob]).await;
    let mut socket = alice.connect().await;
    socket
        .store_message(&build_room_send(room_id, &[&bob]))
        .await;

    add_member(&app, room_id, &carol).await;
    let later_send = build_room_send(room_id, &[&bob, &carol]);
    socket.store_message(&later_send).await;

    carol.connect().await.expect_envelope(&later_send).await;
}

#[tokio::test]
async fn a_blocked_members_post_reaches_everyone_but_the_blocker() {
    let (app, alice, bob) = start_with_two_users().await;
    let carol = app.sign_up("carol").await;
    let room_id = create_room(&app, &[&alice, &bob, &carol]).await;
    bob.block(&alice).await;

    let send = build_room_send(room_id, &[&bob, &carol]);
    alice.connect().await.store_message(&send).await;

    carol.connect().await.expect_envelope(&send).await;
    assert_eq!(app.count_rows("envelopes").await, 1);
}
