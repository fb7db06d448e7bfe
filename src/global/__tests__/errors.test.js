import { AppError, getErrorMessage } from '../errors';

test('a known code has its own message', () => {
    expect(getErrorMessage(new AppError('username_unavailable'))).toBe('Username unavailable');
});

test('a rate limit says how long to wait', () => {
    const error = new AppError('rate_limited', { retry_after_seconds: 90 });

    expect(getErrorMessage(error)).toBe('Too many attempts. Try again in 2 minutes.');
});

test.each([new Error('SQLITE_FULL'), new AppError('constructor'), null])('%s gets the general message', error => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
});
