import { useRef } from 'react';
import { useSelector } from 'react-redux';

import CurrentPasswordField from '~/components/account/CurrentPasswordField';
import NewPasswordFields, { validateNewPasswordFields } from '~/components/account/NewPasswordFields';
import Form from '~/components/Form';
import { showToast } from '~/components/toast';
import { validateCurrentPassword } from '~/global/validation';
import { useServices } from '~/store/hooks';
import { selectSession } from '~/store/reducers/session';

function validate(values) {
    return { currentPassword: validateCurrentPassword(values.currentPassword), ...validateNewPasswordFields(values) };
}

export default function ChangePasswordScreen({ navigation }) {
    const { account } = useServices();
    const { username } = useSelector(selectSession);
    const newPasswordFieldRef = useRef(null);

    async function changePassword({ currentPassword, password }) {
        await account.changePassword({ currentPassword, newPassword: password });
        showToast('Password changed');
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return (
        <Form
            title="Change password"
            description="Your other devices will be signed out. They keep their chats."
            initialValues={{ currentPassword: '', password: '', repeatedPassword: '' }}
            validate={validate}
            onSubmit={changePassword}
            fieldNamesByErrorCode={{ password_incorrect: 'currentPassword' }}
            submitLabel="Change password"
        >
            <CurrentPasswordField name="currentPassword" label="Current password" nextFieldRef={newPasswordFieldRef} />
            <NewPasswordFields
                ref={newPasswordFieldRef}
                label="New password"
                repeatLabel="Repeat new password"
                username={username}
            />
        </Form>
    );
}
