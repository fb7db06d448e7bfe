//! A cached plan outlives the table size that it was made for, so each batch statement must reach
//! its rows by a full index key in every state of the tables.

use serde_json::Value;
use sqlx::{AssertSqlSafe, Executor, Row};
use tacet_server::delivery::BATCH_SETTINGS;

use super::{insert_envelopes, start_with_two_users};
use crate::helpers::TestApp;

/// Each statement with its parameter count.
const STATEMENTS: [(&str, usize); 6] = [
    (include_str!("../../../src/delivery/sql/store_sends.sql"), 5),
    (
        include_str!("../../../src/delivery/sql/lock_attachments.sql"),
        3,
    ),
    (
        include_str!("../../../src/delivery/sql/grant_downloads.sql"),
        3,
    ),
    (include_str!("../../../src/delivery/sql/store_acks.sql"), 8),
    (
        include_str!("../../../src/delivery/sql/read_envelopes.sql"),
        4,
    ),
    (
        include_str!("../../../src/delivery/sql/read_receipts.sql"),
        4,
    ),
];

async fn explain_statement(app: &TestApp, statement: &str, parameter_count: usize) -> Value {
    let mut connection = app.pool.acquire().await.unwrap().detach();
    for (name, value) in BATCH_SETTINGS {
        connection
            .execute(AssertSqlSafe(format!("SET {name} = '{value}'")))
            .await
            .unwrap();
    }
    let arguments = vec!["NULL"; parameter_count].join(", ");
    let explain =
        format!("PREPARE batch AS {statement};\nEXPLAIN (FORMAT JSON) EXECUTE batch({arguments})");
    let row = connection.fetch_one(AssertSqlSafe(explain)).await.unwrap();
    serde_json::from_str::<Value>(row.get_unchecked(0)).unwrap()[0]["Plan"].take()
}

fn assert_uses_only_index_probes(node: &Value) {
    if node["Relation Name"].is_string() && node["Node Type"] != "ModifyTable" {
        let is_probe = node["Index Cond"].is_string() || node["TID Cond"].is_string();
        assert!(is_probe, "unbounded scan: {node}");
        assert_ne!(node["Index Name"], "envelopes_by_sender", "{node}");
    }
    node["Plans"]
        .as_array()
        .into_iter()
        .flatten()
        .for_each(assert_uses_only_index_probes);
}

async fn assert_plans_use_only_index_probes(app: &TestApp) {
    for (statement, parameter_count) in STATEMENTS {
        assert_uses_only_index_probes(&explain_statement(app, statement, parameter_count).await);
    }
}

#[tokio::test]
async fn plans_made_before_any_statistics_use_only_index_probes() {
    assert_plans_use_only_index_probes(&TestApp::start().await).await;
}

#[tokio::test]
async fn plans_made_for_empty_tables_use_only_index_probes() {
    let app = TestApp::start().await;
    app.execute_sql("VACUUM ANALYZE").await;
    assert_plans_use_only_index_probes(&app).await;
}

#[tokio::test]
async fn plans_made_for_one_long_queue_use_only_index_probes() {
    let (app, alice, bob) = start_with_two_users().await;
    insert_envelopes(&app.pool, &alice, &bob, 15_000, 1).await;
    app.execute_sql("VACUUM ANALYZE").await;
    assert_plans_use_only_index_probes(&app).await;
}

#[tokio::test]
async fn plans_made_for_a_drained_queue_use_only_index_probes() {
    let (app, alice, bob) = start_with_two_users().await;
    insert_envelopes(&app.pool, &alice, &bob, 15_000, 1).await;
    app.execute_sql("DELETE FROM envelopes").await;
    app.execute_sql("VACUUM ANALYZE").await;
    assert_plans_use_only_index_probes(&app).await;
}
