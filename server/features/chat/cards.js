import { randomUUID } from 'node:crypto';
import { appendMessages } from './appending.js';
import { findOpenThread } from './threadRecord.js';

/** The card holds only the topic's id, so each reader gets the topic as they may see it, or nothing. */
export async function postTopicCard(tx, { threadId, topicId }) {
    const thread = await findOpenThread(tx, threadId);
    await appendMessages(tx, [{ thread, id: randomUUID(), senderId: tx.viewer.id, text: '', topicId }]);
}
