import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@tcb/domain/codes';

export const randomCode = (length) =>
    Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
