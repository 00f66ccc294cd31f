import { isApprover, mayDecide, oversizeMessage } from '@tcb/domain/forms';
import { answersSchemaOf, fileFieldsOf } from '@tcb/domain/schemas/forms';
import { pick } from '../../platform/database/rows.js';
import { conflict, forbidden, invalid, notFound, schemaRefusal } from '../../platform/errors.js';
import { setAttachments } from '../files/attachments.js';
import { notify, retract } from '../notifications/notify.js';
import { findOpenContainer } from '../projects/containers.js';
import { hasOtherApprover, otherApprovers } from './approvers.js';

function checkAnswers({ fields }, values) {
    const stray = Object.keys(values).find((key) => !fields.some((field) => field.key === key));
    if (stray !== undefined) throw invalid('values', `This form has no field with the key "${stray.slice(0, 40)}"`);
    const parsed = answersSchemaOf(fields).safeParse({ values });
    if (!parsed.success) throw schemaRefusal(parsed.error);
    return parsed.data.values;
}

async function attachFiles(tx, parent, fields, values) {
    const answered = fileFieldsOf(fields).filter(({ key }) => values[key]);
    if (answered.length === 0) return [];
    const attachments = await setAttachments(tx, parent, [...new Set(answered.flatMap(({ key }) => values[key]))]);
    for (const { key } of answered) {
        const message = oversizeMessage(attachments.filter((file) => values[key].includes(file.id)));
        if (message) throw invalid(`values.${key}`, message);
    }
    return attachments;
}

async function audienceFor(tx, template, spaceId) {
    if (!spaceId) {
        if (tx.viewer.isGuest) throw invalid('spaceId', 'Name the space that this form is filled in from');
        return template.audience;
    }
    if (!template.spaceIds.includes(spaceId)) throw notFound();
    return (await findOpenContainer(tx, 'extranet', spaceId)).audience;
}

export async function submitForm(tx, { params, body: { id, spaceId, templateVersion, values: typed } }) {
    const template = await tx.row('formTemplate', params.id);
    const audience = await audienceFor(tx, template, spaceId);
    if (templateVersion !== undefined && templateVersion !== template.version) {
        const message = 'This form was changed just now. Check your answers and submit it again.';
        throw conflict(message, tx.present('formTemplate', template));
    }
    const values = checkAnswers(template, typed);
    const about = { type: 'formSubmission', id };
    const submission = {
        ...pick(template, ['workspaceId', 'name', 'category', 'fields', 'approverLevel']),
        id,
        audience,
        spaceId,
        templateId: template.id,
        submitterId: tx.viewer.id,
        values,
        attachments: await attachFiles(tx, { ...about, audience }, template.fields, values),
        status: 'submitted',
        reason: '',
        createdAt: tx.now,
    };
    await tx.db.insertInto('formSubmissions').values(submission).execute();
    tx.changed('formSubmission', id, audience);
    const approvers = await otherApprovers(tx, submission).execute();
    await notify(tx, { kind: 'approval', to: approvers.map((member) => member.id), about });
    return id;
}

export async function decideSubmission(tx, { params, body: { status, reason } }) {
    const submission = await tx.row('formSubmission', params.id);
    if (!isApprover(tx.viewer, submission)) throw forbidden('Your level may not approve or reject this');
    if (submission.spaceId) await findOpenContainer(tx, 'extranet', submission.spaceId);
    if (submission.status !== 'submitted') {
        throw conflict(`This has already been ${submission.status}`, tx.present('formSubmission', submission));
    }
    if (!mayDecide(tx.viewer, submission, await hasOtherApprover(tx, submission))) {
        throw forbidden('Another approver has to decide your own submission');
    }
    const decision = { status, reason, decidedBy: tx.viewer.id, decidedAt: tx.now };
    await tx.update('formSubmissions', 'formSubmission', submission, decision);
    const about = { type: 'formSubmission', id: submission.id };
    await retract(tx, about);
    await notify(tx, { kind: 'approval', to: [submission.submitterId], about });
    return submission.id;
}
