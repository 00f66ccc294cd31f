import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outlineOf, signatureOf, signatureSchema } from './signatures.js';

test('what a pad recorded becomes a valid signature, even where the pen left the pad', () => {
    const signature = signatureOf([
        [
            [-4.2, 30],
            [20.4, 10.5],
        ],
        [],
        [[50, 60]],
    ]);
    assert.deepEqual(signatureSchema('Sign').parse(signature), [
        [
            [0, 20],
            [25, 0],
        ],
        [[54, 50]],
    ]);
    assert.deepEqual(outlineOf(signature), { width: 54, height: 50, path: 'M0 20L0 20 25 0M54 50L54 50' });
    assert.equal(signatureOf([[]]), null);
});

test('a typed name signs too, and an empty one does not', () => {
    const schema = signatureSchema('Sign');
    assert.deepEqual(schema.parse({ typedName: ' 박민아 ', extra: 1 }), { typedName: '박민아' });
    const complaints = [{ typedName: ' ' }, {}, 'Mina', undefined].map(
        (given) => schema.safeParse(given).error.issues[0].message,
    );
    assert.deepEqual(complaints, ['Type your name', 'Sign', 'Sign', 'Sign']);
});

test('an endless scribble is refused', () => {
    const { error } = signatureSchema('Sign').safeParse([Array(5001).fill([1, 1])]);
    assert.match(error.issues[0].message, /too many lines/);
});
