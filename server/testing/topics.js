import { randomUUID } from 'node:crypto';

/** Where a project's or a space's topics are, as a create's fields. */
export const placeOf = (container) => ({
    containerType: container.guestIds ? 'extranet' : 'project',
    containerId: container.id,
});

export const postTopic = (person, container, fields) =>
    person.post('/topics', { ...placeOf(container), title: `Topic ${randomUUID()}`, ...fields });

export const addComment = (person, topic, body, fields) =>
    person.post(`/topics/${topic.id}/comments`, { body, ...fields });

export const readTopic = (person, topic, comments = []) =>
    person.post(`/topics/${topic.id}/receipts`, { hasReadTopic: true, commentIds: comments.map(({ id }) => id) });

/** The path of a container's topics, or with `/counts` as the suffix, of their counts. */
export const topicsPath = (container, filter, suffix = '') =>
    `/topics${suffix}?${new URLSearchParams({ ...placeOf(container), ...filter })}`;

/** Presses the button that this person knows by `label`, from wherever the topic stands. */
export async function pressLabel(person, { id }, label, fields) {
    const topic = await person.get(`/topics/${id}`);
    const { buttons } = await person.get(`/status-sets/${topic.statusSetId}`);
    const statusId = buttons.find((button) => button.label === label).id;
    return person.post(`/topics/${id}/status`, { statusId, fromStatusId: topic.statusId, ...fields });
}
