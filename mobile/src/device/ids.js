import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

// Ids that start with the time keep the server's indexes growing at one end. Hermes has no `crypto` to draw on.
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
