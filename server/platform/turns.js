import { setImmediate as nextTurn } from 'node:timers/promises';

let lastTurn = Promise.resolve();

/** Resolves in a turn of the event loop that no other caller shares, so that sockets are served between the steps of a long job. */
export const giveWay = () => (lastTurn = lastTurn.then(() => nextTurn()));
