import { Text } from 'react-native';
import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '../../../../dev/testing/renderScreen';
import SwipeToReply from '../timeline/SwipeToReply';

const FULL_SWIPE_DISTANCE = 100;

function renderRow({ isEnabled = true } = {}) {
    const onReply = jest.fn();
    renderWithProviders(
        <SwipeToReply isEnabled={isEnabled} onReply={onReply}>
            <Text>Lunch?</Text>
        </SwipeToReply>,
    );
    return onReply;
}

function swipeRow(translationX) {
    return act(async () =>
        fireGestureHandler(getByGestureTestId('swipe-to-reply'), [
            { state: State.ACTIVE, translationX: 0 },
            { state: State.ACTIVE, translationX },
            { state: State.END, translationX },
        ]),
    );
}

test('a full swipe replies', async () => {
    const onReply = renderRow();

    await swipeRow(FULL_SWIPE_DISTANCE);

    expect(onReply).toHaveBeenCalledTimes(1);
});

test('a short swipe does not reply', async () => {
    const onReply = renderRow();

    await swipeRow(30);

    expect(onReply).not.toHaveBeenCalled();
});

test('a swipe on a disabled row does not reply', async () => {
    const onReply = renderRow({ isEnabled: false });

    await swipeRow(FULL_SWIPE_DISTANCE);

    expect(onReply).not.toHaveBeenCalled();
});
