import { screen } from '@testing-library/react-native';

import AppText from '~/components/AppText';

import { pressControl } from '../../../../dev/testing/formActions';
import { renderWithProviders } from '../../../../dev/testing/renderScreen';
import ErrorBoundary from '../ErrorBoundary';
import RootScreen from '../RootScreen';

afterEach(() => jest.restoreAllMocks());

test('Retry after a failed start starts the services again', async () => {
    const start = jest.fn().mockRejectedValueOnce(new Error('Storage read failed')).mockResolvedValue();
    renderWithProviders(<RootScreen />, { services: { start }, preloadedState: { session: { phase: 'loading' } } });
    await screen.findByText('Tacet couldn’t start');

    await pressControl('Retry');

    expect(start).toHaveBeenCalledTimes(2);
    expect(screen.getByTestId('cover-screen')).toBeOnTheScreen();
});

test('Retry after a failed render mounts the content again', async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const Content = jest.fn(() => {
        throw new Error('Render failed');
    });
    renderWithProviders(
        <ErrorBoundary>
            <Content />
        </ErrorBoundary>,
    );
    await screen.findByText('Something went wrong');
    Content.mockImplementation(() => <AppText>Chats</AppText>);

    await pressControl('Retry');

    expect(screen.getByText('Chats')).toBeOnTheScreen();
});
