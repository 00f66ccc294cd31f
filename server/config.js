import path from 'node:path';
import { z } from 'zod';
import { MEGABYTE } from '@tcb/domain/limits';

const url = (protocol, example) => z.url({ protocol, error: `must be an address like ${example}` });

const settingsSchema = z
    .object({
        HOST: z.string().default('127.0.0.1'),
        PORT: z.coerce.number('must be a number').int().min(0).max(65535, 'must be at most 65535').default(4000),
        DATA_DIR: z.string().default('./data'),
        DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
        PUBLIC_URL: url(/^https?$/, 'https://team.example.com').optional(),
        SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
        MAIL_FROM: z.string().optional(),
        MAX_FILE_MB: z.coerce.number('must be a number').int().min(1).max(2000, 'must be at most 2000').default(20),
        RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
        LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
    })
    .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
        path: ['MAIL_FROM'],
        error: 'is needed when SMTP_URL is set',
    });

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
