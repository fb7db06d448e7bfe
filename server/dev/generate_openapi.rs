//! Writes `server/openapi.json` from the handlers. Needs no database.

fn main() -> std::io::Result<()> {
    let path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    std::fs::write(path, tacet_server::openapi::generate_json())
}
