import * as v from 'valibot';

import { MAX_ATTACHMENT_BYTES } from '~/global/limits';
import { normalizeFileName } from '~/global/validation';

import { normalizeMimeType } from '../attachments/fileTypes';
import { MAX_WAVEFORM_LEVEL } from '../attachments/voiceRecording';
import { base64Of32BytesSchema, bubbleEntries, countSchema, textSchema, uuidSchema } from './schemas';

const MAX_NAME_CODE_UNITS = 4096;
const MAX_WAVEFORM_LENGTH = 128;

const dimensionSchema = v.pipe(countSchema, v.minValue(1));

export const attachmentPayload = {
    type: 'attachment',
    isSilent: false,
    contentSchema: v.object({
        kind: v.picklist(['image', 'video', 'file', 'voice']),
        attachment_id: uuidSchema,
        key: base64Of32BytesSchema,
        sha256: base64Of32BytesSchema,
        size_bytes: v.pipe(countSchema, v.maxValue(MAX_ATTACHMENT_BYTES)),
        file_name: v.pipe(
            v.string(),
            v.transform(fileName => normalizeFileName(fileName.slice(0, MAX_NAME_CODE_UNITS))),
        ),
        mime_type: v.pipe(v.string(), v.transform(normalizeMimeType)),
        width: v.optional(dimensionSchema),
        height: v.optional(dimensionSchema),
        thumbhash: v.optional(v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{7,64}={0,2}$/))),
        duration_ms: v.optional(countSchema),
        waveform: v.optional(
            v.pipe(v.array(v.pipe(countSchema, v.maxValue(MAX_WAVEFORM_LEVEL))), v.maxLength(MAX_WAVEFORM_LENGTH)),
        ),
        text: v.optional(textSchema),
        ...bubbleEntries,
    }),

    // The server is not told that a file is a voice message.
    getEnvelopeFields: content => ({
        kind: content.kind === 'voice' ? 'file' : content.kind,
        attachment_id: content.attachment_id,
    }),
};
