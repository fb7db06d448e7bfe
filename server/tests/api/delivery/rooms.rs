use super::start_with_two_users;
use crate::helpers::{TestApp, TestRoom, TestUser, build_room_send};

async fn create_room(members: &[&TestUser]) -> TestRoom {
    let room = TestRoom::create(members[0], None).await;
    for member in &members[1..] {
        room.add_member(member).await;
    }
    room
}

#[tokio::test]
async fn a_room_message_reaches_every_member_key() {
    let (app, alice, bob) = start_with_two_users().await;
    let carol = app.sign_up("carol").await;
    let room = create_room(&[&alice, &bob, &carol]).await;
    let recipients = [
        &bob,
        &carol,
        &carol.add_device().await,
        &alice.add_device().await,
    ];

    let send = build_room_send(room.id, &recipients);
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
    let room = create_room(&[&alice]).await;
    alice
        .connect()
        .await
        .store_message(&build_room_send(room.id, &[]))
        .await;
}

#[tokio::test]
async fn a_non_member_is_refused_without_the_member_list() {
    let (_app, alice, bob) = start_with_two_users().await;
    let room = create_room(&[&alice]).await;

    let refusal = bob
        .connect()
        .await
        .expect_refusal(&build_room_send(room.id, &[]), "not_a_member")
        .await;

    assert_eq!(refusal.get("members"), None);
}

#[tokio::test]
async fn a_removed_member_cannot_post() {
    let (_app, alice, bob) = start_with_two_users().await;
    let room = create_room(&[&alice, &bob]).await;
    let mut socket = bob.connect().await;
    socket
        .store_message(&build_room_send(room.id, &[&alice]))
        .await;

    room.remove_member(&alice, &bob).await.expect_status(204);

    socket
        .expect_refusal(&build_room_send(room.id, &[&alice]), "not_a_member")
        .await;
}

#[tokio::test]
async fn a_message_sealed_before_a_removal_is_not_stored_after_it() {
    let (app, alice, bob) = start_with_two_users().await;
    let room = create_room(&[&alice, &bob]).await;
    let send = build_room_send(room.id, &[&bob]);

    room.remove_member(&alice, &bob).await.expect_status(204);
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
    let room = create_room(&[&alice, &bob]).await;
    let mut socket = alice.connect().await;
    socket
        .store_message(&build_room_send(room.id, &[&bob]))
        .await;

    room.add_member(&carol).await;
    let later_send = build_room_send(room.id, &[&bob, &carol]);
    socket.store_message(&later_send).await;

    carol.connect().await.expect_envelope(&later_send).await;
}

#[tokio::test]
async fn a_blocked_members_post_reaches_everyone_but_the_blocker() {
    let (app, alice, bob) = start_with_two_users().await;
    let carol = app.sign_up("carol").await;
    let room = create_room(&[&alice, &bob, &carol]).await;
    bob.block(&alice).await;

    let send = build_room_send(room.id, &[&bob, &carol]);
    alice.connect().await.store_message(&send).await;

    carol.connect().await.expect_envelope(&send).await;
    assert_eq!(app.count_rows("envelopes").await, 1);
}

#[tokio::test]
async fn a_message_to_a_large_room_reaches_every_member() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;
    let room = create_room(&[&alice]).await;
    let mut members = Vec::new();
    for index in 0..33 {
        members.push(app.sign_up(&format!("member_{index}")).await);
        room.add_member(&members[index]).await;
    }

    let send = build_room_send(room.id, &members.iter().collect::<Vec<_>>());
    alice.connect().await.store_message(&send).await;

    for member in &members {
        member.connect().await.expect_envelope(&send).await;
    }
}
