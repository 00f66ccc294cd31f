import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEGABYTE } from '@tcb/domain/limits';
import { addColleague, smallTeam } from '../../testing/client.js';
import { upload } from '../../testing/files.js';
import { buildForm, COST_FIELD, submitForm } from '../../testing/forms.js';
import { useServer } from '../../testing/server.js';

const server = useServer({ MAX_FILE_MB: '25' });

const EVERY_TYPE = [
    { key: 'name', label: 'Item', type: 'text' },
    COST_FIELD,
    { key: 'due', label: 'Needed by', type: 'date' },
    { key: 'size', label: 'Size', type: 'choice', options: ['S', 'L'] },
    { key: 'rooms', label: 'Rooms', type: 'multiChoice', options: ['Bar', 'Hall', 'Yard'] },
    { key: 'quote', label: 'Quote', type: 'file' },
    { key: 'signed', label: 'Signature', type: 'signature' },
].map((field) => ({ ...field, required: true }));

const idsAt = async (person, path) => (await person.all(path)).map(({ id }) => id);
const trySubmit = (person, form, values, more) =>
    person.request('POST', `/forms/${form.id}/submissions`, { values, ...more });
const decide = (person, { id }, status, reason) =>
    person.request('POST', `/form-submissions/${id}/decision`, { status, reason });

test('building needs the right and a sound form; anyone on the staff finds it', async () => {
    const { admin, sam } = await smallTeam(server);
    await assert.rejects(buildForm(sam), /403/);
    await assert.rejects(buildForm(admin, { fields: [] }), /Add a field/);
    await assert.rejects(buildForm(admin, { fields: [COST_FIELD, COST_FIELD] }), /same key/);
    await assert.rejects(buildForm(admin, { fields: [{ ...COST_FIELD, type: 'choice' }] }), /Enter the options/);
    await assert.rejects(buildForm(admin, { fields: [{ ...COST_FIELD, key: 'constructor' }] }), /reserved/);

    const form = await buildForm(admin);
    await buildForm(admin, { name: 'daily log', category: '현장 일지' });
    assert.deepEqual(
        (await sam.all('/forms?limit=1')).map(({ name }) => name),
        ['daily log', 'Purchase request'],
    );
    const hitsFor = async (q) =>
        (await sam.get(`/search?q=${encodeURIComponent(q)}`)).forms.map(({ hit }) => hit.title);
    assert.deepEqual(await hitsFor('일지'), ['daily log']);

    assert.equal(await sam.status('PATCH', `/forms/${form.id}`, { name: 'Mine' }), 403);
    assert.equal(await sam.status('DELETE', `/forms/${form.id}`), 403);
    await admin.patch(`/forms/${form.id}`, { name: 'Expenses', baseVersion: form.version });
    assert.deepEqual(await hitsFor('expens'), ['Expenses']);
    const stale = await admin.request('PATCH', `/forms/${form.id}`, { name: 'Late', baseVersion: form.version });
    assert.deepEqual([stale.status, stale.body.current.name], [409, 'Expenses']);

    const { admin: stranger } = await smallTeam(server);
    assert.equal(await stranger.status('GET', `/forms/${form.id}`), 404);
    assert.equal((await trySubmit(stranger, form, { cost: 1 })).status, 404);
});

test('each wrong answer is named, and right ones are taken as people type them', async () => {
    const { admin, sam } = await smallTeam(server);
    const form = await buildForm(admin, { fields: EVERY_TYPE });
    const errorsFor = async (values) => (await trySubmit(sam, form, values)).body.error.fields;
    assert.deepEqual(await errorsFor({ name: ' ', cost: '', rooms: [], signed: null }), {
        'values.name': 'Enter an answer',
        'values.cost': 'Enter a number',
        'values.due': 'Choose a date',
        'values.size': 'Choose one of the options',
        'values.rooms': 'Choose at least one',
        'values.quote': 'Attach a file',
        'values.signed': 'Sign here',
    });
    const quote = await upload(sam, { name: 'quote.pdf' });
    const values = { name: 'Lamp', cost: 0, due: '2027-06-03', size: 'L', rooms: ['Bar'], quote: [quote.id] };
    values.signed = [[[0, 5]]];
    assert.match((await errorsFor({ ...values, cost: '1,5' }))['values.cost'], /point for decimals/);
    assert.match((await errorsFor({ ...values, due: '2027-02-30' }))['values.due'], /date like/);
    assert.match((await errorsFor({ ...values, size: 'XL' }))['values.size'], /options/);
    assert.match((await errorsFor({ ...values, signed: '<svg/>' }))['values.signed'], /Sign here/);
    assert.match((await errorsFor({ ...values, colour: 'red' })).values, /colour/);

    const typed = { ...values, cost: ' １,234.5 ', rooms: ['Yard', 'Bar', 'Yard'] };
    const submission = await submitForm(sam, form, typed);
    assert.deepEqual(submission.values, { ...values, cost: 1234.5, rooms: ['Bar', 'Yard'] });
    assert.deepEqual([submission.status, submission.attachments[0].name], ['submitted', 'quote.pdf']);
    assert.deepEqual((await submitForm(sam, await buildForm(admin), { cost: 0 })).values, { cost: 0 });

    const optional = await buildForm(admin, { fields: EVERY_TYPE.map((field) => ({ ...field, required: false })) });
    assert.deepEqual((await submitForm(sam, optional, { name: '', cost: ' ', due: null, quote: [] })).values, {});
});

test("files stop at 20 MB whatever the operator allows, and are the submitter's and approvers' alone", async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const form = await buildForm(admin, { fields: [{ key: 'scan', label: 'Scan', type: 'file' }] });
    const large = await upload(sam, { name: 'large.bin', bytes: Buffer.alloc(20 * MEGABYTE + 1) });
    const refused = await trySubmit(sam, form, { scan: [large.id] });
    assert.deepEqual(refused.body.error.fields, { 'values.scan': 'large.bin is larger than 20 MB' });

    const file = await upload(sam, { name: 'payslip.pdf' });
    assert.equal((await trySubmit(jo, form, { scan: [file.id] })).status, 404);
    await submitForm(sam, form, { scan: [file.id] });
    const statuses = [admin, sam, jo].map((person) => person.status('GET', `/files/${file.id}/content`));
    assert.deepEqual(await Promise.all(statuses), [200, 200, 404]);
    assert.deepEqual((await jo.get('/search?q=payslip')).files, []);
    assert.deepEqual(await idsAt(jo, '/files'), []);
});

test('approvers are told, the first decision stands, and the submitter hears of it', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const manager = await addColleague(admin, 'Max Roth', { level: 7 });
    const { cursor } = await jo.get('/changes');
    const submission = await submitForm(sam, await buildForm(admin));
    await submitForm(jo, await buildForm(admin, { approverLevel: 10 }));

    assert.deepEqual(await idsAt(manager, '/form-submissions'), [submission.id]);
    assert.deepEqual(await idsAt(manager, '/form-submissions?mine=true'), []);
    assert.deepEqual(await idsAt(manager, '/waiting'), [submission.id]);
    assert.deepEqual(await idsAt(sam, '/form-submissions'), [submission.id]);
    assert.deepEqual(await idsAt(sam, '/waiting'), []);
    assert.equal(await jo.status('GET', `/form-submissions/${submission.id}`), 404);
    assert.ok(!JSON.stringify(await jo.get(`/changes?cursor=${cursor}`)).includes(submission.id));
    const inboxOf = async (person) =>
        (await person.all('/notifications')).filter(({ kind }) => kind === 'approval').map(({ text }) => text);
    assert.deepEqual(await inboxOf(manager), ['Sam Lee asks for approval']);

    assert.equal((await decide(sam, submission, 'approved')).status, 403);
    assert.equal(
        (await decide(manager, submission, 'rejected', ' ')).body.error.fields.reason,
        'Say why it is rejected',
    );
    const { body: rejected } = await decide(manager, submission, 'rejected', 'Over budget');
    assert.deepEqual([rejected.status, rejected.decidedBy], ['rejected', manager.id]);
    const late = await decide(admin, submission, 'approved');
    assert.deepEqual([late.status, late.body.current.status], [409, 'rejected']);

    assert.deepEqual(await inboxOf(sam), ['Rejected: Over budget']);
    assert.deepEqual([await inboxOf(manager), await idsAt(manager, '/waiting')], [[], []]);
    assert.deepEqual(await idsAt(admin, '/form-submissions?status=rejected'), [submission.id]);
});

test('nobody decides their own submission unless they are the only approver', async () => {
    const { admin } = await smallTeam(server);
    const manager = await addColleague(admin, 'Max Roth', { level: 7 });
    const own = await submitForm(admin, await buildForm(admin));
    assert.equal((await decide(admin, own, 'approved')).status, 403);
    assert.deepEqual(await idsAt(admin, '/waiting'), []);

    await admin.patch(`/members/${manager.id}`, { active: false });
    assert.deepEqual(await idsAt(admin, '/waiting'), [own.id]);
    assert.equal((await decide(admin, own, 'approved')).body.status, 'approved');
});

test('editing or deleting a form changes no old submission, and shows it to nobody new', async () => {
    const { admin, sam, jo } = await smallTeam(server);
    const form = await buildForm(admin);
    const submission = await submitForm(sam, form);
    await admin.patch(`/forms/${form.id}`, { fields: [{ ...COST_FIELD, label: 'Hours' }], approverLevel: 1 });
    const unseen = await trySubmit(sam, form, { cost: 5 }, { templateVersion: form.version });
    assert.deepEqual([unseen.status, unseen.body.current.fields[0].label], [409, 'Hours']);
    assert.deepEqual(await idsAt(jo, '/form-submissions'), []);

    await admin.delete(`/forms/${form.id}`);
    assert.deepEqual(await sam.get(`/form-submissions/${submission.id}`), submission);
    assert.deepEqual((await sam.get('/search?q=purchase')).forms, []);
});

test('a level that may not view forms gets neither forms nor submissions', async () => {
    const { admin, sam } = await smallTeam(server);
    const form = await buildForm(admin, { approverLevel: 1 });
    await submitForm(admin, form);
    await admin.patch('/workspace/permissions', { form: { view: 5 } });
    for (const path of ['/forms', '/form-submissions', '/waiting']) assert.deepEqual(await idsAt(sam, path), []);
    assert.equal((await trySubmit(sam, form, { cost: 1 })).status, 404);
    assert.equal((await idsAt(admin, '/waiting')).length, 1);
});
