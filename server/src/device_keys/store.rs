use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{DeviceKey, DeviceSecret, Profile, PublicKey, compute_fingerprint};
use crate::sessions::hash_token;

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

/// Returns active and revoked keys, oldest first.
pub async fn list_all_keys(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<DeviceKey>> {
    sqlx::query_as!(
        DeviceKey,
        "SELECT id, public_key, fingerprint, created_at, revoked FROM device_keys
         WHERE account_id = $1 ORDER BY created_at, id",
        account_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_active_keys(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<DeviceKey>> {
    let mut keys = list_all_keys(connection, account_id).await?;
    keys.retain(|key| !key.revoked);
    Ok(keys)
}

/// Returns the account's active key that was registered with `secret`.
pub async fn find_key_by_secret(
    connection: &mut PgConnection,
    account_id: Uuid,
    secret: &DeviceSecret,
) -> sqlx::Result<Option<DeviceKey>> {
    sqlx::query_as!(
        DeviceKey,
        "SELECT id, public_key, fingerprint, created_at, revoked
         FROM device_keys JOIN device_secrets ON device_key_id = id
         WHERE account_id = $1 AND secret_hash = $2 AND NOT revoked",
        account_id,
        hash_token(secret.0),
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_key(
    connection: &mut PgConnection,
    account_id: Uuid,
    public_key: &PublicKey,
    secret: &DeviceSecret,
    now: DateTime<Utc>,
) -> sqlx::Result<DeviceKey> {
    let key = sqlx::query_as!(
        DeviceKey,
        "INSERT INTO device_keys (id, account_id, public_key, fingerprint, created_at)
         VALUES ($1, $2, $3, $4, $5)
         RETURNING id, public_key, fingerprint, created_at, revoked",
        Uuid::new_v4(),
        account_id,
        public_key.0.as_slice(),
        compute_fingerprint(&public_key.0),
        now,
    )
    .fetch_one(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO device_secrets (device_key_id, secret_hash) VALUES ($1, $2)",
        key.id,
        hash_token(secret.0),
    )
    .execute(connection)
    .await?;
    Ok(key)
}

/// Revokes those of `key_ids` that belong to the account, and returns their IDs.
pub async fn revoke_keys(
    connection: &mut PgConnection,
    account_id: Uuid,
    key_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    let revoked_key_ids = sqlx::query_scalar!(
        "UPDATE device_keys SET revoked = true WHERE account_id = $1 AND id = ANY($2) RETURNING id",
        account_id,
        key_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM device_secrets WHERE device_key_id = ANY($1)",
        &revoked_key_ids
    )
    .execute(connection)
    .await?;
    Ok(revoked_key_ids)
}

/// Returns the result of [`list_profiles`], keyed by account ID.
pub async fn get_profiles_by_id(
    connection: &mut PgConnection,
    account_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Profile>> {
    let profiles = list_profiles(connection, account_ids).await?;
    Ok(profiles
        .into_iter()
        .map(|profile| (profile.account_id, profile))
        .collect())
}
