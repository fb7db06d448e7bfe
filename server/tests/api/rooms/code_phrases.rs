use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::{CODE_PHRASE, start_with_room};
use crate::helpers::{TestRoom, TestUser};

async fn try_wrong_phrases(room: &TestRoom, user: &TestUser, attempt_count: usize) {
    for _ in 0..attempt_count {
        room.request_join(user, Some("red kettle"))
            .await
            .expect_error(403, "code_phrase_incorrect");
    }
}

#[tokio::test]
async fn the_phrase_is_stored_only_as_a_slow_hash() {
    let (app, _, _, _) = start_with_room().await;

    let hash: String = sqlx::query_scalar("SELECT code_phrase_hash FROM rooms")
        .fetch_one(&app.pool)
        .await
        .unwrap();

    assert!(hash.starts_with("$argon2id$"));
    assert!(!app.dump_tables().await.contains(CODE_PHRASE));
}

#[tokio::test]
async fn letter_case_and_extra_whitespace_are_ignored() {
    let (_app, room, _, user) = start_with_room().await;

    room.request_join(&user, Some("Blue  Kettle "))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_wrong_or_missing_phrase_creates_no_request() {
    let (app, room, _, user) = start_with_room().await;

    for code_phrase in [Some("red kettle"), Some(""), None] {
        room.request_join(&user, code_phrase)
            .await
            .expect_error(403, "code_phrase_incorrect");
    }

    assert_eq!(app.count_rows("join_requests").await, 0);
}

#[tokio::test]
async fn five_wrong_phrases_block_the_correct_one_for_an_hour() {
    let (app, room, _, user) = start_with_room().await;
    try_wrong_phrases(&room, &user, 4).await;
    app.clock.advance(TimeDelta::minutes(59));
    try_wrong_phrases(&room, &user, 1).await;
    app.clock.advance(TimeDelta::minutes(59));
    app.run_sweeps().await;

    let response = room.request_join(&user, Some(CODE_PHRASE)).await;

    assert_eq!(
        response.expect_error(429, "join_blocked")["retry_after_seconds"],
        60
    );
    app.clock.advance(TimeDelta::minutes(1));
    room.create_request(&user).await;
}

#[tokio::test]
async fn wrong_phrases_more_than_an_hour_apart_cause_no_block() {
    let (app, room, _, user) = start_with_room().await;
    try_wrong_phrases(&room, &user, 4).await;
    app.clock.advance(TimeDelta::hours(1));

    try_wrong_phrases(&room, &user, 4).await;

    room.create_request(&user).await;
}

#[tokio::test]
async fn a_correct_phrase_does_not_count_against_the_limit() {
    let (_app, room, _, user) = start_with_room().await;
    try_wrong_phrases(&room, &user, 4).await;

    room.create_request(&user).await;

    room.create_request(&user).await;
}

#[tokio::test]
async fn twenty_parallel_wrong_phrases_get_five_checks() {
    let (_app, room, _, user) = start_with_room().await;

    let responses = join_all((0..20).map(|_| room.request_join(&user, Some("red kettle")))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(403), count_status(429)), (5, 15));
}

#[tokio::test]
async fn a_block_applies_to_one_account_and_one_room() {
    let (app, room, admin, user) = start_with_room().await;
    let other_room = TestRoom::create(&admin, Some(CODE_PHRASE)).await;

    try_wrong_phrases(&room, &user, 5).await;

    other_room.create_request(&user).await;
    room.create_request(&app.sign_up("carol").await).await;
}

#[tokio::test]
async fn old_attempts_are_deleted() {
    let (app, room, _, user) = start_with_room().await;
    try_wrong_phrases(&room, &user, 1).await;
    app.clock.advance(TimeDelta::hours(2));

    app.run_sweeps().await;

    assert_eq!(app.count_rows("code_phrase_attempts").await, 0);
}

#[tokio::test]
async fn a_changed_phrase_replaces_the_old_one() {
    let (_app, room, admin, user) = start_with_room().await;

    room.set_code_phrase(&admin, Some("green teapot"))
        .await
        .expect_status(204);

    room.request_join(&user, Some(CODE_PHRASE))
        .await
        .expect_status(403);
    room.request_join(&user, Some("green teapot"))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn null_clears_the_phrase() {
    let (_app, room, admin, user) = start_with_room().await;

    room.set_code_phrase(&admin, None).await.expect_status(204);

    room.request_join(&user, None).await.expect_status(201);
}

#[tokio::test]
async fn an_omitted_field_does_not_clear_the_phrase() {
    let (_app, room, admin, _) = start_with_room().await;

    let response = admin
        .put(&format!("{}/code-phrase", room.path), &json!({}))
        .await;

    response.expect_error(400, "invalid_request");
}

#[tokio::test]
async fn a_new_phrase_must_have_4_to_64_graphemes() {
    let (_app, room, admin, _) = start_with_room().await;

    for (length, expected_status) in [(3, 400), (4, 204), (64, 204), (65, 400)] {
        room.set_code_phrase(&admin, Some(&"🇳🇿".repeat(length)))
            .await
            .expect_status(expected_status);
    }
}
