use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::json;
use uuid::Uuid;

use super::{ApiResponse, TestApp, TestUser, build_direct_send};

impl TestUser {
    pub async fn request_upload(&self, bytes: &[u8]) -> ApiResponse {
        let part = Part::bytes(bytes.to_vec()).file_name("../../name.bin");
        let request = self.build_request(Method::POST, "/attachments");
        ApiResponse::receive(request.multipart(Form::new().part("file", part))).await
    }

    /// Returns the attachment ID.
    pub async fn upload_blob(&self, bytes: &[u8]) -> Uuid {
        let attachment = self.request_upload(bytes).await.expect_status(201);
        serde_json::from_value(attachment["id"].clone()).unwrap()
    }

    /// Uploads `bytes`, sends them in a direct message and returns the attachment's URL path.
    pub async fn send_attachment(&self, recipients: &[&TestUser], bytes: &[u8]) -> String {
        let attachment_id = self.upload_blob(bytes).await;
        let mut send = build_direct_send(self, recipients);
        send["kind"] = json!("file");
        send["attachment_id"] = json!(attachment_id);
        let mut socket = self.connect().await;
        socket.send_frame(&send).await;
        // Queued envelopes and receipts can arrive first.
        while socket.receive_frame().await["type"] != "sent" {}
        format!("/attachments/{attachment_id}")
    }

    pub async fn confirm_attachment(&self, attachment_path: &str) -> ApiResponse {
        let path = format!("{attachment_path}/confirmation");
        ApiResponse::receive(self.build_request(Method::POST, &path)).await
    }
}

impl TestApp {
    pub fn count_blobs(&self) -> usize {
        std::fs::read_dir(&self.attachment_directory)
            .unwrap()
            .count()
    }
}
