/** The parts that are there, on one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
