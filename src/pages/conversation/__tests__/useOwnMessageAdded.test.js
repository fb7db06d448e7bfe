import { renderWithProviders } from '../../../../dev/testing/renderScreen';
import { useOwnMessageAdded } from '../timeline/useOwnMessageAdded';

const MESSAGE = { key: 'own:1', conversationId: 'conversation', status: 'sending' };

function Listener({ onAdded }) {
    useOwnMessageAdded(MESSAGE.conversationId, onAdded);
    return null;
}

function renderListener() {
    const onAdded = jest.fn();
    const { messenger } = renderWithProviders(<Listener onAdded={onAdded} />);
    return { onAdded, events: messenger.events };
}

test('reports a message that the user has written', () => {
    const { onAdded, events } = renderListener();

    events.emit('messageAdded', MESSAGE);

    expect(onAdded).toHaveBeenCalledTimes(1);
});

test('ignores a queued message that moves to the end', () => {
    const { onAdded, events } = renderListener();

    events.emit('messageMoved', MESSAGE);
    events.emit('messageAdded', MESSAGE);

    expect(onAdded).not.toHaveBeenCalled();
});
