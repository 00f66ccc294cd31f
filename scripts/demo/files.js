import { addDays, dateIn } from '@tcb/domain/dates';
import { upload } from '../../server/testing/files.js';
import { askToApprove, history, shareInto, textOf } from '../../server/testing/library.js';
import { counterPhoto, lightingPlan, pdfOf } from './drawings.js';

/** A drawing that goes through three versions with a customer, while a partner stays on the second. */
async function seedLightingPlan({ sam, ana, tom }, spaces, place) {
    const version = async (y, fields) =>
        upload(sam, { name: 'Lighting plan.jpg', bytes: await lightingPlan(y), ...fields });
    const plan = await version(46, { ...place, note: 'First layout.' });
    const [atHarbour, atOak] = [await shareInto(sam, plan, spaces.harbour), await shareInto(sam, plan, spaces.oak)];

    await version(20, { versionOf: plan.id, note: 'Pendants along the back wall.' });
    await textOf(tom, atOak, '?download=true');
    await askToApprove(sam, atHarbour, ana, 2);
    const [asked] = (await history(ana, atHarbour)).approvals;
    await ana.post(`/file-approvals/${asked.id}/decision`, {
        decision: 'changesRequested',
        comment: 'Could they hang over the counter?',
    });

    await version(32.5, { versionOf: plan.id, note: 'Pendants moved over the counter.' });
    await askToApprove(sam, atHarbour, ana, 3);
    await textOf(ana, atHarbour);
    await ana.post(`/files/${atHarbour.id}/comments`, { body: 'Much better. Are these the brass ones?' });
    await sam.post(`/files/${atHarbour.id}/comments`, { body: 'Yes, brushed brass.' });
    return { plan, atHarbour };
}

export async function seedFiles({ people, projects, spaces }) {
    const { mina, sam, jo, ana } = people;
    const inProject = { containerType: 'project', containerId: projects.riverside.id };
    const inSpace = { containerType: 'extranet', containerId: spaces.harbour.id };

    const drawings = await sam.post('/folders', { ...inProject, name: 'Drawings' });
    const files = await seedLightingPlan(people, spaces, { ...inProject, folderId: drawings.id });
    await upload(mina, {
        ...inProject,
        name: 'Costs.csv',
        mime: 'text/csv',
        bytes: 'Item,Cost\nJoinery,8400\nElectrics,3150\n',
    });
    await upload(jo, { ...inProject, name: 'Counter sample.jpg', bytes: await counterPhoto('#D9E4DD') });

    const contracts = await mina.post('/folders', { ...inSpace, name: 'Contracts' });
    await upload(mina, {
        ...inSpace,
        folderId: contracts.id,
        name: 'Agreement.pdf',
        bytes: pdfOf(['Agreement', 'Harbour Cafe and Northlight Studio']),
    });
    await upload(sam, {
        ...inSpace,
        name: 'Quote.pdf',
        bytes: pdfOf(['Quote for Harbour Cafe', 'Joinery and electrics']),
    });
    await upload(ana, { ...inSpace, name: 'A counter we like.jpg', bytes: await counterPhoto('#EBD9C8') });
    await mina.post(`/spaces/${spaces.harbour.id}/file-requests`, {
        title: 'Your logo, for the sign',
        guestId: ana.id,
        dueDate: addDays(dateIn('UTC'), 5),
    });
    return { files };
}
