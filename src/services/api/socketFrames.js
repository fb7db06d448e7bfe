import * as v from 'valibot';

const Id = v.pipe(v.string(), v.length(36));

const ProfileSchema = v.object({
    account_id: Id,
    username: v.pipe(v.string(), v.regex(/^[a-z0-9_]{3,20}$/)),
    device_keys: v.array(
        v.object({
            id: v.pipe(v.string(), v.uuid()),
            public_key: v.string(),
            created_at: v.string(),
            revoked: v.boolean(),
        }),
    ),
});

const FRAME_FIELDS = {
    authenticated: {},
    presence_ack: {},
    sent: { message_id: Id },
    send_refused: {
        message_id: Id,
        error_code: v.string(),
        retry_after_seconds: v.nullish(v.number()),
        members: v.nullish(v.array(ProfileSchema)),
    },
    envelope: {
        id: Id,
        message_id: Id,
        conversation_id: Id,
        sender_id: Id,
        sender_key_id: Id,
        recipient_key_id: Id,
        ciphertext: v.string(),
        nonce: v.string(),
        kind: v.string(),
        is_silent: v.boolean(),
        attachment_id: v.nullish(Id, null),
    },
    receipt: { message_id: Id },
    join_request: { room_id: Id },
    join_decision: { room_id: Id, request_id: Id, status: v.string() },
    room_changed: { room_id: Id },
    account_changed: {},
};

const FRAME_SCHEMAS = new Map(
    Object.entries(FRAME_FIELDS).map(([type, fields]) => [type, v.object({ type: v.string(), ...fields })]),
);

/** Parses one frame from the server. Returns null for a malformed frame and for a type that the app does not use. */
export function parseServerFrame(text) {
    try {
        const json = JSON.parse(text);
        const schema = FRAME_SCHEMAS.get(json.type);
        return schema ? v.parse(schema, json) : null;
    } catch {
        return null;
    }
}

/** Returns the fields of a profile that the app uses. Throws when `json` is not a profile. */
export function parseProfile(json) {
    return v.parse(ProfileSchema, json);
}
