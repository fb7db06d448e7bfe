const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

/** The disappearing-message timers that a conversation can have, besides none. */
export const TIMER_OPTIONS_SECONDS = [5 * MINUTE, HOUR, DAY, WEEK, 4 * WEEK];
