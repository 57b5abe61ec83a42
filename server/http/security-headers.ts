import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

const HSTS = `max-age=${2 * 365 * 86_400}; includeSubDomains`;

const FIREBASE = ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'];
/** Its SDK loads scripts, frames and telemetry from a changing set of hosts under this domain. */
const AIRWALLEX = ['https://*.airwallex.com'];
/** The fraud checks that the SDK loads, as the policy of Airwallex's Magento plugin lists them. */
const FRAUD_CHECKS = [
  'https://*.online-metrix.net',
  'https://cdn-scripts.signifyd.com',
  'https://imgs.signifyd.com',
];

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
  const [firebase, airwallex] = live ? [FIREBASE, [...AIRWALLEX, ...FRAUD_CHECKS]] : [[], []];
  await pages.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...airwallex],
        // The HEIC decoder starts its worker from a blob.
        workerSrc: ["'self'", 'blob:'],
        // Ionic's components add their styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', ...airwallex],
        connectSrc: ["'self'", ...firebase, ...airwallex],
        frameSrc: live ? airwallex : ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'", ...(live ? AIRWALLEX : [])],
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
