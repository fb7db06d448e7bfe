import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Points `os.tmpdir()` in every test at one directory, which is removed when Jest exits. */
export default function createTemporaryDirectory() {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tacet-jest-'));
    process.env.TMPDIR = directory;
    process.once('exit', () => fs.rmSync(directory, { recursive: true, force: true }));
}
