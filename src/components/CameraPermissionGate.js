import { useEffect, useState } from 'react';

import { useAdapters, useServices } from '~/store/hooks';

import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import { showErrorToast } from './toast';

/**
 * Renders `children` once the camera is allowed. `prompt` holds the EmptyState props shown before the system asks,
 * and `purpose` completes the sentence "Tacet needs the camera to".
 */
export default function CameraPermissionGate({ prompt, purpose, children }) {
    const { lock } = useServices();
    const { cameraPermission, linking } = useAdapters();
    const [permissionStatus, setPermissionStatus] = useState(null);

    useEffect(() => {
        // If the status cannot be read, asking is the only way forward.
        cameraPermission.getStatus().then(setPermissionStatus, () => setPermissionStatus('undetermined'));
    }, [cameraPermission]);

    function requestPermission() {
        return lock.runSystemDialog(() => cameraPermission.request()).then(setPermissionStatus, showErrorToast);
    }

    switch (permissionStatus) {
        case 'granted':
            return children;
        case 'undetermined':
            return <EmptyState {...prompt} actionLabel="Allow camera" onAction={requestPermission} />;
        case 'denied':
            return (
                <EmptyState
                    icon="camera-off-outline"
                    tone="warning"
                    title="Camera access is off"
                    description={`Tacet needs the camera to ${purpose}. You can turn it on in your device settings.`}
                    actionLabel="Open device settings"
                    onAction={() => linking.openSettings()}
                />
            );
        default:
            return <LoadingState />;
    }
}
