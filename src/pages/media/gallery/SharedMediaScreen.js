import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import LoadingState from '~/components/LoadingState';
import Screen from '~/components/Screen';
import SegmentedControl from '~/components/SegmentedControl';
import { useCurrentTime } from '~/components/useCurrentTime';
import { SPACING } from '~/global/theme';

import { useAttachmentMessages } from '../hooks/useAttachmentMessages';
import SharedItem from './SharedItem';

const TABS = [
    {
        value: 'media',
        label: 'Media',
        kinds: ['image', 'video'],
        columnCount: 3,
        icon: 'image-multiple-outline',
        noun: 'photos or videos',
    },
    { value: 'files', label: 'Files', kinds: ['file'], columnCount: 1, icon: 'file-outline', noun: 'files' },
    {
        value: 'voice',
        label: 'Voice',
        kinds: ['voice'],
        columnCount: 1,
        icon: 'microphone-outline',
        noun: 'voice messages',
    },
];

export default function SharedMediaScreen({ route, navigation }) {
    const { conversationId } = route.params;
    const insets = useSafeAreaInsets();
    const now = useCurrentTime();
    const loadPages = useCallback(history => history.scanMessages(conversationId), [conversationId]);
    const { messages, isLoading, error, reload } = useAttachmentMessages(loadPages);
    const [tabValue, setTabValue] = useState('media');
    const tab = TABS.find(({ value }) => value === tabValue);
    const tabMessages = messages.filter(message => tab.kinds.includes(message.content.kind));

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={reload} />;
        }
        if (tabMessages.length > 0) {
            return (
                <FlashList
                    key={tab.value}
                    data={tabMessages}
                    numColumns={tab.columnCount}
                    keyExtractor={message => message.key}
                    renderItem={({ item }) => <SharedItem message={item} now={now} />}
                    contentContainerStyle={{ paddingBottom: insets.bottom }}
                />
            );
        }
        if (isLoading) {
            return <LoadingState />;
        }
        return (
            <EmptyState
                icon={tab.icon}
                title={`No ${tab.noun} yet`}
                description="What you send and receive in this chat shows up here."
                actionLabel="Back to chat"
                onAction={() => navigation.popTo('Conversation', { conversationId })}
            />
        );
    }

    return (
        <Screen header={<Header title="Shared media" />} edges={['left', 'right']}>
            <SegmentedControl options={TABS} value={tabValue} onChange={setTabValue} style={styles.tabs} />
            {renderContent()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    tabs: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
