import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';

import AppButton from '~/components/AppButton';
import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import LoadingState from '~/components/LoadingState';
import Screen from '~/components/Screen';
import SearchField from '~/components/SearchField';
import { showErrorToast, showToast } from '~/components/toast';
import { useAppTheme } from '~/components/useAppTheme';
import { formatCount, getConversationName } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import { foldText } from '~/services/search/matching';
import { useMessenger } from '~/store/hooks';
import { selectListedConversations } from '~/store/reducers/conversations';

import { useStoredMessage } from '../hooks/useStoredMessage';
import { hasContent } from '../messageRules';
import MessageSummary from '../MessageSummary';
import ForwardTargetRow from './ForwardTargetRow';
import { useBlockedAccountIds } from './useBlockedAccountIds';

export default function ForwardScreen({ route }) {
    const navigation = useNavigation();
    const message = useStoredMessage(route.params.messageKey);

    function renderContent() {
        if (message === undefined) {
            return <LoadingState />;
        }
        if (message === null || !hasContent(message)) {
            return (
                <EmptyState
                    icon="message-off-outline"
                    tone="neutral"
                    title="This message is gone"
                    description="It was deleted, or it disappeared."
                    actionLabel="Back to chat"
                    onAction={() => navigation.goBack()}
                />
            );
        }
        return <ForwardForm message={message} />;
    }

    return <Screen header={<Header title="Forward to" />}>{renderContent()}</Screen>;
}

function ForwardForm({ message }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const queryClient = useQueryClient();
    const { attachments, composer } = useMessenger();
    const conversations = useSelector(selectListedConversations);
    const blockedAccountIds = useBlockedAccountIds();
    const [query, setQuery] = useState('');
    const [selectedIds, setSelectedIds] = useState([]);

    const targets = useMemo(
        () =>
            conversations
                .filter(({ closedReason, isRequest }) => !closedReason && !isRequest)
                .filter(({ peerAccountId }) => !blockedAccountIds.includes(peerAccountId))
                .filter(conversation => foldText(getConversationName(conversation)).includes(foldText(query.trim()))),
        [conversations, blockedAccountIds, query],
    );

    function toggleTarget(conversationId) {
        setSelectedIds(ids =>
            ids.includes(conversationId) ? ids.filter(id => id !== conversationId) : [...ids, conversationId],
        );
    }

    const mutationKey = ['forward', message.key];
    const forwarding = useMutation({
        mutationKey,
        async mutationFn(conversationIds) {
            for (const conversationId of conversationIds) {
                await (message.type === 'attachment'
                    ? attachments.forward(message.key, conversationId)
                    : composer.sendText(conversationId, { text: message.content.text, isForwarded: true }));
                // After a later failure, a second attempt must not send to this chat again.
                toggleTarget(conversationId);
            }
        },
        onSuccess(_result, conversationIds) {
            showToast(`Forwarded to ${formatCount(conversationIds.length, 'chat')}`);
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        },
        onError: showErrorToast,
    });

    function forwardMessage() {
        // `isPending` disables the button only in a later task, which a second tap can precede.
        if (queryClient.isMutating({ mutationKey }) === 0) {
            forwarding.mutate(selectedIds);
        }
    }

    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.form}>
            <SearchField label="Search chats" value={query} onChangeText={setQuery} style={styles.search} />
            {targets.length === 0 ? (
                <EmptyState
                    icon="magnify"
                    tone="neutral"
                    title="No chats found"
                    description="Try another name, or start a chat with them first."
                />
            ) : (
                <FlashList
                    data={targets}
                    extraData={selectedIds}
                    keyExtractor={conversation => conversation.id}
                    keyboardShouldPersistTaps="handled"
                    maintainVisibleContentPosition={{ disabled: true }}
                    renderItem={({ item }) => (
                        <ForwardTargetRow
                            conversation={item}
                            isSelected={selectedIds.includes(item.id)}
                            onPress={() => toggleTarget(item.id)}
                        />
                    )}
                />
            )}
            <View style={[styles.footer, { borderTopColor: colors.divider }]}>
                <View style={[styles.summary, { borderLeftColor: colors.accent }]}>
                    <MessageSummary message={message} numberOfLines={2} />
                </View>
                <AppButton
                    label={selectedIds.length > 1 ? `Send to ${selectedIds.length} chats` : 'Send'}
                    disabled={selectedIds.length === 0}
                    isLoading={forwarding.isPending}
                    onPress={forwardMessage}
                />
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    form: { flex: 1 },
    search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
    footer: { gap: SPACING.md, padding: SPACING.lg, borderTopWidth: StyleSheet.hairlineWidth },
    summary: { paddingLeft: SPACING.md, borderLeftWidth: 2 },
});
