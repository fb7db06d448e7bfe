use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiResponse, TestUser};

/// A room and the requests that act on it. Each method takes the user who makes the request.
pub struct TestRoom {
    pub id: Uuid,
    pub path: String,
    creator: TestUser,
    code_phrase: Option<String>,
}

impl TestRoom {
    pub async fn create(creator: &TestUser, code_phrase: Option<&str>) -> Self {
        let id = Uuid::new_v4();
        let body = json!({ "id": id, "name_ciphertext": "bmFtZQ==", "code_phrase": code_phrase });
        creator.post("/rooms", &body).await.expect_status(201);
        Self {
            id,
            path: format!("/rooms/{id}"),
            creator: creator.clone(),
            code_phrase: code_phrase.map(str::to_owned),
        }
    }

    pub async fn get_details(&self, user: &TestUser) -> Value {
        user.get(&self.path).await.expect_status(200)
    }

    pub async fn request_join(&self, user: &TestUser, code_phrase: Option<&str>) -> ApiResponse {
        user.post(
            &format!("{}/join-requests", self.path),
            &json!({ "code_phrase": code_phrase }),
        )
        .await
    }

    /// Requests to join with the correct code phrase, and returns the request's ID.
    pub async fn create_request(&self, user: &TestUser) -> Uuid {
        let request = self
            .request_join(user, self.code_phrase.as_deref())
            .await
            .expect_status(201);
        serde_json::from_value(request["id"].clone()).unwrap()
    }

    pub async fn list_requests(&self, user: &TestUser) -> ApiResponse {
        user.get(&format!("{}/join-requests", self.path)).await
    }

    pub async fn decide_requests(
        &self,
        user: &TestUser,
        request_ids: &[Uuid],
        status: &str,
    ) -> ApiResponse {
        let body = json!({ "request_ids": request_ids, "status": status });
        user.post(&format!("{}/join-decisions", self.path), &body)
            .await
    }

    /// `member` requests to join, and the creator approves.
    pub async fn add_member(&self, member: &TestUser) {
        let request_id = self.create_request(member).await;
        self.decide_requests(&self.creator, &[request_id], "approved")
            .await
            .expect_status(200);
    }

    pub async fn remove_member(&self, user: &TestUser, member: &TestUser) -> ApiResponse {
        user.delete(&format!("{}/members/{}", self.path, member.account_id))
            .await
    }

    pub async fn promote_member(&self, user: &TestUser, member: &TestUser) -> ApiResponse {
        let path = format!("{}/members/{}/role", self.path, member.account_id);
        user.put(&path, &json!({ "role": "admin" })).await
    }

    pub async fn set_code_phrase(&self, user: &TestUser, code_phrase: Option<&str>) -> ApiResponse {
        user.put(
            &format!("{}/code-phrase", self.path),
            &json!({ "code_phrase": code_phrase }),
        )
        .await
    }
}
