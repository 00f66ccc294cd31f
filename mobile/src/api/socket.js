import { ApiError } from './ApiError';
import { TIMEOUT_MS } from './http';

export const CLOSE = { notSignedIn: 4401, notAMember: 4404 };

const PING_EVERY_MS = 25_000;

/** One connection, from `auth` until `onClose(code)`, which is called exactly once. Silence closes it. */
export function openSocket({ serverUrl, token, workspaceId, onFrame, onClose }) {
    const webSocket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/ws`);
    const waiting = new Map();
    const pings = setInterval(ping, PING_EVERY_MS);
    let silence = setTimeout(close, TIMEOUT_MS);
    let isClosed = false;

    function close(code) {
        if (isClosed) return;
        isClosed = true;
        clearInterval(pings);
        clearTimeout(silence);
        webSocket.close();
        for (const { reject } of waiting.values()) reject(new ApiError());
        onClose(code);
    }

    function send(frame) {
        if (!isClosed && webSocket.readyState === WebSocket.OPEN) webSocket.send(JSON.stringify(frame));
    }

    function sendAndExpect(frame) {
        silence ??= setTimeout(close, TIMEOUT_MS);
        send(frame);
    }

    function ping() {
        sendAndExpect({ type: 'ping' });
    }

    /** Sends a frame that has an `id`, and resolves with its `ack`. */
    function request(frame) {
        if (isClosed) return Promise.reject(new ApiError());
        const deadline = setTimeout(close, TIMEOUT_MS);
        return new Promise((resolve, reject) => {
            waiting.set(frame.id, { resolve, reject });
            send(frame);
        }).finally(() => {
            clearTimeout(deadline);
            waiting.delete(frame.id);
        });
    }

    webSocket.onopen = () => send({ type: 'auth', token, workspaceId });
    webSocket.onerror = () => {};
    webSocket.onclose = ({ code }) => close(code);
    webSocket.onmessage = ({ data }) => {
        if (isClosed) return;
        clearTimeout(silence);
        silence = null;
        const frame = JSON.parse(data);
        if (frame.type === 'ack') waiting.get(frame.id)?.resolve(frame);
        else if (frame.type === 'error') waiting.get(frame.id)?.reject(new ApiError(frame.error));
        else onFrame(frame);
    };

    return { send, request, ping, close };
}
