import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { MEGABYTE } from '@tcb/domain/limits';
import { picture, upload } from '../server/testing/files.js';
import { inbox, textOf } from '../server/testing/library.js';
import { teamWithSpace } from '../server/testing/spaces.js';
import { teamWithPartner } from '../server/testing/tasks.js';
import { placeOf } from '../server/testing/topics.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const fileOf = (name, bytes, mimeType = 'application/octet-stream') => ({ name, mimeType, buffer: Buffer.from(bytes) });

/** Presses the buttons that lead to a picker, and picks. */
async function pick(device, buttons, ...files) {
    const chooser = device.page.waitForEvent('filechooser');
    await device.press(...buttons);
    await (await chooser).setFiles(files);
}

async function download(device, button) {
    const started = device.page.waitForEvent('download');
    await device.button(button).click();
    const file = await started;
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** Pastes or drops a file on the page. */
const handOver = ({ page }, type, name, bytes = 'text', mime = 'text/plain') =>
    page.evaluate(
        ([type, name, bytes, mime]) => {
            const data = new DataTransfer();
            data.items.add(new File([new Uint8Array(bytes)], name, { type: mime }));
            const Event = type === 'paste' ? ClipboardEvent : DragEvent;
            document.body.dispatchEvent(new Event(type, { bubbles: true, clipboardData: data, dataTransfer: data }));
        },
        [type, name, [...Buffer.from(bytes)], mime],
    );

const keptCopies = ({ page }) =>
    page.evaluate(async () => {
        const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await resultOf(indexedDB.open('tcb-files'));
        return resultOf(database.transaction('unsent').objectStore('unsent').count());
    });

test('cases 8, 14 and 15: photos and documents go from one browser to another @phone', async ({ open, team }) => {
    const path = `/chat/${team.threadId}`;
    const [sam, mina] = [await open(team.sam, path), await open(team.admin, path)];
    const sideways = await sharp(await picture({ width: 800, height: 400 }))
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
        .withMetadata({ orientation: 6 })
        .toBuffer();
    const heic = fileOf('IMG_1.HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'image/heic');
    await pick(sam, ['Attach', 'Photos'], fileOf('이름변경-2.jpg', sideways, 'image/jpeg'), heic);
    await expect(sam.text(/^This browser cannot convert IMG_1.HEIC/)).toBeVisible();
    await sam.field('Message').fill('From the site');
    const documents = [fileOf('As shot.jpg', sideways, 'image/jpeg'), fileOf('empty.txt', '')];
    await pick(sam, ['Attach', 'Document'], ...documents, fileOf('big.zip', Buffer.alloc(20 * MEGABYTE + 1)));
    await expect(sam.text('big.zip is larger than 20 MB.')).toBeVisible();
    await sam.button('Send').click();

    await expect(mina.message('From the site')).toContainText('IMG_1.HEIC');
    expect(await download(mina, 'Save empty.txt')).toEqual({ name: 'empty.txt', bytes: Buffer.alloc(0) });
    await mina.button('이름변경-2.jpg').click();
    const photo = await download(mina, 'Save');
    const { width, height, exif, format } = await sharp(photo.bytes).metadata();
    expect([photo.name, format, width, height, exif]).toEqual(['이름변경-2.jpg', 'jpeg', 400, 800, undefined]);

    const shown = mina.page.getByTestId('full-picture');
    const fitted = (await shown.boundingBox()).width;
    await mina.page.mouse.move(340, 400);
    await mina.page.mouse.down();
    await mina.page.mouse.move(40, 400, { steps: 10 });
    await mina.page.mouse.up();
    await expect(mina.text('2 of 2')).toBeVisible();
    expect((await download(mina, 'Save')).bytes.equals(sideways)).toBe(true);
    await mina.page.mouse.dblclick(195, 400, { delay: 20 });
    await expect.poll(async () => (await shown.boundingBox()).width).toBeGreaterThan(1.5 * fitted);
    await mina.page.keyboard.press('Escape');
    await expect(shown).toBeHidden();

    const drawing = await picture();
    await handOver(sam, 'paste', 'pasted.jpg', sideways, 'image/jpeg');
    await handOver(sam, 'drop', 'dropped.jpg', sideways, 'image/jpeg');
    await handOver(sam, 'drop', 'drawing.jpg', drawing, 'image/jpeg');
    await expect(sam.button(/^Remove .*jpg/)).toHaveCount(3);
    await sam.say('The composer still works');
    await expect(mina.message('still works')).toBeVisible();
    const files = await team.admin.all(`/files?threadId=${team.threadId}`);
    const stored = async (name) =>
        (await team.admin.request('GET', `/files/${files.find((file) => file.name === name).id}/content`)).bytes;
    for (const name of ['pasted.jpg', 'dropped.jpg']) {
        expect((await sharp(await stored(name)).metadata()).exif).toBeUndefined();
    }
    expect((await stored('drawing.jpg')).equals(drawing)).toBe(true);
});

test('pasted and dropped files wait through a reload, and can be cancelled and retried @phone', async ({
    open,
    team,
}) => {
    const sam = await open(team.sam, `/chat/${team.threadId}`);
    await sam.field('Message').waitFor();
    const held = [];
    await sam.context.route('**/api/files', (route) => held.push(route));
    await handOver(sam, 'paste', 'pasted.txt');
    await handOver(sam, 'drop', 'dropped.txt');
    await sam.button('Remove dropped.txt').waitFor();
    await sam.say('Two files');
    await expect(sam.role('progressbar', 'Progress of pasted.txt')).toBeVisible();
    await sam.button('Cancel dropped.txt').click();
    await sam.button('Cancel pasted.txt').click();
    await expect(sam.message('Two files')).toContainText('The upload was cancelled');

    await sam.context.unroute('**/api/files');
    await sam.page.reload();
    expect(await keptCopies(sam)).toBe(2);
    await sam.button('Retry').click();
    await expect
        .poll(() => team.admin.all(`/threads/${team.threadId}/messages`))
        .toMatchObject([
            { text: 'Two files', attachments: [{ name: 'pasted.txt', sizeBytes: 4 }, { name: 'dropped.txt' }] },
        ]);
    await expect.poll(() => keptCopies(sam)).toBe(0);
});

test("a project's files are uploaded, renamed, moved, binned and restored @phone", async ({ open, team }) => {
    const mina = await open(team.admin, `/projects/${team.project.id}`);
    await mina.tab('Files').click();
    await mina.press('Add files', 'New folder');
    await mina.fill({ Name: 'Drawings' });
    await mina.press('Create folder');
    await pick(mina, ['Add files', 'Document'], fileOf('scan.txt', 'first'), fileOf('Old.txt', 'old'));
    await mina.press('Options for scan.txt', 'Rename');
    await mina.fill({ Name: 'Plan' });
    await mina.press('Save', 'Options for Plan.txt', 'Move', 'Move to Drawings');
    await mina.press('Options for Old.txt', 'Move to the bin', 'Folder options', 'Bin', 'Restore Old.txt');
    await expect(mina.text('The bin is empty')).toBeVisible();
    await mina.press('Back');
    await expect(mina.button('Old.txt')).toBeVisible();
    await expectAccessible(mina);

    await expect(mina.button('Plan.txt')).toBeHidden();
    await mina.press('Drawings');
    await expect(mina.button('Plan.txt')).toBeVisible();
});

test("a project's file is shared, revised, approved and handed over", async ({ open, server }) => {
    const { admin, guest, project, space } = await teamWithSpace(server);
    await upload(admin, { containerType: 'project', containerId: project.id, name: 'Plan.txt', bytes: 'first' });
    const mina = await open(admin, `/projects/${project.id}`);
    await mina.tab('Files').click();
    await mina.press('Options for Plan.txt', 'Share with a space', 'Share with Harbour Cafe');
    await mina.button('Withdraw from Harbour Cafe').waitFor();
    await mina.press('Close');
    const ana = await open(guest, `/spaces/${space.id}?segment=files`);
    await ana.press('Plan.txt');
    expect(String((await download(ana, 'Save Plan.txt')).bytes)).toBe('first');

    await pick(mina, ['Add files', 'Document'], fileOf('Plan.txt', 'second'));
    await expect(mina.text('Harbour Cafe: Ana Ruiz')).toBeVisible();
    await mina.fill({ 'What changed': 'Pendants moved' });
    await mina.press('Upload version 2');
    await expect(ana.text('Pendants moved')).toBeVisible();
    await mina.press('Plan.txt');
    await expect(mina.text('Still on v1')).toBeVisible();
    await mina.press('Remind Ana Ruiz', 'Ask for approval');
    await mina.role('checkbox', 'Ana Ruiz').click();
    await mina.press('Ask');
    await ana.press('Add comment');
    await ana.fill({ Comment: 'Lovely' });
    await ana.press('Post', 'Approve v2', 'Approve version 2');
    await expect(mina.text('Approved')).toBeVisible();
    await expectAccessible(mina);
    await mina.press('Harbour Cafe 1 comment · Approved');
    await expect(mina.text('Lovely')).toBeVisible();

    await ana.press('Back', 'Folder options');
    const zip = await download(ana, /^Download everything as a ZIP/);
    expect([zip.name, Object.keys(unzipSync(zip.bytes))]).toEqual(['Harbour Cafe.zip', ['Plan.txt', 'index.csv']]);
    await expect(mina.text('Downloaded v2').first()).toBeVisible();
    await mina.press('File options', 'Withdraw');
    await mina.role('alertdialog').getByRole('button', { name: 'Withdraw' }).click();
    await expect(ana.text('No files yet')).toBeVisible();

    await mina.page.goto(`/spaces/${space.id}?segment=files`);
    await mina.press('Add files', 'Share files from a project');
    await mina.role('checkbox', 'Plan.txt').click();
    await expect(mina.page.getByTestId('share-preview')).toContainText('Pendants moved');
    await expectAccessible(mina);
    await mina.press('Share 1 file');
    await expect(ana.button('Plan.txt')).toContainText('Approved');
    await expect.poll(() => inbox(guest)).not.toContain('fileVersion: Plan.txt');
});

test('a guest is asked for a file, and Collections leads back to where things are @phone', async ({ open, server }) => {
    const { admin, sam, guest, project, space, threadId } = await teamWithSpace(server);
    const photo = await upload(sam, { name: 'Wall.jpg', bytes: await picture() });
    await sam.post(`/threads/${threadId}/messages`, { text: 'Behind the east wall', attachmentIds: [photo.id] });
    const mina = await open(admin, `/spaces/${space.id}?segment=files`);
    await mina.button('Add files').click();
    await mina.button('Ask a guest for a file').click();
    await mina.fill({ 'Which file': 'Your logo' });
    await mina.button('Ask').click();
    await expect(mina.text('Waiting for Ana Ruiz')).toBeVisible();

    const ana = await open(guest, (await guest.get('/waiting')).items[0].link);
    await pick(ana, ['Document'], fileOf('logo.svg', '<svg/>', 'image/svg+xml'));
    await expect(ana.text('The file has arrived')).toBeVisible();
    await expect(mina.text('Waiting for Ana Ruiz')).toBeHidden();

    await mina.page.goto('/collections');
    await expect(mina.button('logo.svg')).toBeVisible();
    await mina.button('Project: All').click();
    await mina.button(project.name).click();
    await expect(mina.text('No files yet')).toBeVisible();
    await mina.tab('Members').click();
    await expect(mina.text('Sam Lee')).toBeVisible();
    await expect(mina.text('Jo Okafor')).toBeHidden();
    await mina.tab('Images').click();
    await mina.button('Wall.jpg').click();
    await mina.button('Show where it came from').click();
    await expect(mina.message('Behind the east wall')).toBeVisible();
});

test("staff pass a partner's drawing and its revision on to the customer", async ({ open, server }) => {
    const { admin, guest, partner, partnerSpace } = await teamWithPartner(server);
    for (const name of ['A', 'B', 'C', 'D', 'E']) await admin.post('/projects', { name });
    const drawing = await upload(partner, { ...placeOf(partnerSpace), name: 'Counter.txt', bytes: 'first' });
    const mina = await open(admin, `/files/${drawing.id}`);
    await mina.press('File options', 'Copy to a project');
    await mina.fill({ 'Find a project': 'river' });
    await mina.role('radio', 'Riverside fit-out').click();
    await mina.press('Copy to Riverside fit-out', 'Share with a space', 'Share with Harbour Cafe', 'Close', 'Back');

    await upload(partner, { versionOf: drawing.id, name: 'Counter.txt', bytes: 'second' });
    await expect(mina.text('Counter.txt · still on v1')).toBeVisible();
    await mina.press('File options', 'Copy to a project', 'Copy to Riverside fit-out');
    await expect(mina.text('Harbour Cafe: Ana Ruiz')).toBeVisible();
    await mina.press('Copy as version 2');
    await expect.poll(async () => textOf(guest, (await guest.all('/files'))[0])).toBe('second');
});

test('a request for a file is taken back only after a question @phone', async ({ open, server }) => {
    const { admin, guest, space } = await teamWithSpace(server);
    const asked = { title: 'Your logo', guestId: guest.id, dueDate: '2099-06-03' };
    await admin.post(`/spaces/${space.id}/file-requests`, asked);
    const mina = await open(admin, `/spaces/${space.id}?segment=files`);
    await mina.press('Stop asking for Your logo', 'Stop asking');
    await expect(mina.text('Your logo')).toBeHidden();
});

test('the three requests that are due first stand above the files, and the rest on request @phone', async ({
    open,
    server,
}) => {
    const { admin, guest, space } = await teamWithSpace(server);
    for (const day of [4, 3, 2, 1]) {
        const request = { title: `Permit ${day}`, guestId: guest.id, dueDate: `2099-01-0${day}` };
        await admin.post(`/spaces/${space.id}/file-requests`, request);
    }
    const mina = await open(admin, `/spaces/${space.id}?segment=files`);
    await expect(mina.text(/^Permit/)).toHaveText(['Permit 1', 'Permit 2', 'Permit 3']);
    await mina.press('Show more requested files');
    await expect(mina.text(/^Permit/)).toHaveCount(4);
    await expect(mina.button('Show more requested files')).toBeHidden();
});
