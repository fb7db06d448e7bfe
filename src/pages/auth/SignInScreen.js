import { useRef, useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import CurrentPasswordField from '~/components/account/CurrentPasswordField';
import Banner from '~/components/Banner';
import Form from '~/components/Form';
import { formatServerName } from '~/global/serverName';
import { validateCurrentPassword, validateUsername } from '~/global/validation';
import { useServices } from '~/store/hooks';
import { selectSession } from '~/store/reducers/session';

import NewDeviceStep from './NewDeviceStep';
import UsernameField from './UsernameField';
import { useServerUrl } from './useServerUrl';

const SIGN_OUT_NOTICES = {
    unauthorized: {
        title: 'You’ve been signed out',
        text: 'Your password may have changed, or this device was removed. Your chats are still here.',
    },
    revoked: {
        title: 'This device was removed',
        text: 'Sign in to add it to your account again. Your chats are still here.',
    },
};

function validate({ username, password }) {
    return { username: validateUsername(username), password: validateCurrentPassword(password) };
}

/** The new-device warning is a step of this screen, so that the password never enters the navigation state. */
export default function SignInScreen() {
    const { account } = useServices();
    const { signOutReason } = useSelector(selectSession);
    const serverUrl = useServerUrl();
    const passwordFieldRef = useRef(null);
    const [credentials, setCredentials] = useState({ username: '', password: '' });
    const [newDevice, setNewDevice] = useState(null);

    usePreventRemove(newDevice !== null, () => setNewDevice(null));

    async function signIn(values) {
        const result = await account.signIn(values);
        if (result.status === 'new_device') {
            setCredentials(values);
            setNewDevice(result);
        }
    }

    if (newDevice) {
        return (
            <NewDeviceStep credentials={credentials} hasHistory={newDevice.hasHistory} devices={newDevice.devices} />
        );
    }
    return (
        <Form
            title="Welcome back"
            description={`Sign in to your account on ${formatServerName(serverUrl)}.`}
            initialValues={credentials}
            validate={validate}
            onSubmit={signIn}
            fieldNamesByErrorCode={{ invalid_credentials: 'password' }}
            submitLabel="Sign in"
        >
            {signOutReason && <Banner tone="warning" {...SIGN_OUT_NOTICES[signOutReason]} />}
            <UsernameField nextFieldRef={passwordFieldRef} />
            <CurrentPasswordField ref={passwordFieldRef} />
        </Form>
    );
}
