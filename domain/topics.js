import { can } from './access.js';

/** The filters stop counting here, so that a count costs the same in a project of any size. */
export const MOST_COUNTED = 100;

const CONTAINER_RESOURCES = { project: 'project', extranet: 'extranet' };

/** Whether someone who belongs to a project or space also has the levels to read its topics. */
export const mayReadTopics = (viewer, containerType) =>
    viewer.isGuest || (can(viewer, 'view', 'topic') && can(viewer, 'view', CONTAINER_RESOURCES[containerType]));

export const mayPostTopics = (viewer) => viewer.isGuest || can(viewer, 'create', 'topic');

const isAuthor = (viewer, item) => item.authorId === viewer.id;

export const mayEditTopic = (viewer, topic) => isAuthor(viewer, topic) || can(viewer, 'edit', 'topic');

/** The owner, the requester and the due date are the staff's to set. An owner may hand their topic on. */
export const mayPlanTopic = (viewer, topic) =>
    !viewer.isGuest && (mayEditTopic(viewer, topic) || topic.ownerId === viewer.id);

export const mayPinTopics = (viewer) => can(viewer, 'edit', 'topic');

/** No level lets anyone put words in another's mouth. */
export const mayEditComment = isAuthor;

/** For a topic or a comment. */
export const mayDeletePost = (viewer, item) => isAuthor(viewer, item) || can(viewer, 'delete', 'topic');

/** For a topic or a comment. */
export const mayRemind = (viewer, item) => !viewer.isGuest && mayEditTopic(viewer, item);

export const isSharedTopic = (topic) => topic.containerType === 'extranet';

/** A request without an owner at hand waits on all of its space's staff, so any of them may become its owner. */
export const mayTakeTopic = (viewer, topic, hasOwner) => !viewer.isGuest && isSharedTopic(topic) && !hasOwner;

/** `button` is the topic's status button, if it has one. */
export const isTopicOverdue = ({ dueDate }, button, today) => Boolean(dueDate) && dueDate < today && !button?.isDone;

/** The notifications about a topic and its comments. */
export const topicGroup = (topicId) => `topic:${topicId}`;
