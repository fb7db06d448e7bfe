//! Tests that visit every operation of the OpenAPI document, so a new route is covered at once.

use reqwest::{Method, header};
use serde_json::{Value, json};
use tacet_server::openapi::generate_json;
use tacet_server::sessions::generate_token;
use uuid::Uuid;

use crate::helpers::{ApiResponse, PASSWORD, TestApp, TestRoom, generate_registration};

struct Operation {
    method: Method,
    pattern: String,
    definition: Value,
}

impl Operation {
    /// Replaces every path parameter with `value`.
    fn build_path(&self, value: &str) -> String {
        let segments = self.pattern.split('/').map(|segment| {
            if segment.starts_with('{') {
                value
            } else {
                segment
            }
        });
        segments.collect::<Vec<_>>().join("/")
    }

    #[track_caller]
    fn expect_documented(&self, response: &ApiResponse) {
        let status = response.status.to_string();
        assert!(
            response.status < 500 && self.definition["responses"].get(&status).is_some(),
            "{} {} answered {status}: {}",
            self.method,
            self.pattern,
            response.parse_body(),
        );
    }

    #[track_caller]
    fn expect_documented_error(&self, response: &ApiResponse) {
        self.expect_documented(response);
        assert!(
            response.parse_body()["error_code"].is_string(),
            "{} {}",
            self.method,
            self.pattern
        );
    }
}

fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(&generate_json()).unwrap();
    let mut operations = Vec::new();
    for (pattern, path_item) in document["paths"].as_object().unwrap() {
        for (method, definition) in path_item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                pattern: pattern.clone(),
                definition: definition.clone(),
            });
        }
    }
    operations
}

/// Returns a body with a valid value for each field of every route; routes ignore the others.
fn build_valid_body() -> Value {
    let mut body = generate_registration("alice");
    body["device_key_id"] = json!(Uuid::new_v4());
    body["revoke_key_ids"] = json!([]);
    body["current_password"] = json!(PASSWORD);
    body["new_password"] = json!(PASSWORD);
    body["id"] = json!(Uuid::new_v4());
    body["name_ciphertext"] = json!("bmFtZQ==");
    body["code_phrase"] = json!("blue kettle");
    body["request_ids"] = json!([]);
    body["status"] = json!("approved");
    body["role"] = json!("admin");
    body["token"] = json!(generate_token());
    body["platform"] = json!("android");
    body
}

#[test]
fn the_committed_document_is_current() {
    let is_current = include_str!("../../openapi.json") == generate_json();
    assert!(
        is_current,
        "openapi.json is stale; run `cargo run --example generate_openapi`"
    );
}

#[tokio::test]
async fn every_authenticated_route_refuses_a_missing_or_unknown_token() {
    let app = TestApp::start().await;
    let authenticated_operations = list_operations()
        .into_iter()
        .filter(|operation| operation.definition["security"].is_null());

    for operation in authenticated_operations {
        let path = operation.build_path(&Uuid::new_v4().to_string());
        let build_request = || {
            app.client
                .build_request(operation.method.clone(), &path)
                .json(&build_valid_body())
        };
        for request in [build_request(), build_request().bearer_auth("unknown")] {
            let response = ApiResponse::receive(request).await;
            operation.expect_documented(&response);
            response.expect_error(401, "unauthorized");
        }
    }
}

#[tokio::test]
async fn a_malformed_path_parameter_gets_a_documented_error() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;

    for operation in list_operations()
        .iter()
        .filter(|operation| operation.pattern.contains('{'))
    {
        for value in ["x", "%00", "%ff%fe", "..%2f..", "%27", &"a".repeat(5000)] {
            let path = operation.build_path(value);
            let response = user
                .send_json(operation.method.clone(), &path, &build_valid_body())
                .await;
            operation.expect_documented_error(&response);
        }
    }
}

#[tokio::test]
async fn a_malformed_or_oversized_body_gets_a_documented_error() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let bodies: [(&str, Vec<u8>); 7] = [
        ("application/json", b"".into()),
        ("application/json", b"{\"username\":".into()),
        ("application/json", b"\xff\xfe\x00".into()),
        ("application/json", vec![b'['; 10_000]),
        ("application/json", vec![b' '; 100_000]),
        ("text/plain", build_valid_body().to_string().into()),
        ("multipart/form-data; boundary=x", b"--x\r\nbroken".into()),
    ];

    for operation in list_operations() {
        if operation.definition["requestBody"].is_null() {
            continue;
        }
        let path = operation.build_path(&Uuid::new_v4().to_string());
        for (content_type, body) in bodies.clone() {
            let request = user
                .build_request(operation.method.clone(), &path)
                .header(header::CONTENT_TYPE, content_type)
                .body(body);
            operation.expect_documented_error(&ApiResponse::receive(request).await);
        }
    }
}

#[tokio::test]
async fn no_field_value_causes_an_undocumented_response() {
    let app = TestApp::start().await;
    let user = app.sign_up("alice").await;
    let room = TestRoom::create(&user, None).await;
    let document: Value = serde_json::from_str(&generate_json()).unwrap();
    let values = [
        json!(null),
        json!(-1),
        json!(""),
        json!("\0\0\0\0"),
        json!("A".repeat(40_000)),
        json!([null]),
        json!({}),
    ];

    for operation in list_operations() {
        let reference =
            &operation.definition["requestBody"]["content"]["application/json"]["schema"]["$ref"];
        let Some(reference) = reference.as_str() else {
            continue;
        };
        let schema = document.pointer(reference.trim_start_matches('#')).unwrap();
        let path = operation.build_path(&room.id.to_string());
        for field_name in schema["properties"].as_object().unwrap().keys() {
            for value in &values {
                let mut body = build_valid_body();
                body[field_name] = value.clone();
                operation.expect_documented(
                    &user.send_json(operation.method.clone(), &path, &body).await,
                );
            }
        }
    }
}
