import { useEffect, useState } from 'react';

import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import LoadingState from '~/components/LoadingState';
import { useAdapters, useServices } from '~/store/hooks';

import MediaScreen from '../common/MediaScreen';
import Viewfinder from './Viewfinder';

const EXPLANATION = 'What you capture here is encrypted, and isn’t saved to your gallery.';

function CameraContent({ conversationId, onCaptured }) {
    const { lock } = useServices();
    const { cameraPermission, linking } = useAdapters();
    const [permissionStatus, setPermissionStatus] = useState(null);

    useEffect(() => {
        cameraPermission.getStatus().then(setPermissionStatus);
    }, [cameraPermission]);

    async function requestPermission() {
        setPermissionStatus(await lock.runSystemDialog(() => cameraPermission.request()));
    }

    switch (permissionStatus) {
        case 'granted':
            return <Viewfinder conversationId={conversationId} onCaptured={onCaptured} />;
        case 'undetermined':
            return (
                <EmptyState
                    icon="camera-outline"
                    title="Take photos and videos"
                    description={EXPLANATION}
                    actionLabel="Allow camera"
                    onAction={requestPermission}
                />
            );
        case 'denied':
            return (
                <EmptyState
                    icon="camera-off-outline"
                    tone="warning"
                    title="Camera access is off"
                    description="Tacet needs the camera to take photos and videos. You can turn it on in your device settings."
                    actionLabel="Open device settings"
                    onAction={() => linking.openSettings()}
                />
            );
        default:
            return <LoadingState />;
    }
}

export default function CameraScreen({ route, navigation }) {
    const { conversationId } = route.params;

    // Returns to the preview if the camera was opened from it, and otherwise replaces this screen with it.
    const openPreview = () => navigation.popTo('AttachmentPreview', { conversationId });

    return (
        <MediaScreen>
            <Header title="Camera" />
            <CameraContent conversationId={conversationId} onCaptured={openPreview} />
        </MediaScreen>
    );
}
