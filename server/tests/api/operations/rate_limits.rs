use reqwest::{Method, header};
use serde_json::json;
use tokio::task::JoinSet;

use crate::helpers::{ApiResponse, TestApp, TestRoom, build_direct_send, generate_registration};

const ONE_LOOKUP: (&str, &str) = ("TACET_RATE_LOOKUP_PER_MINUTE", "1");
const LOOPBACK_PROXY: (&str, &str) = ("TACET_TRUSTED_PROXIES", "127.0.0.1/32");

/// Returns the status of a username check that carries `forwarded_for` as `X-Forwarded-For`.
async fn check_username(app: &TestApp, forwarded_for: &str) -> u16 {
    let request = app.client.build_request(Method::GET, "/usernames/alice");
    ApiResponse::receive(request.header("X-Forwarded-For", forwarded_for))
        .await
        .status
}

#[tokio::test]
async fn a_sign_up_over_the_limit_says_when_to_retry() {
    let app = TestApp::start_with(&[("TACET_RATE_SIGN_UP_PER_MINUTE", "1")]).await;
    app.sign_up("alice").await;

    let response = app
        .client
        .post("/accounts", &generate_registration("bob"))
        .await;

    let seconds = response.expect_error(429, "rate_limited")["retry_after_seconds"]
        .as_u64()
        .unwrap();
    assert!((1..=60).contains(&seconds));
    assert_eq!(response.headers[header::RETRY_AFTER], seconds.to_string());
}

#[tokio::test]
async fn both_sign_in_routes_share_one_limit() {
    let app = TestApp::start_with(&[("TACET_RATE_SIGN_IN_PER_MINUTE", "1")]).await;
    let registration = generate_registration("alice");
    app.client
        .post("/sessions", &registration)
        .await
        .expect_status(401);

    app.client
        .post("/device-keys", &registration)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn a_session_cannot_guess_its_password_without_limit() {
    let app = TestApp::start_with(&[("TACET_RATE_SIGN_IN_PER_MINUTE", "1")]).await;
    let user = app.sign_up("alice").await;
    let body = json!({ "password": "guess" });
    user.send_json(Method::DELETE, "/accounts/me", &body)
        .await
        .expect_status(403);

    user.send_json(Method::DELETE, "/accounts/me", &body)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn lookups_are_limited_per_account() {
    let app = TestApp::start_with(&[ONE_LOOKUP]).await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    alice.get("/users/bob").await.expect_status(200);

    alice
        .get("/users/bob")
        .await
        .expect_error(429, "rate_limited");
    bob.get("/users/alice").await.expect_status(200);
}

#[tokio::test]
async fn join_requests_are_limited() {
    let app = TestApp::start_with(&[("TACET_RATE_JOIN_PER_MINUTE", "1")]).await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let room = TestRoom::create(&alice, None).await;
    room.create_request(&bob).await;

    room.request_join(&bob, None)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn forwarded_for_is_ignored_from_an_untrusted_peer() {
    let app = TestApp::start_with(&[ONE_LOOKUP]).await;

    assert_eq!(check_username(&app, "192.0.2.1").await, 200);
    assert_eq!(check_username(&app, "192.0.2.2").await, 429);
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let app = TestApp::start_with(&[ONE_LOOKUP, LOOPBACK_PROXY]).await;

    assert_eq!(check_username(&app, "192.0.2.1").await, 200);
    assert_eq!(check_username(&app, "192.0.2.2").await, 200);
}

#[tokio::test]
async fn addresses_before_the_one_that_the_proxy_appended_are_ignored() {
    let app = TestApp::start_with(&[ONE_LOOKUP, LOOPBACK_PROXY]).await;

    assert_eq!(check_username(&app, "198.51.100.1, 192.0.2.1").await, 200);
    assert_eq!(check_username(&app, "198.51.100.2, 192.0.2.1").await, 429);
}

#[tokio::test]
async fn an_ipv6_network_shares_one_limit() {
    let app = TestApp::start_with(&[ONE_LOOKUP, LOOPBACK_PROXY]).await;

    assert_eq!(check_username(&app, "2001:db8::1").await, 200);
    assert_eq!(check_username(&app, "2001:db8::2").await, 429);
    assert_eq!(check_username(&app, "2001:db8:0:1::1").await, 200);
}

#[tokio::test]
async fn other_users_do_not_queue_behind_a_sign_in_flood() {
    let app = TestApp::start_with(&[("TACET_HASH_CONCURRENCY", "1")]).await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let mut socket = alice.connect().await;
    let mut flood = JoinSet::new();
    for _ in 0..150 {
        let client = app.client.clone();
        let body = json!({ "username": "bob", "password": "guess" });
        flood.spawn(async move { client.post("/sessions", &body).await });
    }
    flood.join_next().await;

    alice.get("/users/bob").await.expect_status(200);
    socket
        .store_message(&build_direct_send(&alice, &[&bob]))
        .await;

    while flood.try_join_next().is_some() {}
    assert!(
        flood.len() > 50,
        "only {} sign-ins were still queued",
        flood.len()
    );
}
