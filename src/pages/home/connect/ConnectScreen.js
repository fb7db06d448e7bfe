import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import AppButton from '~/components/AppButton';
import Header from '~/components/Header';
import IconBadge from '~/components/IconBadge';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import QrScanPanel from '~/components/QrScanPanel';
import Screen from '~/components/Screen';
import SegmentedControl from '~/components/SegmentedControl';
import { SPACING } from '~/global/theme';

import ShowQrTab from './ShowQrTab';
import UserSearchTab from './UserSearchTab';

const TABS = [
    { value: 'show', label: 'Show QR' },
    { value: 'scan', label: 'Scan QR' },
    { value: 'search', label: 'Search' },
];

/** Below this window height at a font scale of 1, the entry to Rooms moves into the header to leave room for the QR code. */
const MIN_HEIGHT_FOR_ROOMS_CARD = 740;

export default function ConnectScreen({ navigation, route }) {
    // A route parameter, so that the tab is restored after the user returns from device settings through Lock.
    const tab = route.params?.tab ?? 'show';
    const { height, fontScale } = useWindowDimensions();
    const hasRoomsCard = height / fontScale >= MIN_HEIGHT_FOR_ROOMS_CARD;
    const openRooms = () => navigation.navigate('Rooms');
    const roomsButton = (
        <AppButton label="Rooms" icon="account-multiple-outline" variant="text" isCompact onPress={openRooms} />
    );

    return (
        <Screen header={<Header title="Connect" actions={!hasRoomsCard && roomsButton} />}>
            <SegmentedControl
                options={TABS}
                value={tab}
                onChange={value => navigation.setParams({ tab: value })}
                style={styles.tabs}
            />
            <KeyboardAwareScrollView
                bottomOffset={SPACING.xxl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                {tab === 'show' && <ShowQrTab />}
                {tab === 'scan' && (
                    <QrScanPanel
                        hint="Point the camera at someone’s Tacet code, or at a room’s."
                        onScan={code => navigation.navigate('Profile', { code })}
                    />
                )}
                {tab === 'search' && <UserSearchTab />}
            </KeyboardAwareScrollView>
            {hasRoomsCard && (
                <ListSection style={styles.roomsEntry}>
                    <ListRow
                        left={<IconBadge icon="account-multiple-outline" size={40} />}
                        title="Rooms"
                        description="Create or join a group"
                        hasChevron
                        onPress={openRooms}
                    />
                </ListSection>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    tabs: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
    content: { flexGrow: 1 },
    roomsEntry: { marginTop: SPACING.sm, marginBottom: SPACING.md },
});
