import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import LoadingState from '~/components/LoadingState';
import QrScanPanel from '~/components/QrScanPanel';
import Screen from '~/components/Screen';
import { useAdapters, useMessenger } from '~/store/hooks';

import { useContact } from '../hooks/useContact';
import { describeVerification } from './verificationOutcome';

export default function VerifyContactScreen({ route }) {
    const navigation = useNavigation();
    const { haptics } = useAdapters();
    const { contacts } = useMessenger();
    const contact = useContact(route.params.accountId);

    const verification = useMutation({
        mutationFn: async code => describeVerification(await contacts.resolveCode(code), contact),
        onSuccess({ isVerified }) {
            if (!isVerified) {
                haptics.play('error');
            }
        },
    });

    function renderContent() {
        if (!contact || verification.isPending) {
            return <LoadingState label="Checking the fingerprint" />;
        }
        if (verification.isError) {
            return (
                <ErrorState error={verification.error} onRetry={() => verification.mutate(verification.variables)} />
            );
        }
        if (verification.isSuccess) {
            const { isVerified, ...outcome } = verification.data;
            return (
                <EmptyState
                    {...outcome}
                    actionLabel={isVerified ? 'Done' : 'Scan again'}
                    onAction={() => (isVerified ? navigation.goBack() : verification.reset())}
                />
            );
        }
        return (
            <QrScanPanel
                hint={`Scan the code on ${contact.username}’s phone. It’s under Connect, Show QR.`}
                onScan={code => verification.mutate(code)}
            />
        );
    }

    return (
        <Screen header={<Header title="Verify contact" />} isScrollable>
            {renderContent()}
        </Screen>
    );
}
