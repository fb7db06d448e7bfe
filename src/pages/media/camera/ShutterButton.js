import { Pressable, StyleSheet, View } from 'react-native';

import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS } from '~/global/theme';

function getLabel({ mode, isRecording }) {
    if (isRecording) {
        return 'Stop recording';
    }
    return mode === 'video' ? 'Record video' : 'Take photo';
}

export default function ShutterButton({ mode, isRecording, disabled, onPress }) {
    const { colors } = useAppTheme();
    return (
        <Pressable
            role="button"
            aria-label={getLabel({ mode, isRecording })}
            disabled={disabled}
            onPress={onPress}
            style={({ pressed }) => [
                styles.ring,
                { borderColor: colors.onMedia },
                (pressed || disabled) && styles.dimmed,
            ]}
        >
            <View
                style={[
                    isRecording ? styles.square : styles.disc,
                    { backgroundColor: mode === 'video' ? colors.error : colors.onMedia },
                ]}
            />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    ring: {
        width: 76,
        height: 76,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 4,
        borderRadius: RADIUS.pill,
    },
    dimmed: { opacity: 0.5 },
    disc: { width: 60, height: 60, borderRadius: RADIUS.pill },
    square: { width: 30, height: 30, borderRadius: RADIUS.sm },
});
