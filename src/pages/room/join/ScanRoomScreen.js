import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '~/components/Banner';
import Header from '~/components/Header';
import QrScanPanel from '~/components/QrScanPanel';
import Screen from '~/components/Screen';
import { parseInviteCode } from '~/global/inviteCodes';
import { formatServerName } from '~/global/serverName';
import { SPACING } from '~/global/theme';
import { normalizeServerUrl } from '~/global/validation';
import { useMessenger } from '~/store/hooks';

/** Returns to JoinRoom with the ID of a room on this account's server, and explains any other code. */
export default function ScanRoomScreen({ navigation }) {
    const { identity } = useMessenger();
    const [errorText, setErrorText] = useState(null);

    function handleScan(text) {
        const invite = parseInviteCode(text);
        if (invite?.kind !== 'room') {
            setErrorText('That’s not a room’s code. Admins find it in Room settings.');
        } else if (normalizeServerUrl(invite.serverUrl) !== identity.serverUrl) {
            setErrorText(`That room is on another server: ${formatServerName(invite.serverUrl)}`);
        } else {
            navigation.popTo('JoinRoom', { roomId: invite.roomId });
        }
    }

    return (
        <Screen header={<Header title="Scan room QR" />} isScrollable>
            <QrScanPanel hint="Point the camera at the room’s code." onScan={handleScan} />
            {errorText && <Banner tone="error" text={errorText} style={styles.banner} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.lg },
});
