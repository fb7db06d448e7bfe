use reqwest::{Method, header};

use super::{BLOB, start_with_sent_attachment};
use crate::helpers::{ApiResponse, TestUser};

async fn download_range(user: &TestUser, path: &str, range: &str) -> ApiResponse {
    ApiResponse::receive(
        user.build_request(Method::GET, path)
            .header(header::RANGE, range),
    )
    .await
}

#[tokio::test]
async fn the_uploader_and_the_recipient_can_download() {
    let (_app, sender, recipient, path) = start_with_sent_attachment().await;

    assert_eq!(sender.get(&path).await.bytes, BLOB);
    assert_eq!(recipient.get(&path).await.bytes, BLOB);
}

#[tokio::test]
async fn a_device_added_after_the_send_cannot_download() {
    let (_app, _, recipient, path) = start_with_sent_attachment().await;

    let response = recipient.add_device().await.get(&path).await;

    response.expect_error(404, "attachment_not_found");
}

#[tokio::test]
async fn a_range_returns_that_part_of_the_blob() {
    let (_app, _, recipient, path) = start_with_sent_attachment().await;

    for (range, expected_bytes) in [
        ("bytes=2-4", "234"),
        ("bytes=7-", "789"),
        ("bytes=8-99", "89"),
    ] {
        let response = download_range(&recipient, &path, range).await;
        assert_eq!(response.status, 206);
        assert_eq!(response.bytes, expected_bytes.as_bytes());
    }
}

#[tokio::test]
async fn an_unsatisfiable_range_is_refused() {
    let (_app, _, recipient, path) = start_with_sent_attachment().await;

    for range in [
        "bytes=10-",
        "bytes=5-2",
        "bytes=99999999999999999999-",
        "pages",
    ] {
        download_range(&recipient, &path, range)
            .await
            .expect_error(416, "range_not_satisfiable");
    }
}

#[tokio::test]
async fn the_headers_reveal_nothing_about_the_file() {
    let (_app, _, recipient, path) = start_with_sent_attachment().await;

    let headers = recipient.get(&path).await.headers;

    assert_eq!(headers[header::CONTENT_TYPE], "application/octet-stream");
    for name in [
        header::CONTENT_DISPOSITION,
        header::ETAG,
        header::LAST_MODIFIED,
    ] {
        assert!(!headers.contains_key(name));
    }
}

#[tokio::test]
async fn a_missing_file_is_reported_as_not_found() {
    let (app, _, recipient, path) = start_with_sent_attachment().await;
    std::fs::remove_dir_all(&app.attachment_directory).unwrap();

    recipient
        .get(&path)
        .await
        .expect_error(404, "attachment_not_found");
}
