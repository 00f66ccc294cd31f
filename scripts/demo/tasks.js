import { addDays, dateIn } from '@tcb/domain/dates';
import { buttonIds } from '../../server/testing/tasks.js';

/** Each has its title, its first and last day counted from today, its status and its assignees. */
const PLANS = {
    riverside: {
        stripOut: ['Strip-out', [-18, -12], 'Done', ['jo']],
        electrics: ['Electrics', [-13, -4], 'Done', ['jo', 'sam']],
        joinery: ['Joinery', [-6, 5], 'Doing', ['sam'], 'Oak counter and back shelves. **Agreed price: 8,400.**'],
        handover: ['Handover', [8, 13], 'To do', ['mina']],
        tiles: ['Order ceiling tiles', [-2, 0], 'Doing', ['mina'], '60 × 60, matt white. Ask for Friday delivery.'],
        plumber: ['Pay the plumber', [-3, -1], 'To do', ['mina', 'jiho']],
        snags: ['Snag list', [], 'To do', []],
    },
    showroom: {
        moodBoard: ['Mood board', [-10, -3], 'Done', ['jiho']],
        survey: ['Site survey', [0, 0], 'To do', ['mina', 'sam']],
        samples: ['조명 샘플 주문', [2, 16], 'To do', ['jiho']],
    },
};

export async function seedTasks({ people, projects }) {
    const { mina } = people;
    const today = dateIn((await mina.get('/workspace')).timeZone);
    const tasks = {};
    for (const [projectKey, plan] of Object.entries(PLANS)) {
        const project = projects[projectKey];
        const buttons = await buttonIds(mina, project);
        for (const [key, [title, days, status, assignees, notes]] of Object.entries(plan)) {
            const [startDate, endDate] = days.map((day) => addDays(today, day));
            const assigneeIds = assignees.map((name) => people[name].id);
            const fields = { title, notes, startDate, endDate, assigneeIds, statusId: buttons[status] };
            tasks[key] = await mina.post('/tasks', { projectId: project.id, ...fields });
        }
    }
    return { tasks };
}
