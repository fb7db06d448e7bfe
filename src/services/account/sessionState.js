export const INITIAL_SESSION_STATE = {
    /** @type {'loading' | 'signedOut' | 'locked' | 'unlocked'} */
    phase: 'loading',
    accountId: null,
    username: null,
    serverUrl: null,
    /** How many times the app has locked because the user left it. */
    lockCount: 0,
    /** True from sign-up or sign-in until the biometrics offer has been answered. */
    isOnboarding: false,
    /** @type {'unauthorized' | 'revoked' | null} Set when the server, not the user, ended the session. */
    signOutReason: null,
};
