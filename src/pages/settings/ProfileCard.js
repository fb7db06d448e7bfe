import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '~/components/AppText';
import Avatar from '~/components/Avatar';
import IconBadge from '~/components/IconBadge';
import ListSection from '~/components/ListSection';
import Touchable from '~/components/Touchable';
import { formatServerName } from '~/global/serverName';
import { SPACING } from '~/global/theme';
import { selectSession } from '~/store/reducers/session';

export default function ProfileCard({ onPress }) {
    const { accountId, username, serverUrl } = useSelector(selectSession);

    return (
        <ListSection style={styles.section}>
            <Touchable accessibilityHint="Shows your QR code" onPress={onPress} style={styles.card}>
                <Avatar id={accountId} name={username} size={56} />
                <View style={styles.names}>
                    <AppText variant="title" numberOfLines={2}>
                        {username}
                    </AppText>
                    <AppText variant="subhead" color="textSecondary" numberOfLines={1}>
                        {formatServerName(serverUrl)}
                    </AppText>
                </View>
                <IconBadge icon="qrcode" size={40} />
            </Touchable>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    section: { marginTop: SPACING.xs },
    card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
    names: { flex: 1 },
});
