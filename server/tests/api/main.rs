//! Integration tests: real HTTP and WebSocket calls, with a fresh PostgreSQL database per test.

mod accounts;
mod attachments;
mod authorization;
mod delivery;
mod helpers;
mod openapi;
mod operations;
mod push;
mod rooms;
