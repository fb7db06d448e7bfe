import { BackHandler } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/formActions';
import { renderWithProviders } from '../../../dev/testing/renderScreen';
import ActionSheet from '../ActionSheet';
import AppButton from '../AppButton';
import ConfirmDialog from '../ConfirmDialog';
import { hideToast, showMessageToast } from '../toast';

test('a sheet is dismissed before its action runs', async () => {
    const calls = [];
    renderWithProviders(
        <ActionSheet
            isVisible
            actions={[{ label: 'Pin', onPress: () => calls.push('action') }]}
            onDismiss={() => calls.push('dismiss')}
        />,
    );

    await pressControl('Pin');

    expect(calls).toEqual(['dismiss', 'action']);
});

test('the hardware back button dismisses a dialog and does not leave the screen', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onDismiss = jest.fn();
    renderWithProviders(<ConfirmDialog isVisible title="Delete?" confirmLabel="Delete" onDismiss={onDismiss} />);
    const [, handleBackPress] = addListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(onDismiss).toHaveBeenCalled();
});

test('an open dialog hides the screen behind it from screen readers', () => {
    renderWithProviders(
        <>
            <AppButton label="Behind" />
            <ConfirmDialog isVisible title="Delete?" confirmLabel="Delete" />
        </>,
    );

    expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
});

test('a dialog ignores its confirm button while loading', async () => {
    const onConfirm = jest.fn();
    renderWithProviders(
        <ConfirmDialog isVisible isLoading title="Delete?" confirmLabel="Delete" onConfirm={onConfirm} />,
    );

    await pressControl('Delete');

    expect(onConfirm).not.toHaveBeenCalled();
});

test('a hidden toast leaves no message text in the view tree', async () => {
    renderWithProviders(<></>);
    await act(async () => showMessageToast({ title: 'marsh_fox', text: 'The door code is 4711' }));
    expect(screen.getByText('The door code is 4711')).toBeOnTheScreen();

    await act(async () => hideToast());

    expect(screen.queryByText('The door code is 4711', { includeHiddenElements: true })).toBeNull();
});
