export { getAvatarColors } from './avatarColors';
export { ACCENTS, createColors, DEFAULT_ACCENT } from './colors';
export { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from './tokens';
