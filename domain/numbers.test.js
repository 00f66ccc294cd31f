import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatNumber, readNumber, typedNumber } from './numbers.js';

test('numbers are read as people type them', () => {
    const typed = {
        '1,234.5': 1234.5,
        ' 12 ': 12,
        '１，２３４．５': 1234.5,
        '1\u202f234': 1234,
        '1’234’567': 1234567,
        '12,34,567': 1234567,
        '−3': -3,
        '+.5': 0.5,
        '7.': 7,
        '-0': 0,
        '٤٢': 42,
        '\u202a37.566535123456789\u202c': Number('37.566535123456789'),
    };
    for (const [text, value] of Object.entries(typed)) assert.deepEqual(readNumber(text), { value }, text);
});

test('what could be misread gets a message that names the cause', () => {
    for (const text of ['1,5', '0,125', '1.234,5', '1234,567']) assert.match(readNumber(text).error, /point/, text);
    assert.match(readNumber('1.234.567').error, /thousands/);
    assert.match(readNumber('1234567890123456').error, /15 digits/);
    for (const text of ['10²', '½', '1e3', '0x10', '12 kg', '1 2', '.', '-', '1,234 567', 'Infinity']) {
        assert.match(readNumber(text).error, /only a number/, text);
    }
});

test('the schema takes 0, and tells a missing number from a wrong one', () => {
    const schema = typedNumber('Enter the cost');
    assert.deepEqual([schema.parse(0), schema.parse('0'), schema.optional().parse(undefined)], [0, 0, undefined]);
    for (const missing of ['', ' ', null, undefined]) {
        assert.equal(schema.safeParse(missing).error.issues[0].message, 'Enter the cost');
    }
});

test('a formatted number reads back unchanged', () => {
    const amounts = fc.integer({ min: -1e14, max: 1e14 }).map((thousandths) => thousandths / 1000);
    fc.assert(fc.property(amounts, (value) => readNumber(formatNumber(value)).value === value));
});
