import { randomUUID } from 'node:crypto';

export const setNamed = async (person, name) => (await person.all('/status-sets')).find((set) => set.name === name);

/** A set's button ids, by label. */
export const idsByLabel = (set) => Object.fromEntries(set.buttons.map((button) => [button.label, button.id]));

/** Makes a set from `{ label: fields }`, in which `next` lists labels. */
export function makeSet(admin, name, byLabel) {
    const ids = Object.fromEntries(Object.keys(byLabel).map((label) => [label, randomUUID()]));
    const buttons = Object.entries(byLabel).map(([label, { next, ...fields }]) => ({
        id: ids[label],
        label,
        color: '#3B82F6',
        nextIds: next?.map((each) => ids[each]),
        ...fields,
    }));
    return admin.post('/status-sets', { name, buttons });
}

/** A topic's history in words, oldest first. */
export const historyOf = async (person, { id }) =>
    (await person.all(`/topics/${id}/status/history`))
        .reverse()
        .map(({ kind, from, to, note }) => `${kind} ${from?.label} > ${to?.label}${note && `: ${note}`}`);

/** Sets back the time at which topics came to their status. `server` is one from `useServer`. */
export function ageTopics({ services }, { workspaceId }, topics, hours) {
    const statusAt = new Date(Date.now() - hours * 3_600_000).toISOString();
    const ids = topics.map(({ id }) => id);
    return services.write(workspaceId, ({ db }) =>
        db.updateTable('topics').set({ statusAt }).where('id', 'in', ids).execute(),
    );
}
