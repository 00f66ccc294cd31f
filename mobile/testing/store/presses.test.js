import { findButton } from '@tcb/domain/status';
import { historyOf, makeSet } from '../../../server/testing/status';
import { postTopic, pressLabel } from '../../../server/testing/topics';
import { statusSetsApi } from '../../src/api/status';
import { queuePress, queueUndo, usePresses } from '../../src/store/presses';
import { withWrites } from '../../src/store/workspace/overlay';
import { recordOf } from '../../src/store/workspace/records';
import { Phone, settles } from '../support/Phone';
import { eventually, runServer, smallTeam } from '../support/server';

const server = runServer();

/** Sam's phone holds a topic of his, and then loses its signal. */
async function samOffline() {
    const { admin, sam, project } = await smallTeam(server.current);
    const set = await makeSet(admin, 'Mixed', { New: {}, Doing: {}, Done: {}, Approved: { who: 'requester' } });
    const phone = await Phone.signedInAs(sam, server.current);
    phone.workspace.queries.watch(statusSetsApi.all());
    const topic = await postTopic(sam, project, { statusSetId: set.id });
    await eventually(() => recordOf(phone.state, 'topic', topic.id) && recordOf(phone.state, 'statusSet', set.id));
    phone.setOnline(false);

    const shown = () => withWrites(recordOf(phone.state, 'topic', topic.id), phone.state.writes);
    return {
        admin,
        phone,
        topic,
        label: () => findButton(set, shown().statusId).label,
        press(label, evidence) {
            const to = set.buttons.find((button) => button.label === label);
            return queuePress(
                phone.workspace,
                { type: 'topic', item: shown(), from: findButton(set, shown().statusId), to },
                evidence,
            );
        },
        undo: () => queueUndo(phone.workspace, usePresses.getState().undoable),
        async reconnect(failures = []) {
            await phone.workspace.restored;
            phone.setOnline(true);
            await settles(() =>
                expect(phone.state.writes.map(({ failure }) => failure?.code ?? 'pending')).toEqual(failures),
            );
            return historyOf(admin, topic);
        },
    };
}

test('queued presses and an undo show at once, survive a restart, and arrive in order', async () => {
    const { phone, press, undo, label, reconnect } = await samOffline();
    const pressed = press('Doing');
    expect(label()).toBe('Doing');
    await pressed;
    await press('Done');
    await undo();
    expect(label()).toBe('Doing');
    await press('Approved');
    await phone.restart();
    expect(await reconnect()).toEqual([
        'press New > Doing',
        'press Doing > Done',
        'undo Done > Doing',
        'press Doing > Approved',
    ]);
});

test('on a plain button my later press wins, and the other person is told', async () => {
    const { admin, topic, press, reconnect } = await samOffline();
    await pressLabel(admin, topic, 'Done');
    await press('Doing');
    expect(await reconnect()).toEqual(['press New > Done', 'press Done > Doing']);
    expect(await admin.all('/notifications')).toMatchObject([{ text: 'Your “Done” was replaced by a later “Doing”' }]);
});

test('a decision made on top of my own winning press is not taken for a stale one', async () => {
    const { admin, topic, press, reconnect } = await samOffline();
    await pressLabel(admin, topic, 'Done');
    await press('Doing');
    await press('Approved');
    expect(await reconnect()).toEqual(['press New > Done', 'press Done > Doing', 'press Doing > Approved']);
});

test('on a plain button my earlier press loses, and keeps its note', async () => {
    const { admin, phone, topic, press, label, reconnect } = await samOffline();
    await press('Doing', { note: 'On it' });
    await pressLabel(admin, topic, 'Done');
    expect(await reconnect(['statusOvertaken'])).toEqual(['press New > Done']);
    expect([label(), phone.state.writes[0].entry.note]).toEqual(['Done', 'On it']);
});

test('a button with rules is never applied unseen, even when the status came back to the same one', async () => {
    const { admin, topic, press, label, reconnect } = await samOffline();
    for (const each of ['Doing', 'New']) await pressLabel(admin, topic, each);
    await press('Approved');
    expect(await reconnect(['statusMoved'])).toEqual(['press New > Doing', 'press Doing > New']);
    expect(label()).toBe('New');
});

test('a stale press that was undone overrules nobody and asks nothing', async () => {
    const { admin, topic, press, undo, reconnect } = await samOffline();
    await pressLabel(admin, topic, 'Done');
    await press('Doing');
    await undo();
    expect(await reconnect()).toEqual(['press New > Done']);
});
