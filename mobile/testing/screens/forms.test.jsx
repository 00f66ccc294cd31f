import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { AccessibilityInfo } from 'react-native';
import { fill, launchApp, see, tap } from '../support/app';
import { pickerCopy } from '../support/phoneFiles';
import { runServer, smallTeam } from '../support/server';

const server = runServer();

/** Plays the page inside the signature library's web view, which answers `getData()` with its point groups. */
async function drawOnPad(points) {
    const say = async (data) => {
        const pad = await screen.findByLabelText('Signature pad');
        await act(async () => pad.props.onMessage({ nativeEvent: { data } }));
        return pad.props.injectedScripts;
    };
    expect(await say('END')).toEqual(['getData();true;']);
    await say(JSON.stringify([{ color: 'black', points: points.map(([x, y], time) => ({ x, y, time })) }]));
}

test('a form is built, signed on the phone and approved, and a site request is handled', async () => {
    const { admin } = await smallTeam(server.current);
    await launchApp(admin);
    await tap('Forms');
    await tap('New form');
    await fill({ Name: 'Delivery note' });
    await tap('Other', 'radio');
    await fill({ 'Your own category': 'Goods in' });
    for (const type of ['Number', 'File', 'Signature']) {
        await tap('Add a field');
        await fill({ Label: `The ${type.toLowerCase()}` });
        await tap(type, 'radio');
        await tap('Add to the form');
    }
    await tap('Create form');

    await tap('Fill in');
    await tap('Submit');
    await see('Enter a number');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a number');
    await fill({ 'The number': '1,200' });
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: pickerCopy(Buffer.from('Boxes')), name: 'note.txt' }] });
    await tap('Document');
    await see('note.txt');
    await tap('Sign: The signature');
    await drawOnPad([
        [10.2, 50],
        [90, 20],
    ]);
    await tap('Use signature');
    await tap('Submit');
    await tap('Delivery note, Mina Park, Submitted');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Submitted for approval');
    await tap('Approve');
    await see('Approved by Mina Park');
    const [{ category, values, attachments }] = await admin.all('/form-submissions');
    expect([category, attachments[0].name]).toEqual(['Goods in', 'note.txt']);
    expect(Object.values(values)).toEqual([
        1200,
        [attachments[0].id],
        [
            [
                [0, 30],
                [80, 0],
            ],
        ],
    ]);

    const site = await admin.post('/sites', { name: 'Acme shop', siteType: 'shop' });
    await admin.post(`/sites/${site.id}/test`);
    for (let screens = 3; screens > 0; screens--) await tap('Back');
    await tap('Website, 1 new');
    await tap('Test customer, Order, New');
    await tap('Done', 'radio');
    await screen.findByRole('radio', { name: 'Done', checked: true });
});
