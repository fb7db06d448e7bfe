use chrono::TimeDelta;
use serde_json::json;

use super::{CODE_PHRASE, start_with_room};
use crate::helpers::{TestApp, TestRoom, collect_field};

async fn insert_members(app: &TestApp, room: &TestRoom, member_count: i32) {
    sqlx::query(
        "WITH inserted AS (
           INSERT INTO accounts
           SELECT gen_random_uuid(), 'member_' || index, now() FROM generate_series(1, $2) index
           RETURNING id
         )
         INSERT INTO room_members SELECT $1, id, 'member', now() FROM inserted",
    )
    .bind(room.id)
    .bind(member_count)
    .execute(&app.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn a_request_is_announced_to_the_admin() {
    let (_app, room, admin, user) = start_with_room().await;
    let mut socket = admin.connect().await;

    room.create_request(&user).await;

    assert_eq!(
        socket.expect_frame("join_request").await["room_id"],
        json!(room.id)
    );
}

#[tokio::test]
async fn the_admin_sees_the_requesters_username_and_keys() {
    let (_app, room, admin, user) = start_with_room().await;
    room.create_request(&user).await;

    let requests = room.list_requests(&admin).await.expect_status(200);

    assert_eq!(
        requests[0]["requester"],
        admin.get("/users/bob").await.expect_status(200)
    );
}

#[tokio::test]
async fn only_admins_see_the_pending_count() {
    let (app, room, admin, member) = start_with_room().await;
    room.add_member(&member).await;

    room.create_request(&app.sign_up("carol").await).await;

    assert_eq!(room.get_details(&admin).await["pending_request_count"], 1);
    assert_eq!(room.get_details(&member).await["pending_request_count"], 0);
}

#[tokio::test]
async fn a_pending_requester_cannot_read_the_room() {
    let (_app, room, _, user) = start_with_room().await;

    room.create_request(&user).await;

    user.get(&room.path)
        .await
        .expect_error(404, "room_not_found");
}

#[tokio::test]
async fn an_account_has_one_pending_request_per_room() {
    let (_app, room, _, user) = start_with_room().await;

    let (first_id, second_id) =
        tokio::join!(room.create_request(&user), room.create_request(&user));

    assert_eq!(first_id, second_id);
}

#[tokio::test]
async fn a_member_cannot_request_to_join() {
    let (_app, room, admin, _) = start_with_room().await;

    room.request_join(&admin, Some(CODE_PHRASE))
        .await
        .expect_error(409, "already_member");
}

#[tokio::test]
async fn several_requests_are_approved_at_once() {
    let (app, room, admin, user) = start_with_room().await;
    let request_ids = [
        room.create_request(&user).await,
        room.create_request(&app.sign_up("carol").await).await,
    ];

    room.decide_requests(&admin, &request_ids, "approved")
        .await
        .expect_status(200);

    let details = room.get_details(&user).await;
    assert_eq!(details["role"], "member");
    assert_eq!(details["member_count"], 3);
}

#[tokio::test]
async fn a_decision_is_announced_to_the_requester() {
    let (_app, room, admin, user) = start_with_room().await;
    let request_id = room.create_request(&user).await;
    let mut socket = user.connect().await;

    room.decide_requests(&admin, &[request_id], "rejected")
        .await
        .expect_status(200);

    assert_eq!(
        socket.expect_frame("join_decision").await,
        json!({ "type": "join_decision", "room_id": room.id, "request_id": request_id, "status": "rejected" }),
    );
}

#[tokio::test]
async fn an_outcome_waits_for_an_offline_requester_until_it_is_dismissed() {
    let (app, room, admin, user) = start_with_room().await;
    let request_id = room.create_request(&user).await;
    room.decide_requests(&admin, &[request_id], "rejected")
        .await
        .expect_status(200);
    app.clock.advance(TimeDelta::days(29));
    app.run_sweeps().await;

    let requests = user.get("/join-requests").await.expect_status(200);
    user.delete(&format!("/join-requests/{request_id}"))
        .await
        .expect_status(204);

    assert_eq!(collect_field(&requests, "status"), json!(["rejected"]));
    assert_eq!(
        user.get("/join-requests").await.expect_status(200),
        json!([])
    );
}

#[tokio::test]
async fn an_outcome_is_deleted_after_30_days() {
    let (app, room, _, user) = start_with_room().await;
    room.add_member(&user).await;
    app.clock.advance(TimeDelta::days(30));

    app.run_sweeps().await;

    assert_eq!(app.count_rows("join_requests").await, 0);
}

#[tokio::test]
async fn a_rejection_blocks_requests_for_24_hours_even_if_dismissed() {
    let (app, room, admin, user) = start_with_room().await;
    let request_id = room.create_request(&user).await;
    room.decide_requests(&admin, &[request_id], "rejected")
        .await
        .expect_status(200);
    user.delete(&format!("/join-requests/{request_id}"))
        .await
        .expect_status(204);
    app.clock.advance(TimeDelta::hours(23));
    app.run_sweeps().await;

    let response = room.request_join(&user, Some(CODE_PHRASE)).await;

    assert_eq!(
        response.expect_error(429, "recently_rejected")["retry_after_seconds"],
        3600
    );
    app.clock.advance(TimeDelta::hours(1));
    room.create_request(&user).await;
}

#[tokio::test]
async fn a_cancelled_request_cannot_be_approved() {
    let (app, room, admin, user) = start_with_room().await;
    let request_id = room.create_request(&user).await;
    user.delete(&format!("/join-requests/{request_id}"))
        .await
        .expect_status(204);

    let result = room
        .decide_requests(&admin, &[request_id], "approved")
        .await
        .expect_status(200);

    assert_eq!(result["decided_request_ids"], json!([]));
    assert_eq!(app.count_rows("room_members").await, 1);
}

#[tokio::test]
async fn of_two_concurrent_opposite_decisions_exactly_one_applies() {
    let (app, room, admin, second_admin) = start_with_room().await;
    room.add_member(&second_admin).await;
    room.promote_member(&admin, &second_admin)
        .await
        .expect_status(204);
    let requester = app.sign_up("carol").await;
    let request_ids = [room.create_request(&requester).await];

    let (approval, rejection) = tokio::join!(
        room.decide_requests(&admin, &request_ids, "approved"),
        room.decide_requests(&second_admin, &request_ids, "rejected"),
    );

    let is_approved = approval.expect_status(200)["decided_request_ids"] != json!([]);
    let is_rejected = rejection.expect_status(200)["decided_request_ids"] != json!([]);
    assert_ne!(is_approved, is_rejected);
    assert_eq!(requester.get(&room.path).await.status == 200, is_approved);
}

#[tokio::test]
async fn approvals_that_exceed_1000_members_decide_nothing() {
    let (app, room, admin, user) = start_with_room().await;
    let request_ids = [
        room.create_request(&user).await,
        room.create_request(&app.sign_up("carol").await).await,
    ];
    insert_members(&app, &room, 998).await;

    let response = room.decide_requests(&admin, &request_ids, "approved").await;

    response.expect_error(409, "room_full");
    assert_eq!(room.get_details(&admin).await["pending_request_count"], 2);
}

#[tokio::test]
async fn the_thousandth_member_fills_the_room() {
    let (app, room, _, user) = start_with_room().await;
    insert_members(&app, &room, 998).await;

    room.add_member(&user).await;

    let response = room
        .request_join(&app.sign_up("carol").await, Some(CODE_PHRASE))
        .await;
    response.expect_error(409, "room_full");
}
