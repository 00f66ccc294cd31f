import { screen } from '@testing-library/react-native';
import { fill, launchApp, see, TABLET, tap } from '../support/app';
import { Client, runServer, smallTeam } from '../support/server';

const server = runServer();

test('a newcomer finds the server, signs up, starts a project and writes in its chat', async () => {
    await launchApp();
    await fill({ 'Server address or invite link': `${server.current.url.toUpperCase()}/chat ` });
    await tap('Continue');
    await tap('Create an account');
    const credentials = { email: 'mina@example.com', password: 'a long password' };
    await fill({ 'Your name': 'Mina Park', Email: credentials.email, Password: credentials.password });
    await tap('Sign up');
    await fill({ 'Workspace name': 'Acme' });
    await tap('Create workspace');

    await see('Create your first project');
    await tap('New project');
    await fill({ Name: 'Riverside fit-out' });
    await tap('Create project');
    await tap(/project chat/i);
    await fill({ Message: 'Hello from the phone' });
    await tap('Send');
    await see(/ · sent$/);

    const { url } = server.current;
    const mina = new Client(url, await new Client(url).post('/auth/login', credentials));
    expect(await mina.all('/threads')).toMatchObject([{ lastMessage: { text: 'Hello from the phone' } }]);
    expect((await mina.get('/workspace')).timeZone).toBe('Asia/Seoul');
});

test('a pasted invite link carries the server and leads into the workspace', async () => {
    const { admin } = await smallTeam(server.current);
    await launchApp();
    await fill({ 'Server address or invite link': `Join us: ${(await admin.post('/invites')).url}` });
    await tap('Continue');
    await see('Join Acme');
    await fill({ 'Your name': 'Ana Ruiz', Email: 'ana@example.com', Password: 'a long password' });
    await tap('Sign up and join');
    await see('No projects yet');
});

test('a tablet shows the list beside the thread, and messages arrive live', async () => {
    const { admin, sam, threadId } = await smallTeam(server.current);
    await launchApp(sam, TABLET);
    await tap('Chat', 'tab');
    await see('Choose a chat');
    await tap(/^Riverside fit-out, /);
    await admin.post(`/threads/${threadId}/messages`, { text: 'Plumber at 11' });
    await see('Plumber at 11');
    await see('Mina: Plumber at 11');
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('an admin invites a colleague and signs out', async () => {
    const { admin } = await smallTeam(server.current);
    await launchApp(admin);
    await tap('Invite');
    await tap('7', 'radio');
    await tap('Create invite');
    await see(/joins at level 7/);
    await tap('Close');
    await tap('Profile');
    await tap('Sign out');
    await see('Sign in to your workspace.');
});
