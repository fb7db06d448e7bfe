import { parseArgs } from 'node:util';

import { SetupError } from './checks';

const USAGE = 'Usage: npm run dev -- [--lan] [--server-port PORT] [--metro-port PORT]';
const OPTIONS = {
    lan: { type: 'boolean', default: false },
    'server-port': { type: 'string', default: '8470' },
    'metro-port': { type: 'string', default: '8081' },
};

function parsePort(text) {
    if (!/^\d+$/.test(text)) {
        throw new Error(`Port '${text}' is not a number`);
    }
    return Number(text);
}

export function parseOptions(commandArguments) {
    try {
        const { values } = parseArgs({ args: commandArguments, options: OPTIONS });
        return {
            isOnLan: values.lan,
            serverPort: parsePort(values['server-port']),
            metroPort: parsePort(values['metro-port']),
        };
    } catch (error) {
        throw new SetupError(`${error.message}\n${USAGE}`);
    }
}
