import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUpAdmin } from '../testing/client.js';
import { linkSite } from '../testing/forms.js';
import { useServer } from '../testing/server.js';
import { tcb } from '../testing/tcb.js';

const server = useServer();

test('the stand-in posts a signed order, says why one is refused, and has no address of its own', async () => {
    const admin = await signUpAdmin(server);
    const { webhookUrl, secret } = await linkSite(admin);
    const [sent, refused, unaddressed] = await Promise.all([
        tcb(['site-stand-in', webhookUrl], { SITE_SECRET: secret }),
        tcb(['site-stand-in', webhookUrl, '--secret', 'whsec_AAAA'], {}),
        tcb(['site-stand-in'], { SITE_SECRET: secret }),
    ]);
    const [order, ...others] = await admin.all('/site-requests');
    assert.deepEqual([sent.stdout, order.kind, others], [`stored ${order.id}\n`, 'order', []]);
    assert.match(refused.stderr, /401 The signature was refused/);
    assert.match(unaddressed.stderr, /missing required argument 'webhook-address'/);
    assert.deepEqual([sent.code, refused.code, unaddressed.code], [0, 1, 1]);
});
