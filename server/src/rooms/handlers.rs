use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post, put};
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::{Uuid, Version};

use super::code_phrase::{CodePhrase, hash_code_phrase};
use super::{Room, RoomMember, RoomPreview, RoomRole, RoomSummary, membership, store};
use crate::device_keys::store::get_profiles_by_id;
use crate::encoding::Base64Bytes;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sessions::AuthenticatedSession;
use crate::state::AppState;

/// A 24-byte nonce, a 16-byte tag and 4 KiB of padded name, which fits 40 of the longest emoji.
const MAX_NAME_CIPHERTEXT_BYTES: usize = 24 + 16 + 4096;

#[derive(Deserialize, ToSchema)]
pub struct RoomRequest {
    /// A version 4 UUID chosen by the client. Version 5 is reserved for direct conversations.
    id: Uuid,
    /// 1 to 4,136 bytes.
    #[schema(value_type = String, format = Byte)]
    name_ciphertext: Base64Bytes,
    code_phrase: Option<CodePhrase>,
}

impl RoomRequest {
    fn validate_fields(&self) -> ApiResult<()> {
        if self.id.get_version() != Some(Version::Random) {
            return Err(ApiError::invalid_request("id must be a version 4 UUID"));
        }
        if !(1..=MAX_NAME_CIPHERTEXT_BYTES).contains(&self.name_ciphertext.0.len()) {
            return Err(ApiError::invalid_request(format!(
                "name_ciphertext must have 1 to {MAX_NAME_CIPHERTEXT_BYTES} bytes"
            )));
        }
        Ok(())
    }
}

/// Create a room with the caller as its admin.
///
/// Repeating the request with the same `id` returns the same room.
#[utoipa::path(tag = "rooms", responses(
    (status = CREATED, body = Room),
    (status = FORBIDDEN, body = ApiError, description = "forbidden: id is another account's room"),
    (status = NOT_FOUND, body = ApiError, description = "room_not_found: the caller has left this room"),
    (status = CONFLICT, body = ApiError, description = "room_limit_reached"),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited"),
))]
#[post("/rooms")]
pub async fn create_room(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    body: Json<RoomRequest>,
) -> ApiResult<HttpResponse> {
    let account_id = session.account_id;
    state.rate_limits.join.check(&account_id)?;
    body.validate_fields()?;
    let code_phrase_hash = hash_code_phrase(&state, body.code_phrase.as_ref()).await?;

    let now = state.clock.now();
    let mut transaction = pool.begin().await?;
    membership::check_room_limit(&mut transaction, body.id, account_id).await?;
    let is_new = store::insert_room(
        &mut transaction,
        body.id,
        &body.name_ciphertext.0,
        code_phrase_hash.as_deref(),
        account_id,
        now,
    )
    .await?;
    if is_new {
        store::insert_members(
            &mut transaction,
            body.id,
            &[account_id],
            RoomRole::Admin,
            now,
        )
        .await?;
        membership::notify_members(&mut transaction, body.id).await?;
    } else {
        let existing_room = store::lock_room(&mut transaction, body.id).await?;
        if existing_room.and_then(|room| room.created_by) != Some(account_id) {
            return Err(ErrorCode::Forbidden.into());
        }
    }
    let room = load_room(&mut transaction, body.id, account_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(room))
}

/// List the caller's rooms.
#[utoipa::path(tag = "rooms", responses((status = OK, body = Vec<RoomSummary>)))]
#[get("/rooms")]
pub async fn list_rooms(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
) -> ApiResult<Json<Vec<RoomSummary>>> {
    let mut connection = pool.acquire().await?;
    Ok(Json(
        store::list_summaries(&mut connection, session.account_id, None).await?,
    ))
}

/// Get a room with its members and their active keys.
#[utoipa::path(tag = "rooms", responses(
    (status = OK, body = Room),
    (status = NOT_FOUND, body = ApiError, description = "room_not_found, also for a non-member"),
))]
#[get("/rooms/{id}")]
pub async fn get_room(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    id: Path<Uuid>,
) -> ApiResult<Json<Room>> {
    // One snapshot, so that `version` describes exactly these members.
    let mut transaction = pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let room = load_room(&mut transaction, *id, session.account_id).await?;
    transaction.commit().await?;
    Ok(Json(room))
}

/// Get what a non-member needs in order to request to join.
#[utoipa::path(tag = "rooms", responses(
    (status = OK, body = RoomPreview),
    (status = NOT_FOUND, body = ApiError, description = "room_not_found"),
))]
#[get("/rooms/{id}/preview")]
pub async fn get_room_preview(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    id: Path<Uuid>,
) -> ApiResult<Json<RoomPreview>> {
    let preview = store::get_preview(&pool, *id, session.account_id).await?;
    Ok(Json(preview.ok_or(ErrorCode::RoomNotFound)?))
}

#[derive(Deserialize, ToSchema)]
pub struct CodePhraseRequest {
    /// Null clears the code phrase. The field is required, so that an omission cannot clear it.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    code_phrase: Option<CodePhrase>,
}

/// Change or clear the code phrase. Admins only.
#[utoipa::path(tag = "rooms", responses(
    (status = NO_CONTENT),
    (status = FORBIDDEN, body = ApiError, description = "forbidden"),
    (status = NOT_FOUND, body = ApiError, description = "room_not_found"),
    (status = TOO_MANY_REQUESTS, body = ApiError, description = "rate_limited"),
))]
#[put("/rooms/{id}/code-phrase")]
pub async fn set_code_phrase(
    session: AuthenticatedSession,
    pool: Data<PgPool>,
    state: Data<AppState>,
    id: Path<Uuid>,
    body: Json<CodePhraseRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.join.check(&session.account_id)?;
    let code_phrase_hash = hash_code_phrase(&state, body.code_phrase.as_ref()).await?;
    let mut transaction =
        membership::begin_with_role(&pool, *id, session.account_id, RoomRole::Admin).await?;
    store::set_code_phrase_hash(&mut transaction, *id, code_phrase_hash.as_deref()).await?;
    membership::notify_members(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn load_room(
    connection: &mut PgConnection,
    room_id: Uuid,
    viewer_id: Uuid,
) -> ApiResult<Room> {
    let summary = store::list_summaries(connection, viewer_id, Some(room_id))
        .await?
        .pop()
        .ok_or(ErrorCode::RoomNotFound)?;
    let memberships = store::list_members(connection, room_id).await?;
    let account_ids: Vec<Uuid> = memberships.iter().map(|member| member.account_id).collect();
    let mut profiles = get_profiles_by_id(connection, &account_ids).await?;
    let members = memberships.iter().filter_map(|membership| {
        Some(RoomMember {
            profile: profiles.remove(&membership.account_id)?,
            role: membership.role,
            joined_at: membership.joined_at,
        })
    });
    Ok(Room {
        summary,
        members: members.collect(),
        removed_account_ids: store::list_removed_account_ids(connection, room_id).await?,
    })
}
