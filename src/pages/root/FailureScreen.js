import ErrorState from '~/components/ErrorState';
import Screen from '~/components/Screen';

export default function FailureScreen({ title, description, onRetry }) {
    return (
        <Screen edges={['top', 'bottom', 'left', 'right']}>
            <ErrorState title={title} description={description} onRetry={onRetry} />
        </Screen>
    );
}
