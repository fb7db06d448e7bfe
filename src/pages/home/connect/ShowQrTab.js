import { StyleSheet, View } from 'react-native';
import { useQuery } from '@tanstack/react-query';

import AppButton from '~/components/AppButton';
import AppText from '~/components/AppText';
import ErrorState from '~/components/ErrorState';
import Fingerprint from '~/components/Fingerprint';
import LoadingState from '~/components/LoadingState';
import QrCard from '~/components/QrCard';
import { useSharing } from '~/components/useSharing';
import { SPACING } from '~/global/theme';
import { useMessenger } from '~/store/hooks';

export default function ShowQrTab() {
    const { contacts } = useMessenger();
    const { copyText, shareText } = useSharing();
    const { data: ownCode, error, refetch } = useQuery({ queryKey: ['ownCode'], queryFn: () => contacts.getOwnCode() });

    if (!ownCode) {
        return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingState />;
    }
    return (
        <View style={styles.tab}>
            <QrCard value={ownCode.code} title={ownCode.username} label="Your QR code">
                <Fingerprint value={ownCode.fingerprint} color="qrSecondary" align="center" />
            </QrCard>
            <View style={styles.buttons}>
                <AppButton
                    label="Share invite"
                    icon="share-variant-outline"
                    isCompact
                    onPress={() => shareText(ownCode.inviteLink)}
                />
                <AppButton
                    label="Copy link"
                    variant="secondary"
                    isCompact
                    onPress={() => copyText(ownCode.inviteLink, 'Invite link copied')}
                />
            </View>
            <AppText variant="subhead" color="textSecondary" align="center" style={styles.explanation}>
                Anyone who scans this can chat with you. The fingerprint proves it’s really you.
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
    explanation: { maxWidth: 288 },
});
