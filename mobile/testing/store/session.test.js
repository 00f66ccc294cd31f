import { workspacesApi } from '../../src/api/workspaces';
import { Phone, settles } from '../support/Phone';
import { eventually, runServer, smallTeam } from '../support/server';

const server = runServer();

afterEach(() => jest.restoreAllMocks());

test('case 10: ten calls after the access token expires share one refresh', async () => {
    const { sam } = await smallTeam(server.current);
    const phone = await Phone.signedInAs(sam, server.current);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 16 * 60_000);

    const answers = await Promise.all(
        Array.from({ length: 10 }, () => phone.workspace.send(workspacesApi.one(sam.workspaceId))),
    );

    expect(answers.map(({ data }) => data.name)).toEqual(Array(10).fill('Acme'));
    expect(phone.link.requests.filter((line) => line.includes('/auth/refresh'))).toHaveLength(1);
    expect(phone.session.account.user.email).toBe(sam.email);
});

test('a refresh whose answer is lost signs nobody out', async () => {
    const { sam } = await smallTeam(server.current);
    const phone = await Phone.signedInAs(sam, server.current);
    phone.link.losesAnswers = true;
    await phone.restart();
    await eventually(() => phone.link.requests.some((line) => line.includes('/auth/refresh')));
    phone.setOnline(false);
    await eventually(() => phone.state.connection === 'offline');
    phone.setOnline(true);
    await settles(() => expect(phone.state.connection).toBe('online'));
});

test('the refresh token is kept in the keychain and nowhere else', async () => {
    const { sam } = await smallTeam(server.current);
    const phone = await Phone.signedInAs(sam, server.current);
    expect(phone.hardware.keychain.get('refreshToken')).toMatch(/^eyJ/);
    expect([...phone.hardware.disk.values()].join()).not.toContain('eyJ');
});

test('after a forced sign-out, unsent work waits for the same account', async () => {
    const { admin, sam, threadId } = await smallTeam(server.current);
    const phone = await Phone.signedInAs(sam, server.current);
    phone.setOnline(false);
    await phone.say(threadId, "Sam's words");
    await sam.post('/me/password', { currentPassword: sam.password, newPassword: 'changed elsewhere' });
    phone.setOnline(true);
    await settles(() => expect(phone.session).toMatchObject({ account: null, wasSignedOut: true }));

    await phone.signIn(admin);
    expect(phone.state.writes).toEqual([]);
    await phone.app.signOut();

    await phone.signIn({ ...sam, password: 'changed elsewhere' });
    await settles(async () =>
        expect(await admin.all(`/threads/${threadId}/messages`)).toMatchObject([
            { text: "Sam's words", senderId: sam.id },
        ]),
    );
});
