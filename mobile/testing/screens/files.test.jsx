import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fill, launchApp, see, TABLET, tap } from '../support/app';
import { phoneFiles, pickerCopy } from '../support/phoneFiles';
import { eventually, runServer } from '../support/server';
import { upload } from '../../../server/testing/files';
import { teamWithSpace } from '../../../server/testing/spaces';
import { placeOf } from '../../../server/testing/topics';

const server = runServer();

// One pixel.
const PICTURE = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
);

async function pickDocument(name, bytes) {
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: pickerCopy(bytes), name, mimeType: 'application/pdf' }] });
    await tap('Document');
}

test('case 15: a HEIC photo from the camera goes as a JPEG, and opens in the viewer', async () => {
    const { admin, sam, threadId } = await teamWithSpace(server.current);
    await launchApp(sam);
    await tap('Chat', 'tab');
    await tap(/^Riverside fit-out, /);
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await tap('Attach');
    await tap('Camera');
    await see(/^Allow the camera/);

    launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri: pickerCopy(PICTURE), fileName: 'IMG_0042.HEIC' }] });
    await tap('Attach');
    await tap('Camera');
    await screen.findByRole('button', { name: 'Remove IMG_0042.jpg' });
    await tap('Send');
    const [message] = await eventually(async () => {
        const messages = await admin.all(`/threads/${threadId}/messages`);
        return messages.length > 0 && messages;
    });
    expect(message.attachments).toMatchObject([{ name: 'IMG_0042.jpg', hasThumbnail: true }]);

    await tap('IMG_0042.jpg');
    await tap('Send a copy');
    const [uri] = await eventually(() => shareAsync.mock.lastCall);
    expect([uri.endsWith('/IMG_0042.jpg'), phoneFiles.get(uri)]).toEqual([true, PICTURE]);
});

test("a guest uploads a file, makes a version of it, and opens and saves it the platform's way", async () => {
    const { admin, guest, space } = await teamWithSpace(server.current);
    await launchApp(guest);
    await tap(/^Harbour Cafe/);
    await tap('Files', 'tab');
    await tap('Add files');
    await pickDocument('Menu.pdf', 'first');
    await screen.findByRole('button', { name: 'Options for Menu.pdf' });
    await tap('Add files');
    await pickDocument('menu.PDF', 'second');
    await fill({ 'What changed': 'New prices' });
    await tap('Upload version 2');
    await see(/^v2 · /);
    const [file] = await admin.all(`/files?containerType=extranet&containerId=${space.id}`);
    await admin.post(`/files/${file.id}/approvals`, { versionNumber: 2, approverIds: [guest.id] });

    await tap(file.name);
    await see('New prices');
    shareAsync.mockClear();
    await tap(`Open ${file.name}`);
    const opened = await eventually(() =>
        Platform.OS === 'android' ? startActivityAsync.mock.lastCall?.[1].data : shareAsync.mock.lastCall?.[0],
    );
    expect(String(phoneFiles.get(opened.replace('content:', 'file:')))).toBe('second');
    if (Platform.OS === 'android') {
        await tap(`Save ${file.name}`);
        await see('Saved');
        expect(String(phoneFiles.get(`content://saved/${file.name}`))).toBe('second');
    }
    await tap('Approve v2');
    await tap('Approve version 2');
    await see('Approved');
});

test('a ZIP leaves no copy on the phone, whether or not it is saved', async () => {
    const { admin, guest, space } = await teamWithSpace(server.current);
    await upload(admin, { ...placeOf(space), name: 'Plan.txt' });
    const zips = () => [...phoneFiles.keys()].filter((uri) => uri.endsWith('.zip'));
    await launchApp(guest);
    await tap(/^Harbour Cafe/);
    await tap('Files', 'tab');

    // The share sheet or the folder picker is open, and is then dismissed.
    let dismiss;
    const stayOpen = () => new Promise((resolve) => (dismiss = resolve));
    if (Platform.OS === 'android') jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementationOnce(stayOpen);
    else shareAsync.mockImplementationOnce(stayOpen);
    await tap('Folder options');
    await tap(/^Download everything as a ZIP/);
    await eventually(() => dismiss);
    expect(String(phoneFiles.get(zips()[0]))).toContain('Plan.txt');
    dismiss();
    await eventually(() => zips().length === 0);

    if (Platform.OS !== 'android') return;
    await tap('Folder options');
    await tap(/^Download everything as a ZIP/);
    await see('Saved');
    expect(zips()).toEqual(['content://saved/Harbour Cafe.zip']);
});

test('staff share several tasks and a file from inside a space, and withdraw the file once it is archived', async () => {
    const { admin, guest, project, space } = await teamWithSpace(server.current);
    for (const title of ['Survey', 'Joinery']) await admin.post('/tasks', { projectId: project.id, title });
    await upload(admin, { ...placeOf(project), name: 'Plan.txt', note: 'First layout' });
    await launchApp(admin, TABLET);
    await tap(/^Extranet/, 'tab');
    await tap(/^Harbour Cafe/);
    await tap('Add to this space');
    await tap('Share tasks from a project');
    await tap('Choose all 2');
    await tap('Share 2 tasks');
    await see('0 of 2 tasks done');

    await tap('Files', 'tab');
    await see('No files yet');
    await tap('Add files');
    await tap('Share files from a project');
    await tap('Plan.txt', 'checkbox');
    await see('First layout');
    await tap('Share 1 file');
    await screen.findByRole('button', { name: 'Options for Plan.txt' });

    await admin.patch(`/spaces/${space.id}`, { archived: true });
    await see(/^This space is archived/);
    await tap('Options for Plan.txt');
    await tap('Withdraw');
    await see('Withdraw from Harbour Cafe?');
    await tap('Withdraw');
    await eventually(async () => (await guest.all('/files')).length === 0);
});
