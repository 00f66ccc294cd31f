import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { historyOf, setNamed } from '../../../server/testing/status';
import { postTopic } from '../../../server/testing/topics';
import { fill, launchApp, see, tap } from '../support/app';
import { eventually, runServer, smallTeam } from '../support/server';

const server = runServer();

const drag = (testId, to) =>
    act(async () =>
        fireGestureHandler(getByGestureTestId(testId), [
            { state: State.BEGAN },
            { state: State.ACTIVE },
            to,
            { ...to, state: State.END },
        ]),
    );

test('a topic moves on the board by its pill and by a drag, and gets buttons of its own', async () => {
    const { admin, project } = await smallTeam(server.current);
    const topic = await postTopic(admin, project, { title: 'Leak' });
    await launchApp(admin);
    await tap('Board');
    await tap('Status: To do');
    await tap('Done, with a note');
    await fill({ Note: 'New valve' });
    await tap('Move to Done');
    await tap('Undo');
    await screen.findByRole('button', { name: 'Status: To do' });
    await drag(`card ${topic.id}`, { absoluteX: 350, translationX: 100 });
    await within(screen.getByLabelText('Doing')).findByRole('button', { name: 'Status: Doing' });
    expect(await historyOf(admin, topic)).toEqual([
        'press To do > Done: New valve',
        'undo Done > To do',
        'press To do > Doing',
    ]);

    await tap(/^#1 Leak/);
    await see('Mina Park undid Done, back to');
    await tap('Change buttons');
    await tap('Its own', 'radio');
    await drag('grip 1', { translationY: -60 });
    await tap('Save');
    await see('Mina Park changed the buttons, now at');
    await tap('Back');
    await tap('Own buttons · 1', 'radio');
    await within(await screen.findByLabelText('Done')).findByRole('button', { name: /^#1 Leak/ });
    await tap('Status: Done');
    await tap('Open');
    await within(screen.getByLabelText('Open')).findByRole('button', { name: 'Status: Open' });

    await tap(/^#1 Leak/);
    await tap('Change buttons');
    await tap('Save as a set');
    await fill({ Name: 'Backwards' });
    await tap('Save');
    const { buttons } = await eventually(() => setNamed(admin, 'Backwards'));
    expect(buttons.map(({ label }) => label)).toEqual(['Done', 'Open']);
});
