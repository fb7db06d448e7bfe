use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::{DeviceKey, Profile};

/// Returns the existing accounts among `account_ids` with their active keys, ordered by username.
pub async fn list_profiles(
    connection: &mut PgConnection,
    account_ids: &[Uuid],
) -> sqlx::Result<Vec<Profile>> {
    let key_rows = sqlx::query!(
        "SELECT id, account_id, public_key, fingerprint, created_at FROM device_keys
         WHERE account_id = ANY($1) AND NOT revoked ORDER BY created_at, id",
        account_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut keys_by_account: HashMap<Uuid, Vec<DeviceKey>> = HashMap::new();
    for row in key_rows {
        keys_by_account
            .entry(row.account_id)
            .or_default()
            .push(DeviceKey {
                id: row.id,
                public_key: row.public_key.into(),
                fingerprint: row.fingerprint,
                created_at: row.created_at,
                revoked: false,
            });
    }

    sqlx::query!(
        "SELECT id, username FROM accounts WHERE id = ANY($1) ORDER BY username",
        account_ids,
    )
    .map(|account| Profile {
        account_id: account.id,
        username: account.username,
        device_keys: keys_by_account.remove(&account.id).unwrap_or_default(),
    })
    .fetch_all(connection)
    .await
}
