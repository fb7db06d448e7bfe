import * as v from 'valibot';

/** Announces a new disappearing-message timer, through the two header fields that every payload has. */
export const timerPayload = {
    type: 'timer',
    isSilent: true,
    contentSchema: v.object({}),
};

/** The higher revision wins, then the shorter timer. Revision 0 means that nobody has set one. */
export function isNewerTimer(timer, currentTimer) {
    if (timer.timerRevision !== currentTimer.timerRevision) {
        return timer.timerRevision > currentTimer.timerRevision;
    }
    const isShorter = (timer.expiresInSeconds ?? Infinity) < (currentTimer.expiresInSeconds ?? Infinity);
    return timer.timerRevision > 0 && isShorter;
}
