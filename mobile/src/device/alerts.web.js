const STATES = { granted: 'granted', default: 'unasked', denied: 'denied' };

const shown = new Map();
const tapListeners = new Set();

// A page served over plain http may not ask, and phones' browsers show alerts only through a push vendor.
const isAvailable = () => window.isSecureContext && 'Notification' in window && !/Android/.test(navigator.userAgent);

export const systemAlerts = {
    areEssential: false,

    permission: async () => (isAvailable() ? STATES[Notification.permission] : 'unavailable'),

    askPermission: async () => STATES[await Notification.requestPermission()],

    openSettings: null,

    /** A page that has the focus shows its own toast instead. */
    async show(alert, { isEdit = false } = {}) {
        if ((document.hasFocus() && !isEdit) || (await systemAlerts.permission()) !== 'granted') return false;
        const { id, title, body, data } = alert;
        const notification = new Notification(title, { body, tag: id, renotify: !isEdit, silent: isEdit });
        notification.onclose = () => shown.get(id)?.notification === notification && shown.delete(id);
        notification.onclick = () => {
            window.focus();
            notification.close();
            for (const listener of tapListeners) listener(data);
        };
        shown.set(id, { alert, notification });
        return true;
    },

    shown: async () => [...shown.values()].map(({ alert }) => alert),

    async dismiss(id) {
        shown.get(id)?.notification.close();
        shown.delete(id);
    },

    onTap(listener) {
        tapListeners.add(listener);
        return () => tapListeners.delete(listener);
    },
};
