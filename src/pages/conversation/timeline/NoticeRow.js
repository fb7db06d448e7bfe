import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import { describeNotice } from '~/global/formatting';
import { SPACING } from '~/global/theme';

import { useTimelineMessage } from '../hooks/useTimelineMessage';
import SecurityCard, { isSecurityNotice } from './SecurityCard';

const NOTICE_ICONS = {
    account_deleted: 'account-off-outline',
    timer_changed: 'timer-outline',
    change_not_sent: 'alert-circle-outline',
    room_created: 'account-group-outline',
    room_joined: 'account-group-outline',
    room_left: 'exit-to-app',
    room_removed: 'account-remove-outline',
    member_joined: 'account-plus-outline',
    member_left: 'exit-to-app',
    member_removed: 'account-remove-outline',
    member_promoted: 'shield-account-outline',
};

function NoticeRow({ messageKey }) {
    const message = useTimelineMessage(messageKey);

    if (!message) {
        return null;
    }
    if (isSecurityNotice(message.content)) {
        return <SecurityCard message={message} />;
    }
    return (
        <View style={styles.row}>
            <AppIcon
                name={NOTICE_ICONS[message.content.kind] ?? 'information-outline'}
                size={16}
                color="textSecondary"
            />
            <AppText variant="caption" color="textSecondary" style={styles.text}>
                {describeNotice(message.content)}
            </AppText>
        </View>
    );
}

export default memo(NoticeRow);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xl,
        paddingTop: SPACING.md,
    },
    text: { flexShrink: 1 },
});
