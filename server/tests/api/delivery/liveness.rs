use crate::helpers::{TestApp, wait_until};

const SHORT_PING_INTERVAL: (&str, &str) = ("TACET_PING_INTERVAL_SECONDS", "1");

#[tokio::test]
async fn a_silent_client_that_answers_pings_stays_connected() {
    let app = TestApp::start_with(&[SHORT_PING_INTERVAL]).await;
    let mut socket = app.sign_up("alice").await.connect().await;

    // Each read also writes the pong for the ping before it.
    assert!(socket.receive_message().await.is_ping());
    assert!(socket.receive_message().await.is_ping());

    socket.exchange_heartbeat().await;
}

#[tokio::test]
async fn a_client_that_answers_no_ping_is_disconnected() {
    let app = TestApp::start_with(&[SHORT_PING_INTERVAL]).await;

    let _unread_socket = app.sign_up("alice").await.connect().await;

    let open_sockets = &app.node.state.metrics.open_sockets;
    wait_until("the socket is closed", async || open_sockets.get() == 0).await;
}
