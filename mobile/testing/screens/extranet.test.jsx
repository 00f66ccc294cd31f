import { screen } from '@testing-library/react-native';
import { teamWithSpace } from '../../../server/testing/spaces';
import { buttonIds, shareTask, teamWithPartner } from '../../../server/testing/tasks';
import { addComment, postTopic } from '../../../server/testing/topics';
import { fill, launchApp, see, TABLET, tap } from '../support/app';
import { phoneHardware } from '../support/hardware';
import { runServer } from '../support/server';

const server = runServer();

test('a pasted link leads a guest into their space, with their own tabs and search', async () => {
    const { admin, space } = await teamWithSpace(server.current);
    const topic = await postTopic(admin, space, { title: 'Door closer sticks' });
    await addComment(admin, topic, 'Closer under warranty', { internal: true });
    const { url } = await admin.post(`/spaces/${space.id}/invites`, { email: 'lu@example.com' });

    await launchApp();
    await fill({ 'Server address or invite link': url });
    await tap('Continue');
    await see('Mina Park of Acme invited you as a guest.');
    await fill({ 'Your name': 'Lu Chen', Password: 'a long password' });
    await tap('Sign up and join');
    await see('With Acme');
    await tap('Back');
    expect(screen.queryByRole('tab', { name: /^Chat/ })).toBeNull();
    await tap('Search', 'tab');
    await fill({ 'Search for anything': 'closer' });
    await see('Topics · 1');
    expect(screen.queryByText(/^Comments/)).toBeNull();
    expect(JSON.stringify([...phoneHardware.disk])).not.toContain('warranty');
});

test('on a tablet an admin invites guests, views the space as one, and reads the log', async () => {
    const { admin, project, space } = await teamWithSpace(server.current);
    const done = { projectId: project.id, title: 'Survey', statusId: (await buttonIds(admin, project)).Done };
    await shareTask(admin, space, await admin.post('/tasks', done));
    await launchApp(admin, TABLET);
    await tap(/^Extranet/, 'tab');
    await tap(/^Harbour Cafe/);
    await tap('Space menu');
    await tap('Invite guests');
    await fill({ 'Email addresses': 'lu@example.com max@example.com' });
    await tap('Create invites');
    await tap('max@example.com', 'radio');
    await see(/Give this link or QR code to max@example.com/);
    await tap('Close');

    await tap('View as a guest');
    await tap(/^Ana Ruiz/);
    await see('Viewing as Ana Ruiz');
    await see('With Acme');
    await see('Everything is done');
    await tap('Exit');
    await tap('Space menu');
    await tap('Activity');
    await see('Mina Park invited max@example.com');
});

test('a space without guests offers to invite some, and then leads to the open invite', async () => {
    const { admin } = await teamWithSpace(server.current);
    await admin.post('/spaces', { name: 'Oak & Co' });
    await launchApp(admin, TABLET);
    await tap(/^Extranet/, 'tab');
    await tap(/^Oak & Co/);
    await tap('Invite guests');
    await fill({ 'Email addresses': 'tom@example.com' });
    await tap('Create invites');
    await see(/Give this link or QR code/);
    await tap('Close');
    await tap('See invites');
    await see(/^Link works until/);
});

test("a space's first page shows what waits on me there, and nothing from elsewhere", async () => {
    const { admin, guest, space, partnerSpace } = await teamWithPartner(server.current);
    await guest.post(
        '/workspaces/join',
        await admin.post(`/spaces/${partnerSpace.id}/invites`, { email: guest.email }),
    );
    const ask = ({ id }, title) =>
        admin.post(`/spaces/${id}/file-requests`, { title, guestId: guest.id, dueDate: '2099-06-03' });
    await ask(space, 'Your logo');
    await ask(partnerSpace, 'A certificate');
    await launchApp(guest);
    await tap(/^Harbour Cafe/);
    await see('Your logo');
    expect(screen.queryByText('A certificate')).toBeNull();
});
