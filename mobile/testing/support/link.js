import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** One phone's way to the server, on loopback, with the faults of a bad signal. */
export async function openLink(serverPort) {
    const sockets = new Set();
    const link = {
        isDown: false,
        /** Requests arrive, and their answers are lost. */
        losesAnswers: false,
        /** While this is a pending promise, HTTP answers wait for it. The socket flows. */
        httpHold: null,
        /** Returns how long the next bytes from the server take, so that answers overtake each other. */
        delayMs: () => 0,
        /** The first line of every HTTP request. */
        requests: [],
        cut: () => sockets.forEach((socket) => socket.destroy()),
    };

    const proxy = net.createServer({ noDelay: true }, (phone) => {
        if (link.isDown) return phone.destroy();
        const server = net.connect({ port: serverPort, host: '127.0.0.1', noDelay: true });
        let isWebSocket = false;
        let delivered = Promise.resolve();
        const deliver = (step) => (delivered = delivered.then(step));
        for (const socket of [phone, server]) {
            sockets.add(socket);
            socket.on('error', () => {}).on('close', () => sockets.delete(socket));
        }
        phone.on('close', () => server.destroy());
        server.on('close', () => deliver(() => phone.end()));
        phone.on('data', (bytes) => {
            const line = !isWebSocket && bytes.toString('latin1').match(/^[A-Z]+ \/api\S*/)?.[0];
            if (line) link.requests.push(line);
            isWebSocket ||= line === 'GET /api/ws';
            server.write(bytes);
        });
        server.on('data', (bytes) => {
            if (link.losesAnswers) return;
            const arrival = Promise.all([sleep(link.delayMs()), !isWebSocket && link.httpHold]);
            deliver(() => arrival.then(() => phone.write(bytes)));
        });
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');

    link.url = `http://127.0.0.1:${proxy.address().port}`;
    link.close = () => {
        link.cut();
        proxy.close();
    };
    return link;
}
