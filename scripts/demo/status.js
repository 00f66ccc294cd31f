import { STATUS_COLORS } from '@tcb/domain/status';
import { picture, upload } from '../../server/testing/files.js';
import { makeSet } from '../../server/testing/status.js';
import { postTopic, pressLabel } from '../../server/testing/topics.js';

const { red, blue, teal, green } = STATUS_COLORS;

const SNAG = {
    Found: { color: red, turn: 'owner', stuckAfterHours: 24, next: ['Fixing', 'Fixed'] },
    Fixing: { color: blue, turn: 'owner', stuckAfterHours: 72, next: ['Found', 'Fixed'] },
    Fixed: { color: teal, who: 'owner', needsPhoto: true, turn: 'requester', next: ['Fixing', 'Checked'] },
    Checked: { color: green, isDone: true, who: 'level', minLevel: 7, next: [] },
};

/** A set of the studio's own, and enough topics in it to fill a board. */
export async function seedStatus({ people: { mina, sam, jo, jiho }, projects: { riverside, showroom } }) {
    const snag = await makeSet(mina, 'Snag', SNAG);
    const snags = [
        [riverside, 'Skirting gap by the door', jo, ['Fixed', 'Checked']],
        [riverside, 'Socket 4 is loose', jo, ['Fixing', 'Fixed']],
        [riverside, 'Paint run on the back wall', jiho, ['Fixing']],
        [showroom, 'Rail sits 20 mm low', sam, ['Fixing']],
        [riverside, 'Cracked tile under the sink', jo, []],
        [showroom, 'Mirror is chipped', jiho, []],
        [riverside, 'Extractor rattles', sam, []],
    ];
    for (const [project, title, owner, labels] of snags) {
        const topic = await postTopic(sam, project, { title, ownerId: owner.id, statusSetId: snag.id });
        for (const label of labels) {
            const photo =
                label === 'Fixed' &&
                (await upload(owner, { name: 'fixed.jpg', bytes: await picture({ color: 'tan' }) }));
            await pressLabel(label === 'Checked' ? sam : owner, topic, label, photo && { attachmentIds: [photo.id] });
        }
    }
    return { statusSets: { snag } };
}
