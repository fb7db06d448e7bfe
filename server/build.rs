use std::env;

fn main() {
    // `sqlx::migrate!` embeds this directory, but Cargo does not track new files in it.
    println!("cargo::rerun-if-changed=migrations");
    println!("cargo::rerun-if-changed=.sqlx");

    // Queries are checked against `.sqlx` even when DATABASE_URL is set. `cargo sqlx prepare` sets
    // SQLX_OFFLINE itself. A `.cargo/config.toml` would be ignored by `cargo install --git`.
    println!("cargo::rerun-if-env-changed=SQLX_OFFLINE");
    if env::var_os("SQLX_OFFLINE").is_none() {
        println!("cargo::rustc-env=SQLX_OFFLINE=true");
    }
}
