use serde_json::json;

use super::Fixture;
use crate::helpers::TestRoom;

#[tokio::test]
async fn a_non_member_cannot_read_or_change_a_room() {
    let fixture = Fixture::create().await;
    let Fixture {
        room,
        owner,
        stranger,
        request_id,
        ..
    } = &fixture;

    fixture
        .expect_no_change(stranger.get(&room.path), 404)
        .await;
    fixture
        .expect_no_change(room.list_requests(stranger), 404)
        .await;
    fixture
        .expect_no_change(
            room.decide_requests(stranger, &[*request_id], "approved"),
            404,
        )
        .await;
    fixture
        .expect_no_change(room.remove_member(stranger, owner), 404)
        .await;
    fixture
        .expect_no_change(room.promote_member(stranger, stranger), 404)
        .await;
    fixture
        .expect_no_change(room.set_code_phrase(stranger, None), 404)
        .await;
    fixture
        .expect_no_change(room.request_join(stranger, None), 403)
        .await;
}

#[tokio::test]
async fn another_account_cannot_take_over_a_room_by_creating_its_id() {
    let fixture = Fixture::create().await;
    let body = json!({ "id": fixture.room.id, "name_ciphertext": "b3RoZXI=" });

    fixture
        .expect_no_change(fixture.stranger.post("/rooms", &body), 403)
        .await;
}

#[tokio::test]
async fn the_admin_of_another_room_cannot_decide_a_request() {
    let fixture = Fixture::create().await;
    let other_room = TestRoom::create(&fixture.stranger, None).await;
    let request_ids = [fixture.request_id];

    let request = other_room.decide_requests(&fixture.stranger, &request_ids, "approved");

    assert_eq!(
        fixture.expect_no_change(request, 200).await["decided_request_ids"],
        json!([])
    );
}

#[tokio::test]
async fn another_account_cannot_cancel_a_join_request() {
    let fixture = Fixture::create().await;
    let path = format!("/join-requests/{}", fixture.request_id);

    fixture
        .expect_no_change(fixture.stranger.delete(&path), 404)
        .await;
}
