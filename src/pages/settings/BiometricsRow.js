import { useMutation } from '@tanstack/react-query';

import { useBiometrics } from '~/components/account/useBiometrics';
import ListRow from '~/components/ListRow';
import { showErrorToast } from '~/components/toast';
import { useServices } from '~/store/hooks';

const TITLE = 'Biometric unlock';

export default function BiometricsRow() {
    const { adapters, lock } = useServices();
    const { biometrics, reload } = useBiometrics();
    const change = useMutation({
        mutationFn: isEnabled => lock.setBiometricsEnabled(isEnabled),
        onError: showErrorToast,
        onSettled: () => reload(),
    });

    if (!biometrics) {
        return <ListRow icon="fingerprint" title={TITLE} description="Checking…" />;
    }
    if (biometrics.status === 'no_hardware') {
        return <ListRow icon="fingerprint-off" title={TITLE} description="Not available on this device" />;
    }
    if (biometrics.status === 'not_enrolled') {
        return (
            <ListRow
                icon={biometrics.icon}
                title={TITLE}
                description={`Set up ${biometrics.name} in device settings first`}
                hasChevron
                onPress={() => adapters.linking.openSettings()}
            />
        );
    }
    return (
        <ListRow
            icon={biometrics.icon}
            title={TITLE}
            description={`Unlock with ${biometrics.name}`}
            switchValue={change.isPending ? change.variables : biometrics.isEnabled}
            onSwitchChange={isEnabled => change.mutate(isEnabled)}
        />
    );
}
