import { createAccounts } from './001-accounts.js';
import { createPlatform } from './002-platform.js';
import { createProjects } from './003-projects.js';
import { createChat } from './004-chat.js';
import { createFiles } from './005-files.js';
import { createNotifications } from './006-notifications.js';
import { createStatus } from './007-status.js';
import { createSpaces } from './008-spaces.js';
import { createTopics } from './009-topics.js';
import { createTasks } from './010-tasks.js';
import { createProgress } from './011-progress.js';
import { createOrganisation } from './012-organisation.js';
import { createCalendar } from './013-calendar.js';
import { createAttendance } from './014-attendance.js';
import { createForms } from './015-forms.js';
import { createWebsite } from './016-website.js';

/** Run in the order of their names. A released migration never changes. */
export const migrations = {
    '001-accounts': createAccounts,
    '002-platform': createPlatform,
    '003-projects': createProjects,
    '004-chat': createChat,
    '005-files': createFiles,
    '006-notifications': createNotifications,
    '007-status': createStatus,
    '008-spaces': createSpaces,
    '009-topics': createTopics,
    '010-tasks': createTasks,
    '011-progress': createProgress,
    '012-organisation': createOrganisation,
    '013-calendar': createCalendar,
    '014-attendance': createAttendance,
    '015-forms': createForms,
    '016-website': createWebsite,
};
