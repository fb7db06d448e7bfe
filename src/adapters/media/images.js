import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { convertPathToUri, convertUriToPath } from './fileUri';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

// The ThumbHash algorithm accepts at most 100 by 100 pixels.
const THUMBHASH_MAX_DIMENSION = 100;

async function renderWithinDimension(context, maxDimension) {
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) <= maxDimension) {
        return original;
    }
    const size = original.width >= original.height ? { width: maxDimension } : { height: maxDimension };
    const resized = await context.resize(size).renderAsync();
    original.release();
    return resized;
}

/** Decodes the pixels, upright, and writes them to a new file with no metadata. Resolves to `{path, width, height}`. */
async function reencode(path, { maxDimension, format, quality }) {
    const context = ImageManipulator.manipulate(convertPathToUri(path));
    try {
        const image = await renderWithinDimension(context, maxDimension);
        const { uri, width, height } = await image
            .saveAsync({ format: SAVE_FORMATS[format], compress: quality })
            .finally(() => image.release());
        return { path: convertUriToPath(uri), width, height };
    } finally {
        context.release();
    }
}

export function createImages() {
    return {
        reencode,

        /** Resolves to the base64 ThumbHash of an image file. */
        async computeThumbhash(path) {
            const thumbnail = await reencode(path, {
                maxDimension: THUMBHASH_MAX_DIMENSION,
                format: 'jpeg',
                quality: 1,
            });
            // On Android the thumbnail is loaded through Glide, which can copy it into its disk cache.
            return Image.generateThumbhashAsync(convertPathToUri(thumbnail.path)).finally(() => Image.clearDiskCache());
        },

        /** Writes the first frame, upright, to a JPEG file. Resolves to `{path, width, height}`. */
        async extractVideoFrame(path) {
            const { uri, width, height } = await getThumbnailAsync(convertPathToUri(path), { time: 0, quality: 0.7 });
            return { path: convertUriToPath(uri), width, height };
        },
    };
}
