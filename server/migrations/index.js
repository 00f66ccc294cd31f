import { createAccounts } from './001-accounts.js';
import { createPlatform } from './002-platform.js';
import { createProjects } from './003-projects.js';
import { createChat } from './004-chat.js';

/** Run in the order of their names. A released migration never changes. */
export const migrations = {
    '001-accounts': createAccounts,
    '002-platform': createPlatform,
    '003-projects': createProjects,
    '004-chat': createChat,
};
