import { useField, useFormikContext } from 'formik';

import TextField from './TextField';

/**
 * A TextField bound to the Formik value `name`. Its validation error appears after a submit, or after the user
 * leaves a non-empty field. An `error` prop takes precedence.
 */
export default function FormField({ name, error, onChangeText, ...fieldProps }) {
    const { submitCount } = useFormikContext();
    const [field, meta, helpers] = useField(name);
    const isErrorVisible = submitCount > 0 || (meta.touched && field.value !== '');

    function handleChangeText(text) {
        helpers.setValue(text);
        onChangeText?.(text);
    }

    return (
        <TextField
            value={field.value}
            error={error || (isErrorVisible ? meta.error : undefined)}
            onChangeText={handleChangeText}
            onBlur={() => helpers.setTouched(true, !meta.error)}
            {...fieldProps}
        />
    );
}
