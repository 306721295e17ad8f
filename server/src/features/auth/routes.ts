import { defineRoute } from '../../http/route.js';
import { acceptPendingInvitation } from '../members/queries.js';
import { sendCodeMail } from './mail.js';
import { deleteSession, upsertUser } from './queries.js';
import { consumeRateLimit } from './rateLimits.js';
import { credentialsSchema, requestCodeBodySchema, verifyCodeBodySchema } from './schemas.js';
import { createSession } from './sessions.js';
import { issueCode, redeemCode } from './signInCodes.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestCode',
    summary: 'E-mail a sign-in code',
    tags: ['Auth'],
    access: 'public',
    body: requestCodeBodySchema,
    isTransactional: false,
    async handler({ body: { email }, now, dependencies, request }) {
      const { config } = dependencies;
      await consumeRateLimit(
        dependencies,
        `ip:${request.ip}`,
        config.CODE_REQUESTS_PER_IP_PER_HOUR,
      );
      await consumeRateLimit(
        dependencies,
        `email:${email}`,
        config.CODE_REQUESTS_PER_ADDRESS_PER_HOUR,
      );
      await sendCodeMail(dependencies, email, await issueCode(dependencies, email, now));
    },
  }),

  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for a session token',
    tags: ['Auth'],
    access: 'public',
    body: verifyCodeBodySchema,
    response: credentialsSchema,
    isTransactional: false,
    async handler({ body, db, now, dependencies }) {
      await redeemCode(dependencies, body, now);
      const userId = await upsertUser(db, body.email, now);
      await acceptPendingInvitation(db, userId);
      return { token: await createSession(db, userId, now), userId };
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Sign out',
    tags: ['Auth'],
    access: 'user',
    handler: ({ db, session }) => deleteSession(db, session.tokenHash),
  }),
];
