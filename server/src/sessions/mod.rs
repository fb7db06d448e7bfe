//! Sessions: a random bearer token bound to one device key.

mod authentication;

pub use authentication::{AuthenticatedSession, authenticate_token, generate_token, hash_token};
