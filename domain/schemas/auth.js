import { z } from 'zod';
import { code, email, name, newPassword, password, text } from './fields.js';

const deviceName = name().optional();

export const signUpSchema = z.object({
    displayName: name('Enter your name'),
    email,
    password: newPassword,
    inviteCode: code.optional().describe('Needed on a server that admits by invite only'),
    deviceName,
});

export const signInSchema = z.object({ email, password, deviceName });

export const codeRequestSchema = z.object({ email });

export const codeSignInSchema = z.object({ email, code, newPassword: newPassword.optional(), deviceName });

export const passwordResetSchema = codeSignInSchema.extend({ newPassword });

export const refreshSchema = z.object({ refreshToken: text(500).optional() });

export const passwordChangeSchema = z.object({ currentPassword: password.optional(), newPassword });

export const accountEditSchema = signUpSchema.pick({ displayName: true });

export const addressProofSchema = z.object({ code });
