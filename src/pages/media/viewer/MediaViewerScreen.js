import { useCallback, useState } from 'react';

import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import LoadingState from '~/components/LoadingState';

import { isVisual } from '../common/labels';
import MediaScreen from '../common/MediaScreen';
import { useAttachmentMessages } from '../hooks/useAttachmentMessages';
import MediaPager from './MediaPager';

async function* loadNeighborPages(history, messageKey) {
    const message = await history.getMessage(messageKey);
    if (message) {
        yield (await history.loadAround(message.conversationId, messageKey)).messages;
    }
}

/** Shows a photo or video full screen, with those of the surrounding messages a swipe away. */
export default function MediaViewerScreen({ route, navigation }) {
    // The route follows the visible page, so that an unlock restores it.
    const { messageKey } = route.params;
    const [openedKey] = useState(messageKey);
    const loadPages = useCallback(history => loadNeighborPages(history, openedKey), [openedKey]);
    const { messages, isLoading, error, reload } = useAttachmentMessages(loadPages);
    const storedMessages = messages.filter(message => isVisual(message) && message.local.isStored);

    if (storedMessages.some(message => message.key === messageKey)) {
        return (
            <MediaScreen>
                <MediaPager
                    // Page indexes shift when a neighbour is downloaded or deleted.
                    key={storedMessages.map(message => message.key).join()}
                    messages={storedMessages}
                    initialMessageKey={messageKey}
                    onMessageChange={key => navigation.setParams({ messageKey: key })}
                />
            </MediaScreen>
        );
    }
    return (
        <MediaScreen>
            <Header />
            {isLoading && <LoadingState />}
            {error && <ErrorState error={error} onRetry={reload} />}
            {!isLoading && !error && (
                <EmptyState
                    icon="image-off-outline"
                    tone="neutral"
                    title="This message is gone"
                    description="It was deleted, or it disappeared."
                    actionLabel="Go back"
                    onAction={() => navigation.goBack()}
                />
            )}
        </MediaScreen>
    );
}
