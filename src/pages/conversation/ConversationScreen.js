import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showErrorToast } from '~/components/toast';
import { useAppTheme } from '~/components/useAppTheme';
import { useMessenger } from '~/store/hooks';

import ConversationFooter from './composer/ConversationFooter';
import { ConversationContext } from './ConversationContext';
import ConversationHeader from './ConversationHeader';
import { useContact } from './hooks/useContact';
import { useConversation } from './hooks/useConversation';
import MessageOverlays from './menu/MessageOverlays';
import MissingConversation from './MissingConversation';
import Timeline from './timeline/Timeline';

export default function ConversationScreen({ route }) {
    const { conversationId, messageKey } = route.params;
    const conversation = useConversation(conversationId);

    if (!conversation) {
        return <MissingConversation conversationId={conversationId} />;
    }
    return (
        <ConversationView
            key={conversationId}
            conversation={conversation}
            timelineId={route.key}
            initialMessageKey={messageKey}
        />
    );
}

function ConversationView({ conversation, timelineId, initialMessageKey }) {
    const { id: conversationId, isRequest } = conversation;
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { conversations } = useMessenger();
    const contact = useContact(conversation.peerAccountId);
    const inputRef = useRef(null);
    const [overlay, setOverlay] = useState(null);

    const isRoom = conversation.kind === 'room';
    const isEditing = Boolean(conversation.editedMessageKey);
    const canPost = !conversation.closedReason && !isRequest && !contact?.isBlocked;

    const context = useMemo(
        () => ({
            conversationId,
            timelineId,
            isRoom,
            isRequest,
            canPost,
            isEditing,
            openOverlay: setOverlay,
            startReply(message) {
                conversations
                    .updateDraft(conversationId, { replyTo: message.key })
                    .then(() => inputRef.current?.focus(), showErrorToast);
            },
        }),
        [conversations, conversationId, timelineId, isRoom, isRequest, canPost, isEditing],
    );

    return (
        <ConversationContext value={context}>
            <View style={[styles.screen, { backgroundColor: colors.background }]}>
                <ConversationHeader conversation={conversation} contact={contact} />
                {/* A direct child of the screen: the keyboard overlap is computed from its offset in its parent. */}
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[
                        styles.screen,
                        { marginBottom: insets.bottom, marginLeft: insets.left, marginRight: insets.right },
                    ]}
                >
                    <Timeline initialMessageKey={initialMessageKey} />
                    <ConversationFooter conversation={conversation} contact={contact} inputRef={inputRef} />
                </KeyboardAvoidingView>
                <MessageOverlays overlay={overlay} onChange={setOverlay} />
            </View>
        </ConversationContext>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
