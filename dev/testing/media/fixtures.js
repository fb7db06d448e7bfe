import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../paths';

// Generated with FFmpeg and tagged with ExifTool. Each holds the position 48.8584 N, 2.2945 E.

/** Text that occurs in the metadata of the fixtures, and nowhere else in them. */
const METADATA_MARKERS = ['48.8584', '48,51', 'TestPhone', 'Exif', 'loci', '\u00a9xyz'];

function readFixture(name, mimeType) {
    return { name, mimeType, bytes: fs.readFileSync(path.join(PROJECT_DIRECTORY, 'dev/testing/media', name)) };
}

/** Stored as 480 by 360 with EXIF orientation 6. Upright it is 360 by 480, with a light sky above dark hills. */
export const readRotatedPhoto = () => readFixture('rotated-gps-photo.jpg', 'image/jpeg');

/** Three seconds of VP9, stored as 640 by 360 with a rotation matrix. The position is in `udta`, `meta` and XMP. */
export const readRotatedVideo = () => readFixture('rotated-gps-video.mp4', 'video/mp4');

/** H.264 and AAC, with a third track whose samples hold the position, as drones record it. */
export const readVideoWithGpsTrack = () => readFixture('gps-track-video.mov', 'video/quicktime');

export function createPdf(name = 'Lease agreement.pdf') {
    return { name, mimeType: 'application/pdf', bytes: Buffer.from(`%PDF-1.4\n${'% page\n'.repeat(40_000)}%%EOF\n`) };
}

export function findMetadataMarkers(bytes) {
    const text = Buffer.from(bytes).toString('latin1');
    return METADATA_MARKERS.filter(marker => text.includes(marker));
}
