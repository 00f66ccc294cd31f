import { OWN_BUTTONS } from '@tcb/domain/schemas/status';
import { pathOfType } from '@tcb/domain/status';
import { allQuery, answerQuery, listQuery, recordQuery } from './queries';

const setPath = (id) => `/status-sets/${id}`;

export const statusSetsApi = {
    all: () => allQuery('statusSet', '/status-sets'),
    one: (id) => recordQuery('statusSet', id, setPath(id)),
    create: (body) => ({ method: 'POST', path: '/status-sets', body, type: 'statusSet' }),
    edit: (id, body) => ({ method: 'PATCH', path: setPath(id), body, type: 'statusSet' }),
    remove: (id, body) => ({ method: 'DELETE', path: setPath(id), body, type: 'statusSet', id }),
    keep: (id, body) => ({ method: 'POST', path: `${setPath(id)}/keep`, body, type: 'statusSet' }),
};

const statusPath = (type, id) => `${pathOfType(type)}/${id}/status`;

export const statusApi = {
    press: (type, id, body) => ({ kind: 'press', method: 'POST', path: statusPath(type, id), body, type, id }),
    undo: (type, id, body) => ({ kind: 'undo', method: 'POST', path: `${statusPath(type, id)}/undo`, body, type, id }),
    history: (type, id) => listQuery('statusChange', `${statusPath(type, id)}/history`, { limit: 200 }),
    switchSet: (id, body) => ({ method: 'PUT', path: `/topics/${id}/status-set`, body, type: 'topic' }),
};

// Archiving a project or a space takes its topics off the board.
const BOARD_INPUTS = ['topic', 'statusSet', 'project', 'space'];

/** `scope` is `{ containerType, containerId }`, or empty for everything. */
export const boardApi = {
    sets: (scope) => answerQuery('/board', scope, BOARD_INPUTS),
    counts: (setId, scope) =>
        answerQuery(setId === OWN_BUTTONS ? '/board/own' : `/board/sets/${setId}`, scope, BOARD_INPUTS),
    column({ id, isOwn, isDone }, scope) {
        const [path, filter] = isOwn ? ['/board/own/topics', { done: isDone }] : [`/board/columns/${id}`];
        return listQuery('topic', path, { ...scope, ...filter, limit: 20 }, BOARD_INPUTS);
    },
    chart: (setId, scope) => answerQuery(`/board/sets/${setId}/chart`, scope, BOARD_INPUTS),
    move: (body) => ({ method: 'POST', path: '/board/moves', body }),
};
