use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::Account;
use super::credentials::{Credentials, Username};

pub async fn is_username_available(
    pool: &PgPool,
    username: &Username,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let is_taken = find_credentials(pool, username).await?.is_some();
    Ok(!is_taken && !is_username_reserved(pool, username, now).await?)
}

async fn is_username_reserved(
    executor: impl PgExecutor<'_>,
    username: &Username,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
             SELECT FROM username_reservations WHERE username = $1 AND expires_at > $2
           ) AS "is_reserved!""#,
        username.as_str(),
        now,
    )
    .fetch_one(executor)
    .await
}

/// Returns `None` if `username` is taken or reserved; the caller must then roll back.
pub async fn insert_account(
    connection: &mut PgConnection,
    username: &Username,
    password_hash: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Account>> {
    let account = sqlx::query_as!(
        Account,
        "INSERT INTO accounts (id, username, created_at) VALUES ($1, $2, $3)
         ON CONFLICT (username) DO NOTHING RETURNING id, username, created_at",
        Uuid::new_v4(),
        username.as_str(),
        now,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(account) = account else {
        return Ok(None);
    };
    // Read after the insert, which waits for a concurrent deletion of the same username.
    if is_username_reserved(&mut *connection, username, now).await? {
        return Ok(None);
    }
    set_password_hash(connection, account.id, password_hash).await?;
    Ok(Some(account))
}

pub async fn set_password_hash(
    connection: &mut PgConnection,
    account_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO password_hashes (account_id, password_hash) VALUES ($1, $2)
         ON CONFLICT (account_id) DO UPDATE SET password_hash = $2",
        account_id,
        password_hash,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_credentials(
    pool: &PgPool,
    username: &Username,
) -> sqlx::Result<Option<Credentials>> {
    let account_id = sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE username = $1",
        username.as_str()
    )
    .fetch_optional(pool)
    .await?;
    match account_id {
        Some(account_id) => get_credentials(pool, account_id).await,
        None => Ok(None),
    }
}

pub async fn get_credentials(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query!(
        "SELECT username, created_at, password_hash
         FROM accounts JOIN password_hashes ON account_id = id WHERE id = $1",
        account_id,
    )
    .map(|row| Credentials {
        account: Account {
            id: account_id,
            username: row.username,
            created_at: row.created_at,
        },
        password_hash: row.password_hash,
    })
    .fetch_optional(executor)
    .await
}

/// Serialises changes to the account's password, keys, sessions and attachment quota, and blocks
/// the insertion of rows that reference it.
pub async fn lock_account(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM accounts WHERE id = $1 FOR UPDATE", account_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the ID of the account named `username`, unless it blocks `viewer_id`.
pub async fn find_visible_account_id(
    connection: &mut PgConnection,
    username: &Username,
    viewer_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE username = $1
           AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = id AND blocked_id = $2)",
        username.as_str(),
        viewer_id,
    )
    .fetch_optional(connection)
    .await
}

/// Deletes the account and the rows that cascade from it, and reserves its username.
pub async fn delete_account(
    connection: &mut PgConnection,
    account_id: Uuid,
    reserved_until: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM accounts WHERE id = $1 RETURNING username)
         INSERT INTO username_reservations (username, expires_at) SELECT username, $2 FROM deleted
         ON CONFLICT (username) DO UPDATE SET expires_at = $2",
        account_id,
        reserved_until,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_reservations(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM username_reservations WHERE expires_at <= $1",
        now
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn get_username(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!("SELECT username FROM accounts WHERE id = $1", account_id)
        .fetch_optional(connection)
        .await
}
