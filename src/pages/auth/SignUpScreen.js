import { useRef } from 'react';
import { useFormikContext } from 'formik';

import NewPasswordFields, { validateNewPasswordFields } from '~/components/account/NewPasswordFields';
import Banner from '~/components/Banner';
import Form, { useFieldRefusal } from '~/components/Form';
import { getErrorMessage } from '~/global/errors';
import { USERNAME_MAX_LENGTH, USERNAME_MIN_LENGTH } from '~/global/limits';
import { validateUsername } from '~/global/validation';
import { useServices } from '~/store/hooks';

import UsernameField from './UsernameField';
import { useUsernameAvailability } from './useUsernameAvailability';

const FIELD_PROPS_BY_AVAILABILITY = {
    unknown: { hint: `${USERNAME_MIN_LENGTH} to ${USERNAME_MAX_LENGTH} letters, digits or underscores` },
    checking: { hint: 'Checking…' },
    available: { hint: 'Username available', hintColor: 'accent' },
    unavailable: { error: getErrorMessage({ code: 'username_unavailable' }) },
};

function SignUpFields() {
    const { values } = useFormikContext();
    const passwordFieldRef = useRef(null);
    const availabilityProps = FIELD_PROPS_BY_AVAILABILITY[useUsernameAvailability(values.username)];
    const refusal = useFieldRefusal('username');

    return (
        <>
            <UsernameField
                nextFieldRef={passwordFieldRef}
                {...availabilityProps}
                error={refusal ?? availabilityProps.error}
            />
            <NewPasswordFields
                ref={passwordFieldRef}
                label="Password"
                repeatLabel="Repeat password"
                username={values.username}
            />
            <Banner
                tone="warning"
                icon="key-outline"
                title="Your messages live on this device"
                text="If you lose it, your password alone can’t recover its key or your messages."
            />
        </>
    );
}

export default function SignUpScreen() {
    const { account } = useServices();

    return (
        <Form
            title="Create your account"
            description="Choose a password that you won’t forget. Nobody can reset it."
            initialValues={{ username: '', password: '', repeatedPassword: '' }}
            validate={values => ({ username: validateUsername(values.username), ...validateNewPasswordFields(values) })}
            onSubmit={({ username, password }) => account.signUp({ username, password })}
            fieldNamesByErrorCode={{ username_unavailable: 'username' }}
            submitLabel="Create account"
        >
            <SignUpFields />
        </Form>
    );
}
