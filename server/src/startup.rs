//! Assembles one node and runs it until shutdown.

use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;
use std::time::Duration;

use actix_web::dev::Server;
use actix_web::middleware::from_fn;
use actix_web::web::Data;
use actix_web::{App, HttpServer};
use anyhow::Context;
use socket2::SockRef;
use tokio_util::sync::CancellationToken;
use utoipa_actix_web::AppExt;

use crate::clock::Clock;
use crate::config::Config;
use crate::delivery::Delivery;
use crate::http::{extractor_errors, middleware};
use crate::push::PushGateway;
use crate::state::AppState;
use crate::{database, jobs, metrics, routes, tls};

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 10;
/// Longer than the 60 s for which load balancers commonly reuse an idle connection. A request fails
/// if it is written just as the server closes its connection, so the client should close first.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);
/// Fits the reconnections after a restart. The OS caps it, on Linux at `net.core.somaxconn`.
const LISTEN_BACKLOG: i32 = 4096;
/// Sockets are long-lived, so the limit that matters is the process's open file limit.
const MAX_CONNECTIONS_PER_WORKER: usize = 1_000_000;

pub struct Application {
    state: Data<AppState>,
    delivery: Data<Delivery>,
    address: SocketAddr,
    metrics_address: Option<SocketAddr>,
    api_server: Server,
    metrics_server: Option<Server>,
}

impl Application {
    /// Migrates the database and binds the ports. Requests are served once `run_until` is awaited.
    pub async fn build(
        config: Config,
        clock: Arc<dyn Clock>,
        push_gateway: Arc<dyn PushGateway>,
    ) -> anyhow::Result<Self> {
        let listener = bind_listener(config.listen_address, "TACET_LISTEN_ADDRESS")?;
        let metrics_listener = config
            .metrics_address
            .map(|address| bind_listener(address, "TACET_METRICS_ADDRESS"))
            .transpose()?;
        database::run_migrations(&config.database).await?;
        tokio::fs::create_dir_all(&config.attachment_directory)
            .await
            .context("cannot create TACET_ATTACHMENT_DIRECTORY")?;

        let state = Data::new(AppState::new(config, clock, push_gateway));
        let delivery = Delivery::start(state.clone())
            .await
            .context("cannot listen for notices from other nodes")?;
        Ok(Self {
            address: listener.local_addr()?,
            metrics_address: metrics_listener
                .as_ref()
                .map(TcpListener::local_addr)
                .transpose()?,
            api_server: create_api_server(listener, state.clone(), delivery.clone())?,
            metrics_server: metrics_listener
                .map(|listener| metrics::create_server(listener, state.clone()))
                .transpose()?,
            state,
            delivery,
        })
    }

    pub fn url(&self) -> String {
        let scheme = if self.state.config.tls.is_some() {
            "https"
        } else {
            "http"
        };
        format!("{scheme}://{}", self.address)
    }

    pub fn metrics_address(&self) -> Option<SocketAddr> {
        self.metrics_address
    }

    pub fn state(&self) -> Data<AppState> {
        self.state.clone()
    }

    /// Serves until `shutdown` is cancelled, then finishes the requests in progress.
    pub async fn run_until(self, shutdown: CancellationToken) -> anyhow::Result<()> {
        let run_metrics_server = async {
            match self.metrics_server {
                Some(server) => serve_until(server, &shutdown).await,
                None => Ok(()),
            }
        };
        // Actix would hold open sockets until its shutdown timeout and then drop them with no close
        // frame, so delivery stops first.
        let delivery_stopped = CancellationToken::new();
        let stop_delivery = async {
            shutdown.cancelled().await;
            self.delivery.stop().await;
            delivery_stopped.cancel();
            Ok(())
        };
        tokio::try_join!(
            stop_delivery,
            serve_until(self.api_server, &delivery_stopped),
            run_metrics_server,
            jobs::run_until(self.state, shutdown.clone()),
        )?;
        Ok(())
    }
}

fn bind_listener(address: SocketAddr, variable_name: &str) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address)
        .with_context(|| format!("cannot listen on {address}; free it or change {variable_name}"))
}

fn configure_listener(listener: &TcpListener) -> std::io::Result<()> {
    let socket = SockRef::from(listener);
    // Accepted connections inherit this. It is the only thing that frees the buffers of a client
    // that has stopped reading.
    #[cfg(target_os = "linux")]
    socket.set_tcp_user_timeout(Some(Duration::from_secs(60)))?;
    socket.listen(LISTEN_BACKLOG)
}

fn create_api_server(
    listener: TcpListener,
    state: Data<AppState>,
    delivery: Data<Delivery>,
) -> anyhow::Result<Server> {
    configure_listener(&listener)?;
    let tls_config = state
        .config
        .tls
        .as_ref()
        .map(tls::load_server_config)
        .transpose()?;
    let worker_count = state.config.worker_count;
    let server = HttpServer::new(move || {
        let config = &state.config;
        let pool = database::create_pool(&config.database, config.connections_per_worker);
        App::new()
            .app_data(state.clone())
            .app_data(delivery.clone())
            .app_data(Data::new(pool))
            .configure(extractor_errors::configure)
            .into_utoipa_app()
            .configure(routes::configure)
            .into_app()
            .wrap(from_fn(middleware::enforce_body_stall_timeout))
            .wrap(middleware::create_default_headers())
            .wrap(middleware::create_cors(&config.cors_origins))
            .wrap(from_fn(middleware::record_request))
            .wrap(from_fn(middleware::delay_refusal))
    })
    .workers(worker_count)
    .max_connections(MAX_CONNECTIONS_PER_WORKER)
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .disable_signals()
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS);
    let server = match tls_config {
        Some(tls_config) => server.listen_rustls_0_23(listener, tls_config)?,
        None => server.listen(listener)?,
    };
    Ok(server.run())
}

async fn serve_until(server: Server, shutdown: &CancellationToken) -> anyhow::Result<()> {
    let handle = server.handle();
    let stop_on_shutdown = async {
        shutdown.cancelled().await;
        handle.stop(true).await;
        Ok(())
    };
    tokio::try_join!(server, stop_on_shutdown)?;
    Ok(())
}
