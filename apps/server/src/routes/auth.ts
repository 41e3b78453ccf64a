import { signInRequestSchema, type Session } from '@growth-journal/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createGoogleVerifier } from '../auth/google';
import { startSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { findOrCreateUser } from '../db/users';
import { perAddress } from '../http/rateLimits';
import { googleClientIds } from '../settings';
import { standInIdentity } from '../stand-ins/signIn';

export const authRoutes: FastifyPluginAsyncZod<ServerContext & { secret: string }> = async (app, context) => {
  const { db, settings, now, secret } = context;
  const verifyWithGoogle = googleClientIds(settings).length > 0 ? createGoogleVerifier(context) : null;

  app.post(
    '/auth/google',
    { schema: { body: signInRequestSchema }, bodyLimit: 16 * 1024, config: perAddress(600) },
    async (request): Promise<Session> => {
      const identity = verifyWithGoogle
        ? await verifyWithGoogle(request.body)
        : standInIdentity(request, request.body.idToken, settings);
      const user = await findOrCreateUser(db, identity, secret, now());
      return { token: await startSession(app, context, user.id), user };
    },
  );
};
