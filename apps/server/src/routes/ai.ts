import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { perUser } from '../http/rateLimits';

/** Each route's `config`. Analysis must get through a backlog, and the coach must meet its daily cap first. */
export const AI_RATE_LIMITS = {
  analyse: perUser(120),
  coach: perUser(120),
  dimensions: perUser(10),
  patterns: perUser(10),
  scenes: perUser(10),
};

/** Registered behind the session check: `request.userId` is set, and `schema: { body }` takes a zod schema. */
export const aiRoutes: FastifyPluginAsyncZod<ServerContext> = async (_app, _context) => {};
