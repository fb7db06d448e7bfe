import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import Header from '~/components/Header';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import Screen from '~/components/Screen';
import { showErrorToast, showToast } from '~/components/toast';
import { hasErrorCode } from '~/global/errors';
import { SPACING } from '~/global/theme';
import { useMessenger, useServices } from '~/store/hooks';
import { selectSettings } from '~/store/reducers/settings';

import { DELIVERY_NOTES, PRIVACY_NOTE } from './texts';

/** The permission and the battery restriction, read again whenever the user returns from the phone's settings. */
function useDeviceStatus() {
    const { notifications, adapters } = useServices();
    const { data, refetch } = useQuery({ queryKey: ['notificationStatus'], queryFn: notifications.getDeviceStatus });
    useEffect(() => adapters.appState.subscribe(state => state === 'active' && refetch()), [adapters, refetch]);
    return { status: data, refetch };
}

export default function NotificationsScreen() {
    const { notifications, adapters } = useServices();
    const messenger = useMessenger();
    const isEnabled = useSelector(selectSettings).notificationChoice === 'on';
    const { status, refetch } = useDeviceStatus();

    const toggle = useMutation({
        mutationFn: shouldEnable => (shouldEnable ? notifications.enable : notifications.disable)(messenger),
        onError: error => hasErrorCode(error, 'notification_permission_denied') || showErrorToast(error),
        onSettled: () => refetch(),
    });
    const testPush = useMutation({
        mutationFn: () => notifications.sendTest(messenger),
        onSuccess: () => showToast('Test notification sent'),
        onError: showErrorToast,
    });

    const isPermissionNeeded = isEnabled || hasErrorCode(toggle.error, 'notification_permission_denied');
    const isBlocked = isPermissionNeeded && status?.hasPermission === false;

    return (
        <Screen header={<Header title="Notifications" />} isScrollable style={styles.content}>
            {isBlocked && (
                <Banner
                    tone="warning"
                    icon="bell-off-outline"
                    title="Blocked by your phone"
                    text="Allow notifications for Tacet in your phone’s settings."
                    actions={[{ label: 'Open settings', onPress: adapters.notifications.openSettings }]}
                    style={styles.banner}
                />
            )}
            {isEnabled && status?.isBatteryRestricted && (
                <Banner
                    tone="warning"
                    icon="battery-alert-variant-outline"
                    title="Battery saving can delay them"
                    text="Set Tacet’s battery use to Unrestricted, so that it stays connected while your phone sleeps."
                    actions={[{ label: 'Open battery settings', onPress: adapters.notifications.openBatterySettings }]}
                    style={styles.banner}
                />
            )}
            <ListSection footer={`${PRIVACY_NOTE} ${DELIVERY_NOTES[adapters.config.platform]}`}>
                <ListRow
                    icon="bell-outline"
                    title="Notify me"
                    description="When someone writes"
                    switchValue={isEnabled}
                    onSwitchChange={toggle.mutate}
                />
                <ListRow
                    icon="bell-ring-outline"
                    title="Send a test notification"
                    description="Checks that they arrive"
                    disabled={!isEnabled || isBlocked || testPush.isPending}
                    onPress={() => testPush.mutate()}
                />
            </ListSection>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.sm },
    banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
