import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fieldErrors } from './fields.js';
import { answersSchemaOf, typedFieldSchema } from './forms.js';

const typed = (type, options) => typedFieldSchema.safeParse({ key: 'size', label: 'Size', type, options });

test('options are taken one on each line, however they were pasted', () => {
    assert.deepEqual(typed('choice', ' Small\r\n\r\nLarge, tall \nSmall\n').data.options, ['Small', 'Large, tall']);
    assert.deepEqual(typed('text', 'x'.repeat(300)).data.options, []);
    assert.match(fieldErrors(typed('choice', 'x'.repeat(300)).error).options, /200 characters/);
    assert.match(fieldErrors(typed('multiChoice', ' \n').error).options, /Enter the options/);
});

test('the limit on files counts all the fields of a form', () => {
    const schema = answersSchemaOf(['before', 'after'].map((key) => ({ key, type: 'file', required: true })));
    const files = (length) => Array.from({ length }, () => randomUUID());
    assert.ok(schema.safeParse({ values: { before: files(10), after: files(10) } }).success);
    const { error } = schema.safeParse({ values: { before: files(10), after: files(11) } });
    assert.deepEqual(fieldErrors(error), { 'values.after': 'Attach at most 20 files to one form' });
});
