jest.mock('expo-notifications', () => require('../system').notificationsModule);
jest.mock('expo-background-task', () => require('../system').backgroundTaskModule);
jest.mock('expo-task-manager', () => require('../system').taskManagerModule);

const { phoneSystem } = require('../system');

beforeEach(() => phoneSystem.reset());
