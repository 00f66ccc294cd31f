import { randomUUID } from 'node:crypto';
import { appendMessage } from './appending.js';
import { findOpenThread } from './threadRecord.js';

/** The card holds only the topic's id, so each reader gets the topic as they may see it, or nothing. */
export async function postTopicCard(tx, { threadId, topicId }) {
    await appendMessage(tx, await findOpenThread(tx, threadId), { id: randomUUID(), text: '', extras: { topicId } });
}
