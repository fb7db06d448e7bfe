import { useEffect } from 'react';
import { useMutation } from '@tanstack/react-query';

import { useBiometrics } from '~/components/account/useBiometrics';
import AppButton from '~/components/AppButton';
import Banner from '~/components/Banner';
import IconBadge from '~/components/IconBadge';
import { getErrorMessage } from '~/global/errors';
import { useServices } from '~/store/hooks';

import CoverScreen from '../root/CoverScreen';
import HeroLayout from './HeroLayout';

function Offer({ biometrics, onDone }) {
    const { lock } = useServices();
    const activation = useMutation({
        mutationFn: () => lock.setBiometricsEnabled(true),
        onSuccess: isConfirmed => isConfirmed && onDone(),
    });

    return (
        <HeroLayout
            symbol={<IconBadge icon={biometrics.icon} size={96} />}
            title={`Unlock with ${biometrics.name}?`}
            description="Tacet locks whenever you leave it. Get back in without typing your password each time."
            footer={
                <>
                    <AppButton label="Turn on" isLoading={activation.isPending} onPress={() => activation.mutate()} />
                    <AppButton label="Not now" variant="text" onPress={onDone} />
                </>
            }
        >
            {activation.isError && <Banner tone="warning" text={getErrorMessage(activation.error)} />}
        </HeroLayout>
    );
}

/** Follows sign-up and sign-in, and is skipped where there is nothing to turn on. */
export default function BiometricsOffer() {
    const { finishOnboarding } = useServices().account;
    const { biometrics, isLoading } = useBiometrics();
    const canOffer = biometrics?.status === 'available' && !biometrics.isEnabled;

    useEffect(() => {
        if (!isLoading && !canOffer) {
            finishOnboarding();
        }
    }, [isLoading, canOffer, finishOnboarding]);

    return canOffer ? <Offer biometrics={biometrics} onDone={finishOnboarding} /> : <CoverScreen />;
}
