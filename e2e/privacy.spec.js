import { expect, getButton, getText, goBack, openChat, sendMessage, startChat, test } from './support';

const LOCAL_PROTOCOLS = ['blob:', 'data:'];

function listContactedHosts(device) {
    const urls = device.requestedUrls.map(url => new URL(url));
    return new Set(urls.filter(url => !LOCAL_PROTOCOLS.includes(url.protocol)).map(url => url.host));
}

test('the app contacts no host but its server', async ({ openSignedUpDevice, previewUrl, server }) => {
    const sender = await openSignedUpDevice('river_owl');
    const recipient = await openSignedUpDevice('stone_wren');

    // A link invites a preview request, and a scanner a decoder download.
    await startChat(sender, 'stone_wren');
    await sendMessage(sender, 'Read https://link.invalid/article');
    await openChat(recipient, 'river_owl');
    await expect(getText(recipient, 'link.invalid').first()).toBeVisible();
    await goBack(recipient);
    await getButton(recipient, 'Connect').click();
    await recipient.page.getByRole('tab', { name: 'Scan QR' }).click();
    await expect(recipient.page.getByTestId('qr-scanner')).toBeVisible();

    // The preview's host serves the files that a phone has installed.
    const expectedHosts = new Set([new URL(previewUrl).host, new URL(server.url).host]);
    expect(listContactedHosts(sender)).toEqual(expectedHosts);
    expect(listContactedHosts(recipient)).toEqual(expectedHosts);
});
