use serde_json::json;
use uuid::Uuid;

use crate::helpers::{ApiResponse, TestApp, TestRoom, TestUser};

/// `bob` is in 999 rooms, one short of the limit.
async fn start_near_limit() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    app.execute_sql(
        "INSERT INTO rooms (id, name_ciphertext, created_at)
             SELECT gen_random_uuid(), '', now() FROM generate_series(1, 999);
         INSERT INTO room_members (room_id, account_id, role, joined_at)
             SELECT rooms.id, accounts.id, 'admin', now() FROM rooms, accounts WHERE username = 'bob'",
    )
    .await;
    (app, alice, bob)
}

async fn request_room(user: &TestUser, room_id: Uuid) -> ApiResponse {
    let body = json!({ "id": room_id, "name_ciphertext": "bmFtZQ==" });
    user.post("/rooms", &body).await
}

#[tokio::test]
async fn an_account_in_1000_rooms_cannot_create_another() {
    let (_app, _, bob) = start_near_limit().await;
    TestRoom::create(&bob, None).await;

    let response = request_room(&bob, Uuid::new_v4()).await;

    response.expect_error(409, "room_limit_reached");
}

#[tokio::test]
async fn the_creation_of_the_thousandth_room_can_be_repeated() {
    let (_app, _, bob) = start_near_limit().await;
    let room = TestRoom::create(&bob, None).await;

    request_room(&bob, room.id).await.expect_status(201);
}

#[tokio::test]
async fn a_pending_request_counts_against_the_limit() {
    let (_app, alice, bob) = start_near_limit().await;
    let first_room = TestRoom::create(&alice, None).await;
    let second_room = TestRoom::create(&alice, None).await;
    first_room.create_request(&bob).await;

    let response = second_room.request_join(&bob, None).await;

    response.expect_error(409, "room_limit_reached");
}
