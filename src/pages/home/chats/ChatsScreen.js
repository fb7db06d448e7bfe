import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/AppButton';
import AppText from '~/components/AppText';
import ConnectionIndicator from '~/components/ConnectionIndicator';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import IconButton from '~/components/IconButton';
import LoadingState from '~/components/LoadingState';
import Screen from '~/components/Screen';
import { useCurrentTime } from '~/components/useCurrentTime';
import { RADIUS, SPACING } from '~/global/theme';
import NotificationOffer from '~/pages/notifications/NotificationOffer';
import { loadConversations } from '~/store/actions/conversations';
import { useAdapters, useMessenger } from '~/store/hooks';
import { selectListedConversationIds, selectLoadStatus } from '~/store/reducers/conversations';

import ConversationMenu from './ConversationMenu';
import ConversationRow, { ROW_TEXT_INSET } from './ConversationRow';
import EmptyChatsIllustration from './EmptyChatsIllustration';
import JoinRequestSummary from './JoinRequestSummary';
import NewDeviceAlert from './NewDeviceAlert';

const CONNECT_BUTTON_SIZE = 56;

// FlashList would otherwise keep the previous first row in position and hide a conversation that moves above it.
const SCROLL_ANCHORING = { disabled: true };

// A screenful. With the default of 2, FlashList renders and measures the first screen in five synchronous passes.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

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

export default function ChatsScreen({ navigation }) {
    const dispatch = useDispatch();
    const messenger = useMessenger();
    const { haptics } = useAdapters();
    const insets = useSafeAreaInsets();
    const now = useCurrentTime();
    const loadStatus = useSelector(selectLoadStatus);
    // Only a change of order renders the list; any other change renders one row.
    const conversationIds = useSelector(selectListedConversationIds, shallowEqual);
    const [menu, setMenu] = useState(null);

    const openChat = useCallback(
        conversationId => navigation.navigate('Conversation', { conversationId }),
        [navigation],
    );
    const openSheet = useCallback(
        conversationId => {
            haptics.play('longPress');
            setMenu({ conversationId, step: 'sheet' });
        },
        [haptics],
    );
    const renderRow = useCallback(
        ({ item }) => (
            <ConversationRow
                conversationId={item}
                now={now}
                onPress={openChat}
                onLongPress={openSheet}
                onOpenMenu={setMenu}
            />
        ),
        [now, openChat, openSheet],
    );
    const contentPadding = { paddingBottom: insets.bottom + CONNECT_BUTTON_SIZE + SPACING.xxl };

    function renderContent() {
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
                <ScrollView contentContainerStyle={[styles.emptyContent, contentPadding]}>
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
            <FlashList
                data={conversationIds}
                renderItem={renderRow}
                keyExtractor={id => id}
                ItemSeparatorComponent={RowDivider}
                ListHeaderComponent={ListHeader}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                overrideProps={FIRST_RENDER_OPTIONS}
                contentContainerStyle={contentPadding}
            />
        );
    }

    const header = (
        <Header
            isLarge
            hasBackButton={false}
            actions={
                <>
                    <IconButton icon="magnify" label="Search chats" onPress={() => navigation.navigate('Search')} />
                    <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
                </>
            }
        >
            <View style={styles.title}>
                <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
                    Chats
                </AppText>
                <ConnectionIndicator />
            </View>
        </Header>
    );

    return (
        <Screen header={header} edges={['left', 'right']}>
            {renderContent()}
            <IconButton
                icon="plus"
                label="Connect"
                variant="filled"
                size={28}
                onPress={() => navigation.navigate('Connect')}
                style={[styles.connectButton, { bottom: insets.bottom + SPACING.lg }]}
            />
            <ConversationMenu menu={menu} onChange={setMenu} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
    divider: { marginLeft: ROW_TEXT_INSET },
    banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
    emptyContent: { flexGrow: 1 },
    connectButton: {
        position: 'absolute',
        right: SPACING.lg,
        width: CONNECT_BUTTON_SIZE,
        height: CONNECT_BUTTON_SIZE,
        borderRadius: RADIUS.bubble,
        boxShadow: '0 4px 14px rgba(0, 0, 0, 0.24)',
    },
});
