use reqwest::multipart::Form;
use reqwest::{Method, header};
use tacet_server::attachments::MAX_BLOB_BYTES;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use super::BLOB;
use crate::helpers::{ApiResponse, TestApp, TestUser, wait_until};

const FIELD_HEAD: &str = "--boundary\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n";

/// Sends the start of an upload and never its end.
async fn start_stalled_upload(user: &TestUser) -> TcpStream {
    let mut stream = TcpStream::connect(user.url.trim_start_matches("http://"))
        .await
        .unwrap();
    let request = format!(
        "POST /attachments HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=boundary\r\nContent-Length: 9999\r\n\r\n\
         {FIELD_HEAD}partial content",
        user.token,
    );
    stream.write_all(request.as_bytes()).await.unwrap();
    stream
}

async fn wait_for_blob_count(app: &TestApp, expected_count: usize) {
    let description = format!("the blob count is {expected_count}");
    wait_until(&description, async || app.count_blobs() == expected_count).await;
}

#[tokio::test]
async fn blobs_from_0_bytes_to_the_limit_arrive_byte_for_byte() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    // The odd length makes a repeated or missing chunk shift the pattern.
    let pattern: [u8; 4099] = rand::random();
    let content = pattern.repeat(MAX_BLOB_BYTES as usize / pattern.len() + 1);

    for size in [0, 1 << 20, MAX_BLOB_BYTES as usize] {
        let attachment_id = user.upload_blob(&content[..size]).await;
        let response = user.get(&format!("/attachments/{attachment_id}")).await;
        assert!(
            response.status == 200 && response.bytes == content[..size],
            "size {size}"
        );
    }
}

#[tokio::test]
async fn one_byte_over_the_limit_is_refused_and_leaves_no_file() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    let response = user
        .request_upload(&vec![0; MAX_BLOB_BYTES as usize + 1])
        .await;

    response.expect_error(413, "attachment_too_large");
    assert_eq!(app.count_blobs(), 0);
}

#[tokio::test]
async fn the_quota_applies_per_account() {
    let app = TestApp::start_with(&[("TACET_ATTACHMENT_QUOTA_BYTES", "15")]).await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    alice.upload_blob(BLOB).await;

    alice
        .request_upload(BLOB)
        .await
        .expect_error(413, "attachment_quota_exceeded");
    bob.upload_blob(BLOB).await;
}

#[tokio::test]
async fn an_account_has_at_most_10_000_blobs_however_small() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    app.execute_sql(
        "INSERT INTO attachments (id, uploader_id, object_key, size_bytes, expires_at)
         SELECT gen_random_uuid(), id, gen_random_uuid(), 0, now()
         FROM accounts, generate_series(1, 9999)",
    )
    .await;
    user.upload_blob(b"").await;

    let response = user.request_upload(b"").await;

    response.expect_error(413, "attachment_quota_exceeded");
}

#[tokio::test]
async fn a_client_far_over_the_quota_still_receives_the_error() {
    let app = TestApp::start_with(&[("TACET_ATTACHMENT_QUOTA_BYTES", "15")]).await;
    let user = app.sign_up("alice").await;

    let response = user.request_upload(&vec![0; 50 << 20]).await;

    response.expect_error(413, "attachment_quota_exceeded");
}

#[tokio::test]
async fn parallel_uploads_cannot_exceed_the_quota() {
    let app = TestApp::start_with(&[("TACET_ATTACHMENT_QUOTA_BYTES", "15")]).await;
    let user = app.sign_up("alice").await;

    let _responses = tokio::join!(user.request_upload(BLOB), user.request_upload(BLOB));

    assert_eq!(app.count_blobs(), 1);
}

#[tokio::test]
async fn a_delivered_blob_frees_its_quota() {
    let app = TestApp::start_with(&[("TACET_ATTACHMENT_QUOTA_BYTES", "15")]).await;
    let (alice, bob) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let path = alice.send_attachment(&[&bob], BLOB).await;

    bob.confirm_attachment(&path).await.expect_status(204);

    alice.upload_blob(BLOB).await;
}

#[tokio::test]
async fn a_disconnection_leaves_no_partial_file() {
    let app = TestApp::start().await;
    let stream = start_stalled_upload(&app.sign_up("alice").await).await;
    wait_for_blob_count(&app, 1).await;

    drop(stream);

    wait_for_blob_count(&app, 0).await;
}

#[tokio::test]
async fn a_stalled_upload_times_out_and_leaves_no_file() {
    let app = TestApp::start_with(&[("TACET_BODY_STALL_TIMEOUT_SECONDS", "1")]).await;
    let mut stream = start_stalled_upload(&app.sign_up("alice").await).await;

    let mut status_line = [0; 12];
    stream.read_exact(&mut status_line).await.unwrap();

    assert_eq!(&status_line, b"HTTP/1.1 408");
    assert_eq!(app.count_blobs(), 0);
}

#[tokio::test]
async fn an_eleventh_concurrent_upload_is_refused_until_one_ends() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let mut streams = Vec::new();
    for _ in 0..10 {
        streams.push(start_stalled_upload(&user).await);
    }
    wait_for_blob_count(&app, 10).await;

    user.request_upload(BLOB)
        .await
        .expect_error(429, "rate_limited");
    streams.pop();
    wait_for_blob_count(&app, 9).await;
    user.upload_blob(BLOB).await;
}

#[tokio::test]
async fn a_body_without_a_file_field_is_refused() {
    let app = TestApp::start().await;
    let request = app
        .sign_up("alice")
        .await
        .build_request(Method::POST, "/attachments");

    let response = ApiResponse::receive(request.multipart(Form::new().text("other", "text"))).await;

    response.expect_error(400, "invalid_request");
}

#[tokio::test]
async fn a_body_without_its_closing_boundary_is_refused_and_leaves_no_file() {
    let app = TestApp::start().await;
    let request = app
        .sign_up("alice")
        .await
        .build_request(Method::POST, "/attachments")
        .header(
            header::CONTENT_TYPE,
            "multipart/form-data; boundary=boundary",
        )
        .body(format!("{FIELD_HEAD}truncated content"));

    ApiResponse::receive(request)
        .await
        .expect_error(400, "invalid_request");

    assert_eq!(app.count_blobs(), 0);
}
