import { z } from 'zod';
import { LEVELS } from '../access.js';
import { FIELD_TYPES, FORM_LIMITS, hasOptions, SUBMISSION_STATUSES } from '../forms.js';
import { LIMITS } from '../limits.js';
import { typedNumber } from '../numbers.js';
import { signatureSchema } from '../signatures.js';
import { date, id, level, name, paging, position, requiredText, text } from './fields.js';

const isUnique = (list) => new Set(list).size === list.length;

const KEY_RULE = 'A key is a letter and then up to 39 letters, digits or _';

const key = z
    .string(KEY_RULE)
    .regex(/^[a-z]\w{0,39}$/i, KEY_RULE)
    .refine((value) => !(value in {}) && value !== 'prototype', 'This key is reserved');

const fieldSchema = z
    .object({
        key,
        label: name('Enter a label'),
        type: z.enum(FIELD_TYPES, `Choose one of ${FIELD_TYPES.join(', ')}`),
        required: z.boolean().default(false),
        options: z
            .array(name('Enter the option'))
            .max(FORM_LIMITS.options, `Use at most ${FORM_LIMITS.options} options`)
            .refine(isUnique, 'Two options are the same')
            .default([]),
    })
    .refine(({ type, options }) => !hasOptions(type) || options.length > 0, {
        path: ['options'],
        error: 'Enter the options, one on each line',
    })
    .overwrite((field) => (hasOptions(field.type) ? field : { ...field, options: [] }));

const linesOf = (typed) => [...new Set(typed.split(/[\r\n]+/).map((line) => line.trim()))].filter(Boolean);

/** A field as the builder holds it, with its options typed one on each line. */
export const typedFieldSchema = z
    .looseObject({ options: z.string() })
    .transform((field) => ({ ...field, options: hasOptions(field.type) ? linesOf(field.options) : [] }))
    .refine(({ options }) => options.every((option) => name().safeParse(option).success), {
        path: ['options'],
        error: `Keep each option to ${LIMITS.nameLength} characters`,
    })
    .pipe(fieldSchema);

const fields = z
    .array(fieldSchema, 'Add a field')
    .min(1, 'Add a field')
    .max(FORM_LIMITS.fields, `Use at most ${FORM_LIMITS.fields} fields`)
    .refine((list) => isUnique(list.map((field) => field.key)), 'Two fields have the same key');

const formName = name('Enter a name for the form');
const category = name('Choose a category, or enter your own');

export const newFormSchema = z.object({
    id: id.optional(),
    name: formName,
    category,
    fields,
    approverLevel: level.default(LEVELS.manager),
});

export const formEditSchema = z.object({
    name: formName.optional(),
    category: category.optional(),
    fields: fields.optional(),
    approverLevel: level.optional(),
    baseVersion: position.optional().describe('A 409 if the form has changed since that `version`'),
});

export const formFilterSchema = paging.extend({ spaceId: id.optional().describe('Only those published there') });

const atLeastOne = (item, whenMissing) => z.array(item, whenMissing).min(1, whenMissing);

const ANSWERS = {
    text: () => requiredText(LIMITS.messageLength, 'Enter an answer'),
    number: () => typedNumber('Enter a number'),
    date: () => z.string('Choose a date').trim().pipe(date),
    choice: (options) => z.enum(options, 'Choose one of the options'),
    multiChoice: (options) =>
        atLeastOne(z.string(), 'Choose at least one')
            .refine((chosen) => chosen.every((each) => options.includes(each)), {
                error: 'Choose from the options',
                abort: true,
            })
            .overwrite((chosen) => options.filter((option) => chosen.includes(option))),
    file: () => atLeastOne(id, 'Attach a file').overwrite((list) => [...new Set(list)]),
    signature: () => signatureSchema('Sign here'),
};

const isBlank = (value) => value === null || (typeof value === 'string' ? value.trim() : value)?.length === 0;

function answerSchema({ type, required, options }) {
    const answer = ANSWERS[type](options);
    return z.preprocess((value) => (isBlank(value) ? undefined : value), required ? answer : answer.optional());
}

export const fileFieldsOf = (formFields) => formFields.filter((field) => field.type === 'file');

/** Checks `{ values }` against a form's fields. A blank answer is left out. */
export const answersSchemaOf = (formFields) =>
    z.object({
        values: z
            .object(Object.fromEntries(formFields.map((field) => [field.key, answerSchema(field)])))
            .superRefine((values, context) => {
                const answered = fileFieldsOf(formFields).filter((field) => values[field.key]);
                if (answered.flatMap((field) => values[field.key]).length <= LIMITS.attachments) return;
                const message = `Attach at most ${LIMITS.attachments} files to one form`;
                context.addIssue({ code: 'custom', path: [answered[answered.length - 1].key], message });
            }),
    });

export const newSubmissionSchema = z.object({
    id: id.optional(),
    spaceId: id.nullable().default(null).describe('The space that it is filled in from. Guests must give it.'),
    templateVersion: position.optional().describe('A 409 if the form has changed since that `version`'),
    values: z.record(z.string(), z.unknown()).default({}).describe("By each field's key"),
});

export const submissionFilterSchema = paging.extend({
    templateId: id.optional(),
    spaceId: id.optional(),
    status: z.enum(SUBMISSION_STATUSES).optional(),
    mine: z.stringbool().default(false),
});

export const formDecisionSchema = z
    .object({
        status: z.enum(['approved', 'rejected'], 'Choose approved or rejected'),
        reason: text(LIMITS.messageLength).default(''),
    })
    .refine(({ status, reason }) => status === 'approved' || reason, {
        path: ['reason'],
        error: 'Say why it is rejected',
    });
