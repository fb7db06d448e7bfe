//! Device keys: the public keys that messages are sealed to.

pub mod handlers;
pub mod store;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::encoding::{Base64Array, Base64Bytes};

const FINGERPRINT_BYTES: usize = 16;

pub type PublicKey = Base64Array<32>;
/// Proves that a sign-in comes from the device that registered a key.
pub type DeviceSecret = Base64Array<32>;

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct DeviceKey {
    pub id: Uuid,
    /// A 32-byte X25519 public key.
    #[schema(value_type = String, format = Byte)]
    pub public_key: Base64Bytes,
    /// Informational. A client must compute the fingerprint from `public_key` itself.
    pub fingerprint: String,
    pub created_at: DateTime<Utc>,
    pub revoked: bool,
}

/// An account as other users see it.
#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct Profile {
    pub account_id: Uuid,
    pub username: String,
    pub device_keys: Vec<DeviceKey>,
}

/// Returns the first 16 bytes of the SHA-256 hash of `public_key`, in lowercase hexadecimal.
pub fn compute_fingerprint(public_key: &[u8]) -> String {
    Sha256::digest(public_key)[..FINGERPRINT_BYTES]
        .iter()
        .map(|byte| format!("{byte:02x}"))
        .collect()
}
