import { ACCENTS, createColors, DEFAULT_ACCENT, getAvatarColors } from '~/global/theme';
import { AVATAR_PALETTE } from '~/global/theme/avatarColors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = [
    'background',
    'surface',
    'surfaceRaised',
    'sheet',
    'incomingBubble',
    'accentContainer',
    'warningContainer',
    'errorContainer',
];
const TEXT_PAIRS = [
    ...['text', 'textSecondary', 'accent', 'warning', 'error'].flatMap(text =>
        SURFACES.map(surface => [text, surface]),
    ),
    ['text', 'surfaceSelected'],
    ['onAccent', 'accent'],
    ['onError', 'error'],
    ['onOutgoingBubble', 'outgoingBubble'],
    ['outgoingTimestamp', 'outgoingBubble'],
];

/** Relative luminance of a #RRGGBB colour, as defined by WCAG 2. */
function computeLuminance(color) {
    const [red, green, blue] = color
        .match(/\w\w/g)
        .map(hex => parseInt(hex, 16) / 255)
        .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(foreground, background) {
    const luminances = [computeLuminance(foreground), computeLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
}

describe.each(['dark', 'light'])('%s theme', scheme => {
    const isDark = scheme === 'dark';

    test.each(Object.keys(ACCENTS))('all text has a contrast of 4.5 with the %s accent', accent => {
        const colors = createColors({ isDark, accent });

        expect(TEXT_PAIRS.filter(([text, surface]) => hasLowContrast(colors[text], colors[surface]))).toEqual([]);
    });

    test('avatar initials have a contrast of 4.5', () => {
        expect(
            AVATAR_PALETTE[scheme].filter(([background, foreground]) => hasLowContrast(foreground, background)),
        ).toEqual([]);
    });

    test('sender names have a contrast of 4.5 on an incoming bubble', () => {
        const { incomingBubble } = createColors({ isDark, accent: DEFAULT_ACCENT });

        expect(AVATAR_PALETTE[scheme].filter(([, foreground]) => hasLowContrast(foreground, incomingBubble))).toEqual(
            [],
        );
    });
});

test('an unknown accent selects the default', () => {
    expect(createColors({ isDark: true, accent: 'removed' })).toEqual(
        createColors({ isDark: true, accent: DEFAULT_ACCENT }),
    );
});

test('IDs are distributed over all 12 avatar colours', () => {
    const backgrounds = Array.from({ length: 200 }, (_, index) => getAvatarColors(`id-${index}`, true).background);

    expect(new Set(backgrounds).size).toBe(12);
});
