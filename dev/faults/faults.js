import { setTimeout } from 'node:timers/promises';

/** Each fault resolves when what it stopped runs again. `weight` is its share of the schedule. */
const FAULTS = [
    {
        name: 'node_kill',
        weight: 2,
        async inject({ nodes, random }) {
            const node = random.drawItem(nodes);
            await node.kill();
            await setTimeout(random.drawInteger(0, 1000));
            await node.start();
        },
    },
    {
        name: 'postgres_crash',
        weight: 1,
        async inject({ postgres, random }) {
            await postgres.crash();
            await setTimeout(random.drawInteger(0, 1000));
            await postgres.start();
        },
    },
    {
        name: 'socket_cut',
        weight: 8,
        async inject({ devices, random }) {
            (await random.drawItem(devices).getDevice()).adapters.network.dropSockets();
        },
    },
    {
        name: 'device_kill',
        weight: 10,
        inject: ({ devices, random }) =>
            random.drawItem(devices).scheduleKill({ isAfterWrite: random.drawInteger(0, 1) === 1 }),
    },
];

/** Returns every fault `weight` times, in random order, so that a short run also meets each kind. */
function drawRound(random) {
    const faults = FAULTS.flatMap(fault => Array(fault.weight).fill(fault));
    return Array.from({ length: faults.length }, () => faults.splice(random.drawInteger(0, faults.length - 1), 1)[0]);
}

/** Injects faults until `signal` aborts, and resolves to their counts by name. */
export async function injectFaults({ signal, ...context }) {
    const counts = Object.fromEntries(FAULTS.map(({ name }) => [name, 0]));
    let round = [];
    while (!signal.aborted) {
        if (round.length === 0) {
            round = drawRound(context.random);
        }
        const fault = round.pop();
        await fault.inject(context);
        counts[fault.name] += 1;
        await setTimeout(context.random.drawInteger(50, 500));
    }
    context.devices.forEach(device => device.cancelKill());
    return counts;
}
