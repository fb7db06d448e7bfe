// The images in docs/images are these, with a reduced palette.
import { startChatWithPeer, test } from '../../e2e/support/peers';
import { joinTestRoom } from '../testing/testDevice';
import { capture, expect, getButton, getText, goBack, openChat, sendMessage } from './support';
import { drawLandscape } from './support/landscapes';

const PEER_USERNAMES = ['marsh_fox', 'grey_heron', 'juniper', 'oskar_k', 'amber_moth'];

async function deliverText(peer, conversationId, text, replyTo) {
    const { key } = await peer.messenger.composer.sendText(conversationId, { text, replyTo });
    return peer.waitForStatus(key, 'delivered');
}

async function deliverPhoto(peer, conversationId, photo, caption) {
    const { attachments } = peer.messenger;
    peer.adapters.pickers.queueSelection([photo]);
    const fileIds = await attachments.pickMedia(conversationId, 'photo');
    await attachments.sendDraft(conversationId, { fileIds, caption });
    await peer.waitForStatus((await peer.waitForText(conversationId, caption)).key, 'delivered');
}

/** Resolves to the message as `peer` stores it. */
async function sendToPeer(device, peer, conversationId, text) {
    await sendMessage(device, text);
    return peer.waitForText(conversationId, text);
}

/** Has `device` join a new room, and leaves it on Chats. */
async function joinRoom(device, admin, { name, otherMembers = [] }) {
    const { rooms } = admin.messenger;
    const roomId = await rooms.create({ name });
    for (const member of otherMembers) {
        await joinTestRoom({ roomId, admin, member });
    }
    await device.openLink(rooms.getInvite(roomId).inviteLink);
    await getButton(device, 'Ask to join').click();
    await getButton(device, 'Done').click();
    const [request] = await rooms.listRequests(roomId);
    await rooms.decide(roomId, [request.id], 'approved');
    return roomId;
}

test('readme', async ({ openSignedUpDevice, openPeer }) => {
    const device = await openSignedUpDevice('river_owl');
    const [marsh, heron, juniper, oskar, amber] = await Promise.all(PEER_USERNAMES.map(openPeer));
    await getButton(device, 'No thanks').click();
    await getButton(device, 'Connect').click();
    await capture(device, 'connect');
    await goBack(device);

    for (const [peer, text] of [
        [amber, 'Thank you, that made my day'],
        [oskar, 'The train gets in at ten past six'],
        [heron, 'Thursday works for me'],
    ]) {
        await sendToPeer(device, peer, await startChatWithPeer(device, peer), text);
        await goBack(device);
    }

    const roomId = await joinRoom(device, marsh, { name: 'Coast walkers', otherMembers: [heron, juniper] });
    await openChat(device, 'Coast walkers');
    await deliverText(marsh, roomId, 'Saturday is on. We start from the harbour at nine');
    const question = await deliverText(marsh, roomId, 'Who has a first aid kit?');
    await heron.waitForText(roomId, question.content.text);
    const answer = await deliverText(heron, roomId, 'I do, and spare socks', question.key);
    for (const peer of [marsh, juniper]) {
        await peer.waitForText(roomId, answer.content.text);
        await peer.messenger.composer.react(answer.key, '👍');
    }
    await sendToPeer(device, marsh, roomId, 'I’ll bring the map');
    await deliverText(juniper, roomId, 'Sunny until four ☀️');
    await sendToPeer(device, marsh, roomId, 'See you all there');
    await capture(device, 'room');
    await goBack(device);

    const chatId = await startChatWithPeer(device, marsh);
    await sendToPeer(device, marsh, chatId, 'Did you reach the hut?');
    await deliverText(marsh, chatId, 'Just before sunset');
    await deliverPhoto(marsh, chatId, await drawLandscape(device, { index: 0, height: 900 }), 'Worth every step');
    const reply = await sendToPeer(device, marsh, chatId, 'That view! Take me along');
    await marsh.messenger.composer.react(reply.key, '❤️');
    await deliverText(marsh, chatId, 'Deal. You carry the flask');
    await capture(device, 'chat');
    await goBack(device);

    const bookClubId = await joinRoom(device, amber, { name: 'Book club' });
    await deliverText(amber, bookClubId, 'Two chapters to go');
    const juniperChatId = await startChatWithPeer(device, juniper);
    await goBack(device);
    await deliverText(juniper, juniperChatId, 'Are you around?');
    await deliverText(juniper, juniperChatId, 'I left the keys next door');
    await expect(getText(device, 'I left the keys next door')).toBeVisible();
    await capture(device, 'chats');
});
