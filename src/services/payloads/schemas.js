import * as v from 'valibot';

import { MAX_TEXT_BYTES } from '~/global/limits';

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const uuidSchema = v.pipe(v.string(), v.regex(new RegExp(`^${UUID_PATTERN}$`)));

export const messageKeySchema = v.pipe(v.string(), v.regex(new RegExp(`^${UUID_PATTERN}:${UUID_PATTERN}$`)));

export const base64Of32BytesSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{43}=$/));

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

// A string has no more UTF-16 code units than UTF-8 bytes, so this admits every text within the limit.
export const textSchema = v.pipe(v.string(), v.maxLength(MAX_TEXT_BYTES));

/** The optional content fields of every payload that has a bubble. */
export const bubbleEntries = {
    reply_to: v.optional(messageKeySchema),
    is_forwarded: v.optional(v.boolean()),
};
