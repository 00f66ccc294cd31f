import { STATUS_FIELDS } from './status.js';

const fields = (names) => names.trim().split(/\s+/);

/** All that a guest may receive, by record type. A type that is not listed does not exist for guests. */
export const GUEST_FIELDS = {
    workspace: fields('id name timeZone maxFileBytes version'),
    member: fields('id workspaceId displayName isGuest active guestSpaceIds'),
    space: fields('id workspaceId name statusSetId archived memberIds staffIds guestIds createdAt version'),

    notification: fields('id kind group unread title text link createdAt version'),
    notificationSettings: fields('id mutedKinds mail version'),

    statusSet: fields('id startId buttons version'),
    statusChange: fields('id itemType itemId seq kind byId at from to note attachments version'),

    topic: [
        ...fields(`
            id containerType containerId number title body attachments attachmentIds authorId requesterId ownerId
            dueDate isPinned isFollowing isUnread commentCount createdAt activeAt editedAt deletedAt version`),
        ...STATUS_FIELDS,
    ],
    lostEdit: fields('id itemType itemId winnerId values createdAt version'),
    comment: fields(`
        id topicId authorId body attachments attachmentIds createdAt editedAt readCount readerCount isRead version`),

    file: fields(`
        id ownerId containerType containerId folderId sourceId name mime sizeBytes url width height hasThumbnail
        versionNumber approval origin createdAt updatedAt deletedAt version`),
    fileVersion: fields(
        'versionNumber name mime sizeBytes width height hasThumbnail note uploaderId createdAt approval',
    ),
    folder: fields('id containerType containerId parentId name createdAt version'),
    fileComment: fields('id fileId authorId body versionNumber createdAt editedAt version'),
    fileApproval: fields('id fileId versionNumber approverId askedBy message state comment askedAt decidedAt version'),
    fileRequest: fields('id spaceId folderId title dueDate guestId askedBy fileId createdAt fulfilledAt version'),

    formTemplate: fields('id name category fields spaceIds version'),
    formSubmission: fields(`
        id templateId spaceId name category fields submitterId values attachments status decidedBy decidedAt reason
        createdAt version`),

    sharedTask: [
        ...fields('id taskId spaceId title startDate endDate assigneeIds archived createdAt version'),
        ...STATUS_FIELDS,
    ],
    taskReport: fields(`
        id spaceId sharedTaskId title percent note blocker attachments attachmentIds state reply reviewedBy reviewedAt
        authorId createdAt version`),
    progressUpdate: fields(`
        id spaceId health percent note taskTitle taskPercent attachments attachmentIds authorId createdAt version`),
};
