import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMutation } from '@tanstack/react-query';

import DeviceRow from '~/components/account/DeviceRow';
import PointList from '~/components/account/PointList';
import AppButton from '~/components/AppButton';
import Banner from '~/components/Banner';
import FormScreen from '~/components/FormScreen';
import ListSection from '~/components/ListSection';
import { getErrorMessage, hasErrorCode } from '~/global/errors';
import { formatCount } from '~/global/formatting';
import { MAX_DEVICE_KEY_COUNT } from '~/global/limits';
import { SPACING } from '~/global/theme';
import { useServices } from '~/store/hooks';

const NO_HISTORY_POINT = {
    icon: 'message-lock-outline',
    tone: 'warning',
    title: 'Old messages can’t be read here',
    text: 'They stay on the devices that received them. New ones arrive here too.',
};
const KEPT_HISTORY_POINT = {
    icon: 'message-lock-outline',
    title: 'Your chats are still here',
    text: 'Only messages sent while this device was removed are missing.',
};
const NEW_KEY_POINT = {
    icon: 'key-outline',
    title: 'This device gets a new key',
    text: 'Your contacts will see a notice with its fingerprint.',
};

/** Warns before a new device key is published, and offers to revoke others, which the device limit can require. */
export default function NewDeviceStep({ credentials, hasHistory, devices: initialDevices }) {
    const { account } = useServices();
    const [devices, setDevices] = useState(initialDevices);
    const [selectedIds, setSelectedIds] = useState([]);
    const revokedDeviceIds = devices.map(device => device.id).filter(id => selectedIds.includes(id));
    const isAtLimit = devices.length >= MAX_DEVICE_KEY_COUNT;

    const addition = useMutation({
        mutationFn: () => account.addDevice({ ...credentials, revokedDeviceIds }),
        onError: error => hasErrorCode(error, 'device_limit_reached') && setDevices(error.details.devices),
    });

    function toggleDevice(id) {
        setSelectedIds(ids => (ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id]));
    }

    const mustRemoveDevice = isAtLimit && revokedDeviceIds.length === 0;
    const hasFailed = addition.isError && !hasErrorCode(addition.error, 'device_limit_reached');
    const footer = (
        <>
            {mustRemoveDevice && <Banner tone="warning" text={getErrorMessage({ code: 'device_limit_reached' })} />}
            {hasFailed && <Banner tone="error" text={getErrorMessage(addition.error)} />}
            <AppButton
                label={
                    revokedDeviceIds.length > 0
                        ? `Remove ${formatCount(revokedDeviceIds.length, 'device')} and continue`
                        : 'Continue'
                }
                disabled={mustRemoveDevice}
                isLoading={addition.isPending}
                onPress={() => addition.mutate()}
            />
        </>
    );

    return (
        <FormScreen title={hasHistory ? 'Add this device again' : 'New device'} footer={footer}>
            <PointList points={[hasHistory ? KEPT_HISTORY_POINT : NO_HISTORY_POINT, NEW_KEY_POINT]} />
            {devices.length > 0 && (
                <ListSection
                    title="Lost a phone? Select it to remove it"
                    footer="A removed device gets no more messages."
                    style={styles.devices}
                >
                    {devices.map(device => (
                        <DeviceRow
                            key={device.id}
                            device={device}
                            role="checkbox"
                            isSelected={selectedIds.includes(device.id)}
                            onPress={() => toggleDevice(device.id)}
                        />
                    ))}
                </ListSection>
            )}
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    devices: { marginHorizontal: 0, marginBottom: 0, marginTop: SPACING.sm },
});
