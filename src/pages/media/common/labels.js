import { formatCount, formatFileSize } from '~/global/formatting';
import { getFileExtension } from '~/services/attachments/fileTypes';

const KIND_NOUNS = { image: 'photo', video: 'video', file: 'file', voice: 'voice message' };
const RUNNING_PHASE_LABELS = { encrypting: 'Encrypting', uploading: 'Uploading', downloading: 'Downloading' };

export const isVisual = ({ content }) => content.kind === 'image' || content.kind === 'video';

export const getKindNoun = content => KIND_NOUNS[content.kind];

/** Returns "3 photos", or "3 files" for a mix of kinds. */
export function describeItems(items) {
    const nouns = new Set(items.map(item => getKindNoun(item.content)));
    return formatCount(items.length, nouns.size === 1 ? [...nouns][0] : 'file');
}

export function describeFile(content) {
    const extension = getFileExtension(content.file_name).toUpperCase();
    return [extension, formatFileSize(content.size_bytes)].filter(Boolean).join(' · ');
}

/** Returns "Uploading 40%", or null when no transfer is running. A queued transfer has made no progress. */
export function describeProgress({ phase, progress }) {
    const label = RUNNING_PHASE_LABELS[phase];
    if (!label) {
        return null;
    }
    if (progress > 0) {
        return `${label} ${Math.floor(progress * 100)}%`;
    }
    return phase === 'encrypting' ? 'Encrypting…' : 'Waiting…';
}
