import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

function waitForResponse(request) {
    return new Promise((resolve, reject) => request.on('response', resolve).on('error', reject));
}

async function* reportProgress(chunks, onProgress) {
    let byteCount = 0;
    for await (const chunk of chunks) {
        byteCount += chunk.length;
        onProgress(byteCount);
        yield chunk;
    }
}

export function createNodeTransfers() {
    return {
        async upload({ url, path, fieldName, headers, signal, onProgress }) {
            const boundary = randomUUID();
            const preamble = `--${boundary}\r\nContent-Disposition: form-data; name="${fieldName}"; filename="blob"\r\nContent-Type: application/octet-stream\r\n\r\n`;
            const epilogue = `\r\n--${boundary}--\r\n`;
            const { size } = await fs.stat(path);
            const request = http.request(url, {
                method: 'POST',
                agent: false,
                signal,
                headers: {
                    ...headers,
                    'Content-Type': `multipart/form-data; boundary=${boundary}`,
                    'Content-Length': preamble.length + size + epilogue.length,
                },
            });
            async function* generateBody() {
                yield preamble;
                yield* reportProgress(createReadStream(path), onProgress);
                yield epilogue;
            }
            // A server can refuse an upload before it has read the body, so only the response decides the result.
            const [response] = await Promise.allSettled([waitForResponse(request), pipeline(generateBody, request)]);
            if (response.status === 'rejected') {
                throw response.reason;
            }
            return { status: response.value.statusCode, body: await text(response.value) };
        },

        async download({ url, path, headers, signal, onProgress }) {
            const response = await waitForResponse(http.get(url, { agent: false, headers, signal }));
            if (response.statusCode >= 300) {
                response.resume();
                return { errorStatus: response.statusCode };
            }
            await pipeline(reportProgress(response, onProgress), createWriteStream(path));
            return { errorStatus: null };
        },
    };
}
