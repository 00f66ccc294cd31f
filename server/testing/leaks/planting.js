import { plantAttendance } from '../attendance.js';
import { picture, upload } from '../files.js';
import { plantForms } from '../forms.js';
import { askToApprove, shareInto } from '../library.js';
import { shareTask } from '../tasks.js';
import { addComment, placeOf, postTopic, pressLabel, readTopic } from '../topics.js';

/** No outsider may ever meet `internal`. The other two are only for the guests of their own space. */
export const MARKERS = { internal: 'zzinternal', customer: 'zzcustomer', partner: 'zzpartner' };

const { internal } = MARKERS;

const attach = async (person, marker) => [(await upload(person, { name: `${marker}.txt`, bytes: marker })).id];

async function plantOrganisation({ admin, jo }) {
    await jo.patch('/me', { displayName: `Jo ${internal}` });
    await admin.post('/invites', { email: `${internal}@example.com` });
    const department = await admin.post('/departments', { name: internal });
    const rank = await admin.post('/ranks', { name: internal });
    await admin.patch(`/members/${admin.id}/placement`, { departmentId: department.id, rankId: rank.id });
    await admin.post('/groups', { name: internal, memberIds: [admin.id] });
    await admin.put('/meeting-service', { name: internal, roomAddress: `https://${internal}.example.com/` });
    await admin.post('/events', { title: internal, allDay: true, start: '2099-06-03', end: '2099-06-03' });
    await admin.patch('/notifications/settings', { mute: ['comment'] });
}

async function plantProject({ admin, sam, project, threadId }) {
    await admin.patch(`/projects/${project.id}`, { name: internal, description: internal });
    const attachmentIds = await attach(admin, internal);
    const message = await admin.post(`/threads/${threadId}/messages`, { text: internal, attachmentIds });
    await admin.patch(`/messages/${message.id}`, { text: `@all @Ana Ruiz ${internal}` });
    const buttons = [`Open ${internal}`, internal].map((label) => ({ label, color: '#4A90E2', isDone: false }));
    const { id: statusSetId } = await admin.post('/status-sets', { name: internal, buttons });
    const topic = await postTopic(admin, project, {
        title: internal,
        body: `@Ana Ruiz ${internal}`,
        ownerId: sam.id,
        statusSetId,
    });
    await addComment(sam, topic, internal);
    await pressLabel(sam, topic, internal, { note: internal });
    await attach(admin, internal);
}

async function plantSpace({ admin }, { space, guest, marker }) {
    await admin.patch(`/spaces/${space.id}`, { name: marker });
    await guest.patch('/me', { displayName: `Guest ${marker}` });
    await admin.post(`/spaces/${space.id}/invites`, { email: `${internal}.${marker}@example.com` });
    const request = await postTopic(guest, space, { title: marker, body: `@all ${marker}` });
    const reply = await addComment(admin, request, `@all ${marker}`, { attachmentIds: await attach(admin, marker) });
    await readTopic(guest, request, [reply]);
    await pressLabel(admin, request, 'In progress', { note: marker });
    const note = { internal: true, attachmentIds: await attach(admin, internal) };
    await addComment(admin, request, `@all @Ana Ruiz ${internal}`, note);
}

async function plantFiles({ admin, sam, project, sides }) {
    const { id: folderId } = await admin.post('/folders', { ...placeOf(project), name: internal });
    const inProject = { ...placeOf(project), folderId };
    const hidden = await upload(admin, {
        ...inProject,
        name: `${internal}.jpg`,
        bytes: await picture(),
        note: internal,
    });
    await askToApprove(admin, hidden, sam);

    // One file in both spaces: its earlier version, its folder, and each side's words about it stay apart.
    const plan = await upload(admin, { ...inProject, name: 'Plan.txt', bytes: internal, note: internal });
    await upload(admin, { versionOf: plan.id, name: 'Plan.txt', bytes: 'For everyone' });
    await admin.post(`/files/${plan.id}/comments`, { body: internal });
    await admin.post(`/files/${plan.id}/approvals`, { versionNumber: 2, approverIds: [sam.id], message: internal });
    for (const { space, guest, marker } of sides) {
        const share = await shareInto(admin, plan, space);
        await guest.request('GET', `/files/${share.id}/content`);
        await guest.post(`/files/${share.id}/comments`, { body: `@all ${marker}` });
        await admin.post(`/files/${share.id}/approvals`, {
            versionNumber: 2,
            approverIds: [guest.id],
            message: marker,
        });

        await admin.delete(`/files/${(await upload(admin, { ...placeOf(space), name: `Binned ${marker}` })).id}`);
        const folder = await admin.post('/folders', { ...placeOf(space), name: marker });
        await upload(guest, { ...placeOf(space), folderId: folder.id, name: `${marker}.jpg`, bytes: await picture() });
        await admin.post(`/spaces/${space.id}/file-requests`, {
            title: marker,
            guestId: guest.id,
            dueDate: '2099-06-03',
        });
    }
}

async function plantTasks({ admin, sam, jo, project, sides }) {
    await admin.patch(`/projects/${project.id}`, { addMemberIds: [jo.id] });
    const inProject = { projectId: project.id, notes: internal, assigneeIds: [sam.id, jo.id], endDate: '2099-06-03' };
    const hidden = await admin.post('/tasks', { ...inProject, title: internal });
    for (const [n, editor] of [admin, sam].entries()) {
        await editor.patch(`/tasks/${hidden.id}`, {
            title: `${internal} ${n}`,
            baseVersion: hidden.version,
            merge: true,
        });
    }

    // One task in both spaces: each side's assignee, reports and updates stay apart.
    const task = await admin.post('/tasks', {
        ...inProject,
        title: 'Joinery',
        attachmentIds: await attach(admin, internal),
    });
    const shares = [];
    for (const { space } of sides) shares.push(await shareTask(admin, space, task));
    await admin.patch(`/tasks/${task.id}`, { assigneeIds: [jo.id, ...sides.map(({ guest }) => guest.id)] });
    for (const [index, { space, guest, marker }] of sides.entries()) {
        const words = { note: marker, blocker: marker, attachmentIds: await attach(guest, marker) };
        const report = await guest.post(`/shared-tasks/${shares[index].id}/reports`, { percent: 70, ...words });
        await admin.post(`/reports/${report.id}/send-back`, { reply: marker });
        await admin.post(`/spaces/${space.id}/updates`, {
            health: 'onTrack',
            note: marker,
            attachmentIds: await attach(admin, marker),
        });
        await admin.post('/tasks', {
            spaceId: space.id,
            title: marker,
            notes: internal,
            attachmentIds: await attach(admin, internal),
        });
    }
    const { statusId, statusSetId } = await admin.get(`/tasks/${task.id}`);
    const { buttons } = await admin.get(`/status-sets/${statusSetId}`);
    await admin.post(`/tasks/${task.id}/status`, { fromStatusId: statusId, statusId: buttons[1].id, note: internal });
}

async function plantForGuestInBoth({ admin, inBoth, sides: [, { space, marker }] }) {
    await attach(inBoth, marker);
    await addComment(admin, await postTopic(inBoth, space, { title: marker }), `@Bo Both ${marker}`);
    await askToApprove(
        admin,
        await upload(inBoth, { ...placeOf(space), name: `${marker}.txt`, bytes: marker }),
        inBoth,
    );
    await admin.post(`/spaces/${space.id}/file-requests`, { title: marker, guestId: inBoth.id, dueDate: '2099-06-03' });
    await admin.post('/tasks', { spaceId: space.id, title: marker, assigneeIds: [inBoth.id] });
}

/** What a removed guest once wrote is now the space's, and goes on changing without them. */
async function plantInLeftovers({ admin, leftovers }) {
    const { customer } = MARKERS;
    await admin.patch(`/topics/${leftovers.topic.id}`, { title: customer });
    await addComment(admin, leftovers.topic, `@Rae Former ${customer}`);
    await pressLabel(admin, leftovers.topic, 'In progress', { note: customer });
    await upload(admin, { versionOf: leftovers.file.id, bytes: customer, note: customer });
}

/** What a guest makes before being removed. */
export async function leaveLeftovers(guest, space) {
    return { topic: await postTopic(guest, space), file: await upload(guest, placeOf(space)) };
}

/** Puts a marker into every kind of record. A new record type needs a line here, or the test says so. */
export async function plantMarkers(world) {
    await plantOrganisation(world);
    await plantAttendance(world.admin, internal);
    await plantProject(world);
    for (const side of world.sides) await plantSpace(world, side);
    await plantFiles(world);
    await plantTasks(world);
    await plantForms(world, internal);
    await plantForGuestInBoth(world);
    await plantInLeftovers(world);
}
