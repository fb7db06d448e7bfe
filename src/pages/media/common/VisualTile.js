import { Pressable, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '~/components/toast';
import { useAppTheme } from '~/components/useAppTheme';
import { formatDuration, formatFileSize } from '~/global/formatting';
import { SPACING } from '~/global/theme';

import AttachmentImage from './AttachmentImage';
import { describeProgress, getKindNoun } from './labels';
import MediaBadge from './MediaBadge';
import { MEDIA_TONE } from './palettes';
import RoundControl from './RoundControl';
import TransferControl from './TransferControl';

function getBadgeText(content, transfer) {
    if (transfer.isDownloadable) {
        return formatFileSize(content.size_bytes);
    }
    return describeProgress(transfer) ?? (content.duration_ms && formatDuration(content.duration_ms / 1000));
}

/** A photo or video that opens in the viewer once it is stored, and downloads on a tap before that. */
export default function VisualTile({ message, transfer, hasPlayIcon = true, style, pressableProps, children }) {
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const { content, local } = message;
    const isVideo = content.kind === 'video';
    const badgeText = getBadgeText(content, transfer);

    function handlePress() {
        if (local.isStored) {
            navigation.navigate('MediaViewer', { messageKey: message.key });
        } else if (transfer.isDownloadable) {
            transfer.download();
        } else if (transfer.phase === 'expired') {
            showErrorToast({ code: local.downloadErrorCode });
        }
    }

    return (
        <View style={[styles.tile, style]}>
            <AttachmentImage attachment={message} />
            <Pressable
                role="button"
                aria-label={`${transfer.isDownloadable ? 'Download' : 'Open'} ${getKindNoun(content)}`}
                onPress={handlePress}
                style={({ pressed }) => [
                    StyleSheet.absoluteFill,
                    pressed && [styles.pressed, { backgroundColor: colors.mediaScrim }],
                ]}
                {...pressableProps}
            />
            {transfer.phase !== 'stored' && (
                <TransferControl transfer={transfer} content={content} tone={MEDIA_TONE} isDecorative />
            )}
            {transfer.phase === 'stored' && isVideo && hasPlayIcon && <RoundControl icon="play" tone={MEDIA_TONE} />}
            {Boolean(badgeText || isVideo) && (
                <MediaBadge icon={isVideo ? 'video' : null} text={badgeText} style={styles.badge} />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    pressed: { opacity: 0.35 },
    badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, maxWidth: '88%', pointerEvents: 'none' },
});
