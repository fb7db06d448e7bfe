import { randomBytes } from 'node:crypto';

export const TEST_PASSWORD = 'violet anchor drum';

/** The username is random, so that tests can share a server. */
export function createCredentials() {
    return { username: `user_${randomBytes(6).toString('hex')}`, password: TEST_PASSWORD };
}
