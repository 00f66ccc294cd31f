import { meetingServiceSchema, newMeetingSchema } from '@tcb/domain/schemas/meetings';
import { clearService, findRoom, meetingServiceType, setService } from './service.js';

export const meetings = {
    recordTypes: [meetingServiceType],
    routes: [
        {
            method: 'POST',
            path: '/meetings',
            summary: "The thread's linked room, or a new room on the workspace's meeting service",
            access: 'staff',
            body: newMeetingSchema,
            read: findRoom,
        },
        {
            method: 'GET',
            path: '/meeting-service',
            summary: 'Read the meeting service; 404 if none is set',
            access: 'staff',
            read: (scope) => scope.record('meetingService', scope.viewer.workspaceId),
        },
        {
            method: 'PUT',
            path: '/meeting-service',
            summary: 'Set the meeting service',
            access: 'admin',
            body: meetingServiceSchema,
            answers: 'meetingService',
            write: setService,
        },
        {
            method: 'DELETE',
            path: '/meeting-service',
            summary: 'Unlink the meeting service',
            access: 'admin',
            write: clearService,
        },
    ],
};
