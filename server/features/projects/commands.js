import { audiences } from '@tcb/domain/audiences';
import { notFound } from '../../platform/errors.js';
import { changeThreadMembers, insertThread, renameThread } from '../chat/threads.js';
import { demandStaff } from '../members/commands.js';

// A project and its thread share one audience, so their members can never differ.
const threadOf = (project) => ({ id: project.threadId, audience: project.audience });

export async function createProject(tx, { body: { id, name, description, memberIds } }) {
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
            createdBy: tx.viewer.id,
            createdAt: tx.now,
        })
        .execute();
    tx.changed('project', id, audience);
    return id;
}

export async function editProject(tx, { params, body: { addMemberIds, removeMemberIds, ...fields } }) {
    const project = await tx.row('project', params.id);
    tx.demand('edit', 'project');
    await demandStaff(tx, 'addMemberIds', addMemberIds);
    await tx.update('projects', 'project', project, fields);
    if (fields.name) await renameThread(tx, threadOf(project), fields.name);
    await changeThreadMembers(tx, threadOf(project), { add: addMemberIds, remove: removeMemberIds });
    return project.id;
}

export async function joinProject(tx, { params }) {
    const project = (await tx.services.records.load(tx.db, 'project', [params.id], [])).get(params.id);
    if (project?.workspaceId !== tx.workspaceId) throw notFound();
    await tx.update('projects', 'project', project, {});
    await changeThreadMembers(tx, threadOf(project), { add: [tx.viewer.id] });
    return project.id;
}
