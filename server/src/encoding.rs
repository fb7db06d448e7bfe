//! Byte strings that appear in JSON as standard base64.

use base64::Engine;
use base64::display::Base64Display;
use base64::prelude::BASE64_STANDARD;
use serde::de::Error;
use serde::{Deserialize, Deserializer, Serialize, Serializer};

/// Bytes of any length. Annotate a field with `#[schema(value_type = String, format = Byte)]`.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Base64Bytes(pub Vec<u8>);

/// Exactly `LENGTH` bytes; any other length fails deserialization.
#[derive(Clone, Copy, PartialEq, Eq)]
pub struct Base64Array<const LENGTH: usize>(pub [u8; LENGTH]);

impl From<Vec<u8>> for Base64Bytes {
    fn from(bytes: Vec<u8>) -> Self {
        Self(bytes)
    }
}

impl Serialize for Base64Bytes {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(&Base64Display::new(&self.0, &BASE64_STANDARD))
    }
}

impl<'de> Deserialize<'de> for Base64Bytes {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        BASE64_STANDARD
            .decode(String::deserialize(deserializer)?)
            .map(Self)
            .map_err(|_| D::Error::custom("expected standard base64"))
    }
}

impl<'de, const LENGTH: usize> Deserialize<'de> for Base64Array<LENGTH> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let Base64Bytes(bytes) = Base64Bytes::deserialize(deserializer)?;
        bytes.try_into().map(Self).map_err(|bytes: Vec<u8>| {
            D::Error::custom(format!("expected {LENGTH} bytes, got {}", bytes.len()))
        })
    }
}
