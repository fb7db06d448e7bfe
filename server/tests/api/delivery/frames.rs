use proptest::prelude::*;
use proptest::sample::select;
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use serde_json::{Value, json};
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::tungstenite::protocol::frame::Frame;
use tokio_tungstenite::tungstenite::protocol::frame::coding::{Data, OpCode};
use uuid::Uuid;

use super::start_with_two_users;
use crate::helpers::{TestApp, TestSocket, build_direct_send};

const PROTOCOL_VIOLATION: u16 = 4005;
const CASE_COUNT: usize = 300;

const SEND_FIELD_POINTERS: [&str; 11] = [
    "/message_id",
    "/conversation_id",
    "/recipient_account_id",
    "/kind",
    "/is_silent",
    "/attachment_id",
    "/envelopes",
    "/envelopes/0",
    "/envelopes/0/recipient_key_id",
    "/envelopes/0/nonce",
    "/envelopes/0/ciphertext",
];

/// Uses a fixed seed, so every run has the same cases.
fn generate_cases<Case>(strategy: impl Strategy<Value = Case>) -> Vec<Case> {
    let mut runner = TestRunner::deterministic();
    (0..CASE_COUNT)
        .map(|_| strategy.new_tree(&mut runner).unwrap().current())
        .collect()
}

fn build_json_strategy() -> impl Strategy<Value = Value> {
    let scalar = prop_oneof![
        Just(Value::Null),
        any::<bool>().prop_map(Value::from),
        any::<f64>().prop_map(Value::from),
        "(?s).{0,40}".prop_map(Value::from),
        "([A-Za-z0-9+/]{4}){0,8}".prop_map(Value::from),
        any::<u128>().prop_map(|bits| json!(Uuid::from_u128(bits))),
    ];
    scalar.prop_recursive(2, 8, 4, |inner| {
        prop_oneof![
            prop::collection::vec(inner.clone(), 0..4).prop_map(Value::from),
            prop::collection::vec((".{0,8}", inner), 0..4).prop_map(Value::from_iter),
        ]
    })
}

#[tokio::test]
async fn a_send_with_any_value_in_any_field_gets_one_answer_that_is_no_server_failure() {
    let (_app, alice, bob) = start_with_two_users().await;
    let mut socket = alice.connect().await;

    for (pointer, value) in generate_cases((select(&SEND_FIELD_POINTERS), build_json_strategy())) {
        let mut send = build_direct_send(&alice, &[&bob]);
        *send.pointer_mut(pointer).unwrap() = value;
        socket.send_frame(&send).await;

        let answer = socket.receive_frame().await;
        let answer_type = answer["type"].as_str().unwrap();
        assert!(
            ["sent", "send_refused", "error"].contains(&answer_type),
            "{send}: {answer}"
        );
        assert_ne!(answer["error_code"], "server_busy", "{send}");
    }
    socket.exchange_heartbeat().await;
}

#[tokio::test]
async fn an_ack_with_any_value_deletes_nothing_and_leaves_the_socket_open() {
    let (app, alice, bob) = start_with_two_users().await;
    let send = build_direct_send(&alice, &[&bob]);
    alice.connect().await.store_message(&send).await;
    let mut socket = bob.connect().await;
    socket.expect_envelope(&send).await;
    let fields = select(&[
        "envelope_ids",
        "rejected_envelope_ids",
        "receipt_message_ids",
    ]);

    for (field, value) in generate_cases((fields, build_json_strategy())) {
        socket
            .send_frame(&json!({ "type": "ack", field: value }))
            .await;
    }

    socket
        .send_frame(&json!({ "type": "presence", "is_active": true }))
        .await;
    while socket.receive_frame().await["type"] != "presence_ack" {}
    assert_eq!(app.count_rows("envelopes").await, 1);
}

#[tokio::test]
async fn any_text_that_is_no_frame_gets_an_error() {
    let app = TestApp::start().await;
    let mut socket = app.sign_up("alice").await.connect().await;
    let json_text = build_json_strategy().prop_map(|value| value.to_string());

    for text in generate_cases(prop_oneof!["(?s).{0,200}", json_text]) {
        socket.send_message(Message::text(&text)).await;
        let expected_answer = json!({ "type": "error", "error_code": "invalid_request" });
        assert_eq!(socket.receive_frame().await, expected_answer, "{text}");
    }
}

#[tokio::test]
async fn a_first_frame_other_than_a_small_authenticate_closes_the_socket() {
    let app = TestApp::start().await;
    for frame in [
        json!({ "type": "presence", "is_active": true }),
        json!({ "type": "authenticate" }),
        json!({ "type": "authenticate", "token": "a".repeat(4096) }),
    ] {
        let mut socket = TestSocket::open(&app.node.url).await;
        socket.send_frame(&frame).await;
        assert_eq!(socket.receive_close_code().await, PROTOCOL_VIOLATION);
    }
}

#[tokio::test]
async fn a_binary_or_oversized_frame_closes_the_socket() {
    let app = TestApp::start().await;
    let alice = app.sign_up("alice").await;
    for message in [
        Message::binary(vec![0]),
        Message::text(" ".repeat(16 * 1024 * 1024 + 1)),
    ] {
        let mut socket = alice.connect().await;
        socket.send_message(message).await;
        assert_eq!(socket.receive_close_code().await, PROTOCOL_VIOLATION);
    }
}

#[tokio::test]
async fn a_fragmented_frame_is_reassembled() {
    let (_app, alice, bob) = start_with_two_users().await;
    let mut socket = alice.connect().await;
    let text = build_direct_send(&alice, &[&bob]).to_string();
    let (head, tail) = text.split_at(100);

    for (part, opcode, is_final) in [(head, Data::Text, false), (tail, Data::Continue, true)] {
        let fragment = Frame::message(part.to_owned(), OpCode::Data(opcode), is_final);
        socket.send_message(Message::Frame(fragment)).await;
    }

    socket.expect_frame("sent").await;
}

#[tokio::test]
async fn a_ping_gets_a_pong() {
    let app = TestApp::start().await;
    let mut socket = app.sign_up("alice").await.connect().await;
    socket.send_message(Message::Ping("payload".into())).await;
    assert_eq!(
        socket.receive_message().await,
        Message::Pong("payload".into())
    );
}

#[tokio::test]
async fn a_request_with_no_upgrade_is_invalid() {
    let app = TestApp::start().await;
    app.client
        .get("/socket")
        .await
        .expect_error(400, "invalid_request");
}
