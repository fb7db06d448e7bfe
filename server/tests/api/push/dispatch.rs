//! When the server calls the push gateway.

use std::sync::Arc;

use chrono::TimeDelta;
use serde_json::{Value, json};
use tacet_server::push::{Push, dispatch_due_pushes};
use uuid::Uuid;

use super::recording_push_gateway::RecordingPushGateway;
use super::{register_push_token, send_message, store_on_device};
use crate::helpers::{TestApp, TestRoom, TestUser, build_direct_send, build_room_send, wait_until};

struct Fixture {
    app: TestApp,
    gateway: Arc<RecordingPushGateway>,
    sender: TestUser,
    recipient: TestUser,
}

impl Fixture {
    async fn start() -> Self {
        let gateway = Arc::new(RecordingPushGateway::default());
        let app = TestApp::start_with_push_gateway(&[], gateway.clone()).await;
        let sender = app.sign_up("sender").await;
        let recipient = app.sign_up("recipient").await;
        register_push_token(&sender).await;
        register_push_token(&recipient).await;
        Self {
            app,
            gateway,
            sender,
            recipient,
        }
    }

    async fn send_message(&self) -> Value {
        send_message(&self.sender, &[&self.recipient]).await
    }

    /// Runs the dispatcher, and returns every push that the user has been sent.
    async fn collect_pushes(&self, user: &TestUser) -> Vec<Push> {
        dispatch_due_pushes(&self.app.pool, &self.app.node.state)
            .await
            .unwrap();
        self.gateway.list_pushes(user.account_id)
    }

    async fn wait_for_push(&self, user: &TestUser) -> Vec<Push> {
        wait_until("a push is sent", async || {
            !self.gateway.list_pushes(user.account_id).is_empty()
        })
        .await;
        self.collect_pushes(user).await
    }

    async fn record_heartbeat(&self, user: &TestUser) {
        user.connect().await.exchange_heartbeat().await;
    }

    fn advance_seconds(&self, seconds: i64) {
        self.app.clock.advance(TimeDelta::seconds(seconds));
    }

    /// `recipient` creates a room, and `sender` asks to join. Returns the room and the request ID.
    async fn request_to_join(&self) -> (TestRoom, Uuid) {
        let room = TestRoom::create(&self.recipient, None).await;
        let request_id = room.create_request(&self.sender).await;
        (room, request_id)
    }
}

#[tokio::test]
async fn a_push_holds_only_the_title_and_the_conversation_id() {
    let fixture = Fixture::start().await;

    let frame = fixture.send_message().await;

    assert_eq!(
        json!(fixture.wait_for_push(&fixture.recipient).await),
        json!([{ "title": "New message", "conversation_id": frame["conversation_id"] }])
    );
}

#[tokio::test]
async fn a_message_5_seconds_after_leaving_is_pushed_once_when_presence_ends() {
    let fixture = Fixture::start().await;
    fixture.record_heartbeat(&fixture.recipient).await;
    fixture.advance_seconds(5);
    fixture.send_message().await;
    fixture.advance_seconds(24);
    assert_eq!(fixture.collect_pushes(&fixture.recipient).await, []);

    fixture.advance_seconds(1);

    assert_eq!(fixture.wait_for_push(&fixture.recipient).await.len(), 1);
}

#[tokio::test]
async fn a_message_that_another_device_stored_is_not_pushed() {
    let fixture = Fixture::start().await;
    let other_device = fixture.recipient.add_device().await;
    fixture.record_heartbeat(&fixture.recipient).await;
    fixture.advance_seconds(5);
    let frame = send_message(&fixture.sender, &[&fixture.recipient, &other_device]).await;

    store_on_device(&fixture.app, &other_device, &frame).await;
    fixture.advance_seconds(60);

    assert_eq!(fixture.collect_pushes(&fixture.recipient).await, []);
}

#[tokio::test]
async fn a_message_that_a_device_rejected_is_not_pushed() {
    let fixture = Fixture::start().await;
    fixture.record_heartbeat(&fixture.recipient).await;
    let frame = send_message(&fixture.sender, &[&fixture.recipient]).await;
    let mut socket = fixture.recipient.connect().await;
    let envelope = socket.expect_envelope(&frame).await;

    let ack = json!({ "type": "ack", "rejected_envelope_ids": [envelope["id"]] });
    socket.send_frame(&ack).await;
    wait_until("the ack commits", async || {
        fixture.app.count_rows("envelopes").await == 0
    })
    .await;
    fixture.advance_seconds(60);

    assert_eq!(fixture.collect_pushes(&fixture.recipient).await, []);
}

#[tokio::test]
async fn an_ack_deletes_a_push_that_is_being_dispatched() {
    let fixture = Fixture::start().await;
    let Fixture { app, recipient, .. } = &fixture;
    fixture.record_heartbeat(recipient).await;
    let frame = fixture.send_message().await;
    let mut dispatch = app.pool.begin().await.unwrap();
    sqlx::query("UPDATE pending_pushes SET is_dispatched = true")
        .execute(&mut *dispatch)
        .await
        .unwrap();

    let commit_during_ack = async {
        let waiters =
            "pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'";
        wait_until("the ack waits for the row", async || {
            app.count_rows(waiters).await > 0
        })
        .await;
        dispatch.commit().await.unwrap();
    };
    tokio::join!(store_on_device(app, recipient, &frame), commit_during_ack);

    assert_eq!(app.count_rows("pending_pushes").await, 0);
}

#[tokio::test]
async fn two_nodes_and_two_tokens_make_one_gateway_call() {
    let fixture = Fixture::start().await;
    let _second_node = fixture.app.start_node().await;
    let other_device = fixture.recipient.add_device().await;
    register_push_token(&other_device).await;

    send_message(&fixture.sender, &[&fixture.recipient, &other_device]).await;

    assert_eq!(fixture.wait_for_push(&fixture.recipient).await.len(), 1);
}

#[tokio::test]
async fn a_room_message_is_pushed_only_to_the_inactive_members() {
    let fixture = Fixture::start().await;
    let Fixture {
        sender, recipient, ..
    } = &fixture;
    let active_member = fixture.app.sign_up("active").await;
    let room = TestRoom::create(recipient, None).await;
    fixture.app.execute_sql(
        "INSERT INTO room_members SELECT rooms.id, accounts.id, 'member', now() FROM rooms, accounts
         ON CONFLICT DO NOTHING",
    ).await;
    register_push_token(&active_member).await;
    fixture.record_heartbeat(&active_member).await;

    let frame = build_room_send(room.id, &[recipient, &active_member]);
    sender.connect().await.store_message(&frame).await;

    assert_eq!(fixture.wait_for_push(recipient).await, [Push::new(room.id)]);
    assert_eq!(fixture.collect_pushes(&active_member).await, []);
}

#[tokio::test]
async fn a_silent_payload_is_not_pushed() {
    let fixture = Fixture::start().await;
    let mut frame = build_direct_send(&fixture.sender, &[&fixture.recipient]);
    frame["is_silent"] = json!(true);

    fixture.sender.connect().await.store_message(&frame).await;

    assert_eq!(fixture.collect_pushes(&fixture.recipient).await, []);
}

#[tokio::test]
async fn a_users_own_message_is_not_pushed_to_their_other_device() {
    let fixture = Fixture::start().await;
    let other_device = fixture.sender.add_device().await;
    register_push_token(&other_device).await;

    send_message(&fixture.sender, &[&fixture.recipient, &other_device]).await;

    fixture.wait_for_push(&fixture.recipient).await;
    assert_eq!(fixture.collect_pushes(&fixture.sender).await, []);
}

#[tokio::test]
async fn a_blocked_senders_message_is_not_pushed() {
    let fixture = Fixture::start().await;
    fixture.recipient.block(&fixture.sender).await;

    fixture.send_message().await;

    assert_eq!(fixture.collect_pushes(&fixture.recipient).await, []);
}

#[tokio::test]
async fn a_join_request_is_pushed_to_the_admin() {
    let fixture = Fixture::start().await;

    let (room, _) = fixture.request_to_join().await;

    assert_eq!(
        fixture.wait_for_push(&fixture.recipient).await,
        [Push::new(room.id)]
    );
}

#[tokio::test]
async fn a_decision_is_pushed_to_the_requester() {
    let fixture = Fixture::start().await;
    let (room, request_id) = fixture.request_to_join().await;

    room.decide_requests(&fixture.recipient, &[request_id], "rejected")
        .await
        .expect_status(200);

    assert_eq!(
        fixture.wait_for_push(&fixture.sender).await,
        [Push::new(room.id)]
    );
}

#[tokio::test]
async fn a_join_request_is_not_pushed_to_an_admin_who_stayed_in_the_app() {
    let fixture = Fixture::start().await;
    fixture.record_heartbeat(&fixture.recipient).await;
    fixture.request_to_join().await;

    fixture.record_heartbeat(&fixture.recipient).await;
    fixture.advance_seconds(60);

    assert_eq!(fixture.collect_pushes(&fixture.recipient).await, []);
}
