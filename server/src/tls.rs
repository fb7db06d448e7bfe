use std::sync::Arc;

use anyhow::Context;
use rustls::ServerConfig;
use rustls::crypto::aws_lc_rs;
use rustls::pki_types::pem::PemObject;
use rustls::pki_types::{CertificateDer, PrivateKeyDer};

use crate::config::TlsConfig;

pub fn load_server_config(config: &TlsConfig) -> anyhow::Result<ServerConfig> {
    let certificate_chain = CertificateDer::pem_file_iter(&config.certificate_path)
        .and_then(Iterator::collect)
        .context("cannot read a PEM certificate chain from TACET_TLS_CERTIFICATE_PATH")?;
    let private_key = PrivateKeyDer::from_pem_file(&config.private_key_path)
        .context("cannot read a PEM private key from TACET_TLS_PRIVATE_KEY_PATH")?;
    ServerConfig::builder_with_provider(Arc::new(aws_lc_rs::default_provider()))
        .with_safe_default_protocol_versions()?
        .with_no_client_auth()
        .with_single_cert(certificate_chain, private_key)
        .context("the TLS certificate is invalid or does not match the private key")
}
