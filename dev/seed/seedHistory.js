import { createServices } from '~/services/createServices';

import { createNodeAdapters } from '../testing/nodeAdapters';
import { joinTestRoom } from '../testing/testDevice';
import { waitUntil } from '../testing/waitUntil';
import { TEST_LOGIN_PASSWORD, TEST_LOGIN_USERNAMES } from './testLogins';

const ROOM = { name: 'Saturday hikers', codePhrase: 'blue kettle' };

async function signUp({ serverUrl, username }) {
    const services = createServices(createNodeAdapters({ config: { defaultServerUrl: serverUrl } }));
    await services.start();
    await services.account.signUp({ username, password: TEST_LOGIN_PASSWORD });
    await services.account.finishOnboarding();
    return { username, services, messenger: services.getMessenger() };
}

async function startChat(user, peer) {
    const { contacts } = user.messenger;
    return contacts.startChat(await contacts.findByUsername(peer.username));
}

/** Sends each `[sender, text]` once every member has stored the one before it. Returns the messages. */
async function sendTexts({ conversationId, members, lines }) {
    const messages = [];
    for (const [sender, text] of lines) {
        await sender.messenger.conversations.markRead(conversationId);
        const message = await sender.messenger.composer.sendText(conversationId, { text });
        for (const member of members) {
            await waitUntil(() => member.messenger.history.getMessage(message.key));
        }
        messages.push(message);
    }
    return messages;
}

async function seedDirectChat(first, second, lines) {
    const conversationId = await startChat(first, second);
    await startChat(second, first);
    return sendTexts({ conversationId, members: [first, second], lines });
}

async function seedRoom(admin, otherMembers, lines) {
    const roomId = await admin.messenger.rooms.create(ROOM);
    for (const member of otherMembers) {
        await joinTestRoom({ roomId, admin, member, codePhrase: ROOM.codePhrase });
    }
    await sendTexts({ conversationId: roomId, members: [admin, ...otherMembers], lines });
}

function serializeStorage({ secureValues, databases }) {
    return {
        secureValues: Object.fromEntries(secureValues),
        databases: Object.fromEntries([...databases].map(([name, values]) => [name, Object.fromEntries(values)])),
    };
}

/** Signs the test logins up and has them chat through the real services. Returns each device's storage by username. */
export async function seedHistory(serverUrl) {
    const users = await Promise.all(TEST_LOGIN_USERNAMES.map(username => signUp({ serverUrl, username })));
    const [fox, heron, moth] = users;

    await seedDirectChat(moth, fox, [
        [moth, 'Did you finish the book I lent you?'],
        [fox, 'Two chapters left. No spoilers!'],
        [moth, 'Not a word. Bring it on Saturday.'],
    ]);
    await seedRoom(
        fox,
        [heron, moth],
        [
            [fox, 'Ridge trail this weekend? The forecast looks clear.'],
            [heron, "I'm in. The 7:40 train gets us there by nine."],
            [moth, "I'll bring the map and a big flask of tea."],
            [heron, 'Platform 2, then. See you both there.'],
        ],
    );
    const [firstMessage] = await seedDirectChat(heron, fox, [
        [heron, 'I found the café you told me about.'],
        [fox, 'The one behind the library?'],
        [heron, 'That one. You were right about the cardamom buns.'],
        [fox, 'I usually am. Same place on Thursday?'],
        [heron, 'Thursday works.'],
        [heron, 'Is half past four too early?'],
    ]);
    await fox.messenger.composer.react(firstMessage.key, '❤️');

    await Promise.all(users.map(user => user.services.stop()));
    return Object.fromEntries(users.map(user => [user.username, serializeStorage(user.services.adapters.storage)]));
}
