import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
const CODE_MESSAGE = 'Enter the six-digit code from the e-mail.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyCodeBodySchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, CODE_MESSAGE),
});

export const credentialsSchema = z.object({ token: z.string(), userId: idSchema });
