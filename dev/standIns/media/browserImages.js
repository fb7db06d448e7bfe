import { rgbaToThumbHash } from 'thumbhash';

const THUMBHASH_MAX_DIMENSION = 100;

function drawWithinDimension(bitmap, maxDimension) {
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return canvas;
}

/** Resolves to a video element whose first frame is decoded. */
export function loadVideo(uri) {
    return new Promise((resolve, reject) => {
        const video = document.createElement('video');
        video.muted = true;
        video.onloadedmetadata = () => {
            video.currentTime = 0.001;
        };
        video.onseeked = () => resolve(video);
        video.onerror = () => reject(new Error(`Video decoding failed: ${video.error.message}`));
        video.src = uri;
    });
}

export function createBrowserImages({ files }) {
    async function saveCanvas(canvas, options) {
        const path = files.addLibraryCopy(await canvas.convertToBlob(options));
        return { path, width: canvas.width, height: canvas.height };
    }

    return {
        async reencode(path, { maxDimension, format, quality }) {
            const bitmap = await createImageBitmap(await files.getBlob(path));
            return saveCanvas(drawWithinDimension(bitmap, maxDimension), { type: `image/${format}`, quality });
        },

        async computeThumbhash(path) {
            const bitmap = await createImageBitmap(await files.getBlob(path));
            const canvas = drawWithinDimension(bitmap, THUMBHASH_MAX_DIMENSION - 1);
            const { width, height, data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
            return btoa(String.fromCharCode(...rgbaToThumbHash(width, height, data)));
        },

        async extractVideoFrame(path) {
            const video = await loadVideo(files.getUri(path));
            const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
            canvas.getContext('2d').drawImage(video, 0, 0);
            return saveCanvas(canvas, { type: 'image/jpeg', quality: 0.7 });
        },
    };
}
