import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMutation } from '@tanstack/react-query';

import AppButton from '~/components/AppButton';
import { showErrorToast } from '~/components/toast';
import { getConversationName } from '~/global/formatting';
import { useMessenger } from '~/store/hooks';

import BlockDialog from '../contact/BlockDialog';
import DeleteChatDialog from '../contact/DeleteChatDialog';
import FooterBar from './FooterBar';

export default function RequestBar({ conversation }) {
    const { contacts } = useMessenger();
    const [openDialog, setOpenDialog] = useState(null);
    const acceptance = useMutation({
        mutationFn: () => contacts.acceptRequest(conversation.id),
        onError: showErrorToast,
    });
    const closeDialog = () => setOpenDialog(null);

    return (
        <>
            <FooterBar
                title={`${getConversationName(conversation)} wants to chat`}
                text="Until you accept, their links are off and their files aren’t downloaded."
            >
                <AppButton
                    label="Block"
                    variant="danger"
                    isCompact
                    style={styles.button}
                    onPress={() => setOpenDialog('block')}
                />
                <AppButton
                    label="Delete"
                    variant="neutral"
                    isCompact
                    style={styles.button}
                    onPress={() => setOpenDialog('delete')}
                />
                <AppButton
                    label="Accept"
                    isCompact
                    isLoading={acceptance.isPending}
                    style={styles.button}
                    onPress={() => acceptance.mutate()}
                />
            </FooterBar>
            <BlockDialog conversation={conversation} isVisible={openDialog === 'block'} onDismiss={closeDialog} />
            <DeleteChatDialog conversation={conversation} isVisible={openDialog === 'delete'} onDismiss={closeDialog} />
        </>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
