import { paging } from '@tcb/domain/schemas/fields';
import { pressSchema, setChoiceSchema, undoSchema } from '@tcb/domain/schemas/status';
import { pathOfType } from '@tcb/domain/status';
import { listHistory } from './changeRecord.js';
import { switchSet } from './items.js';
import { statusOfType } from './moving.js';
import { demandUnmoved, pressStatus, undoPress } from './pressing.js';

/**
 * The status routes under `/<type>s/:id`. For a record that stands for an item, as a share does for
 * its task, `find(tx, id)` gives that item's row and `itemType` names its type.
 */
export function statusRoutes(type, { itemType = type, find } = {}) {
    const base = `${pathOfType(type)}/:id`;
    const findItem = find ?? ((tx, id) => statusOfType(tx, type).findOpen(tx, id));
    const onItem =
        (command) =>
        async (tx, { params, body }) => {
            await command(tx, await findItem(tx, params.id), body, () => tx.record(type, params.id));
            return params.id;
        };
    const routes = [
        {
            method: 'POST',
            path: `${base}/status`,
            summary: `Press a status button on a ${type}; 409 if its status is not the one that was seen`,
            access: 'member',
            body: pressSchema,
            answers: type,
            write: onItem(async (tx, item, press, current) => {
                await demandUnmoved(item, press, current);
                await pressStatus(tx, itemType, item, press);
            }),
        },
        {
            method: 'POST',
            path: `${base}/status/undo`,
            summary: 'Undo my press of a moment ago',
            access: 'member',
            body: undoSchema,
            answers: type,
            write: onItem((tx, item, body, current) => undoPress(tx, itemType, item, body, current)),
        },
        type === itemType && {
            method: 'GET',
            path: `${base}/status/history`,
            summary: `List a ${type}'s status changes, newest first`,
            access: type === 'topic' ? 'member' : 'staff',
            query: paging,
            read: (scope, call) => listHistory(scope, type, call),
        },
        type === 'topic' && {
            method: 'PUT',
            path: `${base}/status-set`,
            summary: 'Give a topic another set, buttons of its own, or no status',
            access: 'staff',
            body: setChoiceSchema,
            answers: type,
            write: switchSet,
        },
    ];
    return routes.filter(Boolean);
}
