import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Config } from '../server/config';
import { API_PREFIX } from '../src/lib/contract/common';
import { airwallexStandIn } from './airwallex/stand-in';
import { firebaseStandIn } from './firebase/stand-in';
import { startMailStandIn } from './mail/stand-in';
import { openMemo } from './memo';
import { MODULES_PATH, SANDBOX_PREFIX } from './paths';

/** Firebase's SDKs look for no cloud service when a project's id starts with `demo-`. */
const PROJECT_ID = 'demo-pay-per-use-vehicle';

export interface StandIns {
  /** Firebase and Airwallex. More routes can be added until it is made ready. */
  app: FastifyInstance;
  airwallex: ReturnType<typeof airwallexStandIn>;
  mail: Awaited<ReturnType<typeof startMailStandIn>>;
  /** How a server reaches them. */
  config: Omit<Config, 'database' | 'photos'>;
  close(): Promise<void>;
}

const randomHex = (): string => randomBytes(32).toString('hex');

/** Starts the stand-ins that will answer at `origin`. The caller holds the lock on `directory`. */
export async function startStandIns(
  directory: string,
  origin: string,
  log: FastifyBaseLogger,
  now?: () => number,
): Promise<StandIns> {
  const secrets = openMemo(join(directory, 'secrets.json'), () => ({
    secret: randomHex(),
    dataKey: randomHex(),
    airwallex: { clientId: randomHex(), apiKey: randomHex(), webhookSecret: randomHex() },
  })).get();
  function folder(name: string): string {
    mkdirSync(join(directory, name), { recursive: true });
    return join(directory, name);
  }

  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
  });
  firebaseStandIn(app, { projectId: PROJECT_ID, directory: folder('firebase') });
  const airwallex = airwallexStandIn(app, {
    ...secrets.airwallex,
    directory: folder('airwallex'),
    webhookUrl: () => `${origin}${API_PREFIX}/webhooks/airwallex`,
    now,
  });
  const mail = await startMailStandIn({ directory: folder('mail') });

  return {
    app,
    airwallex,
    mail,
    config: {
      mode: 'sandbox',
      publicUrl: origin,
      secret: secrets.secret,
      dataKeys: [Buffer.from(secrets.dataKey, 'hex')],
      app: {
        firebase: { apiKey: 'sandbox', projectId: PROJECT_ID, emulatorUrl: '/' },
        airwallexEnvironment: 'demo',
        modules: { cardForm: `${MODULES_PATH}/card-form.js`, camera: `${MODULES_PATH}/camera.js` },
      },
      firebase: { projectId: PROJECT_ID, access: { emulatorHost: new URL(origin).host } },
      airwallex: {
        ...secrets.airwallex,
        url: `${origin}${SANDBOX_PREFIX}/airwallex`,
        requestsPerSecond: 10_000,
      },
      mail: { smtpUrl: mail.smtpUrl, from: 'Sample Insurer <cover@insurer.example>' },
    },
    async close() {
      await airwallex.close();
      await Promise.all([app.close(), mail.close()]);
    },
  };
}
