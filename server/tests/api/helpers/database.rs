use std::str::FromStr;

use reqwest::Url;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions, Connection};
use tokio::sync::{Semaphore, SemaphorePermit};
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://localhost:5432/postgres";

/// Limits concurrent tests, so that the suite fits PostgreSQL's default 100 connections on any
/// number of CPUs.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(3);

/// An empty database with a unique name, dropped with this value. A test creates at most one.
pub struct TestDatabase {
    pub url: String,
    name: String,
    permit: Option<SemaphorePermit<'static>>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let name = format!("tacet_test_{}", Uuid::new_v4().simple());
        execute_on_server(format!("CREATE DATABASE {name}")).await;
        Self {
            url: build_database_url(&name),
            name,
            permit: Some(permit),
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // FORCE ends the connections at once; the next test need not wait for the checkpoint.
        drop(self.permit.take());
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's own runtime cannot be blocked on.
        let thread = std::thread::spawn(|| {
            actix_web::rt::Runtime::new()
                .unwrap()
                .block_on(execute_on_server(statement));
        });
        thread.join().unwrap();
    }
}

/// Only the server and credentials of DATABASE_URL are used, never its database.
fn build_database_url(database_name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_SERVER_URL.to_owned());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL is a URL");
    url.set_path(database_name);
    url.into()
}

async fn execute_on_server(statement: String) {
    let options = PgConnectOptions::from_str(&build_database_url("postgres")).unwrap();
    let mut connection = options
        .connect()
        .await
        .expect("cannot connect to PostgreSQL; start it or set DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
