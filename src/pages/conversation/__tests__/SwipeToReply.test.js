import { Text } from 'react-native';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '../../../../dev/testing/renderScreen';
import SwipeToReply, { SwipeArea } from '../timeline/SwipeToReply';

const FULL_SWIPE_DISTANCE = 100;

function renderRows() {
    const onReply = jest.fn();
    renderWithProviders(
        <SwipeArea>
            {['first', 'second', 'disabled'].map(name => (
                <SwipeToReply key={name} isEnabled={name !== 'disabled'} onReply={() => onReply(name)}>
                    <Text>{name}</Text>
                </SwipeToReply>
            ))}
        </SwipeArea>,
    );
    return onReply;
}

/** Runs the capture phase of a touch, which `fireEvent` lacks: the outermost view first. */
function touchText(text) {
    const handlers = [];
    for (let element = screen.getByText(text); element; element = element.parent) {
        if (typeof element.type === 'string') {
            handlers.unshift(element.props.onStartShouldSetResponderCapture);
        }
    }
    act(() => handlers.forEach(handler => handler?.()));
}

async function swipeText(text, translationX = FULL_SWIPE_DISTANCE) {
    touchText(text);
    await act(async () =>
        fireGestureHandler(getByGestureTestId('swipe-to-reply'), [
            { state: State.ACTIVE, translationX: 0 },
            { state: State.ACTIVE, translationX },
            { state: State.END, translationX },
        ]),
    );
}

test('a swipe replies to the row where it started', async () => {
    const onReply = renderRows();
    touchText('first');

    await swipeText('second');

    expect(onReply.mock.calls).toEqual([['second']]);
});

test('a short swipe does not reply', async () => {
    const onReply = renderRows();

    await swipeText('first', 30);

    expect(onReply).not.toHaveBeenCalled();
});

test('a swipe on a disabled row does not reply to the row touched before it', async () => {
    const onReply = renderRows();
    touchText('first');

    await swipeText('disabled');

    expect(onReply).not.toHaveBeenCalled();
});
