import { audiences } from '@tcb/domain/audiences';
import { inChunks } from '../../platform/database/rows.js';

const KEY = ['topicId', 'memberId'];

export async function followerIdsOf({ db }, topic) {
    const rows = await db
        .selectFrom('topicFollowers')
        .select('memberId')
        .where('topicId', '=', topic.id)
        .where('isFollowing', '=', true)
        .execute();
    return rows.map(({ memberId }) => memberId);
}

/** Taking part in a topic follows it, except for those who have chosen not to. */
export async function addFollowers(tx, topic, memberIds) {
    for (const chunk of inChunks([...new Set(memberIds.filter(Boolean))])) {
        const added = await tx.db
            .insertInto('topicFollowers')
            .values(chunk.map((memberId) => ({ topicId: topic.id, memberId, isFollowing: true })))
            .onConflict((conflict) => conflict.columns(KEY).doNothing())
            .returning('memberId')
            .execute();
        for (const { memberId } of added) tx.changed('topic', topic.id, audiences.member(memberId));
    }
}

export async function setFollowing(tx, { params, body: { isFollowing } }) {
    const topic = await tx.row('topic', params.id);
    await tx.db
        .insertInto('topicFollowers')
        .values({ topicId: topic.id, memberId: tx.viewer.id, isFollowing })
        .onConflict((conflict) => conflict.columns(KEY).doUpdateSet({ isFollowing }))
        .execute();
    tx.changed('topic', topic.id, audiences.member(tx.viewer.id));
    return topic.id;
}
