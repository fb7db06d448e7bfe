use chrono::TimeDelta;
use serde_json::{Value, json};

use super::start_with_room;
use crate::helpers::{TestApp, TestRoom, TestUser, collect_field};

/// Returns a room with its admin and two members, who joined in that order.
async fn start_with_three_members() -> (TestApp, TestRoom, [TestUser; 3]) {
    let (app, room, alice, bob) = start_with_room().await;
    let carol = app.sign_up("carol").await;
    for member in [&bob, &carol] {
        app.clock.advance(TimeDelta::minutes(1));
        room.add_member(member).await;
    }
    (app, room, [alice, bob, carol])
}

async fn list_roles(room: &TestRoom, user: &TestUser) -> Value {
    collect_field(&room.get_details(user).await["members"], "role")
}

#[tokio::test]
async fn a_removed_member_cannot_read_the_room() {
    let (_app, room, [alice, bob, _]) = start_with_three_members().await;

    room.remove_member(&alice, &bob).await.expect_status(204);

    bob.get(&room.path)
        .await
        .expect_error(404, "room_not_found");
}

#[tokio::test]
async fn a_removal_is_announced_to_the_removed_and_the_remaining_members() {
    let (app, room, [alice, bob, carol]) = start_with_three_members().await;
    // A new node has heard none of the hints that the set-up caused.
    let node = app.start_node().await;
    let mut sockets = [bob.connect_to(&node).await, carol.connect_to(&node).await];

    room.remove_member(&alice, &bob).await.expect_status(204);

    for socket in &mut sockets {
        assert_eq!(
            socket.expect_frame("room_changed").await["room_id"],
            json!(room.id)
        );
    }
}

#[tokio::test]
async fn a_removal_is_recorded_and_a_departure_is_not() {
    let (_app, room, [alice, bob, carol]) = start_with_three_members().await;

    room.remove_member(&alice, &bob).await.expect_status(204);
    room.remove_member(&carol, &carol).await.expect_status(204);

    assert_eq!(
        room.get_details(&alice).await["removed_account_ids"],
        json!([bob.account_id])
    );
    let preview_path = format!("{}/preview", room.path);
    assert_eq!(
        bob.get(&preview_path).await.expect_status(200)["was_removed"],
        true
    );
    assert_eq!(
        carol.get(&preview_path).await.expect_status(200)["was_removed"],
        false
    );
}

#[tokio::test]
async fn rejoining_deletes_the_record_of_a_removal() {
    let (_app, room, [alice, bob, _]) = start_with_three_members().await;
    room.remove_member(&alice, &bob).await.expect_status(204);

    room.add_member(&bob).await;

    assert_eq!(
        room.get_details(&alice).await["removed_account_ids"],
        json!([])
    );
}

#[tokio::test]
async fn the_record_of_a_removal_is_deleted_after_30_days() {
    let (app, room, [alice, bob, _]) = start_with_three_members().await;
    room.remove_member(&alice, &bob).await.expect_status(204);
    app.clock.advance(TimeDelta::days(30));

    app.run_sweeps().await;

    assert_eq!(
        room.get_details(&alice).await["removed_account_ids"],
        json!([])
    );
}

#[tokio::test]
async fn a_promoted_member_can_remove_members() {
    let (_app, room, [alice, bob, carol]) = start_with_three_members().await;

    room.promote_member(&alice, &bob).await.expect_status(204);

    room.remove_member(&bob, &carol).await.expect_status(204);
}

#[tokio::test]
async fn a_non_member_cannot_be_promoted() {
    let (_app, room, admin, user) = start_with_room().await;

    room.promote_member(&admin, &user)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn each_membership_or_role_change_increments_the_version() {
    let (_app, room, admin, user) = start_with_room().await;

    room.add_member(&user).await;
    room.promote_member(&admin, &user).await.expect_status(204);
    room.remove_member(&admin, &user).await.expect_status(204);

    assert_eq!(room.get_details(&admin).await["version"], 4);
}

#[tokio::test]
async fn the_longest_standing_member_is_promoted_when_the_last_admin_leaves() {
    let (_app, room, [alice, bob, _]) = start_with_three_members().await;

    room.remove_member(&alice, &alice).await.expect_status(204);

    assert_eq!(list_roles(&room, &bob).await, json!(["admin", "member"]));
}

#[tokio::test]
async fn the_longest_standing_member_is_promoted_when_the_last_admin_is_deleted() {
    let (_app, room, [alice, bob, _]) = start_with_three_members().await;

    alice.delete_account().await;

    assert_eq!(list_roles(&room, &bob).await, json!(["admin", "member"]));
}

#[tokio::test]
async fn nobody_is_promoted_while_an_admin_remains() {
    let (_app, room, [alice, bob, carol]) = start_with_three_members().await;
    room.promote_member(&alice, &carol).await.expect_status(204);

    room.remove_member(&alice, &alice).await.expect_status(204);

    assert_eq!(list_roles(&room, &bob).await, json!(["member", "admin"]));
}

#[tokio::test]
async fn two_admins_leaving_at_once_leave_an_admin() {
    let (_app, room, [alice, bob, carol]) = start_with_three_members().await;
    room.promote_member(&alice, &bob).await.expect_status(204);

    let _responses = tokio::join!(
        room.remove_member(&alice, &alice),
        room.remove_member(&bob, &bob)
    );

    assert_eq!(list_roles(&room, &carol).await, json!(["admin"]));
}

#[tokio::test]
async fn of_two_admins_removing_each_other_at_once_one_remains() {
    let (_app, room, [alice, bob, carol]) = start_with_three_members().await;
    room.promote_member(&alice, &bob).await.expect_status(204);

    let _responses = tokio::join!(
        room.remove_member(&alice, &bob),
        room.remove_member(&bob, &alice)
    );

    assert_eq!(list_roles(&room, &carol).await, json!(["admin", "member"]));
}

#[tokio::test]
async fn an_empty_room_is_deleted_with_its_requests() {
    let (app, room, admin, user) = start_with_room().await;
    room.create_request(&user).await;

    room.remove_member(&admin, &admin).await.expect_status(204);

    assert_eq!(app.count_rows("rooms").await, 0);
    assert_eq!(
        user.get("/join-requests").await.expect_status(200),
        json!([])
    );
}

#[tokio::test]
async fn a_non_admin_can_do_nothing_that_an_admin_does() {
    let (app, room, [alice, bob, carol]) = start_with_three_members().await;
    let request_id = room.create_request(&app.sign_up("dave").await).await;
    let dump_before = app.dump_tables().await;

    for response in [
        room.list_requests(&bob).await,
        room.decide_requests(&bob, &[request_id], "approved").await,
        room.decide_requests(&bob, &[request_id], "rejected").await,
        room.remove_member(&bob, &alice).await,
        room.remove_member(&bob, &carol).await,
        room.promote_member(&bob, &bob).await,
        room.set_code_phrase(&bob, None).await,
    ] {
        response.expect_error(403, "forbidden");
    }

    assert_eq!(app.dump_tables().await, dump_before);
}
