import path from 'node:path';
import { z } from 'zod';
import { MEGABYTE } from '@tcb/domain/limits';

const url = (protocol, example) => z.url({ protocol, error: `must be an address like ${example}` });

const S3_EXAMPLE = 'https://key:secret@s3.example.com/bucket';

const wholeNumber = (min, max) => {
    const range = `must be a number from ${min} to ${max}`;
    return z.coerce.number(range).int(range).min(min, range).max(max, range);
};

const oneOf = (...choices) => z.enum(choices, `must be ${choices.join(' or ')}`).default(choices[0]);

const SETTINGS = {
    HOST: z.string().default('127.0.0.1').describe('the address to listen on (127.0.0.1)'),
    PORT: wholeNumber(0, 65535).default(4000).describe('the port to listen on (4000)'),
    PUBLIC_URL: url(/^https?$/, 'https://team.example.com')
        .optional()
        .describe('the address in links and mail'),
    DATA_DIR: z.string().default('./data').describe('where the database and the files are kept (./data)'),
    DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database')
        .optional()
        .describe('PostgreSQL, in place of SQLite'),
    S3_URL: url(/^https?$/, S3_EXAMPLE)
        .regex(/^\w+:\/\/[^:/]+:[^@/]+@[^/]+\/[^/?]+\/?(\?|$)/, `must be an address like ${S3_EXAMPLE}`)
        .optional()
        .describe('a bucket for the files, in place of DATA_DIR'),
    SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com')
        .optional()
        .describe('your mail server'),
    MAIL_FROM: z.string().optional().describe('the sender of its mail'),
    SIGN_UPS: oneOf('open', 'invite').describe('open, or invite to admit only those who have one (open)'),
    TRUSTED_PROXIES: z
        .string()
        .regex(/^[\da-f.:/, ]+$/i, 'must be addresses or ranges, like 127.0.0.1,10.0.0.0/8')
        .optional()
        .describe('the proxies whose X-Forwarded-For is believed'),
    MAX_FILE_MB: wholeNumber(1, 2000).default(20).describe('the largest upload (20)'),
    RATE_LIMITS: oneOf('on', 'off').describe('on, or off for benchmarks (on)'),
    LOG_LEVEL: oneOf('warn', 'silent', 'error', 'info', 'debug').describe('how much is logged (warn)'),
};

const settingsSchema = z.object(SETTINGS).refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed when SMTP_URL is set',
});

export const describeSettings = () =>
    Object.entries(SETTINGS)
        .map(([name, { description }]) => `  ${name.padEnd(17)}${description}`)
        .join('\n');

export function readConfig(env) {
    const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
    if (!parsed.success) {
        const [issue] = parsed.error.issues;
        throw new Error(`${issue.path[0]} ${issue.message}`);
    }
    const settings = parsed.data;
    return {
        host: settings.HOST,
        port: settings.PORT,
        dataDir: path.resolve(settings.DATA_DIR),
        databaseUrl: settings.DATABASE_URL,
        s3Url: settings.S3_URL,
        trustedProxies: settings.TRUSTED_PROXIES,
        needsInvite: settings.SIGN_UPS === 'invite',
        publicUrl: settings.PUBLIC_URL && new URL(settings.PUBLIC_URL).origin,
        smtpUrl: settings.SMTP_URL,
        mailFrom: settings.MAIL_FROM,
        maxFileBytes: settings.MAX_FILE_MB * MEGABYTE,
        rateLimits: settings.RATE_LIMITS === 'on',
        logLevel: settings.LOG_LEVEL,
        accessTokenSeconds: 15 * 60,
        webRoot: path.resolve(import.meta.dirname, '../mobile/dist'),
    };
}
