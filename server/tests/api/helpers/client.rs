use std::ops::Deref;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use reqwest::header::HeaderMap;
use reqwest::{Client, Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use super::WAIT_TIMEOUT;

pub const PASSWORD: &str = "correct horse battery";

/// Returns a body for `POST /accounts` or `POST /device-keys`, with a new key and device secret.
pub fn generate_registration(username: &str) -> Value {
    json!({
        "username": username,
        "password": PASSWORD,
        "public_key": BASE64_STANDARD.encode(rand::random::<[u8; 32]>()),
        "device_secret": BASE64_STANDARD.encode(rand::random::<[u8; 32]>()),
    })
}

/// Returns a JSON array of the field `field_name` of each object in `array`.
pub fn collect_field(array: &Value, field_name: &str) -> Value {
    let objects = array.as_array().unwrap().iter();
    objects.map(|object| object[field_name].clone()).collect()
}

#[derive(Clone)]
pub struct ApiClient {
    pub url: String,
    http_client: Client,
    token: Option<String>,
}

impl ApiClient {
    pub fn new(url: &str) -> Self {
        Self::with_certificates(url, [])
    }

    /// Creates a client that trusts only `root_certificates`.
    pub fn with_certificates(
        url: &str,
        root_certificates: impl IntoIterator<Item = reqwest::Certificate>,
    ) -> Self {
        let http_client = Client::builder()
            .no_proxy()
            .tls_certs_only(root_certificates)
            .pool_max_idle_per_host(0)
            .read_timeout(WAIT_TIMEOUT * 3)
            .build()
            .unwrap();
        Self {
            url: url.to_owned(),
            http_client,
            token: None,
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn send_json(&self, method: Method, path: &str, body: &Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(method, path).json(body)).await
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> ApiResponse {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> ApiResponse {
        self.send_json(Method::PUT, path, body).await
    }

    pub async fn sign_up(&self, username: &str) -> TestUser {
        self.register_device("/accounts", username).await
    }

    async fn register_device(&self, path: &str, username: &str) -> TestUser {
        let registration = generate_registration(username);
        let session = self.post(path, &registration).await.expect_status(201);
        let token = session["token"].as_str().unwrap().to_owned();
        TestUser {
            client: Self {
                token: Some(token.clone()),
                ..self.clone()
            },
            token,
            username: username.to_owned(),
            account_id: serde_json::from_value(session["account"]["id"].clone()).unwrap(),
            device_key_id: serde_json::from_value(session["device_key"]["id"].clone()).unwrap(),
            registration,
        }
    }
}

/// One signed-in device. It dereferences to a client that sends its token.
#[derive(Clone)]
pub struct TestUser {
    pub client: ApiClient,
    pub token: String,
    pub username: String,
    pub account_id: Uuid,
    pub device_key_id: Uuid,
    pub registration: Value,
}

impl TestUser {
    /// Signs the same account in on a new device.
    pub async fn add_device(&self) -> TestUser {
        self.register_device("/device-keys", &self.username).await
    }

    pub async fn delete_account(&self) {
        let body = json!({ "password": PASSWORD });
        self.send_json(Method::DELETE, "/accounts/me", &body)
            .await
            .expect_status(204);
    }

    pub async fn block(&self, other: &TestUser) {
        let path = format!("/blocks/{}", other.account_id);
        ApiResponse::receive(self.build_request(Method::PUT, &path))
            .await
            .expect_status(204);
    }
}

impl Deref for TestUser {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

#[must_use]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
}

impl ApiResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            bytes: response.bytes().await.unwrap().into(),
        }
    }

    /// Returns the JSON body, or `Value::Null` if the body is not JSON.
    pub fn parse_body(&self) -> Value {
        serde_json::from_slice(&self.bytes).unwrap_or_default()
    }

    #[track_caller]
    pub fn expect_status(&self, expected_status: u16) -> Value {
        let body = self.parse_body();
        assert_eq!(self.status, expected_status, "response body: {body}");
        body
    }

    #[track_caller]
    pub fn expect_error(&self, expected_status: u16, expected_error_code: &str) -> Value {
        let body = self.expect_status(expected_status);
        assert_eq!(body["error_code"], expected_error_code);
        body
    }
}
