use std::sync::Arc;

use rustls::crypto::aws_lc_rs;
use rustls::{ClientConfig, RootCertStore};
use tempfile::TempDir;

use crate::helpers::{ApiClient, TestApp, TestSocket, build_direct_send};

/// Returns a server with a new self-signed certificate, and that certificate.
async fn start_with_tls() -> (TestApp, rcgen::Certificate) {
    let certified_key = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let directory = TempDir::new().unwrap();
    let certificate_path = directory.path().join("certificate.pem");
    let private_key_path = directory.path().join("private_key.pem");
    std::fs::write(&certificate_path, certified_key.cert.pem()).unwrap();
    std::fs::write(&private_key_path, certified_key.signing_key.serialize_pem()).unwrap();
    let app = TestApp::start_with(&[
        (
            "TACET_TLS_CERTIFICATE_PATH",
            certificate_path.to_str().unwrap(),
        ),
        (
            "TACET_TLS_PRIVATE_KEY_PATH",
            private_key_path.to_str().unwrap(),
        ),
    ])
    .await;
    (app, certified_key.cert)
}

fn create_client_config(certificate: &rcgen::Certificate) -> Arc<ClientConfig> {
    let mut roots = RootCertStore::empty();
    roots.add(certificate.der().clone()).unwrap();
    let config = ClientConfig::builder_with_provider(Arc::new(aws_lc_rs::default_provider()))
        .with_safe_default_protocol_versions()
        .unwrap()
        .with_root_certificates(roots)
        .with_no_client_auth();
    Arc::new(config)
}

#[tokio::test]
async fn two_users_chat_over_tls() {
    let (app, certificate) = start_with_tls().await;
    let root = reqwest::Certificate::from_der(certificate.der()).unwrap();
    let client = ApiClient::with_certificates(&app.node.url, [root]);
    let (alice, bob) = (client.sign_up("alice").await, client.sign_up("bob").await);
    let config = create_client_config(&certificate);
    let mut alice_socket = TestSocket::connect_with_tls(&alice, config.clone()).await;
    let mut bob_socket = TestSocket::connect_with_tls(&bob, config).await;

    let send = build_direct_send(&alice, &[&bob]);
    alice_socket.store_message(&send).await;
    let envelope = bob_socket.expect_envelope(&send).await;
    bob_socket.acknowledge_envelope(&envelope).await;

    assert_eq!(
        alice_socket.expect_frame("receipt").await["message_id"],
        send["message_id"]
    );
}

#[tokio::test]
async fn a_tls_port_serves_no_plain_http() {
    let (app, _) = start_with_tls().await;
    let client = ApiClient::new(&app.node.url.replace("https:", "http:"));

    let result = client
        .build_request(reqwest::Method::GET, "/health")
        .send()
        .await;

    assert!(result.is_err());
}
