import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { queryDatabase } from '../server/database';
import { waitUntil } from '../testing/waitUntil';

const DEBIAN_VERSIONS_DIRECTORY = '/usr/lib/postgresql';
const START_TIMEOUT_MS = 60_000;

/** Debian keeps `initdb` off the PATH. */
function findBinaryDirectory() {
    const versions = existsSync(DEBIAN_VERSIONS_DIRECTORY) ? readdirSync(DEBIAN_VERSIONS_DIRECTORY) : [];
    const debianDirectories = versions
        .sort((first, second) => second - first)
        .map(version => path.join(DEBIAN_VERSIONS_DIRECTORY, version, 'bin'));
    const directories = [...process.env.PATH.split(path.delimiter), ...debianDirectories];
    const binaryDirectory = directories.find(directory => existsSync(path.join(directory, 'initdb')));
    if (!binaryDirectory) {
        throw new Error("initdb was not found: add the directory of PostgreSQL's server programs to PATH");
    }
    return binaryDirectory;
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function getProcessOwner() {
    if (process.getuid() !== 0) {
        return {};
    }
    const getId = option => Number(execFileSync('id', [option, 'nobody'], { encoding: 'utf8' }));
    return { uid: getId('-u'), gid: getId('-g') };
}

async function findFreePort() {
    const server = net.createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
}

/** Starts a PostgreSQL cluster in a temporary directory, on loopback, with the default durability settings. */
export async function startPostgresCluster() {
    const binaryDirectory = findBinaryDirectory();
    const owner = getProcessOwner();
    const directory = mkdtempSync(path.join(os.tmpdir(), 'tacet-postgres-'));
    const port = await findFreePort();
    const databaseUrl = `postgres://tacet@127.0.0.1:${port}/postgres`;
    const spawnOptions = { ...owner, cwd: directory, env: { LC_ALL: 'C' } };
    let child = null;
    let exited = null;

    const query = sql => queryDatabase(databaseUrl, sql);
    const killChild = () => child?.kill('SIGQUIT');

    async function start() {
        const settings = ['-D', directory, '-p', String(port), '-h', '127.0.0.1', '-k', directory];
        child = spawn(path.join(binaryDirectory, 'postgres'), settings, { ...spawnOptions, stdio: 'ignore' });
        exited = once(child, 'exit');
        await waitUntil(() => query('SELECT 1').catch(() => null), { timeoutMs: START_TIMEOUT_MS });
    }

    /** An immediate shutdown writes no checkpoint, so the next start recovers from the write-ahead log. */
    async function crash() {
        killChild();
        await exited;
    }

    async function remove() {
        await crash();
        process.off('exit', killChild);
        rmSync(directory, { recursive: true, force: true });
    }

    process.once('exit', killChild);
    try {
        if (owner.uid !== undefined) {
            chownSync(directory, owner.uid, owner.gid);
        }
        const settings = ['-D', directory, '-U', 'tacet', '--auth=trust', '--encoding=UTF8', '--no-sync'];
        execFileSync(path.join(binaryDirectory, 'initdb'), settings, { ...spawnOptions, stdio: 'pipe' });
        await start();
    } catch (error) {
        await remove();
        throw error;
    }
    return { databaseUrl, query, start, crash, remove };
}
