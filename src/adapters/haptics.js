import * as Haptics from 'expo-haptics';

const PLAYERS = {
    send: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    scan: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createHaptics() {
    return {
        play(name) {
            // A device that cannot vibrate must not fail the action that the feedback accompanies.
            PLAYERS[name]().catch(() => {});
        },
    };
}
