import { openServices } from '../app.js';
import { readConfig } from '../config.js';

/** Opens the installation that the environment names, for as long as `work` takes. */
export async function withServices(work, options) {
    const services = await openServices(readConfig(process.env), options);
    try {
        return await work(services);
    } finally {
        await services.close();
    }
}
