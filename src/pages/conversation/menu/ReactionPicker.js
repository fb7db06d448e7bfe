import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '~/components/AppText';
import IconButton from '~/components/IconButton';
import Touchable from '~/components/Touchable';
import { useAppTheme } from '~/components/useAppTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';

const COLUMN_COUNT = 6;
const COMMON_EMOJI = ['👍', '❤️', '😂', '😮', '😢'];
const MORE_EMOJI = [
    ...['🙏', '👎', '🔥', '🎉', '👏', '😍'],
    ...['😊', '🤔', '😅', '😭', '😡', '🤯'],
    ...['👀', '💯', '✅', '❌', '🤫'],
];

export default function ReactionPicker({ selectedEmoji, onSelect, onSelectOther }) {
    const { colors } = useAppTheme();
    const [isExpanded, setIsExpanded] = useState(MORE_EMOJI.includes(selectedEmoji));
    // The user's own reaction is always offered, so that it can be removed.
    const isCustom = Boolean(selectedEmoji) && ![...COMMON_EMOJI, ...MORE_EMOJI].includes(selectedEmoji);
    const firstRow = isCustom ? [...COMMON_EMOJI.slice(0, -1), selectedEmoji] : COMMON_EMOJI;

    function renderEmoji(emoji) {
        const isSelected = emoji === selectedEmoji;
        return (
            <View key={emoji} style={styles.cell}>
                <Touchable
                    aria-label={isSelected ? `Remove reaction ${emoji}` : `React with ${emoji}`}
                    style={[styles.button, isSelected && { backgroundColor: colors.accentContainer }]}
                    onPress={() => onSelect(emoji)}
                >
                    <AppText allowFontScaling={false} style={styles.emoji}>
                        {emoji}
                    </AppText>
                </Touchable>
            </View>
        );
    }

    return (
        <View style={styles.grid}>
            {firstRow.map(renderEmoji)}
            <View style={styles.cell}>
                <IconButton
                    icon={isExpanded ? 'chevron-up' : 'plus'}
                    label={isExpanded ? 'Fewer reactions' : 'More reactions'}
                    variant="tonal"
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            </View>
            {isExpanded && MORE_EMOJI.map(renderEmoji)}
            {isExpanded && (
                <View style={styles.cell}>
                    <IconButton icon="keyboard-outline" label="Other emoji" variant="tonal" onPress={onSelectOther} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, paddingHorizontal: SPACING.sm },
    // Rounded down, or rounding to pixels could wrap the last column.
    cell: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`, alignItems: 'center' },
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        borderRadius: RADIUS.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    emoji: { fontSize: 26, lineHeight: 34 },
});
