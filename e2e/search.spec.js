import { expect, getButton, getField, getText, goBack } from './support';
import { sendNumberedMessages, startChatWithPeer, test } from './support/peers';

test('message search: ignores case and accents, and opens the chat at an old message', async ({
    openSignedUpDevice,
    openPeer,
}) => {
    const [device, peer] = await Promise.all([openSignedUpDevice('river_owl'), openPeer('marsh_fox')]);
    const conversationId = await startChatWithPeer(device, peer);
    await goBack(device);
    await peer.sendText(conversationId, 'Meet me at Café Zoë');
    await sendNumberedMessages(peer, conversationId, 80);

    await getButton(device, 'Search chats').click();
    await getField(device, 'Search chats and messages').fill('CAFE zoe');
    await device.page.getByRole('button', { name: /Meet me at Café Zoë/ }).click();

    await expect(getField(device, 'Message')).toBeVisible();
    await expect(getText(device, 'Meet me at Café Zoë')).toBeInViewport();
});
