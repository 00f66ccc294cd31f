import { audiences } from '@tcb/domain/audiences';
import { topicGroup } from '@tcb/domain/topics';
import { membersOfAudience } from '../../platform/audiences.js';
import { refreshLostEditNotices } from '../edits/lostEdits.js';
import { mentionedIn } from '../members/mentions.js';
import { notify, refreshNotices } from '../notifications/notify.js';
import { refreshStatusNotices } from '../status/items.js';

/** Notifies people about `post`: the topic itself or one of its comments. */
export const tell = (tx, kind, to, topic, post = topic) =>
    notify(tx, {
        kind,
        to,
        about: { type: post.id === topic.id ? 'topic' : 'comment', id: post.id },
        group: topicGroup(topic.id),
    });

/** An edit tells only those whom `earlierBody` did not name. */
export async function tellMentioned(tx, topic, post, earlierBody) {
    const already = new Set(earlierBody ? await mentionedIn(tx, earlierBody, post.audience) : []);
    const named = await mentionedIn(tx, post.body, post.audience);
    const fresh = named.filter((id) => !already.has(id));
    await tell(tx, 'mention', fresh, topic, post);
}

const idsIn = async (tx, table, column, value) =>
    (await tx.db.selectFrom(table).select('id').where(column, '=', value).execute()).map(({ id }) => id);

/** The notifications about a topic's comments, presses and lost edits are headed by its title. */
export async function refreshHeadings(tx, topic) {
    await refreshNotices(tx, { type: 'comment', ids: await idsIn(tx, 'comments', 'topicId', topic.id) });
    await refreshStatusNotices(tx, topic.id);
    await refreshLostEditNotices(tx, topic.id);
}

/** Those about a topic itself name its project or space. */
export const refreshPlaceNames = async (tx, container) =>
    refreshNotices(tx, { type: 'topic', ids: await idsIn(tx, 'topics', 'containerId', container.id) });

/** Whether a topic has an owner who is still in its project or space. */
export const hasOwner = async (tx, { ownerId, audience }) =>
    Boolean(ownerId && (await tx.viewerOf(ownerId))?.audiences.has(audience));

/** What a guest writes in a topic that has no owner, or whose owner has left, goes to all of the space's staff. */
export async function staffOnCall(tx, topic) {
    if (!tx.viewer.isGuest || (await hasOwner(tx, topic))) return [];
    return membersOfAudience(tx.db, audiences.spaceStaff(topic.containerId));
}
