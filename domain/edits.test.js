import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { editsAfter, mergeEdit } from './edits.js';
import { datesAreInOrder } from './tasks.js';

const BASE = { title: 'Tiles', notes: '', startDate: '2027-06-10', endDate: '2027-06-25', version: 1, edits: {} };

function applyAll(edits) {
    let task = BASE;
    const losses = [];
    for (const edit of edits) {
        const merged = mergeEdit(task, { baseVersion: 1, ...edit });
        losses.push(...merged.losses);
        task = { ...task, ...merged.changes, edits: editsAfter(task, merged.changes, edit), version: task.version + 1 };
    }
    const { edits: stamps, version, ...fields } = task;
    return { fields, losses };
}

test('a start and an end that do not fit together go to the later side, whichever arrives first', () => {
    const earlier = { by: 'ana', at: '09:00', changes: { startDate: '2027-06-20' } };
    const later = { by: 'ben', at: '10:00', changes: { endDate: '2027-06-12' } };
    for (const order of [
        [earlier, later],
        [later, earlier],
    ]) {
        const { fields, losses } = applyAll(order);
        assert.deepEqual([fields.startDate, fields.endDate], ['2027-06-10', '2027-06-12']);
        assert.deepEqual(losses, [{ field: 'startDate', value: '2027-06-20', loserId: 'ana', winnerId: 'ben' }]);
    }
});

test('two edits end the same in either order, with the dates in order and every lost value accounted for', () => {
    const date = fc.constantFrom(null, '2027-06-05', '2027-06-12', '2027-06-20', '2027-06-30');
    const word = fc.constantFrom('a', 'b');
    const editBy = (by) =>
        fc.record({
            by: fc.constant(by),
            at: fc.constantFrom('09:00', '10:00'),
            changes: fc
                .record({ title: word, notes: word, startDate: date, endDate: date }, { requiredKeys: [] })
                .filter((changes) => datesAreInOrder({ ...BASE, ...changes })),
        });
    const holds = (ana, ben) => {
        const [one, other] = [applyAll([ana, ben]), applyAll([ben, ana])];
        assert.deepEqual(one.fields, other.fields);
        assert.ok(datesAreInOrder(one.fields));
        for (const { fields, losses } of [one, other]) {
            for (const { by, changes } of [ana, ben]) {
                for (const [field, value] of Object.entries(changes)) {
                    const isTold = losses.some(
                        (loss) => loss.loserId === by && loss.field === field && loss.value === value,
                    );
                    assert.equal(isTold, fields[field] !== value);
                }
            }
        }
    };
    fc.assert(fc.property(editBy('ana'), editBy('ben'), holds), { seed: 2027, numRuns: 3000 });
});
