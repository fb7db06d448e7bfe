import { useFieldRefusal } from '../Form';
import PasswordField from '../PasswordField';
import { useSubmitOnReturn } from './useSubmitOnReturn';

/** Asks for an existing password. Return submits the form, unless `nextFieldRef` is given. */
export default function CurrentPasswordField({ name = 'password', label = 'Password', nextFieldRef, ...fieldProps }) {
    const submitProps = useSubmitOnReturn();
    const returnKeyProps = nextFieldRef
        ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => nextFieldRef.current.focus() }
        : submitProps;

    return (
        <PasswordField
            name={name}
            label={label}
            error={useFieldRefusal(name)}
            autoComplete="current-password"
            textContentType="password"
            {...returnKeyProps}
            {...fieldProps}
        />
    );
}
