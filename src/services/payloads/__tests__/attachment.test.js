import { randomBytes, randomUUID } from 'node:crypto';
import fc from 'fast-check';
import * as v from 'valibot';

import { MAX_ATTACHMENT_BYTES } from '~/global/limits';

import { attachmentPayload } from '../attachment';

const CONTENT = {
    kind: 'file',
    attachment_id: randomUUID(),
    key: randomBytes(32).toString('base64'),
    sha256: randomBytes(32).toString('base64'),
    size_bytes: 10,
    file_name: 'notes.txt',
    mime_type: 'text/plain',
};

const parseContent = fields => v.parse(attachmentPayload.contentSchema, { ...CONTENT, ...fields });

test.each([
    ['a size over the limit', { size_bytes: MAX_ATTACHMENT_BYTES + 1 }],
    ['a negative size', { size_bytes: -1 }],
    ['a key of 16 bytes', { key: randomBytes(16).toString('base64') }],
    ['an attachment ID that is a path', { attachment_id: '../accounts/me' }],
    ['a width of zero', { width: 0 }],
    ['an unbounded waveform', { waveform: new Array(10_000).fill(1) }],
    ['an unknown kind', { kind: 'sticker' }],
])('%s is refused', (_description, fields) => {
    expect(() => parseContent(fields)).toThrow(v.ValiError);
});

test('a malformed MIME type becomes the generic one', () => {
    expect(parseContent({ mime_type: 'text/html\r\nX: 1' }).mime_type).toBe('application/octet-stream');
});

test('a voice message is a file to the server', () => {
    expect(attachmentPayload.getEnvelopeFields({ ...CONTENT, kind: 'voice' }).kind).toBe('file');
});

test('any value in any field is either refused or parsed to stable content', () => {
    const fieldNames = Object.keys(attachmentPayload.contentSchema.entries);
    fc.assert(
        fc.property(fc.constantFrom(...fieldNames), fc.jsonValue(), (fieldName, value) => {
            const result = v.safeParse(attachmentPayload.contentSchema, { ...CONTENT, [fieldName]: value });
            if (result.success) {
                expect(parseContent(result.output)).toEqual(result.output);
            }
        }),
        { seed: 1, numRuns: 2000 },
    );
});
