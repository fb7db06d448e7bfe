import { countUtf8Bytes, normalizeFileName } from '~/global/validation';

const DEFAULT_MIME_TYPE = 'application/octet-stream';
const MIME_TYPE_PATTERN = /^[a-z0-9][a-z0-9.+-]{0,62}\/[a-z0-9][a-z0-9.+_-]{0,126}$/;
const EXTENSION_PATTERN = /\.([A-Za-z0-9]{1,10})$/;
const RESERVED_CHARACTER_PATTERN = /[<>:"|?*%#]/g;

// File systems allow 255 bytes, and APFS can expand accented letters by decomposing them.
const MAX_EXPORT_STEM_BYTES = 120;

export function normalizeMimeType(text) {
    const mimeType = (text ?? '').toLowerCase();
    return MIME_TYPE_PATTERN.test(mimeType) ? mimeType : DEFAULT_MIME_TYPE;
}

/** Returns the extension without its dot, or '' when the name has none. */
export function getFileExtension(fileName) {
    return EXTENSION_PATTERN.exec(fileName)?.[1] ?? '';
}

/** Players select a decoder by extension. It comes from this fixed set and never from the peer's file name. */
export function getViewingExtension({ kind, mime_type: mimeType }) {
    if (kind === 'video') {
        return mimeType === 'video/quicktime' ? 'mov' : 'mp4';
    }
    if (kind === 'voice') {
        return 'm4a';
    }
    return mimeType === 'image/png' ? 'png' : 'jpg';
}

/** Returns the name that another app sees: one short path component, with the extension kept. */
export function getExportFileName(fileName) {
    const displayName = normalizeFileName(fileName);
    const extension = getFileExtension(displayName);
    const suffix = extension && `.${extension}`;
    const stem = displayName
        .slice(0, displayName.length - suffix.length)
        .replace(RESERVED_CHARACTER_PATTERN, '_')
        .replace(/^[.\s]+/, '');
    const codePoints = Array.from(stem).slice(0, MAX_EXPORT_STEM_BYTES);
    while (countUtf8Bytes(codePoints.join('')) > MAX_EXPORT_STEM_BYTES) {
        codePoints.pop();
    }
    return `${codePoints.join('') || 'File'}${suffix}`;
}
