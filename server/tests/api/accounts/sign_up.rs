use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use futures_util::future::join_all;
use serde_json::json;

use crate::helpers::{PASSWORD, TestApp, generate_registration};

#[tokio::test]
async fn an_account_has_only_an_id_a_username_and_a_creation_time() {
    let app = TestApp::start().await;
    app.sign_up("river_owl").await;

    let column_names: Vec<String> =
        sqlx::query_scalar("SELECT json_object_keys(to_json(accounts)) FROM accounts")
            .fetch_all(&app.pool)
            .await
            .unwrap();

    assert_eq!(column_names, ["id", "username", "created_at"]);
}

#[tokio::test]
async fn the_password_token_and_device_secret_are_stored_only_as_hashes() {
    let app = TestApp::start().await;
    let user = app.sign_up("river_owl").await;
    let device_secret = BASE64_STANDARD
        .decode(user.registration["device_secret"].as_str().unwrap())
        .unwrap();

    let dump = app.dump_tables().await;

    assert!(dump.contains("$argon2id$"));
    for secret in [PASSWORD.as_bytes(), user.token.as_bytes(), &device_secret] {
        let hexadecimal: String = secret.iter().map(|byte| format!("{byte:02x}")).collect();
        assert!(!dump.contains(&hexadecimal));
        assert!(!dump.contains(&*String::from_utf8_lossy(secret)));
    }
}

#[tokio::test]
async fn the_fingerprint_is_the_first_half_of_the_sha256_hash() {
    let app = TestApp::start().await;
    let mut registration = generate_registration("river_owl");
    registration["public_key"] = json!(BASE64_STANDARD.encode([1; 32]));

    let session = app
        .client
        .post("/accounts", &registration)
        .await
        .expect_status(201);

    assert_eq!(
        session["device_key"]["fingerprint"],
        "72cd6e8422c407fb6d098690f1130b7d"
    );
}

#[tokio::test]
async fn a_username_is_trimmed_lowercased_and_loses_its_at_sign() {
    let app = TestApp::start().await;

    let response = app
        .client
        .post("/accounts", &generate_registration(" @River_Owl "))
        .await;

    assert_eq!(
        response.expect_status(201)["account"]["username"],
        "river_owl"
    );
}

#[tokio::test]
async fn an_invalid_username_is_refused() {
    let app = TestApp::start().await;

    for username in [
        "ab",
        &"a".repeat(21),
        "river owl",
        "rivér",
        "river\0",
        "\u{212a}elvin",
    ] {
        let response = app
            .client
            .post("/accounts", &generate_registration(username))
            .await;
        response.expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn a_password_must_have_12_to_256_graphemes() {
    let app = TestApp::start().await;

    for (length, expected_status) in [(11, 400), (12, 201), (256, 201), (257, 400)] {
        let mut registration = generate_registration(&format!("user_{length}"));
        registration["password"] = json!("👩‍👩‍👧".repeat(length));
        app.client
            .post("/accounts", &registration)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn a_taken_username_creates_nothing_even_with_the_same_password() {
    let app = TestApp::start().await;
    app.sign_up("river_owl").await;

    let response = app
        .client
        .post("/accounts", &generate_registration("RIVER_OWL"))
        .await;

    response.expect_error(409, "username_unavailable");
    assert_eq!(app.count_rows("accounts").await, 1);
    assert_eq!(app.count_rows("device_keys").await, 1);
}

#[tokio::test]
async fn only_one_of_several_parallel_sign_ups_gets_a_username() {
    let app = TestApp::start().await;
    let registrations = [(); 6].map(|()| generate_registration("river_owl"));

    let responses = join_all(
        registrations
            .iter()
            .map(|body| app.client.post("/accounts", body)),
    )
    .await;

    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [201, 409, 409, 409, 409, 409]);
}

#[tokio::test]
async fn a_repeated_sign_up_returns_the_same_account_and_key() {
    let app = TestApp::start().await;
    let user = app.sign_up("river_owl").await;

    let session = app
        .client
        .post("/accounts", &user.registration)
        .await
        .expect_status(201);

    assert_eq!(session["account"]["id"], json!(user.account_id));
    assert_eq!(session["device_key"]["id"], json!(user.device_key_id));
}

#[tokio::test]
async fn a_repeated_sign_up_needs_the_password() {
    let app = TestApp::start().await;
    let mut registration = app.sign_up("river_owl").await.registration;
    registration["password"] = json!("another long password");

    let response = app.client.post("/accounts", &registration).await;

    response.expect_error(409, "username_unavailable");
}
