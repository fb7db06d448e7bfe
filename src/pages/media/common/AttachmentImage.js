import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { thumbHashToDataURL } from 'thumbhash';

import { useAppTheme } from '~/components/useAppTheme';
import { useAdapters } from '~/store/hooks';

import { useDecryptedUri } from '../hooks/useDecryptedUri';

const FADE_MS = 150;

/** A peer's thumbhash is decoded here and not by expo-image, so that a malformed one never reaches native code. */
function decodeThumbhash(crypto, thumbhash) {
    try {
        return thumbhash ? thumbHashToDataURL(crypto.decodeBase64(thumbhash)) : null;
    } catch {
        return null;
    }
}

/** Fills its parent with a photo or a video's poster, over its blurred thumbhash. Decorative. */
export default function AttachmentImage({ attachment }) {
    const { colors } = useAppTheme();
    const { crypto } = useAdapters();
    const { kind, thumbhash } = attachment.content;
    const { uri } = useDecryptedUri(attachment, { isPoster: kind === 'video' });
    const placeholderUri = useMemo(() => decodeThumbhash(crypto, thumbhash), [crypto, thumbhash]);
    const imageProps = { cachePolicy: 'none', contentFit: 'cover', style: StyleSheet.absoluteFill };

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, { backgroundColor: colors.outline }]}>
            {placeholderUri && <Image {...imageProps} source={{ uri: placeholderUri }} recyclingKey={thumbhash} />}
            {uri && <Image {...imageProps} testID="attachment-image" source={{ uri }} transition={FADE_MS} />}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { pointerEvents: 'none' },
});
