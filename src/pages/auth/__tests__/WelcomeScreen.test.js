import { screen } from '@testing-library/react-native';

import { AppError } from '~/global/errors';
import { formatUserInvite } from '~/global/inviteCodes';

import { fillFields, pressControl } from '../../../../dev/testing/formActions';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { renderWithProviders } from '../../../../dev/testing/renderScreen';
import WelcomeNavigator from '../WelcomeNavigator';

// The stack's transitions then run only inside `findBy`, which wraps them in `act`.
jest.useFakeTimers();

const SERVER_URL = 'https://chat.example.org';

function renderWelcome({ pendingLink, signOutReason = null, ...overrides } = {}) {
    const account = {
        getServerUrl: () => SERVER_URL,
        chooseServer: jest.fn(),
        hasLocalData: async () => false,
        ...overrides,
    };
    const adapters = createNodeAdapters({ config: { defaultServerUrl: SERVER_URL, allowsInsecureServer: false } });
    renderWithProviders(<WelcomeNavigator pendingLink={pendingLink} />, {
        services: { account, adapters },
        preloadedState: { session: { phase: 'signedOut', signOutReason } },
    });
    return account;
}

async function submitServer(address) {
    await pressControl('Server: chat.example.org');
    await fillFields({ 'Server address': address });
    await pressControl('Use this server');
}

test.each([
    ['Sign up', 'Create your account'],
    ['Sign in', 'Welcome back'],
])('%s opens its form', async (label, title) => {
    renderWelcome();

    await pressControl(label);

    expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a session that the server ended opens at Sign in', async () => {
    renderWelcome({ signOutReason: 'unauthorized' });

    expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
});

test('a build with no default server asks for one first', async () => {
    renderWelcome({ getServerUrl: () => null });

    await pressControl('Sign up');

    expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
});

test('a release build refuses an HTTP server', async () => {
    const account = renderWelcome();

    await submitServer('http://other.example.org');

    expect(screen.getByText('The address must start with https://')).toBeOnTheScreen();
    expect(account.chooseServer).not.toHaveBeenCalled();
});

test('an address with no Tacet server is refused', async () => {
    renderWelcome({ chooseServer: () => Promise.reject(new AppError('unexpected_response')) });

    await submitServer('other.example.org');

    expect(await screen.findByText(/doesn’t look like a Tacet server/)).toBeOnTheScreen();
});

test('an invite from another server suggests that server without contacting it', async () => {
    const invite = { serverUrl: 'https://other.example.org', username: 'stone_fox', fingerprint: 'a'.repeat(32) };
    const account = renderWelcome({ pendingLink: formatUserInvite(invite) });

    await pressControl('Use that server');

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue('other.example.org');
    expect(account.chooseServer).not.toHaveBeenCalled();
});

test('the chats of a signed-out account can be erased', async () => {
    const account = renderWelcome({ hasLocalData: async () => true, eraseLocalData: jest.fn() });

    await pressControl('Erase saved chats');
    await pressControl('Erase');

    expect(account.eraseLocalData).toHaveBeenCalled();
});
