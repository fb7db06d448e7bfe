/** Each entry is [background, foreground]. A foreground is also legible as a sender name on an incoming bubble. */
export const AVATAR_PALETTE = {
    dark: [
        ['#4A2427', '#FFA8A3'],
        ['#4A2D18', '#FFB784'],
        ['#423512', '#EBCB6B'],
        ['#313C17', '#BFDA7A'],
        ['#1B3E26', '#8CDDA1'],
        ['#123E39', '#74DECD'],
        ['#133B4A', '#7DD5F2'],
        ['#1D3557', '#9CC5FF'],
        ['#2C2F5C', '#B6BBFF'],
        ['#3A2A57', '#D2B4FF'],
        ['#47264A', '#EEA9F0'],
        ['#4C2338', '#FFA6C9'],
    ],
    light: [
        ['#FFE0DD', '#A82A26'],
        ['#FFE4CC', '#934306'],
        ['#FAEDBE', '#755700'],
        ['#E5F2C4', '#4A6309'],
        ['#D3F3DA', '#17692F'],
        ['#CDF2EB', '#08665B'],
        ['#D0EFFA', '#08617E'],
        ['#D9E8FF', '#1A57AD'],
        ['#E2E4FF', '#4348B8'],
        ['#ECE0FF', '#6B39B5'],
        ['#F9DEFA', '#8D2C92'],
        ['#FFDEEB', '#A5245E'],
    ],
};

/** Returns the colour pair for an account or room ID. Every device computes the same pair for one ID. */
export function getAvatarColors(id, isDark) {
    const palette = isDark ? AVATAR_PALETTE.dark : AVATAR_PALETTE.light;
    const hash = [...id].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 65521, 0);
    const [background, foreground] = palette[hash % palette.length];
    return { background, foreground };
}
