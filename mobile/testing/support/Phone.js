import { randomUUID } from 'node:crypto';
import { messagesApi } from '../../src/api/messages';
import { listWithWrites } from '../../src/store/workspace/overlay';
import { entriesOf } from '../../src/store/workspace/records';
import { messagesOf } from '../../src/store/workspace/timelines';
import { createHardware } from './hardware';
import { openLink } from './link';
import { eventually } from './server';

const phones = new Set();
afterEach(() => phones.forEach((phone) => phone.dispose()));

/** The app's real session, store and outbox, without its screens. Each launch loads them afresh. */
export class Phone {
    hardware = createHardware();
    #launch = null;

    static async signedInAs(person, server) {
        const phone = new Phone();
        phones.add(phone);
        phone.link = await openLink(server.port);
        await phone.launch();
        await phone.app.chooseServer(phone.link.url);
        await phone.signIn(person);
        return phone;
    }

    async launch() {
        const launch = (this.#launch = {});
        const { asyncStorage, secureStore, netInfo } = this.hardware.modules(() => this.#launch === launch);
        jest.resetModules();
        jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
        jest.doMock('expo-secure-store', () => secureStore);
        jest.doMock('@react-native-community/netinfo', () => netInfo);
        this.app = {
            ...require('../../src/store/session'),
            ...require('../../src/store/serverAddress'),
            ...require('../../src/api/account'),
        };
        await this.app.restoreSession();
    }

    /** Nothing gets the chance to be saved. */
    kill() {
        this.#launch = null;
        this.workspace?.close();
        this.link.cut();
    }

    async restart() {
        this.kill();
        await this.launch();
    }

    dispose() {
        this.kill();
        this.link.close();
        phones.delete(this);
    }

    async signIn({ email, password }) {
        await this.app.signInBy(this.app.accountApi.signIn({ email, password }));
        await eventually(
            () => this.state.connection === 'online' && Object.values(this.state.queries).every(({ at }) => at),
        );
    }

    setOnline(isOnline) {
        Object.assign(this.link, { isDown: !isOnline, losesAnswers: false });
        if (!isOnline) this.link.cut();
        this.hardware.setConnected(isOnline);
    }

    get session() {
        return this.app.useSession.getState();
    }

    get workspace() {
        return this.session.workspace;
    }

    get state() {
        return this.workspace.store.getState();
    }

    say = (threadId, text) => this.workspace.outbox.add(messagesApi.send(randomUUID(), threadId, { text }));

    /** The thread as a screen would get it: the cache, with the outbox over it. */
    messages(threadId) {
        const entries = entriesOf(this.state, 'message');
        const writes = this.state.writes.filter(({ type }) => type === 'message');
        return listWithWrites(messagesOf(entries, threadId), writes, {
            entries,
            belongs: (message) => message.threadId === threadId,
        });
    }

    transcript(threadId) {
        const stateOf = ({ unsent }) => (unsent?.failure && 'failed') || (unsent && 'pending') || 'sent';
        return this.messages(threadId).map((message) => `${message.text}: ${stateOf(message)}`);
    }
}

/** Repeats an assertion until it holds, and fails with its last complaint. */
export async function settles(assertion, timeoutMs) {
    const holds = () =>
        Promise.resolve()
            .then(assertion)
            .then(
                () => true,
                () => false,
            );
    await eventually(holds, timeoutMs).catch(assertion);
}
