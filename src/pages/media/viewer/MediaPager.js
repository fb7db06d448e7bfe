import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import DecryptedMedia from '../common/DecryptedMedia';
import ViewerOverlay from './ViewerOverlay';

const HEADER_HEIGHT = 56;

/** Pages horizontally through stored photos and videos. Only the visible video is decrypted and played. */
export default function MediaPager({ messages, initialMessageKey, onMessageChange }) {
    const { width } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [initialIndex] = useState(() => messages.findIndex(message => message.key === initialMessageKey));
    const [pageIndex, setPageIndex] = useState(initialIndex);
    const [pageHeight, setPageHeight] = useState(0);
    const [isZoomed, setIsZoomed] = useState(false);
    const [isOverlayVisible, setIsOverlayVisible] = useState(true);
    const currentMessage = messages[pageIndex];
    const videoPadding = { paddingTop: insets.top + HEADER_HEIGHT, paddingBottom: insets.bottom };

    function handleScroll(event) {
        const index = Math.round(event.nativeEvent.contentOffset.x / width);
        if (index !== pageIndex && messages[index]) {
            setPageIndex(index);
            onMessageChange(messages[index].key);
        }
    }

    function renderPage({ item: message }) {
        const isVideo = message.content.kind === 'video';
        const isCurrent = message === currentMessage;
        return (
            <View
                aria-hidden={!isCurrent}
                style={[styles.page, { width, height: pageHeight }, isVideo && videoPadding]}
            >
                {(isCurrent || !isVideo) && (
                    <DecryptedMedia
                        attachment={message}
                        onTap={() => setIsOverlayVisible(isVisible => !isVisible)}
                        onZoomChange={setIsZoomed}
                    />
                )}
            </View>
        );
    }

    return (
        <>
            <FlatList
                horizontal
                pagingEnabled
                data={messages}
                keyExtractor={message => message.key}
                renderItem={renderPage}
                getItemLayout={(_messages, index) => ({ length: width, offset: width * index, index })}
                initialScrollIndex={initialIndex}
                initialNumToRender={1}
                windowSize={3}
                scrollEnabled={!isZoomed}
                showsHorizontalScrollIndicator={false}
                tabIndex={0}
                onLayout={event => setPageHeight(event.nativeEvent.layout.height)}
                onScroll={handleScroll}
            />
            {(isOverlayVisible || currentMessage.content.kind === 'video') && (
                <ViewerOverlay message={currentMessage} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    page: { overflow: 'hidden' },
});
