import { mkdir } from 'node:fs/promises';
import pino from 'pino';
import { attendance } from './features/attendance/index.js';
import { auth } from './features/auth/index.js';
import { calendar } from './features/calendar/index.js';
import { chat } from './features/chat/index.js';
import { edits } from './features/edits/index.js';
import { files } from './features/files/index.js';
import { forms } from './features/forms/index.js';
import { groups } from './features/groups/index.js';
import { invites } from './features/invites/index.js';
import { meetings } from './features/meetings/index.js';
import { members } from './features/members/index.js';
import { notifications } from './features/notifications/index.js';
import { organisation } from './features/organisation/index.js';
import { progress } from './features/progress/index.js';
import { projects } from './features/projects/index.js';
import { search } from './features/search/index.js';
import { spaces } from './features/spaces/index.js';
import { status } from './features/status/index.js';
import { sync } from './features/sync/index.js';
import { tasks } from './features/tasks/index.js';
import { topics } from './features/topics/index.js';
import { website } from './features/website/index.js';
import { workspaces } from './features/workspaces/index.js';
import { migrations as allMigrations } from './migrations/index.js';
import { joinCluster } from './platform/cluster/index.js';
import { openDatabase } from './platform/database/index.js';
import { createHttpServer } from './platform/http/server.js';
import { startJobs } from './platform/jobs.js';
import { createMailer } from './platform/mail.js';
import { createRateLimits } from './platform/rateLimits.js';
import { createRecords } from './platform/records.js';
import { createSearchIndex } from './platform/search/index.js';
import { loadSecret } from './platform/secret.js';
import { createHub } from './platform/sockets/hub.js';
import { createTokens } from './platform/tokens.js';
import { createViewers } from './platform/viewers.js';
import { createWriter } from './platform/writing/writer.js';

/** A feature may bring `recordTypes`, `routes`, socket `frames` and timed `jobs`. */
const FEATURES = [
    auth,
    workspaces,
    members,
    invites,
    organisation,
    groups,
    projects,
    chat,
    meetings,
    files,
    notifications,
    topics,
    status,
    tasks,
    edits,
    spaces,
    progress,
    calendar,
    attendance,
    forms,
    website,
    search,
    sync,
];

const LONGEST_STOP_MS = 10_000;

export const allOf = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);

// Database errors carry the offending values in other properties, and those may be secret.
const describeError = ({ message, code, stack }) => ({ message, code, stack });

export async function openServices(config, { logStream, migrations = allMigrations } = {}) {
    await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
    const log = pino({ level: config.logLevel, serializers: { err: describeError } }, logStream);
    const { createFileStore } = await (config.s3Url
        ? import('./platform/s3FileStore.js')
        : import('./platform/fileStore.js'));
    const fileStore = await createFileStore(config);
    const database = await openDatabase(config, migrations, log);
    const services = {
        config,
        log,
        database,
        db: database.reader,
        tokens: createTokens(await loadSecret(config, database.writer), config),
        mailer: createMailer(config, log),
        fileStore,
        rateLimits: createRateLimits(config),
        records: createRecords(allOf('recordTypes'), config),
        viewers: createViewers(),
        searchIndex: createSearchIndex(database),
    };
    services.hub = createHub(services);
    services.cluster = await joinCluster(services);
    const writer = createWriter(database.writer, services);
    services.write = writer.write;
    services.writeWithOthers = writer.writeWithOthers;
    services.finishWrites = writer.drain;
    services.close = async () => {
        await writer.drain();
        await services.cluster.close();
        await services.hub.drain();
        await services.mailer.close();
        await database.close();
    };
    return services;
}

export async function startServer(config, logStream) {
    const services = await openServices({ ...config }, { logStream });
    try {
        const http = await createHttpServer(services, { routes: allOf('routes'), frames: allOf('frames') });
        const address = await http.listen({ host: config.host, port: config.port });
        services.config.publicUrl ??= address;
        const stopJobs = startJobs(services, allOf('jobs'));
        return {
            url: services.config.publicUrl,
            port: http.server.address().port,
            services,
            async close() {
                // A slow download must not keep the server from stopping.
                const deadline = setTimeout(() => http.server.closeAllConnections(), LONGEST_STOP_MS);
                await Promise.all([http.close(), stopJobs()]);
                clearTimeout(deadline);
                await services.close();
            },
        };
    } catch (error) {
        await services.close();
        if (error.code === 'EADDRINUSE')
            throw new Error(`Port ${config.port} is taken. Stop what uses it, or set PORT.`);
        throw error;
    }
}
