import { AccessibilityInfo, Platform, processColor } from 'react-native';
import { screen } from '@testing-library/react-native';
import { Formik } from 'formik';

import { pressControl } from '../../../dev/testing/formActions';
import { renderWithProviders } from '../../../dev/testing/renderScreen';
import Banner from '../Banner';
import PasswordField from '../PasswordField';
import TextField from '../TextField';

const isAndroid = Platform.OS === 'android';

test.each([
    ['a field', <TextField key="field" label="Username" error="Username unavailable" />],
    ['a banner', <Banner key="banner" tone="error" text="Username unavailable" />],
])('the error of %s is announced to the screen reader', (_name, element) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    renderWithProviders(element);

    expect(announce.mock.calls).toEqual([['Username unavailable']]);
});

test('the selection colour is translucent on Android only', () => {
    renderWithProviders(<TextField label="Username" />);

    const alpha = processColor(screen.getByLabelText('Username').props.selectionColor) >>> 24;

    expect(alpha).toBe(isAndroid ? 0x59 : 0xff);
});

test('a revealed password remains a password to the Android keyboard', async () => {
    renderWithProviders(
        <Formik initialValues={{ password: '' }}>
            <PasswordField name="password" label="Password" />
        </Formik>,
    );

    await pressControl('Show characters');

    expect(screen.getByLabelText('Password').props.keyboardType).toBe(isAndroid ? 'visible-password' : 'default');
});
