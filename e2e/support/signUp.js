import { randomUUID } from 'node:crypto';

export const newAccount = (name) => ({
    'Your name': name,
    Email: `${randomUUID()}@example.com`,
    Password: 'a long password',
});

/** Mina Park signs up and creates the workspace Acme. */
export async function startWorkspace(device) {
    await device.page.goto('/');
    await device.button('Create an account').click();
    await device.fill(newAccount('Mina Park'));
    await device.button('Sign up').click();
    await device.fill({ 'Workspace name': 'Acme' });
    await device.button('Create workspace').click();
}
