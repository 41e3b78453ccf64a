import type { FastifyInstance } from 'fastify';

const GRACE_MS = 10_000;

/** Closing waits for open connections, and a browser keeps its own open long after its last request. */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let deadline: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  });
  app.addHook('onSend', async (_request, reply) => {
    if (deadline) reply.header('connection', 'close');
  });
  app.addHook('onClose', async () => clearTimeout(deadline));
}
