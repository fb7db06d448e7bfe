use std::sync::Arc;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use futures_util::{SinkExt, StreamExt};
use rustls::ClientConfig;
use serde_json::{Value, json};
use tacet_server::delivery::derive_direct_conversation_id;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{
    Connector, MaybeTlsStream, WebSocketStream, connect_async, connect_async_tls_with_config,
};
use uuid::Uuid;

use super::{TestNode, TestUser, WAIT_TIMEOUT};

/// Returns a `send` frame to the account of `recipients[0]`, with an envelope for each recipient.
pub fn build_direct_send(sender: &TestUser, recipients: &[&TestUser]) -> Value {
    let peer_account_id = recipients[0].account_id;
    let conversation_id = derive_direct_conversation_id(sender.account_id, peer_account_id);
    let mut frame = build_room_send(conversation_id, recipients);
    frame["recipient_account_id"] = json!(peer_account_id);
    frame
}

pub fn build_room_send(room_id: Uuid, recipients: &[&TestUser]) -> Value {
    let build_envelope = |recipient: &&TestUser| {
        json!({
            "recipient_key_id": recipient.device_key_id,
            "nonce": BASE64_STANDARD.encode(rand::random::<[u8; 24]>()),
            "ciphertext": BASE64_STANDARD.encode(rand::random::<[u8; 32]>()),
        })
    };
    json!({
        "type": "send",
        "message_id": Uuid::new_v4(),
        "conversation_id": room_id,
        "recipient_account_id": null,
        "kind": "text",
        "is_silent": false,
        "attachment_id": null,
        "envelopes": recipients.iter().map(build_envelope).collect::<Vec<_>>(),
    })
}

impl TestUser {
    /// Opens an authenticated socket on the node that this user signed in to.
    pub async fn connect(&self) -> TestSocket {
        TestSocket::authenticate(&self.url, &self.token).await
    }

    pub async fn connect_to(&self, node: &TestNode) -> TestSocket {
        TestSocket::authenticate(&node.url, &self.token).await
    }
}

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    /// Completes the handshake only.
    pub async fn open(server_url: &str) -> Self {
        Self::open_path(server_url, "/socket").await
    }

    pub async fn open_path(server_url: &str, path: &str) -> Self {
        let url = format!("{}{path}", server_url.replacen("http", "ws", 1));
        Self(connect_async(url).await.unwrap().0)
    }

    async fn authenticate(server_url: &str, token: &str) -> Self {
        Self::open(server_url).await.exchange_token(token).await
    }

    pub async fn connect_with_tls(user: &TestUser, config: Arc<ClientConfig>) -> Self {
        let url = format!("{}/socket", user.url.replacen("https", "wss", 1));
        let connector = Some(Connector::Rustls(config));
        let (stream, _) = connect_async_tls_with_config(url, None, false, connector)
            .await
            .unwrap();
        Self(stream).exchange_token(&user.token).await
    }

    async fn exchange_token(mut self, token: &str) -> Self {
        self.send_frame(&json!({ "type": "authenticate", "token": token }))
            .await;
        self.expect_frame("authenticated").await;
        self
    }

    /// Ignores a write error: the server may close the socket first, and the next read reports that.
    pub async fn send_message(&mut self, message: Message) {
        self.0.send(message).await.ok();
    }

    pub async fn send_frame(&mut self, frame: &Value) {
        self.send_message(Message::text(frame.to_string())).await;
    }

    pub async fn receive_message(&mut self) -> Message {
        let message = timeout(WAIT_TIMEOUT, self.0.next()).await;
        message
            .expect("no frame arrived")
            .expect("the socket ended")
            .unwrap()
    }

    pub async fn receive_frame(&mut self) -> Value {
        match self.receive_message().await {
            Message::Text(text) => serde_json::from_str(&text).unwrap(),
            other => panic!("expected a text frame, got {other:?}"),
        }
    }

    /// Returns the next frame, skipping hints of other types, which set-up steps cause at any time.
    pub async fn expect_frame(&mut self, expected_type: &str) -> Value {
        const HINT_TYPES: [&str; 4] = [
            "join_request",
            "join_decision",
            "room_changed",
            "account_changed",
        ];
        loop {
            let frame = self.receive_frame().await;
            let frame_type = frame["type"].as_str().unwrap();
            if frame_type == expected_type {
                return frame;
            }
            assert!(
                HINT_TYPES.contains(&frame_type),
                "expected {expected_type}, got {frame}"
            );
        }
    }

    /// Sends a `send` frame and waits for its `sent`.
    pub async fn store_message(&mut self, frame: &Value) {
        self.send_frame(frame).await;
        assert_eq!(
            self.expect_frame("sent").await["message_id"],
            frame["message_id"]
        );
    }

    pub async fn expect_refusal(&mut self, frame: &Value, expected_error_code: &str) -> Value {
        self.send_frame(frame).await;
        let refusal = self.expect_frame("send_refused").await;
        assert_eq!(refusal["message_id"], frame["message_id"]);
        assert_eq!(refusal["error_code"], expected_error_code);
        refusal
    }

    /// Returns the next envelope, which must belong to `send_frame`.
    pub async fn expect_envelope(&mut self, send_frame: &Value) -> Value {
        let envelope = self.expect_frame("envelope").await;
        assert_eq!(envelope["message_id"], send_frame["message_id"]);
        envelope
    }

    pub async fn acknowledge_envelope(&mut self, envelope: &Value) {
        self.send_frame(&json!({ "type": "ack", "envelope_ids": [envelope["id"]] }))
            .await;
    }

    /// Sends a heartbeat. Fails if any frame but a hint arrives before its answer.
    pub async fn exchange_heartbeat(&mut self) {
        self.send_frame(&json!({ "type": "presence", "is_active": true }))
            .await;
        self.expect_frame("presence_ack").await;
    }

    /// Skips frames until the close frame, and returns its code.
    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_message().await {
                return frame.expect("the close frame has a code").code.into();
            }
        }
    }
}
