import { paging } from '@tcb/domain/schemas/fields';
import * as schemas from '@tcb/domain/schemas/status';
import { chartSet, countColumns, countSets, listColumn } from './board.js';
import { moveTopics } from './boardMoves.js';
import { changeType } from './changeRecord.js';
import { dropContainerStatus } from './items.js';
import { countOwnColumns, listOwnColumn } from './ownBoard.js';
import { listSets, setType } from './setRecord.js';
import { createSet, deleteSet, editSet, keepSet } from './sets.js';

export const status = {
    recordTypes: [{ ...setType, containerDeleted: dropContainerStatus }, changeType],
    routes: [
        {
            method: 'GET',
            path: '/status-sets',
            summary: "List the workspace's status sets; for a guest, those that their spaces use",
            access: 'member',
            query: paging,
            read: listSets,
        },
        {
            method: 'POST',
            path: '/status-sets',
            summary: 'Create a status set',
            access: 'admin',
            body: schemas.newSetSchema,
            creates: 'statusSet',
            write: createSet,
        },
        {
            method: 'GET',
            path: '/status-sets/:id',
            summary: "Read a status set, or one topic's own buttons",
            access: 'member',
            read: (scope, { params }) => scope.record('statusSet', params.id),
        },
        {
            method: 'PATCH',
            path: '/status-sets/:id',
            summary: 'Edit a set; 409 `in_use` with the counts if a dropped button still has items',
            access: 'staff',
            body: schemas.setEditSchema,
            answers: 'statusSet',
            write: editSet,
        },
        {
            method: 'DELETE',
            path: '/status-sets/:id',
            summary: 'Delete a set, moving whatever uses it to a replacement',
            access: 'admin',
            body: schemas.setRemovalSchema,
            write: deleteSet,
        },
        {
            method: 'POST',
            path: '/status-sets/:id/keep',
            summary: "Save one topic's buttons as a set",
            access: 'admin',
            body: schemas.keptSetSchema,
            answers: 'statusSet',
            write: keepSet,
        },
        {
            method: 'GET',
            path: '/board',
            summary: 'Count the topics that use each set, and as `own` those with buttons of their own',
            access: 'staff',
            query: schemas.boardScopeSchema,
            read: countSets,
        },
        {
            method: 'GET',
            path: '/board/sets/:id',
            summary: "Count the topics at each of a set's buttons, and those that are stuck",
            access: 'staff',
            query: schemas.boardScopeSchema,
            read: countColumns,
        },
        {
            method: 'GET',
            path: '/board/sets/:id/chart',
            summary: "The topics at each of a set's buttons, and the median time spent there",
            access: 'staff',
            query: schemas.boardScopeSchema,
            read: chartSet,
        },
        {
            method: 'GET',
            path: '/board/columns/:id',
            summary: 'List the topics at a button, the latest to arrive first',
            access: 'staff',
            query: schemas.boardColumnSchema,
            read: listColumn,
        },
        {
            method: 'GET',
            path: '/board/own',
            summary: 'Count the open and the done topics that have buttons of their own, and those that are stuck',
            access: 'staff',
            query: schemas.boardScopeSchema,
            read: countOwnColumns,
        },
        {
            method: 'GET',
            path: '/board/own/topics',
            summary: 'List the open or the done topics that have buttons of their own',
            access: 'staff',
            query: schemas.ownColumnSchema,
            read: listOwnColumn,
        },
        {
            method: 'POST',
            path: '/board/moves',
            summary: 'Press one button on several topics, and report those that were refused',
            access: 'staff',
            body: schemas.boardMoveSchema,
            handle: moveTopics,
        },
    ],
};
