import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import BottomSheet from '~/components/BottomSheet';
import { showErrorToast } from '~/components/toast';
import Touchable from '~/components/Touchable';
import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS, SPACING } from '~/global/theme';
import { useMessenger } from '~/store/hooks';

/** Offers the four sources of attachments. `onAdded` runs when a picker has added at least one file to the draft. */
export default function AttachSheet({ conversationId, isVisible, onDismiss, onAdded }) {
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const { attachments } = useMessenger();
    const handleSelection = selection => selection.then(fileIds => fileIds.length > 0 && onAdded(), showErrorToast);
    const options = [
        {
            icon: 'image-outline',
            label: 'Photo',
            open: () => handleSelection(attachments.pickMedia(conversationId, 'photo')),
        },
        {
            icon: 'video-outline',
            label: 'Video',
            open: () => handleSelection(attachments.pickMedia(conversationId, 'video')),
        },
        { icon: 'camera-outline', label: 'Camera', open: () => navigation.navigate('Camera', { conversationId }) },
        { icon: 'file-outline', label: 'File', open: () => handleSelection(attachments.pickDocuments(conversationId)) },
    ];

    function selectOption(option) {
        onDismiss();
        option.open();
    }

    return (
        <BottomSheet isVisible={isVisible} onDismiss={onDismiss} label="Attachment options">
            <View style={styles.options}>
                {options.map(option => (
                    <Touchable
                        key={option.label}
                        aria-label={option.label}
                        onPress={() => selectOption(option)}
                        style={styles.option}
                    >
                        <View style={[styles.icon, { backgroundColor: colors.accentContainer }]}>
                            <AppIcon name={option.icon} size={26} color="accent" />
                        </View>
                        <AppText variant="label" align="center" maxFontSizeMultiplier={1.3}>
                            {option.label}
                        </AppText>
                    </Touchable>
                ))}
            </View>
            <AppText variant="caption" color="textSecondary" align="center" style={styles.note}>
                Up to 100 MB each. Photos and videos are sent without their location.
            </AppText>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
    option: { flex: 1, alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md, borderRadius: RADIUS.lg },
    icon: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
    note: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
