import type { FastifyPluginAsync } from 'fastify';
import { endSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { deleteUser } from '../db/users';

export const accountRoutes: FastifyPluginAsync<ServerContext> = async (app, context) => {
  app.delete('/auth/session', async ({ sessionId }, reply) => {
    await endSession(context, sessionId);
    return reply.code(204).send();
  });

  app.delete('/account', async ({ userId }, reply) => {
    await deleteUser(context.db, userId);
    return reply.code(204).send();
  });
};
