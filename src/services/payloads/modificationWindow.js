const MODIFICATION_WINDOW_MS = 24 * 60 * 60 * 1000;

/** Whether the author may still edit or delete `message` at `time`, which is on the author's clock. */
export function isWithinModificationWindow(message, time) {
    return time - message.sentAt <= MODIFICATION_WINDOW_MS;
}
