// Runs in a worker thread, so it loads nothing but the driver.
import { workerData as file } from 'node:worker_threads';
import { openConnection } from './sqliteConnection.js';

let connection;

export default function runQuery({ sql, parameters }) {
    // Opened here, so that a failure reaches the query's caller.
    connection ??= openConnection(file, { readonly: true });
    return connection.prepare(sql).all(parameters);
}
