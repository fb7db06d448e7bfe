import CameraScreen from './camera/CameraScreen';
import SharedMediaScreen from './gallery/SharedMediaScreen';
import AttachmentPreviewScreen from './preview/AttachmentPreviewScreen';
import MediaViewerScreen from './viewer/MediaViewerScreen';

// The swipe-back gesture would compete with paging and with panning a zoomed photo.
// The conversation beneath stays attached, so that it can scroll to what is sent.
const MEDIA_OPTIONS = { animation: 'fade', gestureEnabled: false, detachPreviousScreen: false };

export default [
    { name: 'MediaViewer', component: MediaViewerScreen, options: MEDIA_OPTIONS },
    { name: 'AttachmentPreview', component: AttachmentPreviewScreen, options: MEDIA_OPTIONS },
    { name: 'Camera', component: CameraScreen, options: MEDIA_OPTIONS },
    { name: 'SharedMedia', component: SharedMediaScreen },
];
