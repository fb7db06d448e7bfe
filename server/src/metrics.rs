//! Aggregate Prometheus metrics. No label identifies a user, room or address.

use std::net::TcpListener;

use actix_web::dev::Server;
use actix_web::web::Data;
use actix_web::{App, HttpResponse, HttpServer, get};
use prometheus_client::encoding::{EncodeLabelSet, text};
use prometheus_client::metrics::counter::Counter;
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::gauge::Gauge;
use prometheus_client::metrics::histogram::{Histogram, exponential_buckets};
use prometheus_client::registry::Registry;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

#[derive(Clone, Debug, Hash, PartialEq, Eq, EncodeLabelSet)]
pub struct RequestLabels {
    /// The method and path pattern, such as `GET /rooms/{id}`.
    pub route: String,
    pub status: u16,
}

pub struct Metrics {
    registry: Registry,
    pub request_duration_seconds: Family<RequestLabels, Histogram>,
    pub sweep_failures: Counter,
    pub open_sockets: Gauge,
    pub stored_sends: Counter,
}

impl Default for Metrics {
    fn default() -> Self {
        let mut registry = Registry::with_prefix("tacet");
        Self {
            request_duration_seconds: register_metric(
                &mut registry,
                "http_request_duration_seconds",
                "Time until the response head",
                Family::new_with_constructor(|| Histogram::new(exponential_buckets(0.001, 4.0, 8))),
            ),
            sweep_failures: register_metric(
                &mut registry,
                "sweep_failures",
                "Background sweeps that failed",
                Counter::default(),
            ),
            open_sockets: register_metric(
                &mut registry,
                "open_sockets",
                "Authenticated sockets",
                Gauge::default(),
            ),
            stored_sends: register_metric(
                &mut registry,
                "stored_sends",
                "Sends answered with sent",
                Counter::default(),
            ),
            registry,
        }
    }
}

fn register_metric<M: prometheus_client::registry::Metric + Clone>(
    registry: &mut Registry,
    name: &str,
    help: &str,
    metric: M,
) -> M {
    registry.register(name, help, metric.clone());
    metric
}

/// Creates the server for the private metrics port. It has no authentication.
pub fn create_server(listener: TcpListener, state: Data<AppState>) -> std::io::Result<Server> {
    let server = HttpServer::new(move || App::new().app_data(state.clone()).service(get_metrics))
        .workers(1)
        .disable_signals()
        .listen(listener)?;
    Ok(server.run())
}

#[get("/metrics")]
async fn get_metrics(state: Data<AppState>) -> ApiResult<HttpResponse> {
    let mut body = String::new();
    text::encode(&mut body, &state.metrics.registry).map_err(ApiError::internal)?;
    Ok(HttpResponse::Ok()
        .content_type("application/openmetrics-text; version=1.0.0; charset=utf-8")
        .body(body))
}
