import {
    describeMessage,
    describeNotice,
    formatDate,
    formatDay,
    formatDuration,
    formatFileSize,
    formatListTime,
    formatTime,
    formatTimer,
    getConversationName,
} from '../formatting';

const NOW = new Date(2027, 2, 10, 0, 5).getTime();

test('a time from today is listed as its clock time', () => {
    expect(formatListTime(NOW - 60_000, NOW)).toBe(formatTime(NOW - 60_000));
});

test('a time from just before midnight is listed as Yesterday', () => {
    expect(formatListTime(NOW - 600_000, NOW)).toBe('Yesterday');
});

test('a day from another year includes the year', () => {
    const timestamp = new Date(2026, 11, 1).getTime();

    expect(formatDay(timestamp, NOW)).toBe(formatDate(timestamp));
});

test.each([
    [0, '0:00'],
    [59.6, '1:00'],
    [3725, '1:02:05'],
])('a duration of %d seconds reads %s', (seconds, expectedText) => {
    expect(formatDuration(seconds)).toBe(expectedText);
});

test.each([
    [null, 'Off'],
    [300, '5 minutes'],
    [86_400, '1 day'],
    [2_419_200, '4 weeks'],
])('a timer of %s seconds reads %s', (seconds, expectedText) => {
    expect(formatTimer(seconds)).toBe(expectedText);
});

test.each([
    [0, '0 B'],
    [1536, '1.5 KB'],
    [104_857_600, '100 MB'],
])('a size of %d bytes reads %s', (sizeBytes, expectedText) => {
    expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test('a nickname replaces the username', () => {
    expect(getConversationName({ title: 'marsh_fox', nickname: 'Mum' })).toBe('Mum');
});

test('a room whose name is not yet known has a generic name', () => {
    expect(getConversationName({ title: null, nickname: null })).toBe('Private room');
});

test.each([
    [{ kind: 'image', file_name: 'IMG_1.jpg' }, 'Photo'],
    [{ kind: 'image', text: 'The view' }, 'The view'],
    [{ kind: 'file', file_name: 'lease.pdf' }, 'lease.pdf'],
])('the attachment %j is described as %s', (content, expectedText) => {
    expect(describeMessage({ type: 'attachment', content })).toBe(expectedText);
});

test('a notice about the user is in the second person', () => {
    expect(describeNotice({ kind: 'member_promoted', username: 'river_owl', isOwn: true })).toBe(
        'You are now an admin',
    );
});
