import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import { describeMessage, getMessageIcon } from '~/global/formatting';
import { SPACING } from '~/global/theme';

/** A message in brief, with an icon for media. */
export default function MessageSummary({ message, color = 'textSecondary', numberOfLines = 1 }) {
    const icon = getMessageIcon(message);
    return (
        <View style={styles.row}>
            {icon && <AppIcon name={icon} size={16} color={color} />}
            <AppText variant="subhead" color={color} numberOfLines={numberOfLines} style={styles.text}>
                {describeMessage(message)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    text: { flexShrink: 1 },
});
