import { Sender, WebSocket } from 'ws';

const LARGEST_BACKLOG = 4 * 1024 * 1024;
const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: true, rsv1: false };

export const CLOSE = { notSignedIn: 4401, notAMember: 4404, goingAway: 1001, serverError: 1011 };

/** A frame as it goes on the wire, so that one event is serialised once for any number of sockets. */
export const encodeFrame = (frame) => Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(frame)), TEXT_FRAME));

/** One device's socket. All that it is sent within a tick leaves in a single write. */
export class Connection {
    #webSocket;
    #stream;
    #queued = [];

    constructor(webSocket, stream) {
        this.#webSocket = webSocket;
        this.#stream = stream;
    }

    get isOpen() {
        return this.#webSocket.readyState === WebSocket.OPEN;
    }

    send(frame) {
        this.sendEncoded(encodeFrame(frame));
    }

    sendEncoded(bytes) {
        if (this.#queued.push(bytes) === 1) process.nextTick(() => this.#flush());
    }

    close(code) {
        this.#flush();
        this.#webSocket.close(code);
    }

    #flush() {
        const queued = this.#queued;
        this.#queued = [];
        if (queued.length === 0 || !this.isOpen) return;
        // A device that stopped reading catches up when it reconnects; we keep nothing for it.
        if (this.#stream.writableLength > LARGEST_BACKLOG) this.#webSocket.terminate();
        else this.#stream.write(queued.length === 1 ? queued[0] : Buffer.concat(queued));
    }
}
