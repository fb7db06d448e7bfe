use std::collections::HashMap;
use std::net::SocketAddr;
use std::sync::Arc;

use actix_web::web::Data;
use sqlx::{AssertSqlSafe, PgPool};
use tacet_server::config::Config;
use tacet_server::push::{PushGateway, SocketPushGateway};
use tacet_server::startup::Application;
use tacet_server::state::AppState;
use tacet_server::{database, jobs};
use tempfile::TempDir;
use tokio::sync::oneshot;
use tokio_util::sync::{CancellationToken, DropGuard};

use super::clock::ManualClock;
use super::{ApiClient, TestDatabase, TestUser};

const DEFAULT_VARIABLES: [(&str, &str); 7] = [
    ("TACET_LISTEN_ADDRESS", "127.0.0.1:0"),
    ("TACET_WORKER_COUNT", "1"),
    ("TACET_RATE_SIGN_UP_PER_MINUTE", "1000000"),
    ("TACET_RATE_SIGN_IN_PER_MINUTE", "1000000"),
    ("TACET_RATE_LOOKUP_PER_MINUTE", "1000000"),
    ("TACET_RATE_JOIN_PER_MINUTE", "1000000"),
    ("TACET_RATE_SEND_PER_MINUTE", "1000000"),
];

/// One node with its own database, attachment directory and clock.
pub struct TestApp {
    /// A client with no session.
    pub client: ApiClient,
    pub pool: PgPool,
    pub clock: Arc<ManualClock>,
    pub node: TestNode,
    pub attachment_directory: TempDir,
    config: Config,
    push_gateway: Arc<dyn PushGateway>,
    pub database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    /// `variables` are configuration variables, as in the environment.
    pub async fn start_with(variables: &[(&str, &str)]) -> Self {
        Self::start_with_push_gateway(variables, Arc::new(SocketPushGateway)).await
    }

    pub async fn start_with_push_gateway(
        variables: &[(&str, &str)],
        push_gateway: Arc<dyn PushGateway>,
    ) -> Self {
        let database = TestDatabase::create().await;
        let attachment_directory = TempDir::new().unwrap();
        let mut values = HashMap::from(DEFAULT_VARIABLES);
        values.insert("DATABASE_URL", &database.url);
        values.insert(
            "TACET_ATTACHMENT_DIRECTORY",
            attachment_directory.path().to_str().unwrap(),
        );
        values.extend(variables.iter().copied());
        let config = Config::from_lookup(|name| values.get(name).map(ToString::to_string)).unwrap();

        let clock = Arc::new(ManualClock::new());
        let node = TestNode::start(config.clone(), clock.clone(), push_gateway.clone()).await;
        Self {
            client: ApiClient::new(&node.url),
            pool: database::create_pool(&config.database, 3),
            clock,
            node,
            attachment_directory,
            config,
            push_gateway,
            database,
        }
    }

    /// Starts another node with the same database, attachment directory and clock.
    pub async fn start_node(&self) -> TestNode {
        TestNode::start(
            self.config.clone(),
            self.clock.clone(),
            self.push_gateway.clone(),
        )
        .await
    }

    pub async fn sign_up(&self, username: &str) -> TestUser {
        self.client.sign_up(username).await
    }

    pub async fn run_sweeps(&self) {
        jobs::run_sweeps(&self.pool, &self.node.state)
            .await
            .unwrap();
    }

    /// Returns every row of every table, one per line, after its table's name.
    pub async fn dump_tables(&self) -> String {
        let table_names: Vec<String> = sqlx::query_scalar(
            "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
        )
        .fetch_all(&self.pool)
        .await
        .unwrap();
        let mut lines: Vec<String> = Vec::new();
        for name in table_names {
            let query = format!("SELECT '{name} ' || to_json({name}) FROM {name} ORDER BY 1");
            let rows: Vec<String> = sqlx::query_scalar(AssertSqlSafe(query))
                .fetch_all(&self.pool)
                .await
                .unwrap();
            lines.extend(rows);
        }
        lines.join("\n")
    }

    pub async fn execute_sql(&self, statements: &str) {
        sqlx::raw_sql(AssertSqlSafe(statements))
            .execute(&self.pool)
            .await
            .unwrap();
    }

    pub async fn count_rows(&self, table_name: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table_name}")))
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }
}

/// A server on its own thread. It shuts down when this value is dropped.
pub struct TestNode {
    pub url: String,
    pub metrics_address: Option<SocketAddr>,
    pub state: Data<AppState>,
    shutdown_guard: DropGuard,
    exit_receiver: oneshot::Receiver<anyhow::Result<()>>,
}

impl TestNode {
    async fn start(
        config: Config,
        clock: Arc<ManualClock>,
        push_gateway: Arc<dyn PushGateway>,
    ) -> Self {
        let (node_sender, node_receiver) = oneshot::channel();
        let run_node = async move {
            let application = Application::build(config, clock, push_gateway)
                .await
                .unwrap();
            let shutdown = CancellationToken::new();
            let (exit_sender, exit_receiver) = oneshot::channel();
            let node = Self {
                url: application.url(),
                metrics_address: application.metrics_address(),
                state: application.state(),
                shutdown_guard: shutdown.clone().drop_guard(),
                exit_receiver,
            };
            node_sender.send(node).ok();
            exit_sender.send(application.run_until(shutdown).await).ok();
        };
        std::thread::spawn(|| actix_web::rt::Runtime::new().unwrap().block_on(run_node));
        node_receiver.await.expect("the node failed to start")
    }

    /// Shuts down gracefully and waits for the exit.
    pub async fn stop(self) {
        drop(self.shutdown_guard);
        self.exit_receiver.await.unwrap().unwrap();
    }
}
