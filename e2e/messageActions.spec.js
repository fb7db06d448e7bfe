import {
    expect,
    getButton,
    getField,
    getText,
    goBack,
    openChat,
    sendMessage,
    startChat,
    test,
    unlock,
} from './support';
import {
    chooseMessageAction,
    chooseTimer,
    confirmDialog,
    getMessage,
    getStatus,
    openConnectedDevices,
    openContactInfo,
    swipeMessage,
} from './support/conversation';

test('reply: a swiped message is quoted on both devices', async ({ openSignedUpDevice }) => {
    const [owl, fox] = await openConnectedDevices(openSignedUpDevice, 'Lunch at noon?');

    await swipeMessage(fox, 'Lunch at noon?');
    await expect(getText(fox, 'Replying to river_owl')).toBeVisible();
    await sendMessage(fox, 'Make it one');

    await expect(getButton(fox, 'Replying to river_owl: Lunch at noon?')).toBeVisible();
    await expect(getButton(owl, 'Replying to You: Lunch at noon?')).toBeVisible();
});

test('reaction: the sender sees who reacted, and the removal', async ({ openSignedUpDevice }) => {
    const [owl, fox] = await openConnectedDevices(openSignedUpDevice, 'I passed');

    await chooseMessageAction(fox, 'I passed', 'React with 👍');
    await getButton(owl, 'Reactions: 👍 1').click();
    await expect(owl.page.getByTestId('reaction')).toContainText('marsh_fox');

    await getButton(fox, 'Reactions: 👍 1').click();
    await getButton(fox, 'Remove').click();
    await expect(getButton(owl, 'Reactions: 👍 1')).toBeHidden();
});

test('edit: the peer sees the new text, marked as edited', async ({ openSignedUpDevice }) => {
    const [owl, fox] = await openConnectedDevices(openSignedUpDevice, 'Meet at 7');

    await chooseMessageAction(owl, 'Meet at 7', 'Edit');
    await expect(getField(owl, 'Message')).toHaveValue('Meet at 7');
    await getField(owl, 'Message').fill('Meet at 8');
    await getButton(owl, 'Save edit').click();

    await expect(getMessage(fox, 'Meet at 8')).toContainText('edited');
    await expect(getMessage(fox, 'Meet at 7')).toBeHidden();
});

test('delete for everyone: both devices replace the text with a marker', async ({ openSignedUpDevice }) => {
    const [owl, fox] = await openConnectedDevices(openSignedUpDevice, 'Wrong chat');

    await chooseMessageAction(owl, 'Wrong chat', 'Delete for everyone');
    await confirmDialog(owl, 'Delete');

    await expect(getMessage(owl, 'You deleted this message')).toBeVisible();
    await expect(getMessage(fox, 'This message was deleted')).toBeVisible();
    await expect(fox.page.getByText('Wrong chat')).toHaveCount(0);
});

test('a local delete leaves the message with the peer', async ({ openSignedUpDevice }) => {
    const [owl, fox] = await openConnectedDevices(openSignedUpDevice, 'Keep this');

    await chooseMessageAction(owl, 'Keep this', 'Delete for me');
    await confirmDialog(owl, 'Delete');

    await expect(getMessage(owl, 'Keep this')).toBeHidden();
    await expect(getMessage(fox, 'Keep this')).toBeVisible();
});

test('forward: a third person receives the text, marked as forwarded', async ({ openSignedUpDevice }) => {
    const [[, fox], heron] = await Promise.all([
        openConnectedDevices(openSignedUpDevice, 'Gate code 4821'),
        openSignedUpDevice('grey_heron'),
    ]);
    await goBack(fox);
    await startChat(fox, 'grey_heron');
    await goBack(fox);
    await openChat(fox, 'river_owl');

    await chooseMessageAction(fox, 'Gate code 4821', 'Forward');
    await fox.page.getByRole('checkbox', { name: 'grey_heron' }).click();
    await getButton(fox, 'Send').click();

    await openChat(heron, 'marsh_fox');
    await expect(getMessage(heron, 'Gate code 4821')).toContainText('Forwarded');
});

test('disappearing: a message expires while the app is closed', async ({ openSignedUpDevice }) => {
    const [owl, fox] = await openConnectedDevices(openSignedUpDevice, 'This one stays');
    await openContactInfo(owl);
    await chooseTimer(owl, '5 minutes');
    await goBack(owl);
    await expect(getText(fox, 'river_owl set messages to disappear after 5 minutes')).toBeVisible();
    await sendMessage(owl, 'Burn after reading');
    await expect(getStatus(owl, 'Burn after reading', 'Delivered')).toBeVisible();

    await fox.page.clock.setSystemTime(Date.now() + 6 * 60_000);
    await fox.launch();
    await unlock(fox);
    await openChat(fox, 'river_owl');

    await expect(getMessage(fox, 'This one stays')).toBeVisible();
    await expect(fox.page.getByText('Burn after reading')).toHaveCount(0);
});
