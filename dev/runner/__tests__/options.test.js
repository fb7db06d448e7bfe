import { parseOptions } from '../options';

test('an option replaces only its own default', () => {
    expect(parseOptions(['--metro-port', '9000'])).toEqual({ isOnLan: false, serverPort: 8470, metroPort: 9000 });
});

test.each(['--help', '--server-port=http'])('%s fails with the usage', argument => {
    expect(() => parseOptions([argument])).toThrow('Usage: npm run dev');
});
