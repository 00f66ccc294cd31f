import { answerQuery } from './queries';

/** The record types that can wait on someone, and those that decide whether they do. */
const SOURCES = [
    'topic',
    'statusSet',
    'member',
    'project',
    'space',
    'task',
    'sharedTask',
    'taskReport',
    'file',
    'fileApproval',
    'fileRequest',
    'formSubmission',
];

export const waitingApi = {
    list: () => answerQuery('/waiting', undefined, SOURCES),
};
