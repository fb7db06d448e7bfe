use std::ops::RangeInclusive;

use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use unicode_segmentation::UnicodeSegmentation;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const LENGTHS: RangeInclusive<usize> = 4..=64;

/// Trimmed, lowercased and NFC-normalised, with whitespace collapsed, because phone keyboards
/// capitalise and append spaces. A new code phrase has 4 to 64 graphemes.
#[derive(Deserialize, ToSchema)]
#[serde(from = "String")]
pub struct CodePhrase(String);

impl From<String> for CodePhrase {
    fn from(text: String) -> Self {
        let words: Vec<&str> = text.split_whitespace().collect();
        Self(words.join(" ").to_lowercase().nfc().collect())
    }
}

impl CodePhrase {
    pub async fn matches_hash(&self, state: &AppState, hash: &str) -> ApiResult<bool> {
        state.secret_hasher.verify_secret(&self.0, hash).await
    }
}

/// Validates the length of a new code phrase and returns its hash, or `None` for no phrase.
pub async fn hash_code_phrase(
    state: &AppState,
    code_phrase: Option<&CodePhrase>,
) -> ApiResult<Option<String>> {
    let Some(CodePhrase(text)) = code_phrase else {
        return Ok(None);
    };
    if !LENGTHS.contains(&text.graphemes(true).count()) {
        return Err(ApiError::invalid_request(
            "code_phrase must have 4 to 64 characters",
        ));
    }
    Ok(Some(state.secret_hasher.hash_secret(text).await?))
}
