import { addGuest, teamWithSpace } from './spaces.js';

/** The ids of a project's or space's buttons, by their label. */
export async function buttonIds(person, { statusSetId }) {
    const set = (await person.all('/status-sets')).find(({ id }) => id === statusSetId);
    return Object.fromEntries(set.buttons.map(({ id, label }) => [label, id]));
}

export const shareTask = (person, space, task) =>
    person.post(`/spaces/${space.id}/shares`, { itemType: 'task', itemId: task.id });

/**
 * `teamWithSpace`, whose `guest` is the customer, and a `partnerSpace` with its guest, the `partner`. One `task`
 * of the project is in both, as `customerShare` and `partnerShare`, and is assigned to the partner.
 */
export async function teamWithPartner(server) {
    const team = await teamWithSpace(server);
    const { admin, sam, project, space } = team;
    const partnerSpace = await admin.post('/spaces', { name: 'Oak & Co', kind: 'partner', memberIds: [sam.id] });
    const partner = await addGuest(admin, partnerSpace.id, 'Tom Oakes');
    const created = await admin.post('/tasks', {
        projectId: project.id,
        title: 'Joinery',
        notes: 'Our margin is thin',
        startDate: '2099-06-10',
        endDate: '2099-06-19',
    });
    const customerShare = await shareTask(admin, space, created);
    const partnerShare = await shareTask(admin, partnerSpace, created);
    const task = await admin.patch(`/tasks/${created.id}`, { assigneeIds: [partner.id] });
    return { ...team, partnerSpace, partner, task, customerShare, partnerShare };
}
