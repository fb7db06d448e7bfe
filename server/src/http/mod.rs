//! Extractors and middleware that apply to every route.

mod client_address;
pub mod extractor_errors;
pub mod middleware;

pub use client_address::ClientAddress;
