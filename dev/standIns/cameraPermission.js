/** An undetermined permission is granted on request; a denied one stays denied. */
export function createCameraPermissionStandIn() {
    let currentStatus = 'granted';
    return {
        getStatus: async () => currentStatus,
        async request() {
            if (currentStatus === 'undetermined') {
                currentStatus = 'granted';
            }
            return currentStatus;
        },
        setStatus(status) {
            currentStatus = status;
        },
    };
}
