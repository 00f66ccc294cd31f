import * as schemas from '@tcb/domain/schemas/topics';
import { statusRoutes } from '../status/routes.js';
import { addComment, deleteComment, editComment } from './commenting.js';
import { commentType, listComments } from './commentRecord.js';
import { deleteTopic, deleteTopicsIn } from './deleting.js';
import { editTopic } from './editing.js';
import { followerIdsOf, setFollowing } from './following.js';
import { countTopics, countTopicsInSpaces, countUnread, listTopics } from './listing.js';
import { createTopic } from './posting.js';
import { listReceipts, recordReading, remindReaders } from './receipts.js';
import { refreshOpenDueDates } from './tallies.js';
import { refreshPlaceNames, staffOnCall } from './telling.js';
import { findOpenTopic, topicRecord } from './topicRecord.js';
import { listWaiting, waitingTopicIds } from './waiting.js';

const topicType = {
    ...topicRecord,
    status: {
        table: 'topics',
        findOpen: findOpenTopic,
        followerIds: followerIdsOf,
        standInIds: staffOnCall,
        afterMove: refreshOpenDueDates,
    },
    waitingIds: waitingTopicIds,
    countInSpaces: countTopicsInSpaces,
    containerChanged: refreshPlaceNames,
    containerDeleted: deleteTopicsIn,
};

const receiptRoutes = (type) => [
    {
        method: 'GET',
        path: `/${type}s/:id/receipts`,
        summary: `List who has read a ${type} and when, then who has not`,
        access: 'member',
        read: (scope, { params }) => listReceipts(scope, type, params.id),
    },
    {
        method: 'POST',
        path: `/${type}s/:id/reminders`,
        summary: `Remind those who have not read a ${type}`,
        access: 'staff',
        write: (tx, { params }) => remindReaders(tx, type, params.id),
    },
];

export const topics = {
    recordTypes: [topicType, commentType],
    routes: [
        {
            method: 'POST',
            path: '/topics',
            summary: 'Post a topic in a project, or a request in a space',
            access: 'member',
            body: schemas.newTopicSchema,
            creates: 'topic',
            write: createTopic,
        },
        {
            method: 'GET',
            path: '/topics',
            summary: 'List topics: pinned first, then by their latest comment',
            access: 'member',
            query: schemas.topicFilterSchema,
            read: listTopics,
        },
        {
            method: 'GET',
            path: '/topics/counts',
            summary: "Count a project's or a space's topics by status, owner, unread and overdue",
            access: 'member',
            query: schemas.topicCountsSchema,
            read: countTopics,
        },
        {
            method: 'GET',
            path: '/topics/unread-count',
            summary: 'Count my unread topics in all my projects and spaces, up to 100',
            access: 'member',
            read: countUnread,
        },
        {
            method: 'GET',
            path: '/topics/:id',
            summary: 'Read a topic',
            access: 'member',
            read: (scope, { params }) => scope.record('topic', params.id),
        },
        {
            method: 'PATCH',
            path: '/topics/:id',
            summary: 'Edit, assign or pin a topic',
            access: 'member',
            body: schemas.topicEditSchema,
            answers: 'topic',
            write: editTopic,
        },
        {
            method: 'DELETE',
            path: '/topics/:id',
            summary: 'Delete a topic; one that others have answered leaves a placeholder',
            access: 'member',
            answers: 'topic',
            write: deleteTopic,
        },
        {
            method: 'PUT',
            path: '/topics/:id/following',
            summary: 'Follow a topic, or stop following it',
            access: 'member',
            body: schemas.followingSchema,
            answers: 'topic',
            write: setFollowing,
        },
        ...statusRoutes('topic'),
        {
            method: 'POST',
            path: '/topics/:id/comments',
            summary: 'Comment on a topic, or add an internal note',
            access: 'member',
            body: schemas.newCommentSchema,
            creates: 'comment',
            write: addComment,
        },
        {
            method: 'GET',
            path: '/topics/:id/comments',
            summary: "Page through a topic's comments",
            access: 'member',
            query: schemas.commentPageSchema,
            read: listComments,
        },
        {
            method: 'PATCH',
            path: '/comments/:id',
            summary: 'Edit my comment',
            access: 'member',
            body: schemas.commentEditSchema,
            answers: 'comment',
            write: editComment,
        },
        {
            method: 'DELETE',
            path: '/comments/:id',
            summary: 'Delete a comment',
            access: 'member',
            write: deleteComment,
        },
        {
            method: 'POST',
            path: '/topics/:id/receipts',
            summary: 'Record that I have read a topic, some of its comments, or both',
            access: 'member',
            body: schemas.receiptsSchema,
            answers: 'topic',
            write: recordReading,
        },
        ...receiptRoutes('topic'),
        ...receiptRoutes('comment'),
        {
            method: 'GET',
            path: '/waiting',
            summary: 'List what waits on me, oldest first',
            access: 'member',
            read: listWaiting,
        },
    ],
};
