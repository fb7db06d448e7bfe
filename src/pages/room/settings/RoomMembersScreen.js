import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';

import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import QueryResult from '~/components/QueryResult';
import Screen from '~/components/Screen';
import SearchField from '~/components/SearchField';
import { SPACING } from '~/global/theme';
import { normalizeUsername } from '~/global/validation';
import { useMessenger } from '~/store/hooks';

import { useRoom } from '../roomQueries';
import MemberMenu from './MemberMenu';
import MemberRow from './MemberRow';
import { sortMembers } from './sortMembers';

function MemberList({ room }) {
    const { identity } = useMessenger();
    const [filterText, setFilterText] = useState('');
    const [selectedMember, setSelectedMember] = useState(null);
    const members = useMemo(() => sortMembers(room.members, identity.accountId), [room.members, identity.accountId]);
    const usernamePart = normalizeUsername(filterText);

    return (
        <>
            <SearchField label="Search members" value={filterText} onChangeText={setFilterText} style={styles.field} />
            <FlashList
                data={members.filter(member => member.username.includes(usernamePart))}
                renderItem={({ item }) => <MemberRow member={item} onPress={setSelectedMember} />}
                keyExtractor={member => member.accountId}
                ListEmptyComponent={
                    <EmptyState
                        icon="account-question-outline"
                        tone="neutral"
                        title="No member found"
                        description="Check the spelling."
                    />
                }
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
            />
            <MemberMenu room={room} member={selectedMember} onDismiss={() => setSelectedMember(null)} />
        </>
    );
}

export default function RoomMembersScreen({ route }) {
    const query = useRoom(route.params.conversationId);

    return (
        <Screen header={<Header title="Members" />}>
            <QueryResult query={query}>
                {room =>
                    room ? (
                        <MemberList room={room} />
                    ) : (
                        <EmptyState icon="account-off-outline" tone="neutral" title="You’re no longer a member" />
                    )
                }
            </QueryResult>
        </Screen>
    );
}

const styles = StyleSheet.create({
    field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
