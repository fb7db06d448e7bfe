import { Camera } from 'expo-camera';

export function createCameraPermission() {
    return {
        getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
        request: async () => (await Camera.requestCameraPermissionsAsync()).status,
    };
}
