//! Integration tests: real HTTP and WebSocket calls, with a fresh PostgreSQL database per test.

mod delivery;
mod health;
mod helpers;
mod push;
