import { StyleSheet, View } from 'react-native';

import AppButton from '~/components/AppButton';
import AppText from '~/components/AppText';
import QrCard from '~/components/QrCard';
import { useSharing } from '~/components/useSharing';
import { SPACING } from '~/global/theme';
import { useMessenger } from '~/store/hooks';

/** A room's QR code and ID, with the buttons that pass them on. */
export default function RoomInvite({ roomId, style }) {
    const { rooms } = useMessenger();
    const { copyText, shareText } = useSharing();
    const { code, inviteLink } = rooms.getInvite(roomId);

    return (
        <View style={[styles.invite, style]}>
            <QrCard value={code} label="Room QR code">
                <AppText
                    variant="mono"
                    color="qrSecondary"
                    align="center"
                    maxFontSizeMultiplier={1.3}
                    style={styles.roomId}
                >
                    {`${roomId.slice(0, 19)}\n${roomId.slice(19)}`}
                </AppText>
            </QrCard>
            <View style={styles.buttons}>
                <AppButton
                    label="Share invite"
                    icon="share-variant-outline"
                    variant="secondary"
                    isCompact
                    onPress={() => shareText(inviteLink)}
                />
                <AppButton
                    label="Copy ID"
                    variant="secondary"
                    isCompact
                    onPress={() => copyText(roomId, 'Room ID copied')}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    invite: { alignItems: 'center', gap: SPACING.lg },
    roomId: { letterSpacing: 0.5 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
