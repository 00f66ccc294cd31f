import { seedAttendance } from './attendance.js';
import { seedCalendar } from './calendar.js';
import { seedChat } from './chat.js';
import { seedFiles } from './files.js';
import { seedForms } from './forms.js';
import { seedOrganisation } from './organisation.js';
import { seedProgress } from './progress.js';
import { seedSpaces } from './spaces.js';
import { seedStatus } from './status.js';
import { seedTasks } from './tasks.js';
import { seedTeam } from './team.js';
import { seedTopics } from './topics.js';
import { seedWebsite } from './website.js';

/** Each step goes through the real API, but for past attendance. It adds what it made to `demo` for the steps after it. */
const STEPS = [
    seedTeam,
    seedChat,
    seedOrganisation,
    seedSpaces,
    seedStatus,
    seedTopics,
    seedTasks,
    seedFiles,
    seedProgress,
    seedCalendar,
    seedAttendance,
    seedForms,
    seedWebsite,
];

export async function seedDemo(server) {
    const demo = { server };
    for (const step of STEPS) Object.assign(demo, await step(demo));
    return demo;
}
