use chrono::TimeDelta;
use tacet_server::jobs;
use uuid::Uuid;

use super::{BLOB, start_with_sent_attachment};
use crate::helpers::TestApp;

async fn count_blobs_after(app: &TestApp, duration: TimeDelta) -> usize {
    app.clock.advance(duration);
    app.run_sweeps().await;
    app.count_blobs()
}

#[tokio::test]
async fn the_blob_is_deleted_when_the_last_recipient_confirms() {
    let app = TestApp::start().await;
    let (sender, phone) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let tablet = phone.add_device().await;
    let path = sender.send_attachment(&[&phone, &tablet], BLOB).await;

    phone.confirm_attachment(&path).await.expect_status(204);
    assert_eq!(tablet.get(&path).await.bytes, BLOB);
    tablet.confirm_attachment(&path).await.expect_status(204);

    assert_eq!(app.count_blobs(), 0);
    assert_eq!(app.count_rows("attachments").await, 0);
}

#[tokio::test]
async fn two_concurrent_last_confirmations_delete_the_blob() {
    let app = TestApp::start().await;
    let (sender, phone) = (app.sign_up("alice").await, app.sign_up("bob").await);
    let tablet = phone.add_device().await;
    let path = sender.send_attachment(&[&phone, &tablet], BLOB).await;

    let _responses = tokio::join!(
        phone.confirm_attachment(&path),
        tablet.confirm_attachment(&path)
    );

    assert_eq!(app.count_blobs(), 0);
}

#[tokio::test]
async fn a_sent_blob_is_deleted_after_30_days() {
    let (app, _, _, _) = start_with_sent_attachment().await;

    assert_eq!(count_blobs_after(&app, TimeDelta::days(29)).await, 1);
    assert_eq!(count_blobs_after(&app, TimeDelta::days(1)).await, 0);
}

#[tokio::test]
async fn an_expired_blob_cannot_be_downloaded_before_the_sweep() {
    let (app, _, recipient, path) = start_with_sent_attachment().await;

    app.clock.advance(TimeDelta::days(30));

    recipient
        .get(&path)
        .await
        .expect_error(404, "attachment_not_found");
}

#[tokio::test]
async fn an_unreferenced_upload_is_deleted_after_48_hours() {
    let app = TestApp::start().await;
    app.sign_up("alice").await.upload_blob(BLOB).await;

    assert_eq!(count_blobs_after(&app, TimeDelta::hours(47)).await, 1);
    assert_eq!(count_blobs_after(&app, TimeDelta::hours(1)).await, 0);
}

#[tokio::test]
async fn a_blob_whose_only_recipient_key_was_revoked_is_deleted() {
    let (app, _, recipient, _) = start_with_sent_attachment().await;

    recipient
        .delete(&format!("/device-keys/{}", recipient.device_key_id))
        .await
        .expect_status(204);

    assert_eq!(count_blobs_after(&app, TimeDelta::zero()).await, 0);
}

#[tokio::test]
async fn a_blob_that_an_interrupted_account_purge_left_is_deleted() {
    let (app, _, _, _) = start_with_sent_attachment().await;

    app.execute_sql("DELETE FROM accounts WHERE username = 'bob'")
        .await;

    assert_eq!(count_blobs_after(&app, TimeDelta::zero()).await, 0);
}

#[tokio::test]
async fn an_expired_blob_is_deleted_even_if_another_sweep_fails() {
    let (app, _, _, _) = start_with_sent_attachment().await;
    app.execute_sql("DROP TABLE receipts").await;
    app.clock.advance(TimeDelta::days(30));

    let result = jobs::run_sweeps(&app.pool, &app.node.state).await;

    assert!(result.is_err());
    assert_eq!(app.count_blobs(), 0);
}

#[tokio::test]
async fn a_file_left_by_a_crash_is_deleted_after_a_day() {
    let app = TestApp::start().await;
    std::fs::write(
        app.attachment_directory
            .path()
            .join(Uuid::new_v4().to_string()),
        BLOB,
    )
    .unwrap();

    assert_eq!(count_blobs_after(&app, TimeDelta::hours(23)).await, 1);
    assert_eq!(count_blobs_after(&app, TimeDelta::hours(2)).await, 0);
}

#[tokio::test]
async fn a_file_that_is_not_a_blob_is_never_deleted() {
    let app = TestApp::start().await;
    std::fs::write(app.attachment_directory.path().join("notes.txt"), BLOB).unwrap();

    assert_eq!(count_blobs_after(&app, TimeDelta::days(365)).await, 1);
}
