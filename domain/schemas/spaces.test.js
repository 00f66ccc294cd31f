import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addressesIn, guestListSchema } from './spaces.js';

test('addresses are read as people paste them', () => {
    const both = ['ana@example.com', 'ben@example.com'];
    for (const pasted of [
        'ana@example.com ben@example.com',
        ' ANA@example.com,\r\nben@example.com;\tana@example.com, ',
        'Ana Ruiz <ana@example.com>; "Carter, Ben" <ben@example.com>',
        'ana@example.com Ben Carter <ben@example.com>',
        'Ruiz, Ana <ana@example.com>; Carter, Ben <ben@example.com>',
        'ａｎａ＠example.com、mailto:ben@example.com',
    ]) {
        assert.deepEqual(addressesIn(pasted), both, pasted);
    }
});

test('an empty list, a typo and too many addresses each say so', () => {
    const problemOf = (emails) => guestListSchema.safeParse({ emails }).error.issues[0].message;
    assert.match(problemOf(' , '), /at least one/);
    assert.match(problemOf('ana@example.com, ben.example.com'), /“ben.example.com”/);
    assert.match(problemOf(Array.from({ length: 51 }, (_, n) => `guest${n}@example.com`).join()), /at most 50/);
});
