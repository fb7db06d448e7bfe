export { getAvatarColors } from './avatarColors';
export { ACCENTS, createColors, DEFAULT_ACCENT } from './colors';
export { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from './tokens';
