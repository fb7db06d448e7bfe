import CameraPermissionGate from '~/components/CameraPermissionGate';
import Header from '~/components/Header';

import MediaScreen from '../common/MediaScreen';
import Viewfinder from './Viewfinder';

const PERMISSION_PROMPT = {
    icon: 'camera-outline',
    title: 'Take photos and videos',
    description: 'What you capture here is encrypted, and isn’t saved to your gallery.',
};

export default function CameraScreen({ route, navigation }) {
    const { conversationId } = route.params;

    // Returns to the preview if the camera was opened from it, and otherwise replaces this screen with it.
    const openPreview = () => navigation.popTo('AttachmentPreview', { conversationId });

    return (
        <MediaScreen>
            <Header title="Camera" />
            <CameraPermissionGate prompt={PERMISSION_PROMPT} purpose="take photos and videos">
                <Viewfinder conversationId={conversationId} onCaptured={openPreview} />
            </CameraPermissionGate>
        </MediaScreen>
    );
}
