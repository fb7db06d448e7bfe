/**
 * Drives the app's real services against two server nodes while servers, PostgreSQL, sockets and devices fail.
 * The last line of output is JSON, and the exit code is 1 unless every message arrived once and in order.
 *
 * Usage: npm run test:faults -- [--short] [--seed TEXT]
 *
 * The seed fixes the workload and the sequence of faults. Their timing relative to each other still varies.
 */
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createDevices } from './population';
import { startPostgresCluster } from './postgresCluster';
import { runScenario } from './scenario';
import { startServerNode } from './serverNode';

const NODE_COUNT = 2;
const FULL_SIZE = { deviceCount: 20, messageCount: 10_000 };
const SHORT_SIZE = { deviceCount: 10, messageCount: 1500 };

async function runInTemporaryCluster({ deviceCount, messageCount, seed }) {
    const postgres = await startPostgresCluster();
    const attachmentDirectory = await mkdtemp(path.join(os.tmpdir(), 'tacet-attachments-'));
    const nodes = [];
    const devices = [];
    try {
        while (nodes.length < NODE_COUNT) {
            nodes.push(await startServerNode({ databaseUrl: postgres.databaseUrl, attachmentDirectory }));
        }
        await createDevices({ devices, deviceCount, nodes, seed });
        return await runScenario({ postgres, nodes, devices, messageCount, seed });
    } finally {
        await Promise.allSettled(devices.map(async device => (await device.getDevice()).stop()));
        await Promise.allSettled(nodes.map(node => node.kill()));
        await postgres.remove();
        await rm(attachmentDirectory, { recursive: true, force: true });
    }
}

async function main() {
    const { values } = parseArgs({ options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' } } });
    const size = values.short ? SHORT_SIZE : FULL_SIZE;
    console.log(`Sending ${size.messageCount} messages from ${size.deviceCount} devices, with seed ${values.seed}`);

    const startTime = performance.now();
    const result = await runInTemporaryCluster({ ...size, seed: values.seed });
    const durationSeconds = Math.round((performance.now() - startTime) / 1000);
    console.log(JSON.stringify({ ...result, seed: values.seed, duration_seconds: durationSeconds }));

    const failureCounts = [result.lost_count, result.duplicate_count, result.reordered_count, result.undelivered_count];
    process.exitCode = failureCounts.some(count => count > 0) ? 1 : 0;
}

main().catch(error => {
    console.error(error);
    process.exit(1);
});
