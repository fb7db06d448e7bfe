import { useState } from 'react';

import ErrorState from '~/components/ErrorState';
import LoadingState from '~/components/LoadingState';

import { useDecryptedUri } from '../hooks/useDecryptedUri';
import { getKindNoun } from './labels';
import VideoView from './VideoView';
import ZoomablePhoto from './ZoomablePhoto';

/** Fills its parent with a stored photo, which zooms, or with a video player. Give it the file ID as `key`. */
export default function DecryptedMedia({ attachment, onTap, onZoomChange }) {
    const { uri, error } = useDecryptedUri(attachment);
    const [isUndecodable, setIsUndecodable] = useState(false);
    const title = `Can’t open this ${getKindNoun(attachment.content)}`;
    const handleDecodingError = () => setIsUndecodable(true);

    if (error) {
        return <ErrorState title={title} error={error} />;
    }
    if (isUndecodable) {
        return (
            <ErrorState title={title} description="This phone doesn’t support its format. Another app may open it." />
        );
    }
    if (!uri) {
        return <LoadingState />;
    }
    if (attachment.content.kind === 'video') {
        return <VideoView uri={uri} onError={handleDecodingError} />;
    }
    return (
        <ZoomablePhoto
            uri={uri}
            content={attachment.content}
            onTap={onTap}
            onZoomChange={onZoomChange}
            onError={handleDecodingError}
        />
    );
}
