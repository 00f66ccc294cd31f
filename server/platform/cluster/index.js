/** On SQLite there is one server, and its events go straight to its own sockets. */
const oneServer = (hub) => ({
    isListening: () => true,
    beforeCommit() {},
    afterCommit: hub.receive,
    announce: hub.receive,
    alone: (name, work) => work(),
    close() {},
});

/** Carries events to the sockets of every server, and keeps a timed job to one server at a time. */
export async function joinCluster(services) {
    if (!services.config.databaseUrl) return oneServer(services.hub);
    return (await import('./postgres.js')).joinCluster(services, services.hub);
}
