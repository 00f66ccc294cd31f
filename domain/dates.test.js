import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateIn } from './dates.js';

test("a zone that this device has never heard of gives the device's own date", () => {
    const noon = new Date(2027, 5, 3, 12);
    assert.equal(dateIn('Europe/Newly_Named', noon), '2027-06-03');
    assert.equal(dateIn('Asia/Seoul', '2027-06-03T15:00Z'), '2027-06-04');
});
