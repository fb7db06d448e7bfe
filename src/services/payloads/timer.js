import * as v from 'valibot';

// Revisions are wall-clock times. The margin admits any wrong clock that a phone can have.
const MAX_REVISION_LEAD_MS = 100 * 365 * 24 * 60 * 60 * 1000;

/** Announces a new disappearing-message timer, through the two header fields that every payload has. */
export const timerPayload = {
    type: 'timer',
    isSilent: true,
    contentSchema: v.object({}),
};

/**
 * The higher revision wins, then the shorter timer. Revision 0 means that nobody has set one. The upper bound moves
 * with `now`, so that no peer can choose a revision that has no valid successor.
 */
export function isNewerTimer(timer, currentTimer, now) {
    if (timer.timerRevision > now + MAX_REVISION_LEAD_MS) {
        return false;
    }
    if (timer.timerRevision !== currentTimer.timerRevision) {
        return timer.timerRevision > currentTimer.timerRevision;
    }
    const isShorter = (timer.expiresInSeconds ?? Infinity) < (currentTimer.expiresInSeconds ?? Infinity);
    return timer.timerRevision > 0 && isShorter;
}
