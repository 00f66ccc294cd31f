import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE, ROOT, run } from './run.js';
import { filesUnder } from './setUp.js';

/** What can be checked of the phone builds without their SDKs: the Hermes bundles and the generated projects. */
export async function checkPhoneBuilds() {
    const scratch = await mkdtemp(path.join(tmpdir(), 'tcb-phone-'));
    try {
        const platforms = ['--platform', 'ios', '--platform', 'android'];
        // Hermes ships its compiler for x64 Linux only.
        const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
        await run(['expo', 'export', ...platforms, ...bytecode, '--output-dir', path.join(scratch, 'bundles')], {
            cwd: MOBILE,
        });

        const app = path.join(scratch, 'mobile');
        await cp(MOBILE, app, { recursive: true, filter: (source) => !/[/\\](dist|ios|android)$/.test(source) });
        await symlink(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'));
        await run(['expo', 'prebuild', '--no-install'], { cwd: app, env: { CI: '1' } });

        const manifest = await readFile(path.join(app, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
        const unwanted = manifest.match(/(RECORD_AUDIO|SYSTEM_ALERT_WINDOW)"(?! tools:node="remove")/);
        if (unwanted) throw new Error(`The Android app asks for ${unwanted[1]}, which it does not use`);
        if (!manifest.includes('@drawable/notification_icon')) throw new Error("Android's alerts have no icon");
        for (const file of filesUnder(path.join(app, 'ios')).filter((name) => name.endsWith('.entitlements'))) {
            if ((await readFile(file, 'utf8')).includes('aps-environment'))
                throw new Error('The iOS app asks for remote push');
        }
    } finally {
        await rm(scratch, { recursive: true, force: true });
    }
}
