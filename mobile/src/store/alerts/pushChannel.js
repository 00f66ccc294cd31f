import { systemAlerts } from '../../device/alerts';
import { backgroundCheck, checkInbox } from './inboxCheck';
import { followInbox, takeNews } from './tray';

// An alert is a convenience: whatever fails here is still in the inbox.
const ignore = () => {};

/**
 * The `PushChannel` that needs no vendor: it hears the workspace's socket, and checks the inbox for what the
 * socket missed. A vendor's channel would have the same two methods.
 */
export function createLocalPushChannel({ workspaceId, memberId, connection }) {
    async function catchUp() {
        if ((await systemAlerts.permission()) !== 'granted') return;
        await backgroundCheck.start().catch(ignore);
        await checkInbox(workspaceId);
    }

    return {
        /** Asks the person for permission. Resolves with the channel's token, or with null if they refuse. */
        async register() {
            if ((await systemAlerts.askPermission()) !== 'granted') return null;
            await catchUp().catch(ignore);
            return `local:${memberId}`;
        },

        /** Calls back with each new notification. Returns a function that stops. */
        onReceive(callback) {
            const announced = new Set();
            let turn = Promise.resolve();
            // In order, so that a deletion cannot overtake the alert that it removes.
            const inTurn = (step) => (turn = turn.then(step).catch(ignore));

            function receive(changes) {
                const records = new Map(changes.map(({ id, record }) => [id, record]));
                const fresh = changes.filter(({ id, record }) => announced.delete(id) && record?.unread);
                const notifications = fresh.map(({ record }) => record);
                inTurn(async () => {
                    for (const notification of notifications) await callback(notification);
                    await followInbox(workspaceId, (id) => records.get(id));
                    if (notifications.length > 0) await takeNews(workspaceId, notifications);
                });
            }

            inTurn(catchUp);
            return connection.listen(({ type, id, items }) => {
                if (type === 'notification.new') announced.add(id);
                if (type === 'ready' || type === 'access') inTurn(catchUp);
                const changes = type === 'changes' ? items.filter((item) => item.type === 'notification') : [];
                if (changes.length > 0) receive(changes);
            });
        },
    };
}
