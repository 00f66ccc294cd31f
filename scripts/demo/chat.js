import { upload } from '../../server/testing/files.js';
import { counterPhoto } from './drawings.js';

const say = (person, threadId, text, more) => person.post(`/threads/${threadId}/messages`, { text, ...more });

async function seedRiverside({ mina, sam, jo, jiho }, threadId) {
    const list = await say(
        sam,
        threadId,
        '**This week**\n- strip-out ends on Tuesday\n- first fix, drawings at example.com/riverside',
    );
    await sam.post(`/messages/${list.id}/pin`, { isPinned: true });

    const photos = [];
    for (const color of ['#D9E4DD', '#E7DED3']) {
        photos.push(await upload(jo, { name: 'east-wall.jpg', bytes: await counterPhoto(color) }));
    }
    const leak = await say(jo, threadId, 'Water behind the east wall.', { attachmentIds: photos.map(({ id }) => id) });
    for (const [person, emoji] of [
        [mina, '👀'],
        [sam, '👀'],
        [jiho, '👍'],
    ])
        await person.post(`/messages/${leak.id}/reactions`, { emoji });

    await mina.post(`/threads/${threadId}/read`, { seq: leak.seq });
    const { seq } = await say(mina, threadId, 'Thanks. Keep the power off there.', { replyToId: leak.id });
    for (const person of [sam, jo]) await person.post(`/threads/${threadId}/read`, { seq });
    await say(sam, threadId, '@Mina plumber at 11, OK?');
}

export async function seedChat({ people, projects }) {
    const { mina, sam, jo, jiho } = people;
    await say(jiho, projects.showroom.threadId, '주간회의를 목요일 3층에서 합니다.');
    await mina.post(`/threads/${projects.showroom.threadId}/read`, { seq: 1 });
    await say(mina, projects.showroom.threadId, 'Thursday works. I will bring the samples.');

    const siteTeam = await mina.post('/groups', { name: 'Site team', memberIds: [mina.id, sam.id, jo.id] });
    await say(sam, siteTeam.threadId, 'Gate code changed. Ask at the cabin.', { isNotice: true });

    const direct = await jo.post('/threads', { type: 'direct', memberIds: [mina.id] });
    await say(jo, direct.id, 'The tiles arrive on Friday.');
    await say(jo, direct.id, 'Can someone sign for them before nine?');

    await seedRiverside(people, projects.riverside.threadId);
    return { siteTeam };
}
