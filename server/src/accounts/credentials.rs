//! Usernames and passwords. The types have no `Debug` or `Display`, so they cannot be logged.

use std::ops::RangeInclusive;

use serde::Deserialize;
use sqlx::{PgPool, PgTransaction};
use unicode_normalization::UnicodeNormalization;
use unicode_segmentation::UnicodeSegmentation;
use utoipa::ToSchema;

use super::{Account, store};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sessions::AuthenticatedSession;
use crate::state::AppState;

const USERNAME_LENGTHS: RangeInclusive<usize> = 3..=20;
const PASSWORD_LENGTHS: RangeInclusive<usize> = 12..=256;

/// 3 to 20 of a-z, 0-9 and underscore, after trimming, lowercasing and removing a leading `@`.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Username(String);

impl TryFrom<String> for Username {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let text = text.trim();
        let name = text.strip_prefix('@').unwrap_or(text).to_ascii_lowercase();
        let has_valid_characters = name
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || byte == b'_');
        if !has_valid_characters || !USERNAME_LENGTHS.contains(&name.len()) {
            return Err("username must be 3 to 20 of a-z, 0-9 and underscore");
        }
        Ok(Self(name))
    }
}

impl Username {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

/// NFC-normalised and never trimmed. A new password has 12 to 256 graphemes.
#[derive(Deserialize, ToSchema)]
#[serde(from = "String")]
pub struct Password(String);

impl From<String> for Password {
    fn from(text: String) -> Self {
        Self(text.nfc().collect())
    }
}

impl Password {
    /// Validates the length of a new password and returns its hash.
    pub async fn compute_hash(&self, state: &AppState) -> ApiResult<String> {
        if !PASSWORD_LENGTHS.contains(&self.0.graphemes(true).count()) {
            return Err(ApiError::invalid_request(
                "a new password must have 12 to 256 characters",
            ));
        }
        state.secret_hasher.hash_secret(&self.0).await
    }
}

pub struct Credentials {
    pub account: Account,
    pub password_hash: String,
}

/// Checks `username` and `password`, then begins a transaction that locks the account.
/// An unknown username is refused without hashing: `GET /usernames` already makes it public.
pub async fn begin_with_password(
    pool: &PgPool,
    state: &AppState,
    username: &Username,
    password: &Password,
) -> ApiResult<Option<(PgTransaction<'static>, Account)>> {
    let Some(credentials) = store::find_credentials(pool, username).await? else {
        return Ok(None);
    };
    let transaction = verify_and_lock(pool, state, &credentials, password).await?;
    Ok(transaction.map(|transaction| (transaction, credentials.account)))
}

/// Checks the caller's `password`, then begins a transaction that locks the account.
pub async fn begin_with_confirmation(
    pool: &PgPool,
    state: &AppState,
    session: &AuthenticatedSession,
    password: &Password,
) -> ApiResult<PgTransaction<'static>> {
    let credentials = store::get_credentials(pool, session.account_id)
        .await?
        .ok_or(ErrorCode::Unauthorized)?;
    let transaction = verify_and_lock(pool, state, &credentials, password).await?;
    Ok(transaction.ok_or(ErrorCode::PasswordIncorrect)?)
}

/// Returns `None` if `password` is incorrect, or was changed while it was being verified.
async fn verify_and_lock(
    pool: &PgPool,
    state: &AppState,
    credentials: &Credentials,
    password: &Password,
) -> ApiResult<Option<PgTransaction<'static>>> {
    let Credentials {
        account,
        password_hash,
    } = credentials;
    if !state
        .secret_hasher
        .verify_secret(&password.0, password_hash)
        .await?
    {
        return Ok(None);
    }
    let mut transaction = pool.begin().await?;
    store::lock_account(&mut transaction, account.id).await?;
    let current = store::get_credentials(&mut *transaction, account.id).await?;
    let is_unchanged = current.is_some_and(|current| current.password_hash == *password_hash);
    Ok(is_unchanged.then_some(transaction))
}
