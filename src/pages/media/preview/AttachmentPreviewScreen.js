import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import Header from '~/components/Header';
import IconButton from '~/components/IconButton';
import { showErrorToast } from '~/components/toast';
import { getConversationName } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import MessageInput from '~/pages/conversation/composer/MessageInput';
import { useAdapters, useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';

import { describeItems, getKindNoun } from '../common/labels';
import MediaScreen from '../common/MediaScreen';
import { listFileIds, useDraftAttachments } from '../hooks/useDraftAttachments';
import AttachSheet from './AttachSheet';
import DraftItemView from './DraftItemView';
import ImportErrorBanner from './ImportErrorBanner';
import ThumbnailStrip from './ThumbnailStrip';

function DraftPreview({ conversation, navigation }) {
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const { haptics } = useAdapters();
    const { attachments, conversations } = useMessenger();
    const { items, errors, remove } = useDraftAttachments(conversation.id);
    const [caption, setCaption] = useState(conversation.draft?.caption ?? '');
    const [selectedIndex, setSelectedIndex] = useState(0);
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const selectedItem = items[Math.min(selectedIndex, items.length - 1)];
    const isEmpty = items.length === 0;

    // Sending and removing the last item both empty the draft. The conversation shows any import error.
    useEffect(() => {
        if (isEmpty && isFocused) {
            navigation.goBack();
        }
    }, [isEmpty, isFocused, navigation]);

    function changeCaption(text) {
        setCaption(text);
        conversations.updateDraft(conversation.id, { caption: text }).catch(showErrorToast);
    }

    function sendItems() {
        haptics.play('send');
        attachments.sendDraft(conversation.id, { fileIds: listFileIds(items), caption }).catch(showErrorToast);
    }

    if (isEmpty) {
        return null;
    }
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
            <Header
                title={describeItems(items)}
                subtitle={`To ${getConversationName(conversation)}`}
                actions={
                    <IconButton
                        icon="trash-can-outline"
                        label={`Remove ${getKindNoun(selectedItem.content)}`}
                        onPress={() => remove([selectedItem.local.fileId])}
                    />
                }
            />
            <View style={styles.stage}>{isFocused && <DraftItemView item={selectedItem} />}</View>
            <ImportErrorBanner errors={errors} onDismiss={remove} />
            {items.length > 1 && (
                <ThumbnailStrip items={items} selectedItem={selectedItem} onSelect={setSelectedIndex} />
            )}
            <View style={[styles.composer, { paddingBottom: insets.bottom + SPACING.sm }]}>
                <IconButton icon="plus" label="Add more" onPress={() => setIsSheetVisible(true)} />
                <MessageInput
                    aria-label="Caption"
                    placeholder="Add a caption"
                    value={caption}
                    onChangeText={changeCaption}
                />
                <IconButton icon="arrow-up" label="Send" variant="filled" onPress={sendItems} />
            </View>
            <AttachSheet
                conversationId={conversation.id}
                isVisible={isSheetVisible}
                onDismiss={() => setIsSheetVisible(false)}
                onAdded={() => setSelectedIndex(items.length)}
            />
        </KeyboardAvoidingView>
    );
}

/** Reviews the draft's attachments and sends them with a caption. Going back keeps both in the draft. */
export default function AttachmentPreviewScreen({ route, navigation }) {
    const conversation = useSelector(state => selectConversation(state, route.params.conversationId));
    return (
        <MediaScreen>
            {conversation ? <DraftPreview conversation={conversation} navigation={navigation} /> : <Header />}
        </MediaScreen>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    stage: { flex: 1, overflow: 'hidden' },
    composer: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, padding: SPACING.sm },
});
