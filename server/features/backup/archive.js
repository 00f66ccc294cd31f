// A backup is a gzipped tar: `manifest.json`, then `tables/<name>/<page>.json` in the order in which
// the tables were made, `search/<page>.json`, `files/<key>`, and last `end`, which proves that it is whole.

export const FORMAT = 1;

/**
 * The search tokens differ by database and are made again. Sign-ins stay behind: a device has moved
 * on since the backup, so its token would be refused anyway.
 */
export const isCarried = (table) => !/^(kysely_|search|secrets$|devices$|codes$|looseBlobs$)/.test(table);
