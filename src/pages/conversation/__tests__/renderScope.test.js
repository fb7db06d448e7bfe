import { act, fireEvent, screen } from '@testing-library/react-native';

import AppText from '~/components/AppText';

import { openConversationFixture } from '../../../../dev/testing/conversationFixture';
import Bubble from '../bubble/Bubble';
import { DRAFT_SAVE_INTERVAL_MS } from '../composer/useDraftText';
import ConversationHeader from '../ConversationHeader';
import ConversationScreen from '../ConversationScreen';
import MessageList from '../timeline/MessageList';

// The real components, wrapped to record their renders.
function mockWithRenderSpy(module) {
    return { __esModule: true, default: jest.fn(module.default) };
}
jest.mock('~/components/AppText', () => mockWithRenderSpy(jest.requireActual('~/components/AppText')));
jest.mock('../bubble/Bubble', () => mockWithRenderSpy(jest.requireActual('../bubble/Bubble')));
jest.mock('../ConversationHeader', () => mockWithRenderSpy(jest.requireActual('../ConversationHeader')));
jest.mock('../timeline/MessageList', () => mockWithRenderSpy(jest.requireActual('../timeline/MessageList')));

async function renderChat() {
    const fixture = await openConversationFixture();
    await fixture.sendText('first');
    const lastMessage = await fixture.sendText('second');
    await fixture.render(ConversationScreen);
    await screen.findByText('second');
    return { fixture, lastMessage };
}

test('typing and saving the draft re-render only the composer', async () => {
    const { fixture } = await renderChat();
    jest.clearAllMocks();

    fireEvent.changeText(screen.getByLabelText('Message'), 'typed');
    await act(() => fixture.clock.advance(DRAFT_SAVE_INTERVAL_MS));
    await fixture.waitForWrites();

    expect(AppText.mock.calls.map(([props]) => props.children)).toEqual([expect.stringContaining('typed')]);
    expect(MessageList).not.toHaveBeenCalled();
});

test('a receipt re-renders only its bubble', async () => {
    const { fixture, lastMessage } = await renderChat();
    jest.clearAllMocks();

    await act(() => fixture.setStatus(lastMessage, 'delivered'));

    expect(Bubble.mock.calls.map(([props]) => props.message.key)).toEqual([lastMessage.key]);
    expect(MessageList).not.toHaveBeenCalled();
    expect(ConversationHeader).not.toHaveBeenCalled();
});
