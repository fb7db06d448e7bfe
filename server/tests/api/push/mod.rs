mod dispatch;
#[path = "../../../dev/recording_push_gateway.rs"]
mod recording_push_gateway;
mod socket;
mod tokens;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::helpers::{ApiResponse, TestApp, TestUser, build_direct_send, wait_until};

fn generate_push_token() -> String {
    format!("{}{}", Uuid::new_v4(), Uuid::new_v4())
}

async fn put_push_token(user: &TestUser, token: &str) -> ApiResponse {
    user.put(
        "/push-token",
        &json!({ "token": token, "platform": "android" }),
    )
    .await
}

async fn register_push_token(user: &TestUser) -> String {
    let token = generate_push_token();
    put_push_token(user, &token).await.expect_status(204);
    token
}

/// Returns the `send` frame.
async fn send_message(sender: &TestUser, recipients: &[&TestUser]) -> Value {
    let frame = build_direct_send(sender, recipients);
    sender.connect().await.store_message(&frame).await;
    frame
}

/// Receives and acknowledges the message on `recipient`, with no heartbeat, and waits for the commit.
async fn store_on_device(app: &TestApp, recipient: &TestUser, send_frame: &Value) {
    let mut socket = recipient.connect().await;
    let envelope = socket.expect_envelope(send_frame).await;
    socket.acknowledge_envelope(&envelope).await;
    wait_until("the ack commits", async || {
        app.count_rows("receipts").await == 1
    })
    .await;
}
