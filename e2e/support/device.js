/** One person's browser. It finds things as they would, by role and by visible text. */
export class Device {
    #sockets = new Set();
    #isOffline = false;

    /** Console errors, crashes and requests to other hosts. A test fails if any are left. */
    problems = [];
    /** Set this to lose the socket frames from the server for which it returns true. */
    dropsFrame = () => false;

    static async open(browser, serverUrl, options) {
        const device = new Device();
        device.context = await browser.newContext({ baseURL: serverUrl, ...options });
        await device.#watch(serverUrl);
        device.page = await device.context.newPage();
        return device;
    }

    async #watch(serverUrl) {
        // Chromium logs each refused or cut request, and the tests cause those on purpose.
        const isNetworkNote = (text) =>
            /^Failed to load resource: .*(status of 4\d\d|net::)|^WebSocket connection/.test(text);
        this.context.on('console', (message) => {
            if (message.type() === 'error' && !isNetworkNote(message.text())) this.problems.push(message.text());
        });
        this.context.on('weberror', (failure) => this.problems.push(failure.error().stack));
        this.context.on('request', (request) => {
            const url = request.url();
            if (/^https?:/.test(url) && new URL(url).origin !== serverUrl) this.problems.push(`Request to ${url}`);
        });
        await this.context.routeWebSocket(/./, (socket) => {
            if (new URL(socket.url()).host !== new URL(serverUrl).host)
                return this.problems.push(`Socket to ${socket.url()}`);
            if (this.#isOffline) return socket.close();
            socket.connectToServer().onMessage((data) => this.dropsFrame(JSON.parse(data)) || socket.send(data));
            this.#sockets.add(socket);
        });
    }

    /** Playwright's own switch leaves open sockets open, so they are cut here. */
    async setOffline(isOffline) {
        this.#isOffline = isOffline;
        await this.context.setOffline(isOffline);
        if (!isOffline) return;
        await Promise.all([...this.#sockets].map((socket) => socket.close()));
        this.#sockets.clear();
    }

    get isWide() {
        return this.page.viewportSize().width >= 768;
    }

    role = (role, name) => this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
    button = (name) => this.role('button', name);
    field = (name) =>
        this.page
            .getByLabel(name, { exact: true })
            .and(this.page.locator(':not([role=dialog])'))
            .filter({ visible: true })
            .last();
    text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
    tab = (name) => this.role('tab', new RegExp(`^${name}`));

    cards = (testId) => this.page.getByTestId(testId).filter({ visible: true });

    /** Clicks each button in turn. Of several with one name it takes the last, which is the one on top. */
    async press(...names) {
        for (const name of names) await this.button(name).last().click();
    }

    /** Everything that the app keeps in this browser, as one text. */
    stored = () => this.page.evaluate(() => JSON.stringify(localStorage));

    async fill(fields) {
        for (const [name, value] of Object.entries(fields)) await this.field(name).fill(value);
    }

    async signIn({ email, password }, path = '/') {
        await this.page.goto(path);
        await this.fill({ Email: email, Password: password });
        await this.button('Sign in').click();
        await this.button('Create an account').waitFor({ state: 'hidden' });
    }

    async say(text) {
        await this.field('Message').fill(text);
        await this.button('Send').click();
    }

    get messages() {
        return this.cards('message');
    }

    message = (text) => this.messages.filter({ hasText: text });

    /** Recycled rows are not in document order, so this reads them by where they are. */
    messagesTopToBottom = () =>
        this.messages.evaluateAll((rows) =>
            rows
                .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
                .map((row) => row.innerText),
        );
}
