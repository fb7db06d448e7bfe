/**
 * What to tell the user after scanning a code to verify `contact`. `scan` is the result of
 * `contacts.resolveCode`. Returns the props of an EmptyState, and `isVerified`.
 */
export function describeVerification(scan, contact) {
    const { username } = contact;
    const isExpectedAccount = scan.contact?.accountId === contact.accountId;

    if (scan.status === 'verified' && isExpectedAccount) {
        const remainingNote = scan.contact.isVerified ? '' : ' They have another device that you haven’t verified.';
        return {
            isVerified: true,
            icon: 'shield-check',
            title: scan.contact.isVerified ? `${username} is verified` : 'Device verified',
            description: `The code matches their device, so nobody is in between.${remainingNote}`,
        };
    }
    if (scan.status === 'mismatch' && isExpectedAccount) {
        return {
            isVerified: false,
            icon: 'shield-alert',
            tone: 'error',
            title: 'Fingerprints don’t match',
            description: `This code matches none of the devices listed for ${username}. Someone may be intercepting this chat. Don’t send anything private until a scan matches.`,
        };
    }
    const descriptions = {
        own: `That’s your own code. Scan the one on ${username}’s phone.`,
        room: 'That’s a room’s code.',
        foreign: 'That code isn’t from Tacet.',
        other_server: 'That code belongs to an account on another server.',
    };
    return {
        isVerified: false,
        icon: 'qrcode-remove',
        tone: 'warning',
        title: `Not ${username}’s code`,
        description: descriptions[scan.status] ?? 'That code belongs to someone else.',
    };
}
