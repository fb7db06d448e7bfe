import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '~/components/AppText';
import IconBadge from '~/components/IconBadge';
import { SPACING } from '~/global/theme';
import { selectImportProgress } from '~/store/reducers/transfers';

import DecryptedMedia from '../common/DecryptedMedia';
import { getFileIcon } from '../common/fileIcons';
import { describeFile, describeProgress, isVisual } from '../common/labels';
import ProgressRing from '../common/ProgressRing';

const RING_SIZE = 96;

/** The selected attachment of the preview: the photo or video itself, or a card with the file's name. */
export default function DraftItemView({ item }) {
    const { content, local } = item;
    const progress = useSelector(state => selectImportProgress(state, local.fileId)) ?? 0;

    if (local.isStored && isVisual(item)) {
        return <DecryptedMedia key={local.fileId} attachment={item} />;
    }
    return (
        <View style={styles.card}>
            <View style={styles.icon}>
                {!local.isStored && <ProgressRing progress={progress} color="accent" size={RING_SIZE} />}
                <IconBadge icon={local.isStored ? getFileIcon(content) : 'lock-outline'} />
            </View>
            {content.kind === 'file' && (
                <AppText variant="headline" align="center" numberOfLines={3} style={styles.name}>
                    {content.file_name}
                </AppText>
            )}
            <AppText variant="subhead" color="textSecondary">
                {local.isStored ? describeFile(content) : describeProgress({ phase: 'encrypting', progress })}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xl },
    icon: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
    name: { alignSelf: 'stretch' },
});
