import { StyleSheet, View } from 'react-native';

import { formatListTime } from '~/global/formatting';
import { SPACING } from '~/global/theme';

import DownloadError from '../common/DownloadError';
import FileRow from '../common/FileRow';
import { isVisual } from '../common/labels';
import { DEFAULT_PALETTE } from '../common/palettes';
import VisualTile from '../common/VisualTile';
import { useTransfer } from '../hooks/useTransfer';
import VoiceRow from '../voice/VoiceRow';

export default function SharedItem({ message, now }) {
    const transfer = useTransfer(message);

    if (isVisual(message)) {
        return <VisualTile message={message} transfer={transfer} hasPlayIcon={false} style={styles.tile} />;
    }
    const Row = message.content.kind === 'voice' ? VoiceRow : FileRow;
    const detail = `${message.isOutgoing ? 'You' : message.senderUsername} · ${formatListTime(message.sentAt, now)}`;
    return (
        <View>
            <Row message={message} transfer={transfer} palette={DEFAULT_PALETTE} detail={detail} style={styles.row} />
            <DownloadError message={message} palette={DEFAULT_PALETTE} style={styles.error} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { aspectRatio: 1, margin: 1 },
    row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
