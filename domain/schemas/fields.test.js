import assert from 'node:assert/strict';
import { test } from 'node:test';
import { code, email, name, text } from './fields.js';

const messageFor = (schema, value) => schema.safeParse(value).error.issues[0].message;

test('an email address ignores case, width and outer spaces', () => {
    assert.equal(email.parse('  Mina.Park＠Example.COM '), 'mina.park@example.com');
    for (const typed of ['mina', 'mina@acme', 'a@b.c, d@e.f', 'a@b.c\nBcc: d@e.f']) {
        assert.match(messageFor(email, typed), /like name@company.com/);
    }
});

test('a code ignores case, spaces and dashes, and may be a pasted link', () => {
    for (const typed of [
        'abcd-2345',
        ' ABCD 2345 ',
        'ａｂｃｄ–2345',
        'Join: https://team.example/join/abcd-2345 today',
    ]) {
        assert.equal(code.parse(typed), 'ABCD2345');
    }
});

test('a name becomes one line and has a stated limit', () => {
    assert.equal(name().parse(' Riverside\n fit-out '), 'Riverside fit-out');
    assert.equal(messageFor(name(), '   '), 'Enter a name');
    assert.equal(messageFor(name(), 'x'.repeat(201)), 'Use at most 200 characters');
});

test('text that no database can keep is refused, and emoji are kept', () => {
    assert.equal(text(10).parse('👷‍♀️'), '👷‍♀️');
    for (const typed of ['a\u0000b', 'a\ud83db']) assert.match(messageFor(text(10), typed), /broken character/);
});
