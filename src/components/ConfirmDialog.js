import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { RADIUS, SPACING } from '~/global/theme';

import AppButton from './AppButton';
import AppText from './AppText';
import Overlay from './Overlay';
import { useAppTheme } from './useAppTheme';

/** `onConfirm` does not close the dialog, so the caller can keep it open with `isLoading` or after a failure. */
export default function ConfirmDialog({
    isVisible,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    isLoading = false,
    onConfirm,
    onDismiss,
    children,
}) {
    const { colors } = useAppTheme();
    return (
        <Overlay isVisible={isVisible} onDismiss={onDismiss} label={title} slideDistance={SPACING.lg}>
            <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
                <View style={[styles.dialog, { backgroundColor: colors.sheet }]}>
                    <ScrollView
                        alwaysBounceVertical={false}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
                        {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
                        {children}
                        <View style={styles.buttons}>
                            <AppButton label={cancelLabel} variant="text" isCompact onPress={onDismiss} />
                            <AppButton
                                label={confirmLabel}
                                variant={isDestructive ? 'danger' : 'primary'}
                                isCompact
                                isLoading={isLoading}
                                onPress={onConfirm}
                            />
                        </View>
                    </ScrollView>
                </View>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
    dialog: { width: '100%', maxWidth: 360, maxHeight: '85%', borderRadius: RADIUS.sheet, overflow: 'hidden' },
    content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.lg },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: SPACING.sm,
        marginTop: SPACING.sm,
        marginRight: -SPACING.sm,
    },
});
