import { randomUUID } from 'node:crypto';
import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import AppProviders from '~/pages/root/AppProviders';
import ErrorBoundary from '~/pages/root/ErrorBoundary';
import { createServices } from '~/services/createServices';
import { conversationChanged } from '~/store/reducers/conversations';

import App from '../App';
import { createFakeClock } from '../dev/testing/fakeClock';
import { fillFields, pressControl } from '../dev/testing/formActions';
import { createNodeAdapters } from '../dev/testing/nodeAdapters';
import { renderWithProviders } from '../dev/testing/renderScreen';

const PASSWORD = 'violet anchor drum';
const MESSAGE_TEXT = 'meet at the old bridge';
const ABNORMAL_CLOSURE_CODE = 1006;
const WAIT_OPTIONS = { timeout: 15_000 };

let adapters;

/** The network answers sign-up and nothing else, so everything under test works offline. */
function createOfflineNetwork() {
    const session = { token: 'token', account: { id: randomUUID() }, device_key: { id: randomUUID() } };
    return {
        subscribe: () => () => {},
        createWebSocket() {
            const socket = { close() {} };
            Promise.resolve().then(() => socket.onclose?.({ code: ABNORMAL_CLOSURE_CODE }));
            return socket;
        },
        httpAdapter: async ({ url }) =>
            url === '/accounts' ? { status: 201, data: session } : Promise.reject(new Error(`no route for ${url}`)),
    };
}

beforeEach(() => {
    adapters = {
        ...createNodeAdapters({ clock: createFakeClock() }),
        network: createOfflineNetwork(),
    };
});

afterEach(() => onlineManager.setOnline(true));

const findText = text => screen.findByText(text, {}, WAIT_OPTIONS);
const setAppState = state => act(async () => adapters.appState.setState(state));
const getStore = () => screen.UNSAFE_getByType(AppProviders).props.store;
const getQueryClient = () => screen.UNSAFE_getByType(AppProviders).props.queryClient;

/** Runs a mutation that resolves to `variables`, with the app's default options. */
const runMutation = variables =>
    act(() => new MutationObserver(getQueryClient(), { mutationFn: async () => variables }).mutate(variables));

/** Stores an account with one chat, as an earlier launch would have. */
async function seedDevice({ isBiometricsEnabled = false } = {}) {
    const services = createServices(adapters);
    await services.start();
    await services.account.signUp({ username: 'river_owl', password: PASSWORD });
    await services.lock.setBiometricsEnabled(isBiometricsEnabled);
    const { records, conversations, composer } = services.getMessenger();
    const conversation = { id: randomUUID(), kind: 'direct', peerAccountId: randomUUID(), title: 'stone_fox' };
    await records.transact(transaction => conversations.ensure(transaction, conversation));
    await composer.sendText(conversation.id, { text: MESSAGE_TEXT });
    await services.stop();
}

async function launchAndUnlock() {
    await seedDevice();
    render(<App adapters={adapters} />);
    await findText('Tacet is locked');
    await fillFields({ Password: PASSWORD });
    await pressControl('Unlock');
    await findText(new RegExp(MESSAGE_TEXT));
}

test('a fresh install opens at Welcome, with screen capture blocked', async () => {
    const enableScreenPrivacy = jest.spyOn(adapters.screenPrivacy, 'enable');

    render(<App adapters={adapters} />);

    expect(await findText('Sign up')).toBeOnTheScreen();
    expect(enableScreenPrivacy).toHaveBeenCalled();
});

test('while locked, the view tree and the Redux state hold no message text', async () => {
    await launchAndUnlock();
    expect(JSON.stringify(getStore().getState())).toContain(MESSAGE_TEXT);

    await setAppState('background');

    expect(screen.queryByText(new RegExp(MESSAGE_TEXT), { includeHiddenElements: true })).toBeNull();
    expect(JSON.stringify(getStore().getState())).not.toContain(MESSAGE_TEXT);
});

test('leaving while the password is being checked does not leave it in the field', async () => {
    await seedDevice();
    render(<App adapters={adapters} />);
    await findText('Tacet is locked');
    await fillFields({ Password: PASSWORD });
    const { get } = adapters.secureStorage;
    jest.spyOn(adapters.secureStorage, 'get').mockImplementationOnce(name => {
        adapters.appState.setState('background');
        return get(name);
    });

    await pressControl('Unlock');

    await waitFor(() => expect(screen.getByLabelText('Password')).toHaveDisplayValue(''), WAIT_OPTIONS);
});

test('a mutation runs while the device is offline', async () => {
    await launchAndUnlock();
    onlineManager.setOnline(false);

    expect(await runMutation(MESSAGE_TEXT)).toBe(MESSAGE_TEXT);
});

test('a lock empties the mutation cache', async () => {
    await launchAndUnlock();
    await runMutation(MESSAGE_TEXT);

    await setAppState('background');

    const mutations = getQueryClient().getMutationCache().getAll();
    expect(JSON.stringify(mutations.map(mutation => mutation.state))).not.toContain(MESSAGE_TEXT);
});

test('a result that arrives after the lock does not enter the Redux state', async () => {
    await launchAndUnlock();
    const [conversation] = Object.values(getStore().getState().conversations.byId);
    await setAppState('background');

    await act(async () => getStore().dispatch(conversationChanged(conversation)));

    expect(JSON.stringify(getStore().getState())).not.toContain(MESSAGE_TEXT);
});

test('the inactive state covers the screen and does not lock', async () => {
    await launchAndUnlock();

    await setAppState('inactive');
    expect(screen.getByTestId('cover-screen')).toBeOnTheScreen();
    await setAppState('active');

    expect(screen.queryByTestId('cover-screen')).toBeNull();
    expect(screen.getByText(new RegExp(MESSAGE_TEXT))).toBeOnTheScreen();
});

test('a cold start prompts for biometrics and unlocks', async () => {
    await seedDevice({ isBiometricsEnabled: true });

    render(<App adapters={adapters} />);

    expect(await findText(new RegExp(MESSAGE_TEXT))).toBeOnTheScreen();
});

test('a cancelled prompt is not repeated when the app becomes active again', async () => {
    await seedDevice({ isBiometricsEnabled: true });
    const authenticate = jest.spyOn(adapters.biometrics, 'authenticate').mockResolvedValue('cancelled');
    render(<App adapters={adapters} />);
    await findText('Use fingerprint');

    await setAppState('inactive');
    await setAppState('active');

    expect(authenticate).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Tacet is locked')).toBeOnTheScreen();
});

test('a launch in the background reads no secret until the app is opened', async () => {
    await seedDevice();
    adapters.appState.setState('background');
    const getSecret = jest.spyOn(adapters.secureStorage, 'get');
    render(<App adapters={adapters} />);
    await act(adapters.clock.yieldToEventLoop);
    expect(getSecret).not.toHaveBeenCalled();

    await setAppState('active');

    expect(await findText('Tacet is locked')).toBeOnTheScreen();
});

test('a storage failure at launch deletes nothing and can be retried', async () => {
    await seedDevice();
    jest.spyOn(adapters.secureStorage, 'get').mockRejectedValueOnce(new Error('keychain is unavailable'));
    render(<App adapters={adapters} />);
    await findText('Tacet couldn’t start');

    await pressControl('Retry');

    expect(await findText('Tacet is locked')).toBeOnTheScreen();
});

test('a screen that fails to render can be retried', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const UnreliableScreen = jest.fn(() => {
        throw new Error('render failed');
    });
    renderWithProviders(
        <ErrorBoundary>
            <UnreliableScreen />
        </ErrorBoundary>,
    );
    UnreliableScreen.mockImplementation(() => null);

    await pressControl('Retry');

    expect(screen.queryByText('Something went wrong')).toBeNull();
    consoleError.mockRestore();
});
