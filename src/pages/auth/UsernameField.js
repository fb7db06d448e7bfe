import FormField from '~/components/FormField';

export default function UsernameField({ nextFieldRef, ...fieldProps }) {
    return (
        <FormField
            name="username"
            label="Username"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            textContentType="username"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => nextFieldRef.current.focus()}
            {...fieldProps}
        />
    );
}
