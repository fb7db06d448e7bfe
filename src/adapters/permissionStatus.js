/** Android reports 'denied' after one refusal or an expired "Only this time", although it would ask again. */
export function getPermissionStatus({ granted, canAskAgain }) {
    if (granted) {
        return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
}
