import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '~/components/AppText';
import Header from '~/components/Header';
import IconButton from '~/components/IconButton';
import { useAppTheme } from '~/components/useAppTheme';
import { useCurrentTime } from '~/components/useCurrentTime';
import { formatDay, formatTime } from '~/global/formatting';
import { SPACING } from '~/global/theme';

import { useFileExport } from '../hooks/useFileExport';

/** The viewer's header and caption, drawn over the picture. A video's caption would cover its controls. */
export default function ViewerOverlay({ message }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const now = useCurrentTime();
    const { share, save, isExporting } = useFileExport();
    const { kind, text } = message.content;
    const scrimStyle = [styles.bar, { backgroundColor: colors.mediaScrim }];

    return (
        <>
            <Header
                style={[scrimStyle, styles.header]}
                actions={
                    <>
                        <IconButton
                            icon="tray-arrow-down"
                            label="Save"
                            disabled={isExporting}
                            onPress={() => save(message)}
                        />
                        <IconButton
                            icon="share-variant-outline"
                            label="Share"
                            disabled={isExporting}
                            onPress={() => share(message)}
                        />
                    </>
                }
            >
                <AppText role="heading" variant="headline" color="onMedia" numberOfLines={1}>
                    {message.isOutgoing ? 'You' : message.senderUsername}
                </AppText>
                <AppText variant="caption" numberOfLines={1}>
                    {`${formatDay(message.sentAt, now)}, ${formatTime(message.sentAt)}`}
                </AppText>
            </Header>
            {kind === 'image' && Boolean(text) && (
                <ScrollView
                    alwaysBounceVertical={false}
                    style={[scrimStyle, styles.caption]}
                    contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
                >
                    <AppText color="onMedia">{text}</AppText>
                </ScrollView>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    bar: { position: 'absolute', left: 0, right: 0 },
    header: { top: 0 },
    caption: { bottom: 0, maxHeight: '30%' },
});
