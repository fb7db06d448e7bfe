import { useRef } from 'react';
import { View } from 'react-native';
import { useFormikContext } from 'formik';

import { PASSWORD_MIN_LENGTH } from '~/global/limits';
import { validatePassword, validateRepeatedPassword } from '~/global/validation';

import PasswordField from '../PasswordField';
import PasswordStrengthMeter from './PasswordStrengthMeter';
import { useSubmitOnReturn } from './useSubmitOnReturn';

const AUTOFILL_PROPS = {
    autoComplete: 'new-password',
    textContentType: 'newPassword',
    passwordRules: `minlength: ${PASSWORD_MIN_LENGTH};`,
};

export function validateNewPasswordFields({ password, repeatedPassword }) {
    return {
        password: validatePassword(password),
        repeatedPassword: validateRepeatedPassword(repeatedPassword, password),
    };
}

/** The `password` and `repeatedPassword` fields that end a form. `ref` is the first of them. */
export default function NewPasswordFields({ ref, label, repeatLabel, username }) {
    const { values } = useFormikContext();
    const repeatFieldRef = useRef(null);

    return (
        <>
            <View>
                <PasswordField
                    ref={ref}
                    name="password"
                    label={label}
                    hint={values.password === '' ? `At least ${PASSWORD_MIN_LENGTH} characters` : undefined}
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => repeatFieldRef.current.focus()}
                    {...AUTOFILL_PROPS}
                />
                <PasswordStrengthMeter password={values.password} username={username} />
            </View>
            <PasswordField
                ref={repeatFieldRef}
                name="repeatedPassword"
                label={repeatLabel}
                {...AUTOFILL_PROPS}
                {...useSubmitOnReturn()}
            />
        </>
    );
}
