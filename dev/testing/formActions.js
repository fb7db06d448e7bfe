import { act, fireEvent, screen } from '@testing-library/react-native';

/** Types each value into the field with that label, and lets formik validate. */
export async function fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        const field = await screen.findByLabelText(label);
        await act(async () => fireEvent.changeText(field, value));
    }
}

export async function pressControl(name, role = 'button') {
    const control = await screen.findByRole(role, { name });
    await act(async () => {
        fireEvent.press(control);
    });
}
