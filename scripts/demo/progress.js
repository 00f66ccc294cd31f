import { picture, upload } from '../../server/testing/files.js';
import { shareTask } from '../../server/testing/tasks.js';

const PHOTOS = { 'counter.jpg': 'burlywood', 'shelves.jpg': 'tan', 'back-wall.jpg': 'lightsteelblue' };

export async function seedProgress({ people: { mina, sam, tom }, spaces: { harbour, oak }, tasks }) {
    const post = (health, note) => mina.post(`/spaces/${harbour.id}/updates`, { health, note });
    for (const task of [tasks.joinery, tasks.handover, tasks.stripOut]) await shareTask(mina, harbour, task);
    await post('atRisk', 'We found water behind the east wall. A plumber comes tomorrow.');
    await shareTask(mina, harbour, tasks.electrics);
    await post('onTrack', 'The leak is fixed and the electrics passed their test.');

    const share = await shareTask(sam, oak, tasks.joinery);
    await sam.patch(`/tasks/${tasks.joinery.id}`, { assigneeIds: [sam.id, tom.id] });
    const report = (fields) => tom.post(`/shared-tasks/${share.id}/reports`, fields);
    const first = await report({ percent: 30, note: 'Carcasses are built.' });
    await sam.post(`/reports/${first.id}/accept`);
    const attachmentIds = [];
    for (const [name, color] of Object.entries(PHOTOS)) {
        attachmentIds.push((await upload(tom, { name, bytes: await picture({ color }) })).id);
    }
    await report({ percent: 70, note: 'Counter fitted. Shelves follow on Friday.', attachmentIds });
}
