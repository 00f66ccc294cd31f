import { existsSync } from 'node:fs';
import { openServices } from '../app.js';
import { readConfig } from '../config.js';

/**
 * Opens the installation that the environment names, for as long as `work` takes.
 * An older server may be using it, so it is migrated only on request.
 */
export async function withServices(work, { migrations = null } = {}) {
    const config = readConfig(process.env);
    if (!migrations && !config.databaseUrl && !existsSync(`${config.dataDir}/tcb.sqlite`)) {
        throw new Error(`There is no database in ${config.dataDir}. Set DATA_DIR as the server has it.`);
    }
    const services = await openServices(config, { migrations });
    try {
        return await work(services);
    } finally {
        await services.close();
    }
}
