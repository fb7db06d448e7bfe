import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns the `screenOptions` of every stack navigator. Screens draw their own Header. */
export function useStackOptions() {
    const isMotionReduced = useReducedMotion();
    return {
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'slide_from_right',
        gestureEnabled: Platform.OS === 'ios',
        // Bounds each screen's height, which a virtualised list needs to measure its viewport.
        cardStyle: { flex: 1 },
    };
}
