const ICONS_BY_MIME_PATTERN = [
    [/^application\/pdf$/, 'file-pdf-box'],
    [/^image\//, 'file-image-outline'],
    [/^video\//, 'file-video-outline'],
    [/^audio\//, 'file-music-outline'],
    [/zip|compressed|x-tar/, 'folder-zip-outline'],
    [/spreadsheet|excel|csv/, 'file-table-outline'],
    [/^text\/|word|document/, 'file-document-outline'],
];

export function getFileIcon(content) {
    return ICONS_BY_MIME_PATTERN.find(([pattern]) => pattern.test(content.mime_type))?.[1] ?? 'file-outline';
}
