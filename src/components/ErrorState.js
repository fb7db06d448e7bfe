import { getErrorMessage } from '~/global/errors';

import EmptyState from './EmptyState';

export default function ErrorState({ error, title = 'That didn’t load', description, onRetry }) {
    return (
        <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title={title}
            description={description ?? getErrorMessage(error)}
            actionLabel={onRetry && 'Retry'}
            onAction={onRetry}
        />
    );
}
