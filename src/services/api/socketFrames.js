import * as v from 'valibot';

import { base64Of32BytesSchema } from '../payloads/schemas';

const idSchema = v.pipe(v.string(), v.length(36));

const profileSchema = v.object({
    account_id: idSchema,
    username: v.pipe(v.string(), v.regex(/^[a-z0-9_]{3,20}$/)),
    device_keys: v.array(
        v.object({
            id: v.pipe(v.string(), v.uuid()),
            public_key: base64Of32BytesSchema,
            created_at: v.pipe(
                v.string(),
                v.check(text => Number.isFinite(Date.parse(text))),
            ),
            revoked: v.boolean(),
        }),
    ),
});

const FRAME_FIELDS = {
    authenticated: {},
    presence_ack: {},
    sent: { message_id: idSchema },
    send_refused: {
        message_id: idSchema,
        error_code: v.string(),
        retry_after_seconds: v.nullish(v.number()),
        members: v.nullish(v.array(profileSchema)),
    },
    envelope: {
        id: idSchema,
        message_id: idSchema,
        conversation_id: idSchema,
        sender_id: idSchema,
        sender_key_id: idSchema,
        recipient_key_id: idSchema,
        ciphertext: v.string(),
        nonce: v.string(),
        kind: v.string(),
        is_silent: v.boolean(),
        attachment_id: v.nullish(idSchema, null),
    },
    receipt: { message_id: idSchema },
    join_request: { room_id: idSchema },
    join_decision: { room_id: idSchema, request_id: idSchema, status: v.string() },
    room_changed: { room_id: idSchema },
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
    return v.parse(profileSchema, json);
}
