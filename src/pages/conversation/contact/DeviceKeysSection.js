import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import Fingerprint from '~/components/Fingerprint';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { formatDate } from '~/global/formatting';
import { SPACING } from '~/global/theme';

function DeviceKey({ deviceKey }) {
    const color = deviceKey.isVerified ? 'accent' : 'textSecondary';
    return (
        <View style={styles.device}>
            <View style={styles.heading}>
                <AppText variant="caption" color="textSecondary" style={styles.date}>
                    Device added {formatDate(deviceKey.createdAt)}
                </AppText>
                <View style={styles.state}>
                    <AppIcon name={deviceKey.isVerified ? 'shield-check' : 'shield-outline'} size={14} color={color} />
                    <AppText variant="captionMedium" color={color}>
                        {deviceKey.isVerified ? 'Verified' : 'Not verified'}
                    </AppText>
                </View>
            </View>
            <Fingerprint value={deviceKey.fingerprint} align="center" />
        </View>
    );
}

export default function DeviceKeysSection({ contact }) {
    const navigation = useNavigation();
    return (
        <ListSection
            title={contact.keys.length === 1 ? 'Safety fingerprint' : 'Safety fingerprints'}
            footer="If the same fingerprint shows in their Settings, nobody else can read this chat."
        >
            {contact.keys.map(deviceKey => (
                <DeviceKey key={deviceKey.id} deviceKey={deviceKey} />
            ))}
            <ListRow
                icon="qrcode-scan"
                title="Verify by scanning"
                description="Scan the code on their phone"
                hasChevron
                onPress={() => navigation.navigate('VerifyContact', { accountId: contact.accountId })}
            />
        </ListSection>
    );
}

const styles = StyleSheet.create({
    device: { gap: SPACING.md, padding: SPACING.lg },
    heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
    date: { flexShrink: 1 },
    state: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
