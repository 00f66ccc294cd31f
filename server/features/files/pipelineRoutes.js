import * as schemas from '@tcb/domain/schemas/files';
import { downloadContent, downloadThumbnail } from './downloading.js';
import { findReadable } from './finding.js';
import { listFiles } from './listing.js';
import { receiveUpload } from './receiving.js';

export const pipelineRoutes = [
    {
        method: 'POST',
        path: '/files',
        summary: 'Upload a file, a new version or an attachment',
        access: 'member',
        form: schemas.uploadSchema,
        handle: receiveUpload,
    },
    {
        method: 'GET',
        path: '/files',
        summary: 'List the files of a container, a thread or a project, or all that I may see',
        access: 'member',
        query: schemas.fileListSchema,
        read: listFiles,
    },
    {
        method: 'GET',
        path: '/files/:id',
        summary: 'Read a file',
        access: 'member',
        read: async (scope, { params }) => scope.present('file', await findReadable(scope, params.id)),
    },
    {
        method: 'GET',
        path: '/files/:id/content',
        summary: 'Download a file, whole or by `Range`',
        access: 'member',
        download: true,
        query: schemas.contentSchema,
        read: downloadContent,
    },
    {
        method: 'GET',
        path: '/files/:id/thumbnail',
        summary: "Download a picture's thumbnail",
        access: 'member',
        download: true,
        query: schemas.thumbnailSchema,
        read: downloadThumbnail,
    },
    {
        method: 'GET',
        path: '/cache-wipe',
        summary: 'Make this browser drop the files and pictures that it has cached',
        access: 'public',
        handle: (services, { reply }) => void reply.header('clear-site-data', '"cache"'),
    },
];
