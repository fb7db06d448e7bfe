import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '~/components/useAppTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';

/** Takes the place and the shape of the message field while a voice message is recorded or reviewed. */
export default function ComposerPill({ children }) {
    const { colors } = useAppTheme();
    return <View style={[styles.pill, { backgroundColor: colors.incomingBubble }]}>{children}</View>;
}

const styles = StyleSheet.create({
    pill: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: MIN_TOUCH_SIZE,
        paddingRight: SPACING.lg,
        borderRadius: RADIUS.pill,
    },
});
