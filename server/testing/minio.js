import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eventually } from './client.js';
import { freePort } from './ports.js';

const MINIO = process.env.MINIO_PATH ?? 'minio';

export const hasMinio = () => !spawnSync(MINIO, ['--version']).error;

/** A real MinIO on loopback with one empty bucket. */
export async function startMinio() {
    const folder = await mkdtemp(path.join(tmpdir(), 'tcb-minio-'));
    await mkdir(path.join(folder, 'data/files'), { recursive: true });
    const address = `127.0.0.1:${await freePort()}`;
    const env = {
        PATH: process.env.PATH,
        HOME: folder,
        MINIO_ROOT_USER: 'tester',
        MINIO_ROOT_PASSWORD: 'test/password',
        MINIO_UPDATE: 'off',
        MINIO_BROWSER: 'off',
    };
    const child = spawn(MINIO, ['server', '--quiet', '--address', address, path.join(folder, 'data')], {
        env,
        stdio: 'ignore',
    });
    await eventually(
        () =>
            fetch(`http://${address}/minio/health/cluster`).then(
                ({ ok }) => ok,
                () => false,
            ),
        60_000,
    );
    return {
        url: `http://tester:${encodeURIComponent(env.MINIO_ROOT_PASSWORD)}@${address}/files`,
        async remove() {
            child.kill('SIGKILL');
            await once(child, 'exit');
            await rm(folder, { recursive: true, force: true });
        },
    };
}
