//! Configuration, read from environment variables. `docs/deployment.md` lists them.

use std::fmt::Display;
use std::net::{Ipv4Addr, SocketAddr};
use std::num::{NonZeroU32, NonZeroUsize};
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use actix_web::http::Uri;
use anyhow::{Context, Result, anyhow, bail};
use ipnet::IpNet;
use sqlx::postgres::PgConnectOptions;

use crate::database;

const DEFAULT_LISTEN_ADDRESS: (Ipv4Addr, u16) = (Ipv4Addr::LOCALHOST, 8470);
const DEFAULT_ATTACHMENT_QUOTA_BYTES: i64 = 2 * 1024 * 1024 * 1024;
/// With these, a node opens at most 24 connections for HTTP and 21 for delivery and jobs, so two
/// nodes fit PostgreSQL's default `max_connections` of 100.
const MAX_DEFAULT_WORKER_COUNT: usize = 8;
const DEFAULT_CONNECTIONS_PER_WORKER: u32 = 3;
/// With hashes on half of the CPUs, a sign-in flood raises the p99 latency of messages.
const CPUS_PER_HASH: usize = 4;

#[derive(Clone)]
pub struct Config {
    pub database: PgConnectOptions,
    pub connections_per_worker: u32,
    pub listen_address: SocketAddr,
    pub metrics_address: Option<SocketAddr>,
    pub tls: Option<TlsConfig>,
    pub trusted_proxies: Vec<IpNet>,
    pub cors_origins: Vec<String>,
    pub worker_count: usize,
    pub hash_concurrency: usize,
    pub body_stall_timeout: Duration,
    pub ping_interval: Duration,
    pub attachment_directory: PathBuf,
    pub attachment_quota_bytes: i64,
    pub rates: RateConfig,
}

#[derive(Clone)]
pub struct TlsConfig {
    pub certificate_path: PathBuf,
    pub private_key_path: PathBuf,
}

/// Requests allowed per minute, per node. The defaults let 30 users behind one address sign up, or
/// sign in on new devices, at once.
#[derive(Clone)]
pub struct RateConfig {
    pub sign_up: NonZeroU32,
    pub sign_in: NonZeroU32,
    pub lookup: NonZeroU32,
    pub join: NonZeroU32,
    pub send: NonZeroU32,
}

impl Config {
    pub fn from_environment() -> Result<Self> {
        Self::from_lookup(|name| std::env::var(name).ok())
    }

    /// Builds the configuration from `lookup`, which returns a variable's value by name.
    pub fn from_lookup(lookup: impl Fn(&str) -> Option<String>) -> Result<Self> {
        let variables = Variables(&lookup);
        let cpu_count = std::thread::available_parallelism().map_or(1, NonZeroUsize::get);
        Ok(Self {
            database: variables
                .parse("DATABASE_URL")?
                .map(database::enable_keepalives)
                .context("DATABASE_URL is not set; expected postgres://USER@HOST:PORT/DATABASE")?,
            connections_per_worker: variables
                .parse("TACET_CONNECTIONS_PER_WORKER")?
                .map_or(DEFAULT_CONNECTIONS_PER_WORKER, NonZeroU32::get),
            listen_address: variables
                .parse("TACET_LISTEN_ADDRESS")?
                .unwrap_or(DEFAULT_LISTEN_ADDRESS.into()),
            metrics_address: variables.parse("TACET_METRICS_ADDRESS")?,
            tls: read_tls_config(&variables)?,
            trusted_proxies: variables.parse_list("TACET_TRUSTED_PROXIES")?,
            cors_origins: read_cors_origins(&variables)?,
            worker_count: variables
                .parse("TACET_WORKER_COUNT")?
                .map_or(cpu_count.min(MAX_DEFAULT_WORKER_COUNT), NonZeroUsize::get),
            hash_concurrency: variables
                .parse("TACET_HASH_CONCURRENCY")?
                .map_or(cpu_count.div_ceil(CPUS_PER_HASH), NonZeroUsize::get),
            body_stall_timeout: variables.parse_seconds("TACET_BODY_STALL_TIMEOUT_SECONDS", 30)?,
            ping_interval: variables.parse_seconds("TACET_PING_INTERVAL_SECONDS", 45)?,
            attachment_directory: variables
                .parse("TACET_ATTACHMENT_DIRECTORY")?
                .unwrap_or_else(|| "attachments".into()),
            attachment_quota_bytes: variables
                .parse("TACET_ATTACHMENT_QUOTA_BYTES")?
                .unwrap_or(DEFAULT_ATTACHMENT_QUOTA_BYTES),
            rates: RateConfig {
                sign_up: variables.parse_rate("TACET_RATE_SIGN_UP_PER_MINUTE", 30)?,
                sign_in: variables.parse_rate("TACET_RATE_SIGN_IN_PER_MINUTE", 60)?,
                lookup: variables.parse_rate("TACET_RATE_LOOKUP_PER_MINUTE", 300)?,
                join: variables.parse_rate("TACET_RATE_JOIN_PER_MINUTE", 30)?,
                send: variables.parse_rate("TACET_RATE_SEND_PER_MINUTE", 1200)?,
            },
        })
    }
}

fn read_tls_config(variables: &Variables) -> Result<Option<TlsConfig>> {
    let certificate_path = variables.parse("TACET_TLS_CERTIFICATE_PATH")?;
    let private_key_path = variables.parse("TACET_TLS_PRIVATE_KEY_PATH")?;
    match (certificate_path, private_key_path) {
        (Some(certificate_path), Some(private_key_path)) => Ok(Some(TlsConfig {
            certificate_path,
            private_key_path,
        })),
        (None, None) => Ok(None),
        _ => {
            bail!("set both TACET_TLS_CERTIFICATE_PATH and TACET_TLS_PRIVATE_KEY_PATH, or neither")
        }
    }
}

fn read_cors_origins(variables: &Variables) -> Result<Vec<String>> {
    let origins: Vec<String> = variables.parse_list("TACET_CORS_ORIGINS")?;
    for origin in &origins {
        if !Uri::from_str(origin).is_ok_and(|uri| uri.scheme().is_some()) {
            bail!("TACET_CORS_ORIGINS is invalid: expected SCHEME://HOST[:PORT], got {origin}");
        }
    }
    Ok(origins)
}

struct Variables<'a>(&'a dyn Fn(&str) -> Option<String>);

impl Variables<'_> {
    /// Returns `None` when the variable is unset or empty.
    fn parse<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>> {
        self.0(name)
            .filter(|value| !value.is_empty())
            .map(|value| parse_value(name, &value))
            .transpose()
    }

    fn parse_list<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Vec<T>> {
        self.0(name)
            .unwrap_or_default()
            .split(',')
            .map(str::trim)
            .filter(|item| !item.is_empty())
            .map(|item| parse_value(name, item))
            .collect()
    }

    fn parse_seconds(&self, name: &str, default: u32) -> Result<Duration> {
        let seconds = self.parse(name)?.map_or(default, NonZeroU32::get);
        Ok(Duration::from_secs(seconds.into()))
    }

    fn parse_rate(&self, name: &str, default_rate: u32) -> Result<NonZeroU32> {
        let rate = self.parse(name)?.unwrap_or(default_rate);
        NonZeroU32::new(rate).with_context(|| format!("{name} must be at least 1"))
    }
}

/// The error omits `value`, because DATABASE_URL can hold a password.
fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

#[cfg(test)]
mod tests {
    use std::collections::HashMap;

    use super::*;

    fn parse_config(variables: &[(&str, &str)]) -> Result<Config> {
        let mut values = HashMap::from([("DATABASE_URL", "postgres://localhost/tacet")]);
        values.extend(variables.iter().copied());
        Config::from_lookup(|name| values.get(name).map(ToString::to_string))
    }

    #[test]
    fn the_default_address_is_loopback() {
        let config = parse_config(&[]).unwrap();
        assert_eq!(config.listen_address.to_string(), "127.0.0.1:8470");
    }

    #[test]
    fn an_invalid_variable_is_named_in_the_error() {
        for (name, value) in [
            ("DATABASE_URL", ""),
            ("TACET_LISTEN_ADDRESS", "8470"),
            ("TACET_WORKER_COUNT", "0"),
            ("TACET_RATE_SEND_PER_MINUTE", "0"),
            ("TACET_TRUSTED_PROXIES", "10.0.0.0/8, proxy"),
            ("TACET_CORS_ORIGINS", "*"),
            ("TACET_TLS_CERTIFICATE_PATH", "certificate.pem"),
        ] {
            let error = parse_config(&[(name, value)]).err().unwrap();
            assert!(error.to_string().contains(name), "{name}: {error}");
        }
    }
}
