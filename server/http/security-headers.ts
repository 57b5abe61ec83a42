import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

const HSTS = `max-age=${2 * 365 * 86_400}; includeSubDomains`;

const FIREBASE = ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'];
/** Its SDK loads scripts, frames and telemetry from a changing set of hosts under this domain. */
const AIRWALLEX = ['https://*.airwallex.com'];

/** For every reply. The rest matter only to pages, and would double the size of a short reply. */
export function addCommonHeaders(app: FastifyInstance, mode: Config['mode']): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    if (mode === 'production') reply.header('strict-transport-security', HSTS);
    done();
  });
}

/** The sandbox's stand-ins share its origin, so its pages may reach nothing else. */
export async function addPageHeaders(pages: FastifyInstance, mode: Config['mode']): Promise<void> {
  const live = mode === 'production';
  const [firebase, airwallex] = live ? [FIREBASE, AIRWALLEX] : [[], []];
  await pages.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...airwallex],
        // Ionic's components add their styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', ...airwallex],
        connectSrc: ["'self'", ...firebase, ...airwallex],
        frameSrc: live ? airwallex : ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'", ...airwallex],
        frameAncestors: ["'none'"],
      },
    },
    // Firebase and Airwallex both check which site a call comes from.
    referrerPolicy: { policy: 'strict-origin' },
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: false,
  });
}
