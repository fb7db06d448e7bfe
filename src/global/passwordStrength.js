import { PASSWORD_MIN_LENGTH } from './limits';
import { countGraphemes } from './validation';

/** zxcvbn can take seconds on a longer password. */
const RATED_LENGTH = 32;
const RATINGS_BY_SCORE = ['weak', 'weak', 'fair', 'good', 'strong'];

/** @returns {'too_short' | 'weak' | 'fair' | 'good' | 'strong'} */
export function ratePassword(password, username) {
    if (countGraphemes(password) < PASSWORD_MIN_LENGTH) {
        return 'too_short';
    }
    // Required here so that its 830 KB of dictionaries are not evaluated at launch.
    const zxcvbn = require('zxcvbn');
    return RATINGS_BY_SCORE[zxcvbn(password.slice(0, RATED_LENGTH), [username, 'tacet']).score];
}
