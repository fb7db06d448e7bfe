import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '~/components/Banner';
import ConversationAvatar from '~/components/ConversationAvatar';
import Header from '~/components/Header';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import ProfileHeader from '~/components/ProfileHeader';
import Screen from '~/components/Screen';
import { showErrorToast } from '~/components/toast';
import { getConversationName } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import SharedMediaRow from '~/pages/media/SharedMediaRow';
import { useMessenger } from '~/store/hooks';

import { useContact } from '../hooks/useContact';
import { useConversation } from '../hooks/useConversation';
import MissingConversation from '../MissingConversation';
import MuteRow from '../MuteRow';
import TimerRow from '../TimerRow';
import BlockDialog from './BlockDialog';
import DeleteChatDialog from './DeleteChatDialog';
import DeviceKeysSection from './DeviceKeysSection';
import NicknameDialog from './NicknameDialog';

function describeContact(conversation, contact) {
    const username = conversation.nickname && `@${conversation.title}`;
    const states = [
        contact?.isDeleted && 'Account deleted',
        contact?.isBlocked && 'Blocked',
        contact?.isVerified && 'Verified contact',
    ];
    return [username, states.find(Boolean)].filter(Boolean).join(' · ') || undefined;
}

export default function ContactInfoScreen({ route }) {
    const { conversationId } = route.params;
    const { contacts } = useMessenger();
    const conversation = useConversation(conversationId);
    const contact = useContact(conversation?.peerAccountId);
    const [openDialog, setOpenDialog] = useState(null);
    const closeDialog = () => setOpenDialog(null);

    if (!conversation) {
        return <MissingConversation conversationId={conversationId} />;
    }
    const hasAccount = Boolean(contact) && !contact.isDeleted;

    return (
        <Screen header={<Header title="Contact info" />} isScrollable>
            <ProfileHeader
                avatar={<ConversationAvatar conversation={conversation} size={88} />}
                title={getConversationName(conversation)}
                subtitle={describeContact(conversation, contact)}
            />
            {contact?.needsKeyApproval && (
                <Banner
                    tone="warning"
                    icon="shield-alert"
                    title="New device"
                    text="Your messages wait until you verify it or accept it."
                    style={styles.banner}
                    actions={[
                        {
                            label: 'Accept and send',
                            onPress: () => contacts.acceptKeys(contact.accountId).catch(showErrorToast),
                        },
                    ]}
                />
            )}
            {hasAccount && <DeviceKeysSection contact={contact} />}
            <ListSection title="Chat">
                <ListRow
                    icon="pencil-outline"
                    title="Nickname"
                    description={conversation.nickname ?? 'A name that only you see'}
                    hasChevron
                    onPress={() => setOpenDialog('nickname')}
                />
                <MuteRow conversation={conversation} />
                <TimerRow conversationId={conversationId} isReadOnly={contact?.isBlocked} />
                <SharedMediaRow conversationId={conversationId} />
            </ListSection>
            <ListSection>
                {hasAccount && contact.isBlocked && (
                    <ListRow
                        icon="account-check-outline"
                        title="Unblock"
                        description="Receive their messages again"
                        onPress={() => contacts.unblock(contact.accountId).catch(showErrorToast)}
                    />
                )}
                {hasAccount && !contact.isBlocked && (
                    <ListRow
                        icon="cancel"
                        title="Block"
                        description="Stop receiving their messages"
                        isDestructive
                        onPress={() => setOpenDialog('block')}
                    />
                )}
                <ListRow
                    icon="trash-can-outline"
                    title="Delete chat"
                    description="Remove its messages from this device"
                    isDestructive
                    onPress={() => setOpenDialog('delete')}
                />
            </ListSection>
            {openDialog === 'nickname' && <NicknameDialog conversation={conversation} onDismiss={closeDialog} />}
            <BlockDialog conversation={conversation} isVisible={openDialog === 'block'} onDismiss={closeDialog} />
            <DeleteChatDialog conversation={conversation} isVisible={openDialog === 'delete'} onDismiss={closeDialog} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
