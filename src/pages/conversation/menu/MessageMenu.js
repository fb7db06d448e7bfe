import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import ActionSheet from '~/components/ActionSheet';
import AppText from '~/components/AppText';
import { showErrorToast, showToast } from '~/components/toast';
import { useAppTheme } from '~/components/useAppTheme';
import { SPACING } from '~/global/theme';
import { useAdapters, useMessenger } from '~/store/hooks';

import { useConversationContext } from '../ConversationContext';
import { canRespondTo, formatMessageTime, getMessageText, getSenderName, hasContent } from '../messageRules';
import MessageSummary from '../MessageSummary';
import ReactionPicker from './ReactionPicker';

export default function MessageMenu({ message, isVisible, onDismiss }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const { clipboard } = useAdapters();
    const { composer, identity } = useMessenger();
    const { canPost, isEditing, isRequest, openOverlay, startReply } = useConversationContext();
    const { key: messageKey } = message;
    const text = getMessageText(message);
    const canRespond = canPost && canRespondTo(message);
    const canModify = canRespond && composer.canModify(message);
    const ownEmoji = message.reactions.find(reaction => reaction.accountId === identity.accountId)?.emoji;

    function toggleReaction(emoji) {
        onDismiss();
        composer.react(messageKey, emoji === ownEmoji ? null : emoji).catch(showErrorToast);
    }

    function copyText() {
        clipboard.setText(text).then(() => showToast('Copied'), showErrorToast);
    }

    const header = (
        <View style={[styles.header, { borderBottomColor: colors.divider }]}>
            <View style={styles.summary}>
                <View style={styles.titleLine}>
                    <AppText variant="label" numberOfLines={1} style={styles.name}>
                        {getSenderName(message)}
                    </AppText>
                    <AppText variant="caption" color="textSecondary">
                        {formatMessageTime(message)}
                    </AppText>
                </View>
                <MessageSummary message={message} numberOfLines={2} />
            </View>
            {canRespond && (
                <ReactionPicker
                    selectedEmoji={ownEmoji}
                    onSelect={toggleReaction}
                    onSelectOther={() => openOverlay({ type: 'customReaction', messageKey })}
                />
            )}
        </View>
    );

    const actions = [
        canRespond && !isEditing && { icon: 'reply-outline', label: 'Reply', onPress: () => startReply(message) },
        text !== '' && { icon: 'content-copy', label: 'Copy', onPress: copyText },
        hasContent(message) &&
            !isRequest && {
                icon: 'share-outline',
                label: 'Forward',
                onPress: () => navigation.navigate('Forward', { messageKey }),
            },
        canModify &&
            !isEditing &&
            text !== '' && {
                icon: 'pencil-outline',
                label: 'Edit',
                onPress: () => composer.editDrafts.start(message).catch(showErrorToast),
            },
        {
            icon: 'trash-can-outline',
            label: 'Delete for me',
            isDestructive: true,
            onPress: () => openOverlay({ type: 'deleteLocally', messageKey }),
        },
        canModify && {
            icon: 'delete-sweep-outline',
            label: 'Delete for everyone',
            isDestructive: true,
            onPress: () => openOverlay({ type: 'deleteForEveryone', messageKey }),
        },
    ];

    return <ActionSheet isVisible={isVisible} onDismiss={onDismiss} header={header} actions={actions} />;
}

const styles = StyleSheet.create({
    header: {
        gap: SPACING.md,
        marginBottom: SPACING.xs,
        paddingBottom: SPACING.md,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    summary: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    name: { flex: 1 },
});
