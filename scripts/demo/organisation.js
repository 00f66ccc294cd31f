export async function seedOrganisation({ people: { mina, sam, jo, jiho } }) {
    const add = async (path, name, parentId) => (await mina.post(path, { name, parentId })).id;
    const studio = await add('/departments', 'Studio');
    const site = await add('/departments', 'Site works');
    const electrics = await add('/departments', 'Electrics', site);
    await add('/departments', 'Joinery', site);
    const [director, lead, associate] = [
        await add('/ranks', 'Director'),
        await add('/ranks', 'Lead'),
        await add('/ranks', 'Associate'),
    ];

    const place = (person, departmentId, rankId) =>
        mina.patch(`/members/${person.id}/placement`, { departmentId, rankId });
    await place(mina, studio, director);
    await place(sam, site, lead);
    await place(jo, electrics, associate);
    await place(jiho, studio, associate);
}
