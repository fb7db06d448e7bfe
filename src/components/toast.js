import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '~/global/errors';

/** Confirms an action that has no other visible result. */
export function showToast(text) {
    AccessibilityInfo.announceForAccessibility(text);
    Toast.show({ type: 'info', text1: text, position: 'bottom', visibilityTime: 2500 });
}

export function showErrorToast(error) {
    const text = getErrorMessage(error);
    AccessibilityInfo.announceForAccessibility(text);
    Toast.show({ type: 'error', text1: text, position: 'bottom', visibilityTime: 5000 });
}

/** Shows the in-app banner for a message in another conversation. `avatar` is a React element. */
export function showMessageToast({ title, text, avatar, onPress, onHide }) {
    Toast.show({ type: 'message', text1: title, text2: text, position: 'top', props: { avatar }, onPress, onHide });
}

export function hideToast() {
    Toast.hide();
}
