import { audiences } from '@tcb/domain/audiences';
import { removeFromAudience } from '../../platform/audiences.js';
import { notFound } from '../../platform/errors.js';
import { archiveThread, changeThreadMembers, deleteThread, insertThread, renameThread } from '../chat/threads.js';
import { demandStaff } from '../members/commands.js';
import { changeContainerSet, chooseContainerSet } from '../status/items.js';
import { containerChanged, containerDeleted, findOpenContainer, peopleLeft } from './containers.js';

// A project and its thread share one audience, so their members can never differ.
const threadOf = (project) => ({ id: project.threadId, audience: project.audience });

export async function createProject(tx, { body: { id, name, description, memberIds, statusSetId } }) {
    tx.demand('create', 'project');
    await demandStaff(tx, 'memberIds', memberIds);
    const audience = audiences.project(id);
    const thread = await insertThread(tx, { type: 'project', refId: id, name, audience }, [tx.viewer.id, ...memberIds]);
    await tx.db
        .insertInto('projects')
        .values({
            id,
            workspaceId: tx.workspaceId,
            audience,
            name,
            description,
            threadId: thread.id,
            statusSetId: await chooseContainerSet(tx, 'project', audience, statusSetId),
            createdBy: tx.viewer.id,
            createdAt: tx.now,
        })
        .execute();
    tx.changed('project', id, audience);
    return id;
}

export async function editProject(tx, { params, body: { addMemberIds, removeMemberIds, reassign, ...fields } }) {
    const project = await tx.row('project', params.id);
    const othersRemoved = removeMemberIds.filter((id) => id !== tx.viewer.id);
    const isOnlyLeaving =
        removeMemberIds.length > 0 && ![Object.keys(fields), addMemberIds, othersRemoved].flat().length;
    if (!isOnlyLeaving) tx.demand('edit', 'project');
    const { archived = project.archived, statusSetId = project.statusSetId } = fields;
    // Who is in an archived project can still change, and nothing else.
    const changesContent = Object.keys(fields).some((field) => field !== 'archived');
    if (archived && changesContent) await findOpenContainer(tx, 'project', project.id);
    await demandStaff(tx, 'addMemberIds', addMemberIds);

    if (statusSetId !== project.statusSetId) await changeContainerSet(tx, project, { statusSetId, reassign });
    const edited = await tx.update('projects', 'project', project, fields);
    if (archived !== project.archived) await archiveThread(tx, threadOf(project), archived);
    await containerChanged(tx, project, edited);
    if (fields.name) await renameThread(tx, threadOf(project), fields.name);
    await changeThreadMembers(tx, threadOf(project), { add: addMemberIds, remove: removeMemberIds });
    const leaverIds = removeMemberIds.filter((id) => project.memberIds.includes(id));
    if (leaverIds.length > 0) await peopleLeft(tx, leaverIds, project);
    return project.id;
}

export async function deleteProject(tx, { params }) {
    const project = await tx.row('project', params.id);
    tx.demand('delete', 'project');
    await containerDeleted(tx, project);

    await deleteThread(tx, threadOf(project));
    await tx.db.deleteFrom('projects').where('id', '=', project.id).execute();
    // With nobody left in its audience, every device drops what it held of the project.
    await removeFromAudience(tx, project.audience, project.memberIds);
    tx.changed('project', project.id, project.audience);
}

export async function joinProject(tx, { params }) {
    const project = (await tx.services.records.load(tx.db, 'project', [params.id], [])).get(params.id);
    if (project?.workspaceId !== tx.workspaceId) throw notFound();
    await tx.update('projects', 'project', project, {});
    await changeThreadMembers(tx, threadOf(project), { add: [tx.viewer.id] });
    return project.id;
}
