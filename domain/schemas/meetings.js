import { z } from 'zod';
import { httpsUrl, id, name } from './fields.js';

export const meetingServiceSchema = z.object({
    name: name("Enter the service's name"),
    roomAddress: httpsUrl.refine((url) => !/[?#]/.test(url), 'Leave out everything from ? or # on'),
});

export const newMeetingSchema = z.object({ threadId: id.optional() });

export const meetingLinkSchema = z.object({ meetingUrl: httpsUrl });
