import { createBrowserAudio } from './browserAudio';
import { createBrowserFiles } from './browserFiles';
import { createBrowserImages, loadVideo } from './browserImages';
import { createBrowserTransfers } from './browserTransfers';
import { BrowserVideoPlayer, createBrowserCameraView } from './browserViews';

function openFileChooser(accept) {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, accept });
        input.onchange = () => resolve([...input.files]);
        input.oncancel = () => resolve([]);
        input.click();
    });
}

function createBrowserPickers({ files }) {
    async function describeMedia(file) {
        const path = files.addLibraryCopy(file);
        const video = file.type.startsWith('video/') ? await loadVideo(files.getUri(path)).catch(() => null) : null;
        return { path, mimeType: file.type, durationMs: video ? Math.round(video.duration * 1000) : null };
    }

    return {
        async pickMedia({ mediaType, selectionLimit }) {
            const selection = await openFileChooser(mediaType === 'video' ? 'video/*' : 'image/*');
            return Promise.all(selection.slice(0, selectionLimit).map(describeMedia));
        },
        async pickDocuments() {
            return (await openFileChooser('')).map(file => ({
                uri: files.addLibraryCopy(file),
                name: file.name,
                mimeType: file.type || null,
                sizeBytes: file.size,
            }));
        },
        copyDocument: async ({ uri }) => uri,
    };
}

/** Both the share sheet and the save dialog become a browser download. */
function createBrowserFileSharing({ files }) {
    async function downloadFile({ path }) {
        const link = { href: files.getUri(path), download: path.split('/').at(-1) };
        Object.assign(document.createElement('a'), link).click();
        return true;
    }

    return { share: downloadFile, save: downloadFile };
}

export function createBrowserMediaStandIns({ deviceName }) {
    const files = createBrowserFiles({ deviceName });
    return {
        files,
        transfers: createBrowserTransfers({ files }),
        pickers: createBrowserPickers({ files }),
        images: createBrowserImages({ files }),
        audio: createBrowserAudio({ files }),
        fileSharing: createBrowserFileSharing({ files }),
        CameraView: createBrowserCameraView({ files }),
        VideoPlayer: BrowserVideoPlayer,
    };
}
