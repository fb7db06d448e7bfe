use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use serde_json::{Value, json};
use tacet_server::delivery::derive_direct_conversation_id;
use uuid::Uuid;

use super::start_with_room;
use crate::helpers::{TestApp, collect_field};

fn build_room_request(name_length: usize) -> Value {
    json!({ "id": Uuid::new_v4(), "name_ciphertext": BASE64_STANDARD.encode(vec![7; name_length]) })
}

#[tokio::test]
async fn the_creator_is_the_only_member_and_an_admin() {
    let (_app, room, admin, _) = start_with_room().await;

    let details = room.get_details(&admin).await;

    assert_eq!(details["role"], "admin");
    assert_eq!(
        collect_field(&details["members"], "username"),
        json!(["alice"])
    );
}

#[tokio::test]
async fn a_repeated_request_returns_the_same_room() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let body = build_room_request(64);
    let first_room = user.post("/rooms", &body).await.expect_status(201);

    let second_room = user.post("/rooms", &body).await.expect_status(201);

    assert_eq!(second_room, first_room);
}

#[tokio::test]
async fn the_longest_name_is_returned_whole() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let body = build_room_request(4136);
    user.post("/rooms", &body).await.expect_status(201);

    let rooms = user.get("/rooms").await.expect_status(200);

    assert_eq!(rooms[0]["name_ciphertext"], body["name_ciphertext"]);
}

#[tokio::test]
async fn an_empty_or_oversized_name_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    for name_length in [0, 4137] {
        user.post("/rooms", &build_room_request(name_length))
            .await
            .expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn a_room_cannot_take_the_id_of_a_direct_conversation() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let mut body = build_room_request(64);
    body["id"] = json!(derive_direct_conversation_id(
        user.account_id,
        Uuid::new_v4()
    ));

    user.post("/rooms", &body)
        .await
        .expect_error(400, "invalid_request");
}

#[tokio::test]
async fn the_preview_reveals_no_name_or_member() {
    let (_app, room, _, user) = start_with_room().await;

    let preview = user
        .get(&format!("{}/preview", room.path))
        .await
        .expect_status(200);

    assert_eq!(
        preview,
        json!({ "has_code_phrase": true, "was_removed": false })
    );
}
