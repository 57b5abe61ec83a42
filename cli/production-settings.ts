import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import * as z from 'zod/mini';
import type { Bucket } from '../server/adapters/s3-store';
import type { Config } from '../server/config';
import { isSafeInTransit } from '../server/loopback';
import { AIRWALLEX_ENVIRONMENTS } from '../src/lib/contract/app-config';
import {
  address,
  databaseUrl,
  keySettings,
  list,
  logLevel,
  minAppVersion,
  oneOf,
  port,
  readSettings,
  required,
  wholeNumber,
  type Environment,
} from './environment';

export type ProductionConfig = Config & { database: { url: string }; photos: Bucket };

export interface ProductionSettings {
  config: Config;
  listen: { host: string; port: number };
  metrics?: { host: string; port: number };
  logLevel: string;
  drainSeconds: number;
}

const AIRWALLEX_URLS = {
  demo: 'https://api-demo.airwallex.com',
  sandbox: 'https://api.sandbox.airwallex.com',
  prod: 'https://api.airwallex.com',
};

function succeeds(attempt: () => unknown): boolean {
  try {
    attempt();
    return true;
  } catch {
    return false;
  }
}

/** A range of every address would let any caller choose the address that it is limited by. */
function isNetwork(entry: string): boolean {
  const [, ip = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
  return isIP(ip) !== 0 && Number(bits) <= (isIP(ip) === 4 ? 32 : 128);
}

const networks = z.optional(
  list(required.check(z.refine(isNetwork, 'must hold IP addresses or ranges, such as 10.0.0.0/8'))),
);

const serviceUrl = address('must be an https address, unless it is on this host', isSafeInTransit);

const SETTINGS = {
  PUBLIC_URL: address(
    'must be an https address with no path, such as https://cover.example.com',
    (url) => url.protocol === 'https:' && url.href === `${url.origin}/`,
  ),
  HOST: z._default(required, '0.0.0.0'),
  PORT: z._default(port, 8100),
  TRUSTED_PROXIES: networks,
  WEBHOOK_NETWORKS: networks,
  DATABASE_URL: databaseUrl,
  ...keySettings,
  FIREBASE_AUTH_EMULATOR_HOST: z.optional(z.never('must be unset: it lets unsigned tokens in')),
  FIREBASE_PROJECT_ID: required,
  FIREBASE_API_KEY: required,
  FIREBASE_CLIENT_EMAIL: required,
  FIREBASE_PRIVATE_KEY: required.check(
    // A service account's JSON file holds the key on one line.
    z.overwrite((key) => key.replaceAll('\\n', '\n')),
    z.refine((key) => succeeds(() => createPrivateKey(key)), 'must be a private key in PEM form'),
  ),
  AIRWALLEX_ENVIRONMENT: oneOf(AIRWALLEX_ENVIRONMENTS),
  AIRWALLEX_URL: z.optional(serviceUrl),
  AIRWALLEX_CLIENT_ID: required,
  AIRWALLEX_API_KEY: required,
  AIRWALLEX_WEBHOOK_SECRET: required,
  AIRWALLEX_REQUESTS_PER_SECOND: z._default(wholeNumber(1, 1000), 20),
  // The mail library reads a query string as options, and some of those switch TLS off.
  SMTP_URL: address(
    'must be an smtp:// or smtps:// address with no query string',
    ({ protocol, hostname, search }) => /^smtps?:$/.test(protocol) && hostname !== '' && !search,
  ),
  MAIL_FROM: required.check(z.regex(/^.*\S@\S.*$/, 'must hold an e-mail address')),
  S3_BUCKET_URL: serviceUrl,
  S3_REGION: required,
  S3_ACCESS_KEY_ID: required,
  S3_SECRET_ACCESS_KEY: required,
  MIN_APP_VERSION: minAppVersion,
  METRICS_HOST: z._default(required, '127.0.0.1'),
  METRICS_PORT: z.optional(port),
  LOG_LEVEL: z._default(logLevel, 'info'),
  DRAIN_SECONDS: z._default(wholeNumber(0, 300), 5),
};

function readTls(environment: Environment): { tls?: Config['tls']; fault?: string } {
  const { TLS_CERT_FILE = '', TLS_KEY_FILE = '', TRUSTED_PROXIES } = environment;
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) {
    if (TRUSTED_PROXIES) return {};
    return { fault: 'TLS_CERT_FILE and TLS_KEY_FILE, or else TRUSTED_PROXIES, must be set' };
  }
  try {
    const tls = {
      cert: readFileSync(TLS_CERT_FILE, 'utf8'),
      key: readFileSync(TLS_KEY_FILE, 'utf8'),
    };
    if (!tls.cert || !tls.key) throw new Error('An empty file');
    createSecureContext(tls);
    return { tls };
  } catch {
    return { fault: 'TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key' };
  }
}

export function readProductionSettings(
  environment: Environment,
): ProductionSettings & { config: ProductionConfig } {
  const { tls, fault } = readTls(environment);
  const env = readSettings(SETTINGS, environment, fault ? [fault] : []);
  const projectId = env.FIREBASE_PROJECT_ID;
  return {
    listen: { host: env.HOST, port: env.PORT },
    metrics:
      env.METRICS_PORT === undefined
        ? undefined
        : { host: env.METRICS_HOST, port: env.METRICS_PORT },
    logLevel: env.LOG_LEVEL,
    drainSeconds: env.DRAIN_SECONDS,
    config: {
      mode: 'production',
      publicUrl: new URL(env.PUBLIC_URL).origin,
      tls,
      trustedProxies: env.TRUSTED_PROXIES,
      webhookNetworks: env.WEBHOOK_NETWORKS,
      database: { url: env.DATABASE_URL },
      secret: env.APP_SECRET,
      otherSecrets: env.OTHER_APP_SECRET ? [env.OTHER_APP_SECRET] : [],
      dataKeys: env.DATA_KEYS,
      minAppVersion: env.MIN_APP_VERSION,
      app: {
        firebase: { apiKey: env.FIREBASE_API_KEY, projectId },
        airwallexEnvironment: env.AIRWALLEX_ENVIRONMENT,
        modules: {},
      },
      firebase: {
        projectId,
        access: { clientEmail: env.FIREBASE_CLIENT_EMAIL, privateKey: env.FIREBASE_PRIVATE_KEY },
      },
      airwallex: {
        url: env.AIRWALLEX_URL?.replace(/\/$/, '') ?? AIRWALLEX_URLS[env.AIRWALLEX_ENVIRONMENT],
        clientId: env.AIRWALLEX_CLIENT_ID,
        apiKey: env.AIRWALLEX_API_KEY,
        webhookSecret: env.AIRWALLEX_WEBHOOK_SECRET,
        requestsPerSecond: env.AIRWALLEX_REQUESTS_PER_SECOND,
      },
      mail: { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM },
      photos: {
        bucketUrl: env.S3_BUCKET_URL,
        region: env.S3_REGION,
        accessKeyId: env.S3_ACCESS_KEY_ID,
        secretAccessKey: env.S3_SECRET_ACCESS_KEY,
      },
    },
  };
}
