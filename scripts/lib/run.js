import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const MOBILE = path.join(ROOT, 'mobile');

const baseEnv = () => ({
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    PATH: [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter),
});

/** Runs a command with its output on ours, and throws if it fails. */
export async function run([command, ...args], { cwd = ROOT, env } = {}) {
    const child = spawn(command, args, {
        cwd,
        env: { ...baseEnv(), ...env },
        stdio: 'inherit',
        shell: process.platform === 'win32',
    });
    const [code] = await once(child, 'exit');
    if (code !== 0) throw new Error(`${command} ${args.slice(0, 2).join(' ')} failed`);
}
