export async function seedChat({ people: { mina, sam, jo, jiho }, projects }) {
    const say = (person, threadId, text) => person.post(`/threads/${threadId}/messages`, { text });

    await say(jiho, projects.showroom.threadId, '주간회의를 목요일 3층에서 합니다.');
    await say(mina, projects.showroom.threadId, 'Thursday works. I will bring the samples.');

    const siteTeam = await sam.post('/threads', { type: 'group', name: 'Site team', memberIds: [mina.id, jo.id] });
    await say(sam, siteTeam.id, 'Gate code changed. Ask at the cabin.');

    const direct = await jo.post('/threads', { type: 'direct', memberIds: [mina.id] });
    await say(jo, direct.id, 'The tiles arrive on Friday.');
    await say(jo, direct.id, 'Can someone sign for them before nine?');

    const riverside = projects.riverside.threadId;
    await say(jo, riverside, 'Water behind the east wall.');
    await say(mina, riverside, 'Thanks. Keep the power off on that side.');
    await say(sam, riverside, 'Plumber at 11, OK?');
}
