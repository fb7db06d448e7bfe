import * as v from 'valibot';

import { TIMER_OPTIONS_SECONDS } from '~/global/timers';

import { attachmentPayload } from './attachment';
import { deletionPayload } from './deletion';
import { editPayload } from './edit';
import { reactionPayload } from './reaction';
import { roomKeyPayload } from './roomKey';
import { base64Of32BytesSchema, countSchema, uuidSchema } from './schemas';
import { textPayload } from './text';
import { timerPayload } from './timer';

export { getMessageKey } from './messageKey';

export const PAYLOAD_VERSION = 1;

const MAX_DATE_MS = 8.64e15;
const MAX_PAYLOAD_TYPE_LENGTH = 64;
// The content of an unknown type is stored whole, and JSON.stringify overflows the stack on deeply nested values.
const MAX_CONTENT_DEPTH = 16;

/**
 * Each payload type is one module that exports:
 * - `type` and `contentSchema`
 * - `isSilent`: true if it has no bubble, push or receipt
 * - `getEnvelopeFields(content)`, if its envelope has an attachment
 * - `getTargetKey(payload)` and `amendMessage(message, { payload, senderUsername })`, if it changes another message
 */
const PAYLOAD_TYPES = new Map(
    [textPayload, attachmentPayload, reactionPayload, editPayload, deletionPayload, timerPayload, roomKeyPayload].map(
        payloadType => [payloadType.type, payloadType],
    ),
);

function isWithinDepth(value, maxDepth) {
    if (value === null || typeof value !== 'object') {
        return true;
    }
    return maxDepth > 0 && Object.values(value).every(child => isWithinDepth(child, maxDepth - 1));
}

const payloadSchema = v.object({
    payload_version: countSchema,
    payload_type: v.pipe(v.string(), v.maxLength(MAX_PAYLOAD_TYPE_LENGTH)),
    message_id: uuidSchema,
    conversation_id: uuidSchema,
    sender_account_id: uuidSchema,
    sender_key_id: uuidSchema,
    recipient_key_id: uuidSchema,
    recipient_account_id: v.optional(uuidSchema),
    sent_at: v.pipe(countSchema, v.maxValue(MAX_DATE_MS)),
    expires_in_seconds: v.nullable(v.picklist(TIMER_OPTIONS_SECONDS)),
    timer_revision: v.optional(countSchema),
    room_key: v.optional(base64Of32BytesSchema),
    content: v.pipe(
        v.unknown(),
        v.check(content => isWithinDepth(content, MAX_CONTENT_DEPTH)),
    ),
});

/** Returns null for a type or version that this app does not know. */
export function getPayloadType(payload) {
    return (payload.payload_version === PAYLOAD_VERSION && PAYLOAD_TYPES.get(payload.payload_type)) || null;
}

/** Parses and validates a payload's JSON text, and drops unknown fields. The content of an unknown type is kept whole. */
export function parsePayload(json) {
    const payload = v.parse(payloadSchema, JSON.parse(json));
    const payloadType = getPayloadType(payload);
    return payloadType ? { ...payload, content: v.parse(payloadType.contentSchema, payload.content) } : payload;
}

/** Returns the fields that the payload's envelope must have, or null for an unknown type. */
export function getEnvelopeFields(payload) {
    const payloadType = getPayloadType(payload);
    return (
        payloadType && {
            kind: 'text',
            is_silent: payloadType.isSilent,
            attachment_id: null,
            ...payloadType.getEnvelopeFields?.(payload.content),
        }
    );
}
