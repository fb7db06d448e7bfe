import { describeVerification } from '../contact/verificationOutcome';

const contact = { accountId: 'fox', username: 'marsh_fox', isVerified: true };

test('a matching code of the contact verifies them', () => {
    expect(describeVerification({ status: 'verified', contact }, contact)).toMatchObject({
        isVerified: true,
        title: 'marsh_fox is verified',
    });
});

test('a valid code of another account does not verify the contact', () => {
    const scan = { status: 'verified', contact: { ...contact, accountId: 'heron' } };

    expect(describeVerification(scan, contact)).toMatchObject({ isVerified: false, title: 'Not marsh_fox’s code' });
});

test('a mismatch is an error', () => {
    expect(describeVerification({ status: 'mismatch', contact }, contact)).toMatchObject({
        isVerified: false,
        tone: 'error',
    });
});

test('a match mentions a device that is still unverified', () => {
    const scan = { status: 'verified', contact: { ...contact, isVerified: false } };

    expect(describeVerification(scan, contact).description).toContain('another device');
});
