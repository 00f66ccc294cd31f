const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;

/** Doubles with each failure, with jitter so that a restarted server is not met by every device at once. */
export const backoffMs = (failures) =>
    Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (0.5 + Math.random() / 2);
