import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Shows the loading or error state of a React Query `query`, and otherwise `children(data)`. */
export default function QueryResult({ query, children }) {
    if (query.isSuccess) {
        return children(query.data);
    }
    if (query.isError && !query.isFetching) {
        return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
    }
    return <LoadingState />;
}
