import { randomUUID } from 'node:crypto';
import { inChunks } from '../../platform/database/rows.js';
import { idsIn, textOf } from './evidence.js';

const AT_ONCE = 16;

/**
 * Calls each route with each id that `idsFor(route, slot)` gives. Resolves with the `problems` of any one answer,
 * and with `tries`: the outcomes of a route for known ids, beside its outcome for an id that names nothing.
 */
export async function walk({ client, secrets, ownMarker }, routes, { idsFor, tableOf }) {
    const walked = { problems: [], tries: [], seenIds: new Set(), sawOwnMarker: false, count: 0 };

    async function ask(route, choice) {
        const answer = await client.request(...route.request(choice));
        const [text, { status }] = [textOf(answer), answer];
        const triedId = choice.slotId ?? choice.id;
        const about = `${route.name} with ${choice.slot ?? 'an id'} from ${tableOf(triedId)}`;
        for (const secret of secrets) if (text.includes(secret)) walked.problems.push(`got ${secret} from ${about}`);
        if (status >= 500) walked.problems.push(`got ${status} from ${about}`);
        if (status < 300) for (const id of idsIn(text)) walked.seenIds.add(id);
        walked.sawOwnMarker ||= text.includes(ownMarker);
        walked.count++;
        return { id: choice.id, triedId, about, status };
    }

    async function tryIds(route, ids, choiceOf, isAside) {
        const unknown = await ask(route, choiceOf(randomUUID()));
        const outcomes = [];
        for (const chunk of inChunks(ids, AT_ONCE)) {
            outcomes.push(...(await Promise.all(chunk.map((id) => ask(route, choiceOf(id))))));
        }
        walked.tries.push({ route, unknown, outcomes, isAside });
        return [unknown, ...outcomes];
    }

    for (const route of routes) {
        for (const variant of route.variants) {
            const ids = new Set(route.neededSlots.flatMap((slot) => idsFor(route, slot)));
            const outcomes = await tryIds(route, [...ids], (id) => ({ id, variant }), false);

            // From the request that got furthest, try the hidden ids in each of its other places.
            const { id, status } = outcomes.sort((a, b) => a.status - b.status)[0];
            const slots = route.slots.filter((slot) => slot !== 'id' && slot !== route.neededSlots.join());
            for (const slot of status === 404 && route.neededSlots.length < 2 ? [] : slots) {
                const hidden = idsFor(route, slot).filter((each) => !walked.seenIds.has(each));
                await tryIds(route, hidden, (slotId) => ({ id, variant, slot, slotId }), true);
            }
        }
    }
    return walked;
}
