import { signUpAdmin } from '../../server/testing/client.js';

// A tour is every address that one kind of person has in the demo, each with words that show it has loaded.
// mobile/testing/screens/everyScreen.test.jsx fails if a tour misses a screen.

const first = async (person, path) => (await person.get(path)).items[0];

async function inviteElsewhere(server) {
    const host = await signUpAdmin(server, 'Noor Aziz', { name: 'Dune Architects' });
    return (await host.post('/invites')).code;
}

export const signedOutTour = async ({ server }) => [
    ['/sign-in', 'Sign in to your workspace.'],
    ['/sign-up', 'Next, you start a workspace'],
    ['/sign-in/code', 'A code works once'],
    ['/sign-in/reset', 'Reset your password'],
    [`/join/${await inviteElsewhere(server)}`, 'Join Dune Architects'],
];

/** What staff and guests both have, for someone in the space Harbour Cafe. */
async function commonTour(person, { server, spaces: { harbour }, topics, files, forms }) {
    const sharedTask = await first(person, `/shared-tasks?spaceId=${harbour.id}`);
    const fileRequest = await first(person, `/spaces/${harbour.id}/file-requests`);
    const submission = await first(person, '/form-submissions');
    const notification = (await person.all('/notifications')).find(({ link }) => link.startsWith('/topics/'));
    return [
        ['/spaces', harbour.name],
        [`/spaces/${harbour.id}`, 'The leak is fixed'],
        [`/spaces/${harbour.id}/people`, 'Ben Carter'],
        [`/spaces/${harbour.id}/tasks`, 'Handover'],
        [`/shared-tasks/${sharedTask.id}`, sharedTask.title],
        [`/topics/${topics.door.id}`, 'Door closer sticks'],
        ['/topics/unread', 'Unread topics'],
        ['/waiting', 'Waiting'],
        [`/files/${files.atHarbour.id}`, 'Yes, brushed brass.'],
        [`/file-requests/${fileRequest.id}`, fileRequest.title],
        [`/bin/extranet/${harbour.id}`, 'Bin'],
        [`/forms/${forms.change.id}`, forms.change.name],
        [`/submissions/${submission.id}`, 'Two more sockets'],
        ['/search', 'Search'],
        ['/inbox', (await first(person, '/notifications')).title],
        ['/profile', person.email],
        ['/profile/devices', 'Devices'],
        ['/profile/notifications', 'Notifications'],
        ['/workspaces/new', 'Start a new one'],
        [`/join/${await inviteElsewhere(server)}`, 'Join Dune Architects'],
        [`/inbox/${person.workspaceId}/${notification.id}`, notification.title.replace(/^#\d+ /, '')],
    ];
}

export const guestTour = (demo) => commonTour(demo.people.ana, demo);

export async function staffTour(demo) {
    const { people, projects, spaces, tasks, topics } = demo;
    const { id: projectId, threadId } = projects.riverside;
    const event = await first(people.mina, `/events?from=${tasks.survey.startDate}&to=${tasks.survey.endDate}`);
    const request = await first(people.mina, '/site-requests');
    return [
        ['/', 'Order ceiling tiles'],
        ['/projects', 'Seongsu showroom'],
        [`/projects/${projectId}`, 'Joinery'],
        [`/projects/${projectId}/about`, 'Jo Okafor'],
        [`/tasks/${tasks.joinery.id}`, 'Oak counter and back shelves.'],
        ['/todos', 'Pay the plumber'],
        [`/topics/${topics.leak.id}`, 'Leak, east wall'],
        ['/board', 'Board'],
        ['/status-sets', demo.statusSets.snag.name],
        ['/chat', 'Site team'],
        [`/chat/${threadId}`, 'Keep the power off there.'],
        [`/chat/${threadId}/details`, 'Jo Okafor'],
        [`/chat/${threadId}/search`, 'Search'],
        ['/groups', 'Site team'],
        ['/meeting-service', 'Meeting'],
        ['/attendance', 'Attendance'],
        ['/attendance/places', 'Riverside'],
        ['/calendar', 'Weekly stand-up'],
        [`/events/${event.id}`, event.title],
        ['/today', 'Weekly stand-up'],
        ['/collections', 'Quote.pdf'],
        [`/spaces/${spaces.harbour.id}/activity`, 'Ana Ruiz'],
        ['/forms', 'Daily site log'],
        ['/website', 'Omar Haddad'],
        [`/website/${request.id}`, request.customerName],
        ['/sites', 'Studio classes'],
        ['/admin', 'Admin settings'],
        ['/admin/departments', 'Site works'],
        ['/admin/ranks', 'Director'],
        ['/admin/permissions', 'Permissions'],
        ['/members', '김지호'],
        ...(await commonTour(people.mina, demo)),
    ];
}
