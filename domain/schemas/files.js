import { z } from 'zod';
import { cleanFileName } from '../files.js';
import { LIMITS } from '../limits.js';
import { date, id, ids, name, paging, requiredText, text } from './fields.js';

const containerType = z.enum(['project', 'extranet'], 'Choose project or extranet');
const note = text(LIMITS.messageLength);
const versionNumber = z.int().min(1).max(1_000_000);

const pathPart = (whenMissing) =>
    name(whenMissing)
        .refine((value) => !/[/\\]/.test(value), 'A name cannot hold / or \\')
        .overwrite(cleanFileName)
        .refine((value) => /[^. ]/.test(value), whenMissing);

const fileName = pathPart('Enter a name for the file');
const folderName = pathPart('Enter a name for the folder');

const hasWholeContainer = [
    (fields) => Boolean(fields.containerType) === Boolean(fields.containerId),
    { path: ['containerId'], error: 'Give both containerType and containerId, or neither' },
];

export const uploadSchema = z
    .object({
        id: id.optional(),
        name: z.string().optional().describe("In place of the file part's own name"),
        containerType: containerType.optional().describe('Left out for an attachment'),
        containerId: id.optional(),
        folderId: id.optional(),
        versionOf: id.optional().describe('Makes it the next version of this file'),
        requestId: id.optional().describe('Answers this request for a file'),
        note: note.default(''),
    })
    .refine(...hasWholeContainer);

export const versionNoteSchema = z.object({ note });

export const fileCopySchema = z
    .object({
        id: id.optional(),
        projectId: id.optional().describe('Makes it a new file of this project'),
        versionOf: id.optional().describe('Makes it the next version of this file'),
        note: note.default(''),
    })
    .refine(({ projectId, versionOf }) => Boolean(projectId) !== Boolean(versionOf), {
        path: ['projectId'],
        error: 'Give either projectId or versionOf',
    });

export const FILE_SORTS = ['name', 'newest', 'largest'];

export const fileListSchema = paging
    .extend({
        containerType: containerType.optional(),
        containerId: id.optional(),
        folderId: z
            .union([id, z.literal('top')])
            .optional()
            .describe('Only this folder of the container, or its top level'),
        name: text(LIMITS.nameLength).optional().describe('Only the files of this name, in a container'),
        sort: z.enum(FILE_SORTS).default('newest'),
        threadId: id.optional().describe("The attachments of this thread's messages"),
        projectId: id.optional().describe("A project's files and all that is attached in it"),
        kind: z.enum(['image', 'document']).optional(),
    })
    .refine(...hasWholeContainer);

export const containerPageSchema = paging.extend({ containerType, containerId: id });

export const archiveSchema = z.object({ containerType, containerId: id, folderId: id.optional() });

export const thumbnailSchema = z.object({
    version: z.coerce.number().pipe(versionNumber).optional().describe('The current one, if left out'),
});

export const contentSchema = thumbnailSchema.extend({
    download: z.stringbool().default(false).describe('Save it, even if a browser could show it'),
});

export const fileEditSchema = z.object({ name: fileName.optional(), folderId: id.nullable().optional() });

export const newFolderSchema = z.object({
    id: id.optional(),
    containerType,
    containerId: id,
    parentId: id.nullable().default(null),
    name: folderName,
});

export const folderEditSchema = z.object({ name: folderName.optional(), parentId: id.nullable().optional() });

export const fileCommentSchema = z.object({
    id: id.optional(),
    body: requiredText(LIMITS.messageLength, 'Write a comment'),
});

const MOST_PEOPLE = 50;

export const approvalAskSchema = z.object({
    versionNumber,
    approverIds: ids(MOST_PEOPLE).min(1, 'Choose who should approve it'),
    message: note.default(''),
});

export const decisionSchema = z
    .object({ decision: z.enum(['approved', 'changesRequested']), comment: note.default('') })
    .refine(({ decision, comment }) => decision === 'approved' || comment, {
        path: ['comment'],
        error: 'Say what should change',
    });

export const reminderSchema = z.object({
    memberIds: ids(LIMITS.membersAtOnce).optional().describe('Everyone on an old version, if left out'),
});

export const newFileRequestSchema = z.object({
    id: id.optional(),
    title: name('Say which file you need'),
    guestId: z.guid('Choose a guest').toLowerCase(),
    dueDate: date,
    folderId: id.nullable().default(null),
});
