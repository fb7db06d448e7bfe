import { Camera } from 'expo-camera';

import { getPermissionStatus } from './permissionStatus';

export function createCameraPermission() {
    return {
        getStatus: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
        request: async () => (await Camera.requestCameraPermissionsAsync()).status,
    };
}
