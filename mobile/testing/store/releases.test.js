import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnNode } from '../../../server/testing/process';
import { signInToDemo } from '../../../server/testing/releases';
import { Phone, settles } from '../support/Phone';
import { PASSWORD } from '../support/server';

const ROOT = path.resolve(__dirname, '../../..');
const RELEASES = path.join(ROOT, 'server/testing/releases');

test.each(readdirSync(RELEASES).filter((name) => /^\d/.test(name)))(
    'the outbox and drafts of %s open whole, and are sent',
    async (version) => {
        const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'tcb-'));
        execFileSync('tar', ['-xzf', path.join(RELEASES, version, 'data.tar.gz'), '-C', DATA_DIR]);
        const server = await spawnNode(ROOT, { DATA_DIR });
        try {
            const phone = await Phone.signedInAs({ email: 'mina@example.com', password: PASSWORD }, server);
            phone.kill();
            const { storage, outcomes, drafts } = JSON.parse(readFileSync(path.join(RELEASES, version, 'device.json')));
            for (const [key, value] of Object.entries(storage))
                phone.hardware.disk.set(key.replace('SERVER', phone.link.url), JSON.stringify(value));
            await phone.launch();

            expect(phone.state.drafts).toEqual(drafts);
            await settles(() => expect(phone.state.writes).toEqual([]));
            const mina = await signInToDemo(server);
            for (const [address, outcome] of Object.entries(outcomes))
                expect(await mina.get(address)).toMatchObject(outcome);
        } finally {
            await server.stop();
            rmSync(DATA_DIR, { recursive: true });
        }
    },
);
