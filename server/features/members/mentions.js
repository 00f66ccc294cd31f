import { mayMention, mentionedIds } from '@tcb/domain/mentions';

/** The ids of an audience's active members that a text names, less the writer's. */
export async function mentionedIn(tx, text, audience) {
    if (!mayMention(text)) return [];
    const people = await tx.db
        .selectFrom('audienceMembers')
        .innerJoin('members', 'members.id', 'audienceMembers.memberId')
        .select(['members.id', 'members.displayName'])
        .where('audienceMembers.audience', '=', audience)
        .where('members.active', '=', true)
        .execute();
    return mentionedIds(text, people).filter((id) => id !== tx.viewer.id);
}
