import { audiences } from '@tcb/domain/audiences';
import { MOST_COUNTED } from '@tcb/domain/notifications';
import { pageOfIds } from '../../platform/database/paging.js';
import { groupRows, pick, rowsById } from '../../platform/database/rows.js';

const NEWEST_FIRST = { by: 'createdAt', direction: 'desc' };
const PREVIEW_LENGTH = 200;

function preview(text) {
    const letters = [
        ...(text ?? '')
            .slice(0, PREVIEW_LENGTH * 4)
            .replace(/\s+/g, ' ')
            .trim(),
    ];
    return letters.length > PREVIEW_LENGTH ? `${letters.slice(0, PREVIEW_LENGTH - 1).join('')}…` : letters.join('');
}

export const notificationType = {
    name: 'notification',
    async load(db, ids, readerIds, records) {
        const rows = await rowsById(db, 'notifications', ids);
        const rowsAbout = groupRows(rows, 'aboutType');
        const subjects = new Map();
        for (const type of new Set(rows.map((row) => row.aboutType))) {
            const subjectIds = [...new Set(rowsAbout(type).map((row) => row.aboutId))];
            subjects.set(type, await records.load(db, type, subjectIds, readerIds));
        }
        return rows.map((row) => {
            const subject = subjects.get(row.aboutType).get(row.aboutId);
            const isShownTo = (viewer) => Boolean(subject) && records.isVisible(viewer, row.aboutType, subject);
            return { ...row, subject, isShownTo };
        });
    },
    // In place of an audience, so that the feed sends a removal once the subject is out of sight.
    reaches: (viewer, row) => viewer.audiences.has(audiences.member(row.memberId)) && row.isShownTo(viewer),
    present(row, viewer, records) {
        const { title, text, link } = records.describe(viewer, row.aboutType, row.subject);
        return {
            ...pick(row, ['id', 'kind', 'group', 'unread', 'createdAt', 'version']),
            title: preview(title),
            text: preview(text),
            link,
        };
    },
};

const myInbox = (scope, unread) =>
    scope.db
        .selectFrom('notifications')
        .where('memberId', '=', scope.viewer.id)
        .where('seenThrough', 'in', scope.audiences)
        .$if(unread, (all) => all.where('unread', '=', true));

export const listNotifications = (scope, { query }) =>
    scope.page('notification', myInbox(scope, query.unread), query, NEWEST_FIRST);

export async function countUnread(scope) {
    const { ids } = await pageOfIds(myInbox(scope, true), { limit: MOST_COUNTED }, NEWEST_FIRST);
    return { unread: (await scope.rows('notification', ids)).length };
}
