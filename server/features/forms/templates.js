import { audiences } from '@tcb/domain/audiences';
import { nameKeyOf } from '@tcb/domain/files';
import { conflict } from '../../platform/errors.js';
import { findOpenContainer } from '../projects/containers.js';
import { logActivity } from '../spaces/activity.js';

function tellSpaces(tx, template) {
    for (const spaceId of template.spaceIds) tx.changed('formTemplate', template.id, audiences.space(spaceId));
}

export async function createTemplate(tx, { body }) {
    tx.demand('create', 'form');
    tx.demand('view', 'form');
    const template = {
        ...body,
        nameKey: nameKeyOf(body.name),
        workspaceId: tx.workspaceId,
        audience: audiences.staff(tx.workspaceId),
        createdBy: tx.viewer.id,
        createdAt: tx.now,
    };
    await tx.db.insertInto('formTemplates').values(template).execute();
    tx.changed('formTemplate', template.id, template.audience);
    tx.index('formTemplate', template);
    return template.id;
}

export async function editTemplate(tx, { params, body: { baseVersion, ...changes } }) {
    const template = await tx.row('formTemplate', params.id);
    tx.demand('edit', 'form');
    if (baseVersion !== undefined && baseVersion !== template.version) {
        throw conflict('Somebody else has changed this form', tx.present('formTemplate', template));
    }
    const nameKey = nameKeyOf(changes.name ?? template.name);
    tx.index('formTemplate', await tx.update('formTemplates', 'formTemplate', template, { ...changes, nameKey }));
    tellSpaces(tx, template);
    return template.id;
}

export async function deleteTemplate(tx, { params }) {
    const template = await tx.row('formTemplate', params.id);
    tx.demand('delete', 'form');
    await tx.db.deleteFrom('formTemplates').where('id', '=', template.id).execute();
    tx.changed('formTemplate', template.id, template.audience);
    tx.unindex('formTemplate', template.id);
    tellSpaces(tx, template);
    for (const spaceId of template.spaceIds) {
        await logActivity(tx, spaceId, { verb: 'withdrewForm', subject: template.name });
    }
}

// The version stays, since it would tell the guests of one space about another.
async function announcePublishing(tx, template, space, verb) {
    for (const audience of [template.audience, space.audience]) tx.changed('formTemplate', template.id, audience);
    await logActivity(tx, space.id, { verb, subject: template.name });
}

export async function publishTemplate(tx, { params }) {
    const template = await tx.row('formTemplate', params.id);
    const space = await findOpenContainer(tx, 'extranet', params.spaceId);
    tx.demand('edit', 'form');
    if (!template.spaceIds.includes(space.id)) {
        const publication = { templateId: template.id, spaceId: space.id, audience: space.audience };
        await tx.db.insertInto('formPublications').values(publication).execute();
        await announcePublishing(tx, template, space, 'publishedForm');
    }
    return template.id;
}

/** This works in an archived space too, since it only takes something away from guests. */
export async function withdrawTemplate(tx, { params }) {
    const template = await tx.row('formTemplate', params.id);
    const space = await tx.row('space', params.spaceId);
    tx.demand('edit', 'form');
    if (template.spaceIds.includes(space.id)) {
        await tx.db
            .deleteFrom('formPublications')
            .where((eb) => eb.and({ templateId: template.id, spaceId: space.id }))
            .execute();
        await announcePublishing(tx, template, space, 'withdrewForm');
    }
    return template.id;
}
