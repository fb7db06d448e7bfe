import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import ConversationAvatar from '~/components/ConversationAvatar';
import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import IconBadge from '~/components/IconBadge';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import Screen from '~/components/Screen';
import SectionTitle from '~/components/SectionTitle';
import Tag from '~/components/Tag';
import { useAppTheme } from '~/components/useAppTheme';
import { getErrorMessage } from '~/global/errors';
import { formatCount, getConversationName } from '~/global/formatting';
import { RADIUS, SPACING } from '~/global/theme';
import { openConversation } from '~/pages/openConversation';
import { selectListedConversations } from '~/store/reducers/conversations';

import OwnRequestRow from './OwnRequestRow';
import { useOwnJoinRequests } from './roomQueries';

export default function RoomsScreen({ navigation }) {
    const { colors } = useAppTheme();
    const conversations = useSelector(selectListedConversations);
    const joinedRooms = conversations.filter(({ room, closedReason }) => room && !closedReason);
    const { data: requests = [], error, refetch } = useOwnJoinRequests();

    const listHeader = (
        <>
            <ListSection footer="Members will see your username." style={styles.firstSection}>
                <ListRow
                    left={<IconBadge icon="plus" size={40} />}
                    title="Create room"
                    description="You choose who gets in"
                    hasChevron
                    onPress={() => navigation.navigate('CreateRoom')}
                />
                <ListRow
                    left={<IconBadge icon="account-multiple-plus-outline" size={40} />}
                    title="Join room"
                    description="With its ID or QR code"
                    hasChevron
                    onPress={() => navigation.navigate('JoinRoom')}
                />
            </ListSection>
            {error && (
                <Banner
                    tone="error"
                    title="Your requests didn’t load"
                    text={getErrorMessage(error)}
                    actions={[{ label: 'Retry', onPress: () => refetch() }]}
                    style={styles.banner}
                />
            )}
            {requests.length > 0 && (
                <ListSection title="Your requests">
                    {requests.map(request => (
                        <OwnRequestRow key={request.id} request={request} />
                    ))}
                </ListSection>
            )}
            {joinedRooms.length > 0 && <SectionTitle style={styles.roomsTitle}>Your rooms</SectionTitle>}
        </>
    );

    function renderRoom({ item: conversation, index }) {
        return (
            <ListRow
                left={<ConversationAvatar conversation={conversation} size={40} />}
                title={getConversationName(conversation)}
                description={formatCount(conversation.room.memberCount, 'member')}
                right={conversation.room.role === 'admin' && <Tag label="Admin" />}
                onPress={() => openConversation(navigation, conversation.id)}
                style={[
                    styles.roomRow,
                    { backgroundColor: colors.surface },
                    index === 0 && styles.firstRoomRow,
                    index === joinedRooms.length - 1 && styles.lastRoomRow,
                ]}
            />
        );
    }

    return (
        <Screen header={<Header title="Rooms" />}>
            <FlashList
                data={joinedRooms}
                renderItem={renderRoom}
                keyExtractor={conversation => conversation.id}
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={
                    requests.length === 0 ? (
                        <EmptyState
                            icon="account-multiple-outline"
                            tone="neutral"
                            title="No rooms yet"
                            description="Rooms are private groups. Even their names are encrypted."
                        />
                    ) : null
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    firstSection: { marginTop: SPACING.xs },
    banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
    roomsTitle: { marginHorizontal: SPACING.lg },
    roomRow: { marginHorizontal: SPACING.lg },
    firstRoomRow: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
    lastRoomRow: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg, marginBottom: SPACING.lg },
});
