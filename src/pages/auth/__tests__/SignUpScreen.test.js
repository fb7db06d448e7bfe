import { screen } from '@testing-library/react-native';

import { AppError } from '~/global/errors';

import { fillFields, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import SignUpScreen from '../SignUpScreen';

// The debounced lookups then run only inside `findBy`, which wraps them in `act`.
jest.useFakeTimers();

const PASSWORD = 'violet anchor drum';
const VALID_FIELDS = { Username: 'river_owl', Password: PASSWORD, 'Repeat password': PASSWORD };

function renderSignUp(overrides) {
    const account = { isUsernameAvailable: async () => true, signUp: jest.fn(), ...overrides };
    renderScreen(SignUpScreen, { services: { account } });
    return account;
}

async function submit(fields) {
    await fillFields({ ...VALID_FIELDS, ...fields });
    await pressControl('Create account');
}

test('explains that nothing can be recovered', () => {
    renderSignUp();

    expect(screen.getByText(/Nobody can reset it/)).toBeOnTheScreen();
    expect(screen.getByText(/your password alone can’t recover its key/)).toBeOnTheScreen();
});

test('signs up with valid input', async () => {
    const account = renderSignUp();

    await submit();

    expect(account.signUp).toHaveBeenCalledWith({ username: 'river_owl', password: PASSWORD });
});

test.each([
    [{ Username: 'river owl' }, 'Use only a–z, 0–9 and underscores'],
    [{ Password: 'short', 'Repeat password': 'short' }, 'Use at least 12 characters'],
    [{ 'Repeat password': 'something else' }, 'Passwords don’t match'],
])('refuses %j at the field', async (fields, message) => {
    const account = renderSignUp();

    await submit(fields);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(account.signUp).not.toHaveBeenCalled();
});

test.each([
    [true, 'Username available'],
    [false, 'Username unavailable'],
])('shows the availability %s while typing', async (isAvailable, message) => {
    renderSignUp({ isUsernameAvailable: async () => isAvailable });

    await fillFields({ Username: 'river_owl' });

    expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('shows a username that was taken after the lookup', async () => {
    renderSignUp({ signUp: () => Promise.reject(new AppError('username_unavailable')) });

    await submit();

    expect(await screen.findByText('Username unavailable')).toBeOnTheScreen();
});

test('a timeout asks for a retry and keeps what was typed', async () => {
    renderSignUp({ signUp: () => Promise.reject(new AppError('timeout')) });

    await submit();

    expect(await screen.findByText('The server took too long to answer. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Repeat password')).toHaveDisplayValue(PASSWORD);
});

test.each([
    ['password1234', 'Easy to guess'],
    ['quiet harbor lantern 47', 'Strong'],
])('rates the password "%s" as %s', async (password, rating) => {
    renderSignUp();

    await fillFields({ Password: password });

    expect(await screen.findByText(rating)).toBeOnTheScreen();
});
