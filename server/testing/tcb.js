import { execFile } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/** Runs the `tcb` command to its end with exactly these settings. */
export const tcb = (args, settings) =>
    new Promise((resolve) => {
        const options = { env: settings, timeout: 100_000 };
        execFile(process.execPath, [path.join(ROOT, 'server/cli.js'), ...args], options, (error, stdout, stderr) =>
            resolve({ code: error ? error.code : 0, stdout, stderr }),
        );
    });
