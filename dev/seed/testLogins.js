export const TEST_LOGIN_USERNAMES = ['maple_fox', 'quiet_heron', 'amber_moth'];
export const TEST_LOGIN_PASSWORD = 'violet anchor drum';

/** The file in dev/public that carries each test login's device storage to the preview. */
export const TEST_LOGIN_FILE_NAME = 'test-logins.json';
