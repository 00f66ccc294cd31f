import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from './errors.js';

/** `points` per `duration` seconds. An office shares one address, so guesses are counted per account too. */
const RULES = {
    accountCalls: { points: 3000, duration: 60 },
    addressCalls: { points: 1500, duration: 60 },
    passwordGuesses: { points: 10, duration: 5 * 60 },
    passwordGuessesFromAnywhere: { points: 100, duration: 15 * 60 },
    codeMails: { points: 5, duration: 15 * 60 },
    inviteMails: { points: 500, duration: 60 * 60 },
};

export function createRateLimits({ rateLimits: enabled }) {
    const limiters = Object.fromEntries(
        Object.entries(RULES).map(([name, rule]) => [name, new RateLimiterMemory(rule)]),
    );
    return {
        async spend(rule, key) {
            if (!enabled) return;
            try {
                await limiters[rule].consume(key);
            } catch ({ msBeforeNext }) {
                const retryAfter = Math.ceil(msBeforeNext / 1000);
                throw new Refusal(429, 'too_fast', `Too many tries. Wait ${retryAfter} seconds.`, { retryAfter });
            }
        },
        forgive: (rule, key) => limiters[rule].delete(key),
    };
}
