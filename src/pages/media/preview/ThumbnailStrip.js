import { FlatList, StyleSheet } from 'react-native';

import Touchable from '~/components/Touchable';
import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS, SPACING } from '~/global/theme';

import { getKindNoun } from '../common/labels';
import DraftThumbnail from './DraftThumbnail';

const THUMBNAIL_SIZE = 52;

export default function ThumbnailStrip({ items, selectedItem, onSelect }) {
    const { colors } = useAppTheme();

    function renderItem({ item, index }) {
        const isSelected = item === selectedItem;
        return (
            <Touchable
                aria-label={`Show ${getKindNoun(item.content)} ${index + 1} of ${items.length}`}
                onPress={() => onSelect(index)}
                style={[styles.item, { borderColor: isSelected ? colors.accent : colors.mediaBackground }]}
            >
                <DraftThumbnail item={item} size={THUMBNAIL_SIZE} />
            </Touchable>
        );
    }

    return (
        <FlatList
            horizontal
            data={items}
            extraData={selectedItem}
            keyExtractor={item => item.local.fileId}
            renderItem={renderItem}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
    item: { padding: 2, borderWidth: 2, borderRadius: RADIUS.md },
});
