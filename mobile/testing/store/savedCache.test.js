import { tasksApi } from '../../src/api/tasks';
import { Phone, settles } from '../support/Phone';
import { runServer, smallTeam } from '../support/server';

const server = runServer();

test('a list that is too large for the device leaves its room to the chat', async () => {
    const { admin, sam, project, threadId } = await smallTeam(server.current);
    const text = 'Kept. '.repeat(1500).trim();
    for (let n = 0; n < 40; n++) await admin.post(`/threads/${threadId}/messages`, { text });
    const task = { projectId: project.id, title: 'Joinery', notes: 'x'.repeat(2000) };
    await Promise.all(Array.from({ length: 1000 }, () => admin.post('/tasks', task)));
    const phone = await Phone.signedInAs(sam, server.current);
    phone.workspace.queries.watch(tasksApi.inContainer('project', project.id));
    await settles(() => expect([phone.state.records.task?.size, phone.messages(threadId).length]).toEqual([1000, 40]));
    await phone.workspace.savedCache.saveNow();

    phone.setOnline(false);
    await phone.restart();
    expect([phone.state.records.task?.size ?? 0, phone.messages(threadId).length]).toEqual([0, 40]);
});
