import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';

import { runExpo } from '../expo';
import { PROJECT_DIRECTORY } from '../paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/preview');
const SOURCE_HASH_FILE = path.join(OUTPUT_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHS = [
    'App.js',
    'assets',
    'babel.config.js',
    'dev/index.js',
    'dev/preview',
    'dev/public',
    'dev/standIns',
    'package-lock.json',
    'src',
];

function listFiles(sourcePath) {
    if (fs.statSync(sourcePath).isFile()) {
        return [sourcePath];
    }
    const names = fs.readdirSync(sourcePath).filter(name => name !== '__tests__');
    return names.sort().flatMap(name => listFiles(path.join(sourcePath, name)));
}

function computeSourceHash() {
    const hash = createHash('sha256');
    for (const file of SOURCE_PATHS.flatMap(sourcePath => listFiles(path.join(PROJECT_DIRECTORY, sourcePath)))) {
        hash.update(file).update(fs.readFileSync(file));
    }
    return hash.digest('hex');
}

/** Bundles dev/index.js for the browser, unless no source has changed since the last build. */
export function buildStaticPreview() {
    const sourceHash = computeSourceHash();
    if (fs.existsSync(SOURCE_HASH_FILE) && fs.readFileSync(SOURCE_HASH_FILE, 'utf8') === sourceHash) {
        return;
    }
    fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
    fs.cpSync(path.join(PROJECT_DIRECTORY, 'dev/public'), OUTPUT_DIRECTORY, { recursive: true });
    const options = {
        '--platform': 'web',
        '--entry-file': 'dev/index.js',
        '--dev': 'false',
        '--minify': 'false',
        '--bundle-output': path.join(OUTPUT_DIRECTORY, 'dev/index.bundle'),
        '--assets-dest': OUTPUT_DIRECTORY,
    };
    runExpo(['export:embed', ...Object.entries(options).flat()]);
    fs.writeFileSync(SOURCE_HASH_FILE, sourceHash);
}

function setBundleContentType(response, file) {
    if (file.endsWith('.bundle')) {
        response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
    }
}

/** Serves the built preview on a free loopback port. */
export async function serveStaticPreview() {
    const serveFile = serveStatic(OUTPUT_DIRECTORY, { setHeaders: setBundleContentType });
    const server = http.createServer((request, response) =>
        serveFile(request, response, () => response.writeHead(404).end()),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        stop() {
            server.close();
            server.closeAllConnections();
        },
    };
}
