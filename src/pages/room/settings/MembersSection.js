import { useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { formatCount } from '~/global/formatting';
import { useMessenger } from '~/store/hooks';

import MemberMenu from './MemberMenu';
import MemberRow from './MemberRow';
import { sortMembers } from './sortMembers';

const MAX_INLINE_MEMBER_COUNT = 6;

/** The first members. RoomMembersScreen lists them all, so this section costs the same for a room of 1,000. */
export default function MembersSection({ room }) {
    const navigation = useNavigation();
    const { identity } = useMessenger();
    const [selectedMember, setSelectedMember] = useState(null);
    const members = useMemo(() => sortMembers(room.members, identity.accountId), [room.members, identity.accountId]);

    return (
        <>
            <ListSection title="Members">
                {members.slice(0, MAX_INLINE_MEMBER_COUNT).map(member => (
                    <MemberRow key={member.accountId} member={member} onPress={setSelectedMember} />
                ))}
                {members.length > MAX_INLINE_MEMBER_COUNT && (
                    <ListRow
                        title={`See all ${formatCount(members.length, 'member')}`}
                        hasChevron
                        onPress={() => navigation.navigate('RoomMembers', { conversationId: room.id })}
                    />
                )}
            </ListSection>
            <MemberMenu room={room} member={selectedMember} onDismiss={() => setSelectedMember(null)} />
        </>
    );
}
