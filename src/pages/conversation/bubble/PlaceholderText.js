import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import { SPACING } from '~/global/theme';

import { getBubbleColors } from './bubbleStyle';
import TextWithFooter from './TextWithFooter';

function getPlaceholder({ type, isOutgoing }) {
    if (type === 'deleted') {
        return { icon: 'cancel', text: isOutgoing ? 'You deleted this message' : 'This message was deleted' };
    }
    return { icon: 'arrow-up-circle-outline', text: 'Update Tacet to see this' };
}

/** The body of a message that was deleted for everyone, or that this version cannot display. */
export default function PlaceholderText({ message, style, onOpenMenu }) {
    const { secondary } = getBubbleColors(message.isOutgoing);
    const { icon, text } = getPlaceholder(message);

    return (
        <View style={[styles.row, style]}>
            <View style={styles.icon}>
                <AppIcon name={icon} size={16} color={secondary} />
            </View>
            <TextWithFooter message={message} variant="subhead" color={secondary} onOpenMenu={onOpenMenu}>
                {text}
            </TextWithFooter>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    icon: { paddingTop: 2 },
});
