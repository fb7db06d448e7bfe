import { createAudio } from './audio';
import CameraView from './CameraView';
import { createFiles } from './files';
import { createFileSharing } from './fileSharing';
import { createImages } from './images';
import { createPickers } from './pickers';
import { createTransfers } from './transfers';
import VideoPlayer from './VideoPlayer';

export function createMediaAdapters() {
    return {
        files: createFiles(),
        transfers: createTransfers(),
        pickers: createPickers(),
        images: createImages(),
        audio: createAudio(),
        fileSharing: createFileSharing(),
        CameraView,
        VideoPlayer,
    };
}
