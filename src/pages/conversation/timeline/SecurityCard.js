import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import Fingerprint from '~/components/Fingerprint';
import Touchable from '~/components/Touchable';
import { useAppTheme } from '~/components/useAppTheme';
import { describeNotice, formatTime } from '~/global/formatting';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';

import { useConversationContext } from '../ConversationContext';

const EXPLANATIONS = {
    key_changed: 'This happens after a sign-in on a new device. To be sure it’s them, compare the new fingerprint.',
    undecryptable: 'It was damaged or altered on the way. Ask them to send it again.',
};

export function isSecurityNotice(content) {
    return content.kind in EXPLANATIONS;
}

export default function SecurityCard({ message }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const { conversationId, isRoom } = useConversationContext();
    const { kind, fingerprints = [] } = message.content;

    return (
        <View style={styles.row}>
            <View style={[styles.card, { backgroundColor: colors.warningContainer }]}>
                <AppIcon name="shield-alert" size={22} color="warning" />
                <AppText variant="label" color="warning" align="center">
                    {describeNotice(message.content)}
                </AppText>
                <AppText variant="caption" color="text" align="center">
                    {EXPLANATIONS[kind]}
                </AppText>
                {fingerprints.map(fingerprint => (
                    <Fingerprint key={fingerprint} value={fingerprint} align="center" isCompact />
                ))}
                <AppText variant="caption" color="textSecondary">
                    {formatTime(message.storedAt)}
                </AppText>
                {kind === 'key_changed' && !isRoom && (
                    <Touchable
                        style={[styles.action, { borderTopColor: colors.pressed }]}
                        onPress={() => navigation.navigate('ContactInfo', { conversationId })}
                    >
                        <AppText variant="label" color="warning" align="center">
                            Compare fingerprints
                        </AppText>
                    </Touchable>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
    card: {
        alignItems: 'center',
        gap: SPACING.sm,
        width: '100%',
        maxWidth: 320,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderRadius: RADIUS.lg,
        overflow: 'hidden',
    },
    action: {
        alignSelf: 'stretch',
        justifyContent: 'center',
        minHeight: MIN_TOUCH_SIZE,
        marginHorizontal: -SPACING.lg,
        marginBottom: -SPACING.md,
        borderTopWidth: 1,
    },
});
