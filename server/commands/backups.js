import { backUp } from '../features/backup/backup.js';
import { migrationsOf, restoreData, restoreSearch } from '../features/backup/restore.js';
import { migrations } from '../migrations/index.js';
import { pick } from '../platform/database/rows.js';
import { withServices } from './withServices.js';

const REPORT_EVERY_MS = 2000;

function progress() {
    const counts = { rows: 0, files: 0 };
    let reportedAt = Date.now();
    const summary = () =>
        Object.entries(counts)
            .map(([what, count]) => `${count.toLocaleString('en')} ${what}`)
            .join(', ');
    function report(what, count) {
        counts[what] = (counts[what] ?? 0) + count;
        if (Date.now() - reportedAt < REPORT_EVERY_MS) return;
        reportedAt = Date.now();
        console.error(`So far: ${summary()}`);
    }
    return { report, summary };
}

export async function backupCommand(file) {
    const { report, summary } = progress();
    await withServices((services) => backUp(services, { file, report }));
    console.log(`Saved ${summary()} to ${file}`);
}

export async function restoreCommand(file) {
    const { report, summary } = progress();
    const itsMigrations = pick(migrations, await migrationsOf(file, Object.keys(migrations)));
    await withServices((services) => restoreData(services, { file, report }), { migrations: itsMigrations });
    await withServices((services) => restoreSearch(services, { file, report }), { migrations });
    console.log(`Restored ${summary()}. Everyone signs in again; what they had not sent is kept.`);
}
