import { Refusal } from '../../platform/errors.js';
import { once } from '../../platform/writing/once.js';
import { writeAs } from '../../platform/writing/writeAs.js';
import { statusOfType } from './moving.js';
import { demandUnmoved, pressStatus } from './pressing.js';

/** Each topic is a press of its own, so that a refusal spares the others. They still share commits. */
export async function moveTopics(services, call) {
    const { statusId, note, topics } = call.body;

    async function press(tx, { id, pressId, ...seen }) {
        const topic = await statusOfType(tx, 'topic').findOpen(tx, id);
        await demandUnmoved(topic, seen, () => undefined);
        await pressStatus(tx, 'topic', topic, { statusId, note, pressId });
    }

    async function refusalOf(topic) {
        const identity = { key: topic.pressId, actorId: call.viewer.id, action: `POST /board/moves ${topic.id}` };
        try {
            await writeAs(services, call, (tx) => once(tx, identity, () => press(tx, topic)));
            return null;
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            return { id: topic.id, code: error.code, message: error.message };
        }
    }

    const refusals = await Promise.all(topics.map(refusalOf));
    return {
        movedIds: topics.filter((_, index) => !refusals[index]).map((topic) => topic.id),
        refused: refusals.filter(Boolean),
    };
}
