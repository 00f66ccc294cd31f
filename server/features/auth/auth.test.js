import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { Client, PASSWORD, signUp, signUpAdmin } from '../../testing/client.js';
import { startMailbox } from '../../testing/mailbox.js';
import { useServer } from '../../testing/server.js';

const mailbox = await startMailbox();
after(mailbox.close);

describe('accounts', () => {
    const server = useServer({ ...mailbox.settings, LOG_LEVEL: 'debug' });
    const post = (path, body, headers) => new Client(server.url).request('POST', path, body, headers);
    const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });
    const signIn = async ({ email }, password = PASSWORD) => (await post('/auth/login', { email, password })).status;

    test('an address is one account however it is typed', async () => {
        await signUp(server, 'Mina', 'mina@example.com');
        assert.equal(await signIn({ email: ' MINA@Example.com ' }), 200);
        const again = await post('/auth/signup', { email: 'Mina@example.com', password: PASSWORD, displayName: 'M' });
        assert.equal(again.status, 409);
        assert.match(again.body.error.fields.email, /already has an account/);
    });

    test('each bad field gets its own message', async () => {
        const { status, body } = await post('/auth/signup', { email: 'mina', password: 'short', displayName: ' ' });
        assert.equal(status, 400);
        assert.deepEqual(Object.keys(body.error.fields), ['displayName', 'email', 'password']);
    });

    test('a wrong password and an unknown address get the same answer', async () => {
        const { email } = await signUp(server);
        const wrong = await post('/auth/login', { email, password: 'not the password' });
        const unknown = await post('/auth/login', { email: 'nobody@example.com', password: PASSWORD });
        assert.equal(wrong.status, 401);
        assert.deepEqual(wrong.body, unknown.body);
    });

    test('a refresh token works until its successor is used', async () => {
        const { refreshToken: first } = await signUp(server);
        await refresh(first);
        const { refreshToken: second } = (await refresh(first)).body;
        assert.notEqual(second, first);
        assert.equal((await refresh(second)).status, 200);
        assert.equal((await refresh(first)).status, 401);
    });

    test('one kind of token does not pass for another', async () => {
        const { accessToken, refreshToken } = await signUp(server);
        assert.equal((await refresh(accessToken)).status, 401);
        assert.equal(await new Client(server.url, { accessToken: refreshToken }).status('GET', '/me'), 401);
    });

    test("signing out ends the device's tokens and socket at once", async () => {
        const mina = await signUpAdmin(server);
        const socket = await mina.connect();
        await post('/auth/logout', { refreshToken: mina.refreshToken });
        assert.equal(await socket.closed, 4401);
        assert.equal(await mina.status('GET', '/me'), 401);
        assert.equal((await refresh(mina.refreshToken)).status, 401);
    });

    test('only its owner can revoke a device', async () => {
        const [mina, stranger] = [await signUp(server), await signUp(server)];
        const tablet = (await post('/auth/login', { email: mina.email, password: PASSWORD, deviceName: 'iPad' })).body;
        const { id } = (await mina.all('/me/devices')).find((device) => device.name === 'iPad');
        await stranger.delete(`/me/devices/${id}`);
        assert.equal((await refresh(tablet.refreshToken)).status, 200);
        await mina.delete(`/me/devices/${id}`);
        assert.equal((await refresh(tablet.refreshToken)).status, 401);
    });

    test('signing out a lost phone also ends the sign-in code that it gave', async () => {
        const mina = await signUp(server);
        const { email } = mina;
        const phone = new Client(server.url, (await post('/auth/login', { email, password: PASSWORD })).body);
        const { code } = await phone.post('/me/sign-in-code');
        await mina.delete(`/me/devices/${(await mina.all('/me/devices')).find((device) => !device.isThisOne).id}`);
        assert.equal((await post('/auth/code', { email, code })).status, 401);
    });

    test('changing the password needs the old one and signs out the other devices', async () => {
        const mina = await signUp(server);
        const other = (await post('/auth/login', { email: mina.email, password: PASSWORD })).body;
        assert.equal(await mina.status('POST', '/me/password', { newPassword: 'another password' }), 400);
        await mina.post('/me/password', { currentPassword: PASSWORD, newPassword: 'another password' });
        assert.equal(await mina.status('GET', '/me'), 200);
        assert.equal((await refresh(other.refreshToken)).status, 401);
        assert.deepEqual([await signIn(mina), await signIn(mina, 'another password')], [401, 200]);
    });

    test('a code from a signed-in device works once, however it is typed', async () => {
        const mina = await signUp(server);
        const { code } = await mina.post('/me/sign-in-code');
        const attempt = { email: mina.email, code: ` ${code.toLowerCase().replace('-', ' ')} ` };
        assert.equal((await post('/auth/code', attempt)).status, 200);
        assert.equal((await post('/auth/code', attempt)).status, 401);
        assert.equal(await mina.status('GET', '/me'), 200);
    });

    test('a code dies after five wrong tries or ten minutes', async (t) => {
        const mina = await signUp(server);
        const { email } = mina;
        const guessed = await mina.post('/me/sign-in-code');
        for (let tries = 0; tries < 5; tries++) await post('/auth/code', { email, code: 'AAAA-AAAA' });
        assert.equal((await post('/auth/code', { email, code: guessed.code })).status, 401);

        const late = await mina.post('/me/sign-in-code');
        t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 10 * 60_000 + 1000 });
        assert.equal((await post('/auth/code', { email, code: late.code })).status, 401);
    });

    test("the operator's code resets a password and ends the other sign-ins", async () => {
        const mina = await signUp(server);
        const cli = new URL('../../cli.js', import.meta.url).pathname;
        const { stdout } = await promisify(execFile)(
            process.execPath,
            [cli, 'sign-in-code', mina.email.toUpperCase()],
            {
                env: server.settings,
            },
        );
        const reset = { email: mina.email, code: stdout.slice(0, 9), newPassword: 'a new password' };
        assert.equal((await post('/auth/code', reset)).status, 200);
        assert.equal(await mina.status('GET', '/me'), 401);
        assert.deepEqual([await signIn(mina), await signIn(mina, 'a new password')], [401, 200]);
    });

    async function signInByMail({ email }) {
        await post('/auth/code-mail', { email });
        return new Client(server.url, (await post('/auth/code', { email, code: await mailbox.takeCode(email) })).body);
    }

    test('a mailed code takes an unproved address from whoever registered it', async () => {
        const squatter = await signUp(server);
        const { code } = await squatter.post('/me/sign-in-code');
        const owner = await signInByMail(squatter);
        const { user } = await owner.get('/me');
        assert.deepEqual([user.emailProved, user.hasPassword], [true, false]);
        assert.equal(await squatter.status('GET', '/me'), 401);
        assert.equal(await signIn(squatter), 401);
        assert.equal((await post('/auth/code', { email: squatter.email, code })).status, 401);
    });

    test('once the address is proved, a mailed code ends nothing', async () => {
        const mina = await signUp(server);
        await mina.post('/me/address-mail');
        const code = await mailbox.takeCode(mina.email);
        assert.equal((await post('/auth/code', { email: mina.email, code })).status, 401);
        await mina.post('/me/address-proof', { code });
        await signInByMail(mina);
        assert.equal((await mina.get('/me')).user.emailProved, true);
        assert.equal(await signIn(mina), 200);
    });

    test('the web app gets strict cookies that only its own origin can use', async () => {
        const { email } = await signUp(server);
        const fromApp = { 'x-session': 'cookie', origin: server.url };
        const { body, headers } = await post('/auth/login', { email, password: PASSWORD }, fromApp);
        assert.deepEqual(Object.keys(body), ['accessToken']);
        assert.equal(headers['set-cookie'].length, 2);
        for (const line of headers['set-cookie']) assert.match(line, /HttpOnly; SameSite=Strict/);

        const cookie = headers['set-cookie'].map((line) => line.split(';')[0]).join('; ');
        assert.equal((await post('/auth/refresh', {}, { ...fromApp, cookie })).status, 200);
        assert.equal(
            (await post('/auth/refresh', {}, { ...fromApp, cookie, origin: 'http://other.test' })).status,
            403,
        );
        assert.equal((await new Client(server.url).request('GET', '/me', undefined, { cookie })).status, 401);
    });

    test('no token, password or code reaches the log', async () => {
        const mina = await signUpAdmin(server);
        const invite = await mina.post('/invites');
        await fetch(invite.url);
        const { code } = await mina.post('/me/sign-in-code');
        await post('/auth/code', { email: mina.email, code });
        const log = server.logLines.join('\n');
        for (const secret of [mina.accessToken, mina.refreshToken, PASSWORD, code, invite.code]) {
            assert.ok(!log.includes(secret));
        }
    });
});

describe('with rate limits and without mail', () => {
    const server = useServer({ RATE_LIMITS: 'on' });

    test('password guesses are stopped without locking out the rest of the office', async () => {
        const [mina, sam] = [await signUp(server), await signUp(server)];
        const signIn = ({ email }, password) => mina.request('POST', '/auth/login', { email, password });
        for (let guess = 0; guess < 10; guess++) assert.equal((await signIn(mina, `guess ${guess}`)).status, 401);
        const stopped = await signIn(mina, PASSWORD);
        assert.equal(stopped.status, 429);
        assert.ok(stopped.headers['retry-after'] > 0);
        assert.equal((await signIn(sam, PASSWORD)).status, 200);
    });

    test('asking for a mailed code says where else to get one', async () => {
        const { body } = await new Client(server.url).request('POST', '/auth/code-mail', { email: 'a@example.com' });
        assert.match(body.error.message, /signed-in device/);
    });
});
