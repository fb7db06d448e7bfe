import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Divider } from 'react-native-paper';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/AppButton';
import DeferredMount from '~/components/DeferredMount';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import LoadingState from '~/components/LoadingState';
import { useCurrentTime } from '~/components/useCurrentTime';
import { useIncrementalMount } from '~/components/useIncrementalMount';
import { SPACING } from '~/global/theme';
import NotificationOffer from '~/pages/notifications/NotificationOffer';
import { loadConversations } from '~/store/actions/conversations';
import { useAdapters, useMessenger } from '~/store/hooks';
import { selectListedConversationIds, selectLoadStatus } from '~/store/reducers/conversations';

import ConversationRow, { ROW_TEXT_INSET } from './ConversationRow';
import EmptyChatsIllustration from './EmptyChatsIllustration';
import JoinRequestSummary from './JoinRequestSummary';
import NewDeviceAlert from './NewDeviceAlert';

// FlashList would otherwise keep the previous first row in position and hide a conversation that moves above it.
const SCROLL_ANCHORING = { disabled: true };

function RowDivider() {
    return <Divider style={styles.divider} />;
}

function ListHeader() {
    return (
        <>
            <NewDeviceAlert />
            <NotificationOffer style={styles.banner} />
            <JoinRequestSummary />
        </>
    );
}

const getItemKey = id => id;

function RowList({ conversationIds, paddingBottom, onOpenMenu }) {
    const navigation = useNavigation();
    const { haptics } = useAdapters();
    const now = useCurrentTime();
    const { maxHeight, drawDistance, onLoad } = useIncrementalMount();

    const openChat = useCallback(
        conversationId => navigation.navigate('Conversation', { conversationId }),
        [navigation],
    );
    const openSheet = useCallback(
        conversationId => {
            haptics.play('longPress');
            onOpenMenu({ conversationId, step: 'sheet' });
        },
        [haptics, onOpenMenu],
    );
    const renderRow = useCallback(
        ({ item }) => (
            <ConversationRow
                conversationId={item}
                now={now}
                onPress={openChat}
                onLongPress={openSheet}
                onOpenMenu={onOpenMenu}
            />
        ),
        [now, openChat, openSheet, onOpenMenu],
    );

    return (
        <FlashList
            data={conversationIds}
            renderItem={renderRow}
            keyExtractor={getItemKey}
            ItemSeparatorComponent={RowDivider}
            ListHeaderComponent={ListHeader}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            contentContainerStyle={{ paddingBottom }}
            style={{ maxHeight }}
            drawDistance={drawDistance}
            onLoad={onLoad}
        />
    );
}

export default function ConversationList({ paddingBottom, onOpenMenu }) {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const messenger = useMessenger();
    const loadStatus = useSelector(selectLoadStatus);
    // Only a change of order renders the list; any other change renders one row.
    const conversationIds = useSelector(selectListedConversationIds, shallowEqual);

    if (loadStatus === 'failed') {
        return (
            <ErrorState
                title="Your chats didn’t open"
                description="Tacet couldn’t read them from this device. Nothing was deleted."
                onRetry={() => dispatch(loadConversations(messenger))}
            />
        );
    }
    if (loadStatus === 'loading') {
        return <LoadingState />;
    }
    if (conversationIds.length === 0) {
        return (
            <ScrollView contentContainerStyle={[styles.emptyContent, { paddingBottom }]}>
                <ListHeader />
                <EmptyState
                    illustration={<EmptyChatsIllustration />}
                    title="No chats yet — connect with someone"
                    description="Swap QR codes in person, or search for their username."
                >
                    <AppButton
                        label="Find someone"
                        variant="secondary"
                        isCompact
                        onPress={() => navigation.navigate('Connect', { tab: 'search' })}
                    />
                </EmptyState>
            </ScrollView>
        );
    }

    return (
        <DeferredMount>
            <RowList conversationIds={conversationIds} paddingBottom={paddingBottom} onOpenMenu={onOpenMenu} />
        </DeferredMount>
    );
}

const styles = StyleSheet.create({
    divider: { marginLeft: ROW_TEXT_INSET },
    banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
    emptyContent: { flexGrow: 1 },
});
