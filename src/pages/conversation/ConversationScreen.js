import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import DeferredMount from '~/components/DeferredMount';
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
import { useOpenTimeline } from './timeline/useOpenTimeline';

export default function ConversationScreen({ route }) {
    const { conversationId, messageKey } = route.params;
    const conversation = useConversation(conversationId);

    if (!conversation) {
        return <MissingConversation conversationId={conversationId} />;
    }
    return (
        <OpenConversation
            key={conversationId}
            conversation={conversation}
            timelineId={route.key}
            messageKey={messageKey}
        />
    );
}

/** Reads the messages while the view renders. */
function OpenConversation({ conversation, timelineId, messageKey }) {
    const reloadTimeline = useOpenTimeline({ timelineId, conversationId: conversation.id, messageKey });

    return (
        <DeferredMount>
            <ConversationView conversation={conversation} timelineId={timelineId} onReloadTimeline={reloadTimeline} />
        </DeferredMount>
    );
}

function ConversationView({ conversation, timelineId, onReloadTimeline }) {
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
                    <Timeline onRetry={onReloadTimeline} />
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
