import { find as findLinks } from 'linkifyjs';
import { isEmojiPresentation, isExtendedPictographic } from 'unicode-segmenter/emoji';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { findInviteCodes } from '~/global/inviteCodes';

const MAX_LARGE_EMOJI_COUNT = 3;
const MAX_LARGE_EMOJI_TEXT_LENGTH = 64;
const EMOJI_VARIATION_SELECTOR = '\uFE0F';
const LETTER_PATTERN = /\p{L}/u;
// Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const RIGHT_TO_LEFT_OVERRIDE = '\u202E';
const BIDI_CONTROL_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WEB_ADDRESS_PATTERN = /^https?:\/\//i;

function isEmoji(grapheme) {
    const codePoint = grapheme.codePointAt(0);
    return (
        isEmojiPresentation(codePoint) ||
        grapheme.includes(EMOJI_VARIATION_SELECTOR) ||
        (isExtendedPictographic(codePoint) && grapheme.length > 1)
    );
}

export function findLastEmoji(text) {
    return [...splitGraphemes(text)].findLast(isEmoji);
}

/** True for one to three emoji and nothing else but whitespace. */
export function isShortEmojiText(text) {
    if (text.length > MAX_LARGE_EMOJI_TEXT_LENGTH) {
        return false;
    }
    const graphemes = [...splitGraphemes(text.replace(/\s/g, ''))];
    return graphemes.length > 0 && graphemes.length <= MAX_LARGE_EMOJI_COUNT && graphemes.every(isEmoji);
}

/**
 * A text's direction is that of its first letter, as in the Unicode bidirectional algorithm. An override also reverses
 * whatever follows the text, such as the space that a bubble reserves for its time.
 */
export function isRightToLeft(text) {
    return text.includes(RIGHT_TO_LEFT_OVERRIDE) || RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '');
}

/**
 * A user invite is never a link: opening it marks a key as verified, which a message from an unverified key must
 * not be able to prompt.
 */
function findOpenableLinks(text) {
    const invites = findInviteCodes(text);
    const overlapsInvite = link => invites.some(({ start, end }) => link.start < end && start < link.end);
    const webLinks = findLinks(text, 'url', { defaultProtocol: 'https' }).filter(
        link => WEB_ADDRESS_PATTERN.test(link.href) && !overlapsInvite(link),
    );
    const roomLinks = invites
        .filter(invite => invite.kind === 'room')
        .map(({ code, start, end }) => ({ value: code, href: code, start, end }));
    return [...webLinks, ...roomLinks].sort((first, second) => first.start - second.start);
}

/** Splits `text` into `{text, url}` segments. `url` is null except for http and https addresses and room invites. */
export function splitLinks(text) {
    const segments = [];
    let offset = 0;
    for (const link of findOpenableLinks(text)) {
        segments.push({ text: text.slice(offset, link.start), url: null }, { text: link.value, url: link.href });
        offset = link.end;
    }
    segments.push({ text: text.slice(offset), url: null });
    return segments.filter(segment => segment.text !== '');
}

/**
 * Where `url` really leads. `host` omits the user information before an "@", and `hasNonAsciiHost` flags letters
 * that may imitate another site's. Bidi controls, which could reorder the displayed text, are percent-encoded.
 */
export function getLinkDestination(url) {
    const address = url.replace(BIDI_CONTROL_PATTERN, control => encodeURIComponent(control));
    const authority = address.replace(WEB_ADDRESS_PATTERN, '').split(/[/\\?#]/)[0];
    const host = authority.slice(authority.lastIndexOf('@') + 1).toLowerCase();
    return { address, host, hasNonAsciiHost: /[^ -~]/.test(host) };
}
