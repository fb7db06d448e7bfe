import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import ConfirmDialog from '~/components/ConfirmDialog';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { showErrorToast } from '~/components/toast';

/** A destructive row and its confirmation. `dialog` holds ConfirmDialog's texts, and `onConfirm` returns a promise. */
export default function DestructiveSection({ icon, label, dialog, onConfirm }) {
    const [isConfirming, setIsConfirming] = useState(false);
    const closeDialog = () => setIsConfirming(false);
    const mutation = useMutation({ mutationFn: onConfirm, onSuccess: closeDialog, onError: showErrorToast });

    return (
        <>
            <ListSection>
                <ListRow icon={icon} title={label} isDestructive onPress={() => setIsConfirming(true)} />
            </ListSection>
            <ConfirmDialog
                {...dialog}
                isVisible={isConfirming}
                isDestructive
                isLoading={mutation.isPending}
                onConfirm={() => mutation.mutate()}
                onDismiss={closeDialog}
            />
        </>
    );
}
