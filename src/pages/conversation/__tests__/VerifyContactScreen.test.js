import { act, screen } from '@testing-library/react-native';

import { AppError } from '~/global/errors';

import { pressControl } from '../../../../dev/testing/formActions';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import VerifyContactScreen from '../contact/VerifyContactScreen';

const contact = { accountId: 'fox', username: 'marsh_fox', isVerified: true };

async function scanCode(resolveCode) {
    const adapters = { ...createNodeAdapters(), QrScanner: jest.fn(() => null) };
    renderScreen(VerifyContactScreen, {
        services: { adapters },
        messenger: { contacts: { get: async () => contact, refresh: async () => contact, resolveCode } },
        params: { accountId: contact.accountId },
    });
    await screen.findByText(/Scan the code on marsh_fox/);
    const [{ onScan }] = adapters.QrScanner.mock.lastCall;
    await act(async () => onScan('scanned code'));
}

test('a matching code confirms the contact', async () => {
    await scanCode(async () => ({ status: 'verified', contact }));

    expect(screen.getByText('marsh_fox is verified')).toBeOnTheScreen();
});

test('Scan again after a mismatch returns to the camera', async () => {
    await scanCode(async () => ({ status: 'mismatch', contact }));

    await pressControl('Scan again');

    expect(await screen.findByText(/Scan the code on marsh_fox/)).toBeOnTheScreen();
});

test('Retry after a network failure checks the same code', async () => {
    const resolveCode = jest.fn().mockRejectedValue(new AppError('network_unreachable'));
    await scanCode(resolveCode);

    await pressControl('Retry');

    expect(resolveCode.mock.calls).toEqual([['scanned code'], ['scanned code']]);
});
