mod database;
mod executable;
mod health;
mod http;
mod metrics;
mod rate_limits;
mod tls;
