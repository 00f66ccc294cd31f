import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE, ROOT, run } from './run.js';
import { filesUnder } from './setUp.js';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

/** The least that prebuild accepts in place of a Firebase project's own files. */
const FIREBASE_FILES = {
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
};

function exportBundles(folder) {
    // Hermes ships its compiler for x64 Linux only.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    return run(['expo', 'export', ...platforms, ...bytecode, '--output-dir', folder], { cwd: MOBILE });
}

/** Generates both native projects from a copy of the app with `files` added. Resolves with a way to read them. */
async function prebuild(app, files = {}) {
    const isSource = (file) => !/[/\\](dist|ios|android)$/.test(file) && !(path.basename(file) in FIREBASE_FILES);
    await cp(MOBILE, app, { recursive: true, filter: isSource });
    for (const [name, content] of Object.entries(files)) await writeFile(path.join(app, name), content);
    await run(['expo', 'prebuild', '--no-install'], { cwd: app, env: { CI: '1' } });
    const generated = ['ios', 'android'].flatMap((folder) => filesUnder(path.join(app, folder)));
    const find = (ending) => generated.find((file) => file.endsWith(path.normalize(ending)));
    return (ending) => readFile(find(ending), 'utf8');
}

async function checkPlain(read) {
    const manifest = await read(ANDROID_MANIFEST);
    const unwanted = manifest.match(/(RECORD_AUDIO|SYSTEM_ALERT_WINDOW)"(?! tools:node="remove")/);
    if (unwanted) throw new Error(`The Android app asks for ${unwanted[1]}, which it does not use`);
    if (!manifest.includes('@drawable/notification_icon')) throw new Error("Android's alerts have no icon");
    if ((await read('.entitlements')).includes('aps-environment')) throw new Error('The iOS app asks for remote push');
}

async function checkWithCrashlytics(read) {
    const needs = {
        'android/app/build.gradle': 'com.google.firebase.crashlytics',
        'AppDelegate.swift': 'FirebaseApp.configure()',
        'ios/Podfile': '$RNFirebaseDisableSPM = true',
    };
    for (const [file, line] of Object.entries(needs)) {
        if (!(await read(file)).includes(line)) throw new Error(`Crashlytics needs "${line}" in ${file}`);
    }
}

/** What can be checked of the phone builds without their SDKs: the Hermes bundles and the generated projects. */
export async function checkPhoneBuilds() {
    const scratch = await mkdtemp(path.join(tmpdir(), 'tcb-phone-'));
    try {
        await symlink(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'));
        await checkPlain(await prebuild(path.join(scratch, 'plain')));
        await checkWithCrashlytics(await prebuild(path.join(scratch, 'crashlytics'), FIREBASE_FILES));
        await exportBundles(path.join(scratch, 'bundles'));
    } finally {
        await rm(scratch, { recursive: true, force: true });
    }
}
