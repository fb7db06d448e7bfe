import { encryptToFile, readChunks } from './fileStreams';

const POSTER_OPTIONS = { maxDimension: 720, format: 'jpeg', quality: 0.7 };

/**
 * Encrypts the first frame of a video to `posterPath`. The poster stays on this device; peers get its thumbhash.
 *
 * @returns {Promise<{poster: object, width: number, height: number, thumbhash: string} | null>} `poster` is the blob's
 *     descriptor. Null when this device cannot decode the video, which does not prevent sending or saving it.
 */
export async function createVideoPoster(adapters, { videoPath, posterPath }) {
    const { files, images } = adapters;
    try {
        const frame = await images.extractVideoFrame(videoPath);
        const { path } = await images.reencode(frame.path, POSTER_OPTIONS);
        const poster = await encryptToFile(adapters, {
            path: posterPath,
            sizeBytes: await files.getSize(path),
            plaintextChunks: readChunks(files, path),
        });
        return { poster, width: frame.width, height: frame.height, thumbhash: await images.computeThumbhash(path) };
    } catch {
        return null;
    }
}
