use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

pub enum Hint {
    JoinRequest {
        room_id: Uuid,
    },
    JoinDecision {
        room_id: Uuid,
        request_id: Uuid,
        is_approved: bool,
    },
    RoomChanged {
        room_id: Uuid,
    },
    AccountChanged,
}

pub async fn publish_hint(_: &mut PgConnection, _: &[Uuid], _: Hint) -> sqlx::Result<()> {
    Ok(())
}

pub async fn publish_sessions_changed(_: &mut PgConnection, _: Uuid) -> sqlx::Result<()> {
    Ok(())
}

pub async fn purge_device_keys(_: &PgPool, _: &[Uuid]) -> sqlx::Result<()> {
    Ok(())
}

pub async fn purge_account(_: &PgPool, _: Uuid, _: &[Uuid]) -> sqlx::Result<()> {
    Ok(())
}
