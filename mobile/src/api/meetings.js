import { recordQuery } from './queries';

export const meetingsApi = {
    room: (threadId) => ({ method: 'POST', path: '/meetings', body: { threadId } }),
    service: (workspaceId) => recordQuery('meetingService', workspaceId, '/meeting-service'),
    setService: (body) => ({ method: 'PUT', path: '/meeting-service', body, type: 'meetingService' }),
    clearService: (workspaceId) => ({
        method: 'DELETE',
        path: '/meeting-service',
        type: 'meetingService',
        id: workspaceId,
    }),
};
