import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RADIUS, SPACING } from '~/global/theme';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useAppTheme } from './useAppTheme';

/** Keeps a bottom toast above the composer and above a form's main button. */
const BOTTOM_OFFSET = 88;

function StatusToast({ text, icon }) {
    const { colors } = useAppTheme();
    useAnnouncement(text);
    return (
        <View role="alert" style={[styles.status, { backgroundColor: colors.inverseSurface }]}>
            {icon && <AppIcon name={icon} size={20} color="inverseOnSurface" />}
            <AppText variant="label" color="inverseOnSurface" style={styles.statusText}>
                {text}
            </AppText>
        </View>
    );
}

function MessageToast({ text1: title, text2: text, props, onPress, hide }) {
    const { colors } = useAppTheme();
    const label = `New message from ${title}`;
    useAnnouncement(label);

    function handlePress() {
        hide();
        onPress();
    }

    return (
        <View style={[styles.message, { backgroundColor: colors.sheet, borderColor: colors.divider }]}>
            <Touchable aria-label={label} onPress={handlePress} style={styles.messageContent}>
                {props.avatar}
                <View style={styles.messageText}>
                    <AppText variant="headline" numberOfLines={1}>
                        {title}
                    </AppText>
                    <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
                        {text}
                    </AppText>
                </View>
            </Touchable>
        </View>
    );
}

// The library retains the last toast's text after hiding it; rendering nothing removes that text from the view tree.
const TOAST_RENDERERS = {
    info: toast => toast.isVisible && <StatusToast text={toast.text1} />,
    error: toast => toast.isVisible && <StatusToast text={toast.text1} icon="alert-circle-outline" />,
    message: toast => toast.isVisible && <MessageToast {...toast} />,
};

export default function ToastHost() {
    const insets = useSafeAreaInsets();
    // The library's own keyboard avoidance works only on iOS, and an edge-to-edge Android window does not resize.
    const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
    return (
        <Toast
            type="info"
            config={TOAST_RENDERERS}
            topOffset={insets.top + SPACING.sm}
            bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
            avoidKeyboard={false}
        />
    );
}

const styles = StyleSheet.create({
    status: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        maxWidth: '88%',
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderRadius: RADIUS.sheet,
    },
    statusText: { flexShrink: 1 },
    message: { width: '94%', borderRadius: RADIUS.lg, borderWidth: 1, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)' },
    messageContent: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        padding: SPACING.md,
        borderRadius: RADIUS.lg,
    },
    messageText: { flex: 1 },
});
