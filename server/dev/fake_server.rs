//! An in-memory stand-in for the account routes and the socket, for tests of API clients.
//!
//! `cargo run --example fake_server` listens on TACET_LISTEN_ADDRESS (default: a free loopback
//! port) and prints `listening on http://ADDRESS`. A request that names the username
//! `never_responds` receives no response. The socket echoes each `ack` frame.

use std::collections::HashMap;
use std::sync::Mutex;

use actix_web::http::header;
use actix_web::web::{Data, Json, Path, Payload};
use actix_web::{App, HttpRequest, HttpResponse, HttpServer, delete, get, post};
use actix_ws::Message;
use chrono::Utc;
use serde::Deserialize;
use serde_json::{Value, json};
use tacet_server::accounts::Account;
use tacet_server::accounts::credentials::Username;
use tacet_server::accounts::lookup::UsernameAvailability;
use tacet_server::device_keys::{DeviceKey, DeviceSecret, PublicKey, compute_fingerprint};
use tacet_server::error::{ApiError, ApiResult, ErrorCode};
use tacet_server::http::extractor_errors;
use tacet_server::sessions::{Session, generate_token};
use uuid::Uuid;

const UNRESPONSIVE_USERNAME: &str = "never_responds";

/// Accounts by username.
type Store = Data<Mutex<HashMap<String, FakeAccount>>>;

struct FakeAccount {
    account: Account,
    password: String,
    devices: Vec<(DeviceKey, DeviceSecret)>,
    tokens: Vec<String>,
}

#[derive(Deserialize)]
struct AccountRequest {
    username: Username,
    password: String,
    public_key: Option<PublicKey>,
    device_secret: Option<DeviceSecret>,
}

impl FakeAccount {
    fn register_device(&mut self, request: &AccountRequest) -> ApiResult<HttpResponse> {
        let (Some(public_key), Some(secret)) = (request.public_key, request.device_secret) else {
            return Err(ApiError::invalid_request(
                "public_key and device_secret are required",
            ));
        };
        let device_key = DeviceKey {
            id: Uuid::new_v4(),
            public_key: public_key.0.to_vec().into(),
            fingerprint: compute_fingerprint(&public_key.0),
            created_at: Utc::now(),
            revoked: false,
        };
        self.devices.push((device_key.clone(), secret));
        Ok(self.start_session(device_key))
    }

    fn start_session(&mut self, device_key: DeviceKey) -> HttpResponse {
        let token = generate_token();
        self.tokens.push(token.clone());
        HttpResponse::Created().json(Session {
            token,
            account: self.account.clone(),
            device_key,
        })
    }

    fn list_keys(&self) -> Vec<DeviceKey> {
        self.devices.iter().map(|(key, _)| key.clone()).collect()
    }
}

async fn stall_if_unresponsive(username: &str) {
    if username == UNRESPONSIVE_USERNAME {
        std::future::pending::<()>().await;
    }
}

fn find_by_password<'a>(
    accounts: &'a mut HashMap<String, FakeAccount>,
    request: &AccountRequest,
) -> ApiResult<&'a mut FakeAccount> {
    let entry = accounts
        .get_mut(request.username.as_str())
        .filter(|entry| entry.password == request.password);
    Ok(entry.ok_or(ErrorCode::InvalidCredentials)?)
}

fn find_by_token<'a>(
    accounts: &'a HashMap<String, FakeAccount>,
    request: &HttpRequest,
) -> ApiResult<&'a FakeAccount> {
    let authorization = request
        .headers()
        .get(header::AUTHORIZATION)
        .ok_or(ErrorCode::Unauthorized)?;
    let entry = accounts.values().find(|entry| {
        entry
            .tokens
            .iter()
            .any(|token| *authorization == format!("Bearer {token}"))
    });
    Ok(entry.ok_or(ErrorCode::Unauthorized)?)
}

#[get("/usernames/{name}")]
async fn check_username(store: Store, name: Path<String>) -> Json<UsernameAvailability> {
    stall_if_unresponsive(&name).await;
    Json(UsernameAvailability {
        is_available: !store.lock().unwrap().contains_key(name.as_str()),
    })
}

#[post("/accounts")]
async fn create_account(store: Store, body: Json<AccountRequest>) -> ApiResult<HttpResponse> {
    let username = body.username.as_str();
    stall_if_unresponsive(username).await;
    let mut accounts = store.lock().unwrap();
    if accounts.contains_key(username) {
        return Err(ErrorCode::UsernameUnavailable.into());
    }
    let mut entry = FakeAccount {
        account: Account {
            id: Uuid::new_v4(),
            username: username.to_owned(),
            created_at: Utc::now(),
        },
        password: body.password.clone(),
        devices: Vec::new(),
        tokens: Vec::new(),
    };
    let response = entry.register_device(&body)?;
    accounts.insert(username.to_owned(), entry);
    Ok(response)
}

#[post("/sessions")]
async fn create_session(store: Store, body: Json<AccountRequest>) -> ApiResult<HttpResponse> {
    stall_if_unresponsive(body.username.as_str()).await;
    let mut accounts = store.lock().unwrap();
    let entry = find_by_password(&mut accounts, &body)?;
    match entry
        .devices
        .iter()
        .find(|(_, secret)| Some(*secret) == body.device_secret)
    {
        Some((device_key, _)) => Ok(entry.start_session(device_key.clone())),
        None => Err(ApiError::with_device_keys(
            ErrorCode::DeviceKeyRequired,
            entry.account.id,
            entry.list_keys(),
        )),
    }
}

#[post("/device-keys")]
async fn create_device_key(store: Store, body: Json<AccountRequest>) -> ApiResult<HttpResponse> {
    stall_if_unresponsive(body.username.as_str()).await;
    find_by_password(&mut store.lock().unwrap(), &body)?.register_device(&body)
}

#[get("/device-keys")]
async fn list_device_keys(store: Store, request: HttpRequest) -> ApiResult<Json<Vec<DeviceKey>>> {
    Ok(Json(
        find_by_token(&store.lock().unwrap(), &request)?.list_keys(),
    ))
}

#[delete("/accounts/me")]
async fn delete_account(
    store: Store,
    request: HttpRequest,
    body: Json<Value>,
) -> ApiResult<HttpResponse> {
    let mut accounts = store.lock().unwrap();
    let entry = find_by_token(&accounts, &request)?;
    if body["password"] != entry.password {
        return Err(ErrorCode::PasswordIncorrect.into());
    }
    let username = entry.account.username.clone();
    accounts.remove(&username);
    Ok(HttpResponse::NoContent().finish())
}

#[get("/socket")]
async fn open_socket(request: HttpRequest, body: Payload) -> actix_web::Result<HttpResponse> {
    let (response, mut session, mut messages) = actix_ws::handle(&request, body)?;
    actix_web::rt::spawn(async move {
        while let Some(Ok(Message::Text(text))) = messages.recv().await {
            let reply = create_reply(serde_json::from_str(&text).unwrap_or_default());
            if session.text(reply.to_string()).await.is_err() {
                return;
            }
        }
        session.close(None).await.ok();
    });
    Ok(response)
}

fn create_reply(frame: Value) -> Value {
    match frame["type"].as_str() {
        Some("authenticate") => json!({ "type": "authenticated" }),
        Some("presence") => json!({ "type": "presence_ack" }),
        Some("send") => json!({ "type": "sent", "message_id": frame["message_id"] }),
        Some("ack") => frame,
        _ => json!({ "type": "error", "error_code": "invalid_request" }),
    }
}

#[actix_web::main]
async fn main() -> std::io::Result<()> {
    let address = std::env::var("TACET_LISTEN_ADDRESS").unwrap_or("127.0.0.1:0".to_owned());
    let store = Store::default();
    let server = HttpServer::new(move || {
        App::new()
            .app_data(store.clone())
            .configure(extractor_errors::configure)
            .service(check_username)
            .service(create_account)
            .service(create_session)
            .service(create_device_key)
            .service(list_device_keys)
            .service(delete_account)
            .service(open_socket)
    })
    .workers(1)
    .shutdown_timeout(0)
    .bind(address)?;
    println!("listening on http://{}", server.addrs()[0]);
    server.run().await
}
