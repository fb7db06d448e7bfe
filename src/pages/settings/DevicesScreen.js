import { useState } from 'react';
import { useMutation, useQuery } from '@tanstack/react-query';

import DeviceRow from '~/components/account/DeviceRow';
import ConfirmDialog from '~/components/ConfirmDialog';
import Fingerprint from '~/components/Fingerprint';
import Header from '~/components/Header';
import IconButton from '~/components/IconButton';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import QueryResult from '~/components/QueryResult';
import Screen from '~/components/Screen';
import { showErrorToast } from '~/components/toast';
import { MAX_DEVICE_KEY_COUNT } from '~/global/limits';
import { useMessenger, useMessengerEvent } from '~/store/hooks';

function RemovableDeviceRow({ device, onRemoved }) {
    const { api } = useMessenger();
    const [isConfirming, setIsConfirming] = useState(false);
    const removal = useMutation({
        mutationFn: () => api.revokeDeviceKey(device.id),
        onSuccess: onRemoved,
        onError: showErrorToast,
        onSettled: () => setIsConfirming(false),
    });

    return (
        <>
            <DeviceRow
                device={device}
                right={
                    <IconButton
                        icon="trash-can-outline"
                        label={`Remove device ${device.fingerprint.slice(0, 4)}`}
                        color="error"
                        onPress={() => setIsConfirming(true)}
                    />
                }
            />
            <ConfirmDialog
                isVisible={isConfirming}
                title="Remove this device?"
                message="It’s signed out and gets no more messages. If someone else may know your password, change that too."
                confirmLabel="Remove"
                isDestructive
                isLoading={removal.isPending}
                onConfirm={() => removal.mutate()}
                onDismiss={() => setIsConfirming(false)}
            >
                <Fingerprint value={device.fingerprint} />
            </ConfirmDialog>
        </>
    );
}

function DeviceSections({ devices, onRemoved }) {
    const otherDevices = devices.filter(device => !device.isCurrent);

    return (
        <>
            <ListSection title="This device">
                {devices
                    .filter(device => device.isCurrent)
                    .map(device => (
                        <DeviceRow key={device.id} device={device} />
                    ))}
            </ListSection>
            <ListSection
                title="Other devices"
                footer={`Messages reach all your devices, up to ${MAX_DEVICE_KEY_COUNT}.`}
            >
                {otherDevices.map(device => (
                    <RemovableDeviceRow key={device.id} device={device} onRemoved={onRemoved} />
                ))}
                {otherDevices.length === 0 && (
                    <ListRow icon="cellphone-link" title="No other devices" description="Sign in on one to add it" />
                )}
            </ListSection>
        </>
    );
}

export default function DevicesScreen() {
    const { contacts } = useMessenger();
    const query = useQuery({ queryKey: ['ownDevices'], queryFn: () => contacts.listOwnDevices() });
    const reload = () => query.refetch();
    useMessengerEvent('ownDevicesChanged', reload);

    return (
        <Screen header={<Header title="Devices" />} isScrollable>
            <QueryResult query={query}>
                {devices => <DeviceSections devices={devices} onRemoved={reload} />}
            </QueryResult>
        </Screen>
    );
}
