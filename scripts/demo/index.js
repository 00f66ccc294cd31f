import { seedChat } from './chat.js';
import { seedTeam } from './team.js';

/** Each step goes through the real API, and adds what it made to `demo` for the steps after it. */
const STEPS = [seedTeam, seedChat];

export async function seedDemo(server) {
    const demo = { server };
    for (const step of STEPS) Object.assign(demo, await step(demo));
    return demo;
}
