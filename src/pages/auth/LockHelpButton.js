import { useState } from 'react';

import { useSignOut } from '~/components/account/useSignOut';
import ActionSheet from '~/components/ActionSheet';
import AppButton from '~/components/AppButton';
import ConfirmDialog from '~/components/ConfirmDialog';

export default function LockHelpButton({ onSignIn }) {
    const signOut = useSignOut();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <AppButton label="Can’t unlock?" variant="text" isCompact onPress={() => setIsSheetVisible(true)} />
            <ActionSheet
                isVisible={isSheetVisible}
                onDismiss={() => setIsSheetVisible(false)}
                title="Can’t unlock?"
                actions={[
                    {
                        icon: 'login',
                        label: 'Sign in',
                        description: 'If you changed your password on another device',
                        onPress: onSignIn,
                    },
                    {
                        icon: 'trash-can-outline',
                        label: 'Erase and start over',
                        description: 'A forgotten password can’t be reset',
                        isDestructive: true,
                        onPress: () => setIsConfirming(true),
                    },
                ]}
            />
            <ConfirmDialog
                isVisible={isConfirming}
                title="Erase and start over?"
                message="All chats on this device and its key are deleted for good. Your account stays on the server."
                confirmLabel="Erase"
                isDestructive
                isLoading={signOut.isPending}
                onConfirm={() => signOut.mutate({ shouldErase: true })}
                onDismiss={() => setIsConfirming(false)}
            />
        </>
    );
}
