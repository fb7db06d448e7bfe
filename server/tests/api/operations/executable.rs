//! Tests of the built executable, configured by environment variables alone.

use std::fs::{self, File};
use std::io::{BufRead, BufReader};
use std::net::TcpListener;
use std::process::{Child, Command, Stdio};

use tempfile::TempDir;

use crate::helpers::{
    ApiClient, PASSWORD, TestDatabase, TestRoom, build_direct_send, generate_registration,
};

/// Runs in an empty directory, so it can read nothing from the checkout.
struct ServerProcess {
    child: Child,
    directory: TempDir,
}

impl ServerProcess {
    fn spawn(database_url: &str, listen_address: &str) -> Self {
        let directory = TempDir::new().unwrap();
        let child = Command::new(env!("CARGO_BIN_EXE_tacet-server"))
            .current_dir(&directory)
            .env("DATABASE_URL", database_url)
            .env("TACET_LISTEN_ADDRESS", listen_address)
            .env("TACET_WORKER_COUNT", "1")
            .env("RUST_LOG", "trace")
            .stdout(Stdio::piped())
            .stderr(File::create(directory.path().join("log")).unwrap())
            .spawn()
            .unwrap();
        Self { child, directory }
    }

    fn wait_until_listening(&mut self) -> ApiClient {
        let mut line = String::new();
        BufReader::new(self.child.stdout.as_mut().unwrap())
            .read_line(&mut line)
            .unwrap();
        let url = line.trim().strip_prefix("listening on ");
        ApiClient::new(url.unwrap_or_else(|| panic!("the server exited: {}", self.read_log())))
    }

    fn read_log(&self) -> String {
        fs::read_to_string(self.directory.path().join("log")).unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

#[tokio::test]
async fn the_most_verbose_log_holds_no_username_id_secret_or_address() {
    let database = TestDatabase::create().await;
    let mut server = ServerProcess::spawn(&database.url, "127.0.0.1:0");
    let client = server.wait_until_listening();
    let (alice, bob) = (
        client.sign_up("river_owl").await,
        client.sign_up("night_fox").await,
    );
    alice.get("/users/night_fox").await.expect_status(200);
    alice.get("/unknown/night_fox").await.expect_status(404);
    let room = TestRoom::create(&alice, None).await;
    room.add_member(&bob).await;
    alice
        .connect()
        .await
        .store_message(&build_direct_send(&alice, &[&bob]))
        .await;

    let log = server.read_log();

    assert!(log.contains("GET /users/{username}"), "{log}");
    let ids = [
        alice.account_id,
        alice.device_key_id,
        bob.account_id,
        room.id,
    ]
    .map(String::from);
    let texts = [
        "river_owl",
        "night_fox",
        "127.0.0.1",
        PASSWORD,
        &alice.token,
    ];
    for private_text in ids.iter().map(String::as_str).chain(texts) {
        assert!(!log.contains(private_text), "{private_text} is in: {log}");
    }
}

#[tokio::test]
async fn a_failed_query_is_logged_and_answered_without_its_values() {
    let database = TestDatabase::create().await;
    let mut server = ServerProcess::spawn(&database.url, "127.0.0.1:0");
    let client = server.wait_until_listening();
    let pool = sqlx::PgPool::connect(&database.url).await.unwrap();
    // PostgreSQL quotes the username in the message of this failed cast.
    sqlx::raw_sql("ALTER TABLE accounts ADD CHECK (username::integer > 0)")
        .execute(&pool)
        .await
        .unwrap();

    let response = client
        .post("/accounts", &generate_registration("river_owl"))
        .await;

    assert!(
        !response
            .expect_error(500, "internal_error")
            .to_string()
            .contains("river_owl")
    );
    let log = server.read_log();
    assert!(
        log.contains("SQLSTATE 22P02") && !log.contains("river_owl"),
        "{log}"
    );
}

#[cfg(unix)]
#[tokio::test]
async fn sigterm_ends_the_process_successfully() {
    let database = TestDatabase::create().await;
    let mut server = ServerProcess::spawn(&database.url, "127.0.0.1:0");
    server
        .wait_until_listening()
        .get("/health")
        .await
        .expect_status(200);

    let script = format!("kill -TERM {}", server.child.id());
    Command::new("sh").args(["-c", &script]).status().unwrap();

    assert!(server.child.wait().unwrap().success());
}

#[tokio::test]
async fn a_missing_database_names_the_variable_to_check() {
    let database_url = TestDatabase::create().await.url.clone();

    let mut server = ServerProcess::spawn(&database_url, "127.0.0.1:0");

    assert!(!server.child.wait().unwrap().success());
    assert!(server.read_log().contains("check DATABASE_URL"));
}

#[tokio::test]
async fn a_taken_port_names_the_variable_to_change() {
    let database = TestDatabase::create().await;
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();

    let mut server =
        ServerProcess::spawn(&database.url, &listener.local_addr().unwrap().to_string());

    assert!(!server.child.wait().unwrap().success());
    assert!(server.read_log().contains("change TACET_LISTEN_ADDRESS"));
}
