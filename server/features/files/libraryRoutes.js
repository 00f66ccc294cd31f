import * as schemas from '@tcb/domain/schemas/files';
import { downloadArchive } from './archive.js';
import { copyToProject } from './copying.js';
import { editFile } from './editing.js';
import { createFolder, deleteFolder, editFolder, listFolders } from './folders.js';
import { listBin } from './listing.js';
import { removeFile, restoreFile } from './removing.js';
import { readHistory } from './versions.js';

export const libraryRoutes = [
    {
        method: 'PATCH',
        path: '/files/:id',
        summary: 'Rename a file or move it to another folder',
        access: 'member',
        body: schemas.fileEditSchema,
        answers: 'file',
        write: editFile,
    },
    {
        method: 'DELETE',
        path: '/files/:id',
        summary: 'Put a file in the bin, or withdraw a share',
        access: 'member',
        answers: 'file',
        write: removeFile,
    },
    {
        method: 'POST',
        path: '/files/:id/restore',
        summary: 'Take a file out of the bin',
        access: 'member',
        answers: 'file',
        write: restoreFile,
    },
    {
        method: 'POST',
        path: '/files/:id/copies',
        summary: "Copy a file's current version into a project, as a new file or as the next version of one",
        access: 'staff',
        body: schemas.fileCopySchema,
        creates: 'file',
        write: copyToProject,
    },
    {
        method: 'GET',
        path: '/files/:id/history',
        summary: "A file's versions, approvals, shares and copies",
        access: 'member',
        read: readHistory,
    },
    {
        method: 'GET',
        path: '/files/bin',
        summary: "List a container's bin, latest first",
        access: 'member',
        query: schemas.containerPageSchema,
        read: listBin,
    },
    {
        method: 'GET',
        path: '/files/archive',
        summary: 'Download a folder or a whole container as a ZIP, with an index',
        access: 'member',
        download: true,
        query: schemas.archiveSchema,
        read: downloadArchive,
    },
    {
        method: 'GET',
        path: '/folders',
        summary: "List all of a container's folders",
        access: 'member',
        query: schemas.containerPageSchema,
        read: listFolders,
    },
    {
        method: 'POST',
        path: '/folders',
        summary: 'Create a folder',
        access: 'staff',
        body: schemas.newFolderSchema,
        creates: 'folder',
        write: createFolder,
    },
    {
        method: 'PATCH',
        path: '/folders/:id',
        summary: 'Rename or move a folder',
        access: 'staff',
        body: schemas.folderEditSchema,
        answers: 'folder',
        write: editFolder,
    },
    {
        method: 'DELETE',
        path: '/folders/:id',
        summary: 'Delete an empty folder',
        access: 'staff',
        write: deleteFolder,
    },
];
