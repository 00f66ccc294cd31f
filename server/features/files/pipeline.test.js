import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { DAY_MS } from '@tcb/domain/dates';
import { MEGABYTE } from '@tcb/domain/limits';
import { Client, eventually, smallTeam } from '../../testing/client.js';
import { picture, tryUpload, upload, uploadForm } from '../../testing/files.js';
import { useServer } from '../../testing/server.js';
import { copyAttachments, setAttachments } from './attachments.js';
import { reserveBlob } from './blobs.js';
import { sweepFiles } from './sweeping.js';

describe('the file pipeline', () => {
    const server = useServer();
    let admin, sam, jo, project;
    before(async () => ({ admin, sam, jo, project } = await smallTeam(server)));

    const download = (person, file, headers) => person.request('GET', `/files/${file.id}/content`, undefined, headers);

    async function storedCount() {
        const root = path.join(server.settings.DATA_DIR, 'files');
        const entries = await readdir(root, { recursive: true, withFileTypes: true });
        return entries.filter((entry) => entry.isFile()).length;
    }

    async function as(person, command) {
        const { result } = await server.services.write(person.workspaceId, async (tx) => {
            await tx.actAs(person.id);
            return command(tx);
        });
        return result;
    }

    const parentIn = (audience) => ({ type: 'note', id: randomUUID(), audience });

    test('a name and the bytes come back as they went', async () => {
        const bytes = randomBytes(70_000);
        for (const name of ['이름변경-2.jpg', '이름변경-2.jpg'.normalize('NFD'), '100% 见积书 (é).pdf']) {
            const file = await upload(sam, { name, bytes });
            const answer = await download(sam, file);
            const saved = contentDisposition.parse(answer.headers['content-disposition']).parameters.filename;
            assert.deepEqual([file.name, saved], [name.normalize('NFC'), name.normalize('NFC')]);
            assert.ok(answer.bytes.equals(bytes));
        }
        assert.equal((await upload(sam, { name: `${'x'.repeat(300)}.pdf` })).name, `${'x'.repeat(196)}.pdf`);
    });

    test('an empty file is stored and served', async () => {
        const file = await upload(sam, { bytes: '' });
        const answer = await download(sam, file);
        assert.deepEqual([file.sizeBytes, answer.status, answer.bytes.length], [0, 200, 0]);
    });

    test('20 MB is allowed, and one byte more is refused by name and leaves nothing', async () => {
        assert.equal((await upload(sam, { bytes: Buffer.alloc(20 * MEGABYTE) })).sizeBytes, 20 * MEGABYTE);
        const count = await storedCount();
        const { status, body } = await tryUpload(sam, { name: 'big.zip', bytes: Buffer.alloc(20 * MEGABYTE + 1) });
        assert.deepEqual([status, body.error.message], [413, 'big.zip is larger than 20 MB']);
        assert.equal(await storedCount(), count);
    });

    test('a repeat stores nothing more, and the id of another person is a conflict', async () => {
        const id = randomUUID();
        const first = await upload(sam, { id, bytes: 'first' });
        const count = await storedCount();
        assert.deepEqual(await upload(sam, { id, bytes: 'second' }), first);
        assert.equal((await tryUpload(jo, { id })).status, 409);
        assert.equal(await storedCount(), count);
    });

    test('an interrupted upload leaves nothing behind and can be tried again', async () => {
        const count = await storedCount();
        const file = { id: randomUUID(), bytes: randomBytes(MEGABYTE) };
        const [body, headers] = uploadForm(file);
        const request = http.request(`${server.url}/api/files`, {
            method: 'POST',
            headers: { ...headers, 'content-length': body.length, authorization: `Bearer ${sam.accessToken}` },
        });
        request.on('error', () => {}).write(body.subarray(0, 500_000));
        await eventually(async () => (await storedCount()) === count + 1);
        request.destroy();
        await eventually(async () => (await storedCount()) === count);
        assert.equal((await upload(sam, file)).sizeBytes, MEGABYTE);
        assert.deepEqual(server.logLines, []);
    });

    test('a form that is not one file gets a message, and leaves nothing', async () => {
        const count = await storedCount();
        const [body, headers] = uploadForm({});
        const answers = [
            await sam.request('POST', '/files', { name: 'x' }),
            await sam.request('POST', '/files', body.subarray(0, body.length - 45), headers),
            await sam.request('POST', '/files', body, { 'content-type': 'multipart/form-data' }),
            await tryUpload(sam, { containerId: project.id }),
        ];
        assert.deepEqual(
            answers.map((answer) => answer.status),
            [400, 400, 400, 400],
        );
        assert.equal((await tryUpload(jo, { containerType: 'project', containerId: project.id })).status, 404);
        assert.equal(await storedCount(), count);
    });

    test('a thumbnail is upright and has no metadata, and the picture itself is untouched', async () => {
        const bytes = await sharp(await picture({ width: 1600, height: 800 }))
            .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
            .withMetadata({ orientation: 6 })
            .toBuffer();
        const file = await upload(sam, { name: 'site.jpg', bytes });
        assert.deepEqual([file.mime, file.width, file.height, file.hasThumbnail], ['image/jpeg', 800, 1600, true]);
        const thumbnail = await sam.request('GET', `/files/${file.id}/thumbnail`);
        const { width, height, exif, xmp } = await sharp(thumbnail.bytes).metadata();
        assert.deepEqual([width, height, exif, xmp], [360, 720, undefined, undefined]);
        assert.ok((await download(sam, file)).bytes.equals(bytes));
    });

    test('HEIC, a broken picture and one of over 100 megapixels are plain downloads', async () => {
        const heic = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), randomBytes(500)]);
        const huge = await picture();
        const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
        for (const side of [5, 7]) huge.writeUInt16BE(10_001, frame + side);
        for (const bytes of [heic, (await picture()).subarray(0, 100), huge]) {
            const file = await upload(sam, { name: 'IMG_1.HEIC', bytes });
            assert.equal(file.hasThumbnail, false);
            assert.equal(await sam.status('GET', `/files/${file.id}/thumbnail`), 404);
            assert.ok((await download(sam, file)).bytes.equals(bytes));
        }
    });

    test('HTML and SVG are saved, never shown', async () => {
        const pages = {
            'text/html': '<h1>Hello</h1>',
            'image/svg+xml': '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        };
        for (const [mime, bytes] of Object.entries(pages)) {
            const file = await upload(sam, { mime, bytes });
            const { headers } = await download(sam, file);
            assert.equal(file.hasThumbnail, false);
            assert.equal(headers['content-type'], 'application/octet-stream');
            assert.match(headers['content-disposition'], /^attachment/);
            assert.equal(headers['content-security-policy'], 'sandbox');
            assert.equal(headers['x-content-type-options'], 'nosniff');
        }
    });

    test('downloads honour Range and ETag', async () => {
        const file = await upload(sam, { bytes: '0123456789' });
        const { etag } = (await download(sam, file)).headers;
        const get = async (headers) => {
            const answer = await download(sam, file, headers);
            return [answer.status, answer.status === 416 ? '' : String(answer.bytes), answer.headers['content-range']];
        };
        assert.deepEqual(await get({ range: 'bytes=2-4' }), [206, '234', 'bytes 2-4/10']);
        assert.deepEqual(await get({ range: 'bytes=7-99', 'if-range': etag }), [206, '789', 'bytes 7-9/10']);
        assert.deepEqual(await get({ range: 'bytes=-2' }), [206, '89', 'bytes 8-9/10']);
        assert.deepEqual(await get({ range: 'bytes=10-' }), [416, '', 'bytes */10']);
        assert.deepEqual(await get({ range: 'bytes=2-', 'if-range': '"old"' }), [200, '0123456789', undefined]);
        assert.deepEqual(await get({ 'if-none-match': etag }), [304, '', undefined]);
        assert.equal((await download(jo, file, { 'if-none-match': etag })).status, 404);
    });

    test("the browser's cookie opens downloads and nothing else", async () => {
        const file = await upload(sam);
        const browser = new Client(server.url);
        const { email, password } = sam;
        const asWebApp = { 'x-session': 'cookie', origin: server.url };
        const { headers } = await browser.request('POST', '/auth/login', { email, password }, asWebApp);
        const cookie = headers['set-cookie'].find((each) => each.startsWith('tcb_download')).split(';')[0];
        const answer = await download(browser, file, { cookie });
        assert.deepEqual([answer.status, answer.headers['cache-control']], [200, 'private, no-cache']);
        assert.equal((await download(browser, file)).status, 401);
        assert.equal((await browser.request('GET', `/files/${file.id}`, undefined, { cookie })).status, 401);
    });

    test("an upload is its owner's alone until it takes its parent's audience", async () => {
        const [first, second] = [await upload(sam, { name: 'a.txt' }), await upload(sam, { name: 'b.txt' })];
        const parent = parentIn(`project:${project.id}`);
        assert.equal((await download(admin, first)).status, 404);
        await assert.rejects(
            as(admin, (tx) => setAttachments(tx, parent, [first.id])),
            { status: 404 },
        );

        const summaries = await as(sam, (tx) => setAttachments(tx, parent, [second.id, first.id]));
        assert.deepEqual(
            summaries.map((each) => each.name),
            ['b.txt', 'a.txt'],
        );
        assert.deepEqual([(await download(admin, first)).status, (await download(jo, first)).status], [200, 404]);
        const other = parentIn(`staff:${sam.workspaceId}`);
        await assert.rejects(
            as(sam, (tx) => setAttachments(tx, other, [first.id])),
            { status: 400 },
        );

        await as(admin, (tx) => setAttachments(tx, parent, [second.id]));
        assert.deepEqual([(await download(sam, first)).status, (await download(sam, second)).status], [404, 200]);
    });

    test('bytes stay while any record holds them, and go with the last', async () => {
        await sweepFiles(server.services, Date.now() + 2 * DAY_MS);
        const count = await storedCount();
        const file = await upload(sam, { bytes: await picture() });
        const [original, forward] = [parentIn(`project:${project.id}`), parentIn(`staff:${sam.workspaceId}`)];
        await as(sam, (tx) => setAttachments(tx, original, [file.id]));
        await assert.rejects(
            as(jo, (tx) => copyAttachments(tx, forward, [file.id])),
            { status: 404 },
        );
        const [copy] = await as(sam, (tx) => copyAttachments(tx, forward, [file.id]));

        await as(sam, (tx) => setAttachments(tx, original, []));
        await sweepFiles(server.services, Date.now() + 2 * DAY_MS);
        assert.equal((await download(jo, copy)).bytes.length, file.sizeBytes);
        await as(sam, (tx) => setAttachments(tx, forward, []));
        await sweepFiles(server.services, Date.now() + 2 * DAY_MS);
        assert.equal(await storedCount(), count);
    });

    test('the sweep erases what a crash left after a day, and what was never attached after 30', async () => {
        const [attached, forgotten] = [await upload(sam), await upload(sam)];
        await as(sam, (tx) => setAttachments(tx, parentIn(`project:${project.id}`), [attached.id]));
        const count = await storedCount();
        await server.services.fileStore.put(await reserveBlob(server.services), ['half an upload']);
        await sweepFiles(server.services);
        assert.equal(await storedCount(), count + 1);
        await sweepFiles(server.services, Date.now() + 29 * DAY_MS);
        assert.deepEqual([await storedCount(), (await download(sam, forgotten)).status], [count, 200]);
        await sweepFiles(server.services, Date.now() + 31 * DAY_MS);
        assert.deepEqual([(await download(sam, attached)).status, (await download(sam, forgotten)).status], [200, 404]);
    });
});

describe('an operator who sets MAX_FILE_MB', () => {
    const server = useServer({ MAX_FILE_MB: '1' });

    test('changes the limit', async () => {
        const { sam } = await smallTeam(server);
        const { status, body } = await tryUpload(sam, { bytes: Buffer.alloc(MEGABYTE + 1) });
        assert.deepEqual([status, body.error.message], [413, 'notes.txt is larger than 1 MB']);
    });
});
