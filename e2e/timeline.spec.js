import { expect, getButton, getText, goBack, openChat, sendMessage } from './support';
import { getMessage } from './support/conversation';
import { sendNumberedMessages, startChatWithPeer, test } from './support/peers';

async function openChatWithPeer({ openSignedUpDevice, openPeer }) {
    const [device, peer] = await Promise.all([openSignedUpDevice('river_owl'), openPeer('marsh_fox')]);
    return { device, peer, conversationId: await startChatWithPeer(device, peer) };
}

async function scrollTimeline({ page }, deltaY) {
    await page.getByTestId('timeline').hover();
    await page.mouse.wheel(0, deltaY);
}

/** Each scroll reaches only the start of the messages that are loaded. */
async function scrollUpTo(device, locator) {
    await expect(async () => {
        await scrollTimeline(device, -2000);
        await expect(locator).toBeInViewport({ ratio: 0.95, timeout: 100 });
    }).toPass({ intervals: [50], timeout: 60_000 });
}

test('the timeline follows new messages while it is at the end', async ({ openSignedUpDevice, openPeer }) => {
    const { device, peer, conversationId } = await openChatWithPeer({ openSignedUpDevice, openPeer });

    await sendNumberedMessages(peer, conversationId, 60);

    await expect(getMessage(device, 'Message 60.')).toBeInViewport({ ratio: 0.95 });
});

test('an arriving message does not move what is being read', async ({ openSignedUpDevice, openPeer }) => {
    const { device, peer, conversationId } = await openChatWithPeer({ openSignedUpDevice, openPeer });
    await sendNumberedMessages(peer, conversationId, 40);
    await expect(getMessage(device, 'Message 40.')).toBeInViewport({ ratio: 0.95 });
    await scrollUpTo(device, getText(device, 'Only the two of you'));
    await scrollTimeline(device, -5000);
    await expect(getText(device, 'Only the two of you')).toBeInViewport({ ratio: 1 });
    const initialBox = await getMessage(device, 'Message 5.').boundingBox();

    await peer.sendText(conversationId, 'One more');

    await expect(getButton(device, 'Scroll to latest, 1 unread message')).toBeVisible();
    expect(await getMessage(device, 'Message 5.').boundingBox()).toEqual(initialBox);
    await getButton(device, 'Scroll to latest, 1 unread message').click();
    await expect(getMessage(device, 'One more')).toBeInViewport({ ratio: 0.95 });
});

test('a chat opens at its first unread message, and sending jumps to the end', async ({
    openSignedUpDevice,
    openPeer,
}) => {
    const { device, peer, conversationId } = await openChatWithPeer({ openSignedUpDevice, openPeer });
    await sendMessage(device, 'Back soon');
    await goBack(device);
    await sendNumberedMessages(peer, conversationId, 150);

    await openChat(device, 'marsh_fox');

    await expect(getText(device, 'Unread messages')).toBeInViewport();
    await expect(getMessage(device, 'Message 1.')).toBeInViewport();
    await sendMessage(device, 'Caught up');
    await expect(getMessage(device, 'Caught up')).toBeInViewport({ ratio: 0.95 });
});

test('reply: a quote scrolls to an original outside the loaded window', async ({ openSignedUpDevice, openPeer }) => {
    const { device, peer, conversationId } = await openChatWithPeer({ openSignedUpDevice, openPeer });
    const messages = await sendNumberedMessages(peer, conversationId, 450);
    await peer.messenger.composer.sendText(conversationId, { text: 'About that', replyTo: messages[59].key });

    await getButton(device, 'Replying to marsh_fox: Message 60.').click();

    await expect(getMessage(device, 'About that')).toBeHidden();
    await expect(getMessage(device, 'Message 60.')).toBeInViewport({ ratio: 0.95 });
});

test('scrolling up pages through the whole history', async ({ openSignedUpDevice, openPeer }) => {
    const { device, peer, conversationId } = await openChatWithPeer({ openSignedUpDevice, openPeer });
    await sendNumberedMessages(peer, conversationId, 450);
    await expect(getMessage(device, 'Message 450.')).toBeInViewport();

    await scrollUpTo(device, getMessage(device, 'Message 1.'));
});

async function receiveBacklog({ device, peer, conversationId }, messageCount) {
    await device.setOnline(false);
    await sendNumberedMessages(peer, conversationId, messageCount, { expectedStatus: 'sent' });
    await device.setOnline(true);
}

test('the timeline follows a backlog to its last message', async ({ openSignedUpDevice, openPeer }) => {
    const chat = await openChatWithPeer({ openSignedUpDevice, openPeer });

    await receiveBacklog(chat, 250);

    await expect(getMessage(chat.device, 'Message 250.')).toBeInViewport({ ratio: 0.95 });
});

test('scrolling up after a backlog reaches its first message', async ({ openSignedUpDevice, openPeer }) => {
    const chat = await openChatWithPeer({ openSignedUpDevice, openPeer });
    await receiveBacklog(chat, 90);
    await expect(getMessage(chat.device, 'Message 90.')).toBeInViewport({ ratio: 0.95 });

    await scrollUpTo(chat.device, getMessage(chat.device, 'Message 1.'));
});
