import { useState } from 'react';
import { useMutation, useQuery } from '@tanstack/react-query';

import AppButton from '~/components/AppButton';
import ConfirmDialog from '~/components/ConfirmDialog';
import { showErrorToast } from '~/components/toast';
import { useServices } from '~/store/hooks';

/** Shown while a signed-out account has data here. An account deleted elsewhere can be erased in no other way. */
export default function EraseLocalDataButton() {
    const { account } = useServices();
    const [isConfirming, setIsConfirming] = useState(false);
    const localData = useQuery({ queryKey: ['hasLocalData'], queryFn: account.hasLocalData, gcTime: 0 });
    const erasure = useMutation({
        mutationFn: account.eraseLocalData,
        onSuccess: () => localData.refetch(),
        onError: showErrorToast,
        onSettled: () => setIsConfirming(false),
    });

    if (!localData.data) {
        return null;
    }
    return (
        <>
            <AppButton label="Erase saved chats" variant="text" isCompact onPress={() => setIsConfirming(true)} />
            <ConfirmDialog
                isVisible={isConfirming}
                title="Erase saved chats?"
                message="This device still holds the encrypted chats of an account that signed out. Erasing them can’t be undone."
                confirmLabel="Erase"
                isDestructive
                isLoading={erasure.isPending}
                onConfirm={() => erasure.mutate()}
                onDismiss={() => setIsConfirming(false)}
            />
        </>
    );
}
