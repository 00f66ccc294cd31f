import { screen } from '@testing-library/react-native';
import { fill, launchApp, see, tap } from '../support/app';
import { settles } from '../support/Phone';
import { runServer, smallTeam } from '../support/server';

const server = runServer();

test('a member posts a topic with buttons of its own, edits it after someone else, and comments', async () => {
    const { admin, sam, project } = await smallTeam(server.current);
    await launchApp(sam);
    await tap('Projects', 'tab');
    await tap(new RegExp(`^${project.name}`));
    await tap('Topics', 'tab');
    await tap('Start a topic');
    await tap('Post topic');
    await see('Enter a title');
    await fill({ Title: 'Tiles', Details: 'Sage or green?' });
    await tap('Its own', 'radio');
    await tap('Mina Park', 'radio');
    await tap('Post topic');
    await see('Owner: Mina Park');
    const [topic] = await admin.all('/topics');
    expect((await admin.get(`/status-sets/${topic.statusSetId}`)).topicId).toBe(topic.id);

    await tap('Topic options');
    await tap('Edit');
    await admin.patch(`/topics/${topic.id}`, { body: 'Sage or white?' });
    await fill({ Details: 'Sage or blue?' });
    await tap('Save');
    await see(/ · edited$/);
    await settles(async () =>
        expect(await admin.all('/lost-edits')).toMatchObject([{ values: { body: 'Sage or white?' } }]),
    );
    await see('Sage or blue?');

    await admin.post(`/topics/${topic.id}/comments`, { body: 'Sage, please' });
    await see('Sage, please');
    await fill({ Comment: 'Ordered' });
    await tap('Send');
    await tap('Options for the comment by Sam Lee');
    await tap('Who has read it');
    await tap('Remind 1 person');
    await see('Reminded 1 person');
    expect((await admin.all('/notifications'))[0]).toMatchObject({ kind: 'reminder', text: 'Sam Lee: Ordered' });
    expect(screen.queryByText('pending')).toBeNull();
});
