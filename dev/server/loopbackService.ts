import type { FastifyInstance } from 'fastify';
import fastify from 'fastify';

export type ServiceFault =
  | 'unavailable'
  | 'rateLimited'
  | 'badRequest'
  | 'malformedResponse'
  | 'noResponse';

export interface LoopbackService {
  baseUrl: string;
  /** Fails the next `requestCount` requests (default: all) with `fault`. */
  injectFault: (fault: ServiceFault, requestCount?: number) => void;
  clearFault: () => void;
  close: () => Promise<void>;
}

const FAULT_STATUS = {
  unavailable: 503,
  rateLimited: 429,
  badRequest: 400,
  malformedResponse: 200,
};

/** Starts an HTTP server with fault injection on an ephemeral loopback port. */
export const startLoopbackService = async (
  registerRoutes: (app: FastifyInstance) => void,
): Promise<LoopbackService> => {
  let activeFault: ServiceFault = 'unavailable';
  let remainingFaultCount = 0;

  const app = fastify({ forceCloseConnections: true });
  app.addHook('onRequest', (_request, reply, done) => {
    if (remainingFaultCount === 0) {
      done();
      return;
    }
    remainingFaultCount -= 1;
    if (activeFault !== 'noResponse') {
      reply.code(FAULT_STATUS[activeFault]).send('<h1>Injected fault</h1>');
    }
  });
  registerRoutes(app);

  return {
    baseUrl: await app.listen({ host: '127.0.0.1', port: 0 }),
    injectFault: (fault, requestCount = Infinity) => {
      activeFault = fault;
      remainingFaultCount = requestCount;
    },
    clearFault: () => {
      remainingFaultCount = 0;
    },
    close: () => app.close(),
  };
};
