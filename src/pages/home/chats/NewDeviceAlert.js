import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import Banner from '~/components/Banner';
import Fingerprint from '~/components/Fingerprint';
import { showErrorToast } from '~/components/toast';
import { formatDate, formatTime } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import { useMessenger, useMessengerEvent } from '~/store/hooks';

/** Shows each sign-in on another device until the user confirms it or removes that device. */
export default function NewDeviceAlert() {
    const navigation = useNavigation();
    const { contacts } = useMessenger();
    const { data: alerts = [], refetch } = useQuery({
        queryKey: ['newDeviceAlerts'],
        queryFn: () => contacts.getNewDeviceAlerts(),
    });
    useMessengerEvent('ownDevicesChanged', () => refetch());

    return alerts.map(({ id, fingerprint, createdAt }) => (
        <Banner
            key={id}
            tone="warning"
            title="New sign-in to your account"
            text={`A device was added on ${formatDate(createdAt)} at ${formatTime(createdAt)}. If it isn’t yours, remove it and change your password.`}
            actions={[
                { label: 'Review devices', onPress: () => navigation.navigate('Devices') },
                {
                    label: 'It was me',
                    onPress: () => contacts.dismissNewDeviceAlert(id).then(() => refetch(), showErrorToast),
                },
            ]}
            style={styles.banner}
        >
            <Fingerprint value={fingerprint} color="textSecondary" isCompact />
        </Banner>
    ));
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
