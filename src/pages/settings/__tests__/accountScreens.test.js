import { screen } from '@testing-library/react-native';

import { AppError } from '~/global/errors';

import { fillFields, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import ChangePasswordScreen from '../ChangePasswordScreen';
import DeleteAccountScreen from '../DeleteAccountScreen';
import SignOutScreen from '../SignOutScreen';

const PASSWORD = 'violet anchor drum';
const NEW_PASSWORD = 'copper lantern field';

const refusePassword = () => Promise.reject(new AppError('password_incorrect'));

describe('Change password', () => {
    async function submit(changePassword) {
        const result = renderScreen(ChangePasswordScreen, { services: { account: { changePassword } } });
        await fillFields({
            'Current password': PASSWORD,
            'New password': NEW_PASSWORD,
            'Repeat new password': NEW_PASSWORD,
        });
        await pressControl('Change password');
        return result;
    }

    test('changes it and goes back', async () => {
        const changePassword = jest.fn();

        const { navigationActions } = await submit(changePassword);

        expect(changePassword).toHaveBeenCalledWith({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
        expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
    });

    test('shows a wrong current password', async () => {
        await submit(refusePassword);

        expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
    });
});

describe('Sign out', () => {
    function renderSignOut({ isServerNotified = true } = {}) {
        const signOut = jest.fn(async () => ({ isServerNotified }));
        renderScreen(SignOutScreen, { services: { account: { signOut } } });
        return signOut;
    }

    async function chooseToErase() {
        await pressControl(/^Erase my chats/, 'radio');
        await pressControl('Erase and sign out');
    }

    test('keeps the chats by default', async () => {
        const signOut = renderSignOut();

        await pressControl('Sign out');

        expect(signOut).toHaveBeenCalledWith({ shouldErase: false });
    });

    test('erases only after a confirmation', async () => {
        const signOut = renderSignOut();
        await chooseToErase();
        expect(signOut).not.toHaveBeenCalled();

        await pressControl('Erase');

        expect(signOut).toHaveBeenCalledWith({ shouldErase: true });
    });

    test('says when the key could not be revoked', async () => {
        renderSignOut({ isServerNotified: false });
        await chooseToErase();

        await pressControl('Erase');

        expect(await screen.findByText(/The server still lists this device/)).toBeOnTheScreen();
    });
});

describe('Delete account', () => {
    async function submit(deleteAccount) {
        renderScreen(DeleteAccountScreen, { services: { account: { deleteAccount } } });
        await fillFields({ Password: PASSWORD });
        await pressControl('Delete account');
    }

    test('deletes after the password and a confirmation', async () => {
        const deleteAccount = jest.fn();
        await submit(deleteAccount);

        await pressControl('Delete');

        expect(deleteAccount).toHaveBeenCalledWith(PASSWORD);
    });

    test('deletes nothing when cancelled', async () => {
        const deleteAccount = jest.fn();
        await submit(deleteAccount);

        await pressControl('Cancel');

        expect(deleteAccount).not.toHaveBeenCalled();
    });

    test('shows a wrong password', async () => {
        await submit(refusePassword);

        await pressControl('Delete');

        expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
    });
});
