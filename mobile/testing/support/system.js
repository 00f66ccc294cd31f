/** What the phone's system holds for the app: its permission, its tray of alerts and its background tasks. */
export const phoneSystem = {
    tasks: new Map(),
    tapListeners: new Set(),

    reset() {
        Object.assign(this, { permission: 'undetermined', timesAsked: 0, lastTap: null, rung: [] });
        Object.assign(this, { tray: new Map(), scheduledTasks: new Set() });
    },

    tap(id) {
        this.lastTap = { notification: this.tray.get(id) };
        this.tray.delete(id);
        for (const listener of this.tapListeners) listener(this.lastTap);
    },

    runTasks() {
        return Promise.all([...this.scheduledTasks].map((name) => this.tasks.get(name)()));
    },
};

phoneSystem.reset();

const permissionState = () => ({
    granted: phoneSystem.permission === 'granted',
    canAskAgain: phoneSystem.permission !== 'denied',
});

export const notificationsModule = {
    AndroidImportance: { LOW: 4, HIGH: 6 },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => permissionState(),
    async requestPermissionsAsync() {
        Object.assign(phoneSystem, { permission: 'granted', timesAsked: phoneSystem.timesAsked + 1 });
        return permissionState();
    },
    async scheduleNotificationAsync(request) {
        phoneSystem.tray.set(request.identifier, { request });
        if (request.content.sound) phoneSystem.rung.push(request.content.body);
    },
    getPresentedNotificationsAsync: async () => [...phoneSystem.tray.values()],
    dismissNotificationAsync: async (id) => void phoneSystem.tray.delete(id),
    getLastNotificationResponse: () => phoneSystem.lastTap,
    clearLastNotificationResponse: () => void (phoneSystem.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
        phoneSystem.tapListeners.add(listener);
        return { remove: () => phoneSystem.tapListeners.delete(listener) };
    },
};

export const backgroundTaskModule = {
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name) => void phoneSystem.scheduledTasks.add(name),
    unregisterTaskAsync: async (name) => void phoneSystem.scheduledTasks.delete(name),
};

export const taskManagerModule = { defineTask: (name, task) => phoneSystem.tasks.set(name, task) };
