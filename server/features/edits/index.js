import { paging } from '@tcb/domain/schemas/fields';
import { dismissLostEdit, listLostEdits, lostEditType } from './lostEdits.js';

export const edits = {
    recordTypes: [lostEditType],
    routes: [
        {
            method: 'GET',
            path: '/lost-edits',
            summary: 'List my edits of tasks and topics that gave way to later ones',
            access: 'member',
            query: paging,
            read: listLostEdits,
        },
        {
            method: 'DELETE',
            path: '/lost-edits/:id',
            summary: 'Dismiss a lost edit',
            access: 'member',
            write: dismissLostEdit,
        },
    ],
};
