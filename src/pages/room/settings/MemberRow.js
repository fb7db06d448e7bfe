import { memo } from 'react';

import Avatar from '~/components/Avatar';
import ListRow from '~/components/ListRow';
import Tag from '~/components/Tag';
import { useMessenger } from '~/store/hooks';

/** `onPress` receives the member. The user's own row has no actions. */
function MemberRow({ member, onPress }) {
    const { identity } = useMessenger();
    const isOwn = member.accountId === identity.accountId;
    return (
        <ListRow
            left={<Avatar id={member.accountId} name={member.username} size={36} />}
            title={isOwn ? `${member.username} (you)` : member.username}
            right={member.role === 'admin' && <Tag label="Admin" />}
            hasChevron={!isOwn}
            onPress={isOwn ? undefined : () => onPress(member)}
        />
    );
}

export default memo(MemberRow);
