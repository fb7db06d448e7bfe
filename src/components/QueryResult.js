import { useMessengerEvent } from '~/store/hooks';

import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/**
 * Shows the loading or error state of a React Query `query`, and otherwise `children(data)`. A failed query runs
 * again when the connection returns.
 */
export default function QueryResult({ query, children }) {
    useMessengerEvent('connectionChanged', state => state === 'online' && query.isError && query.refetch());

    if (query.isSuccess) {
        return children(query.data);
    }
    if (query.isError && !query.isFetching) {
        return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
    }
    return <LoadingState />;
}
