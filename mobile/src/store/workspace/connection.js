import { CLOSE, openSocket } from '../../api/socket';
import { watchNetwork } from '../../device/network';
import { storage } from '../../device/storage';
import { backoffMs } from '../../utils/backoff';

const CLOCK_TOLERANCE_MS = 5000;

/** Keeps a socket open for as long as the workspace is, and catches up each time that it opens. */
export function createConnection(workspace, credentials, onDoubt) {
    const { store, signal, serverUrl, workspaceId } = workspace;
    const listeners = new Set();
    let socket = null;
    let isConnecting = false;
    let failures = 0;
    let retryTimer;
    const clockKey = `clock|${serverUrl}`;
    let clockOffset = 0;

    function retryLater() {
        socket = null;
        if (signal.aborted) return;
        store.setState({ connection: 'offline' });
        retryTimer = setTimeout(connect, backoffMs(failures++));
    }

    async function catchUp() {
        const current = socket;
        try {
            await workspace.sync.catchUp();
            failures = 0;
        } catch {
            current.close();
        }
    }

    /** Kept on the device, because edits made after an offline start are dated by it too. */
    function noteServerTime(now) {
        const offset = now - Date.now();
        if (Math.abs(offset - clockOffset) < CLOCK_TOLERANCE_MS) return;
        clockOffset = offset;
        storage.keep(clockKey, offset).catch(() => {});
    }

    function onFrame(frame) {
        if (frame.now) noteServerTime(frame.now);
        if (frame.type === 'ready' || frame.type === 'access') catchUp();
        if (frame.type === 'ready') {
            store.setState({ connection: 'online' });
            workspace.outbox.flush();
        }
        workspace.sync.applyFrame(frame);
        for (const listener of listeners) listener(frame);
    }

    async function connect() {
        if (socket || isConnecting || signal.aborted) return;
        clearTimeout(retryTimer);
        isConnecting = true;
        const token = await credentials.accessToken().catch(() => null);
        isConnecting = false;
        if (!token || signal.aborted) return retryLater();

        function onClose(code) {
            // The session finds out whether the sign-in or the membership has really ended.
            if (code === CLOSE.notSignedIn) credentials.renewAccessToken(token).catch(() => {});
            if (code === CLOSE.notAMember) onDoubt();
            retryLater();
        }
        socket = openSocket({ serverUrl, token, workspaceId, onFrame, onClose });
    }

    const tryNow = () => (socket ? socket.ping() : connect());

    return {
        async start() {
            clockOffset = (await storage.read(clockKey)) ?? 0;
            if (signal.aborted) return;
            const stopWatching = watchNetwork(serverUrl, { onLost: () => socket?.close(), onChance: tryNow });
            workspace.onClose(() => {
                stopWatching();
                clearTimeout(retryTimer);
                socket?.close();
            });
            connect();
        },
        tryNow,
        request: (frame) => socket.request(frame),
        /** For what may be lost, such as typing. */
        send: (frame) => socket?.send(frame),
        /** Hears every frame. Returns a function that stops. */
        listen(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        /** The time by the server's clock, as last heard. */
        now: () => new Date(Date.now() + clockOffset).toISOString(),
    };
}
