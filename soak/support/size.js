/** `npm run soak -- short` sets this, for CI. */
const isShort = process.env.SOAK_SIZE === 'short';

export const SIZE = isShort ? { kills: 5, sockets: 300 } : { kills: 50, sockets: 2000 };
