import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS } from '~/global/theme';

import AttachmentImage from '../common/AttachmentImage';
import { getFileIcon } from '../common/fileIcons';
import { isVisual } from '../common/labels';

/** Decorative. */
export default function DraftThumbnail({ item, size }) {
    const { colors } = useAppTheme();
    const { isStored } = item.local;

    return (
        <View
            aria-hidden
            style={[styles.thumbnail, { width: size, height: size, backgroundColor: colors.surfaceRaised }]}
        >
            {!isStored && <ActivityIndicator color={colors.accent} />}
            {isStored && isVisual(item) && <AttachmentImage attachment={item} />}
            {isStored && item.content.kind === 'video' && <AppIcon name="play" color="onMedia" />}
            {isStored && !isVisual(item) && <AppIcon name={getFileIcon(item.content)} color="accent" />}
        </View>
    );
}

const styles = StyleSheet.create({
    thumbnail: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm, overflow: 'hidden' },
});
