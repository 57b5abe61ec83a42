import type { AppConfig } from '../src/lib/contract/app-config';

export interface Config {
  mode: 'sandbox' | 'production';
  /** The origin that riders and webhooks reach this server at. */
  publicUrl: string;
  /** PEM text. Without it, TLS ends at a proxy. */
  tls?: { cert: string; key: string };
  /** The addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  /** Ranges of the server's own network that the insurer's webhook may be in. */
  webhookNetworks?: string[];
  database: { url: string } | { directory: string };
  /** Keys digests and end tokens. */
  secret: string;
  /** During a rotation, the secret that is being brought in or retired. Its digests still match. */
  otherSecrets?: string[];
  /** 32-byte keys for data at rest. The first seals; all of them open. */
  dataKeys: Buffer[];
  app: AppConfig;
  /** An older app cannot start cover, and tells its rider to update. */
  minAppVersion?: string;
  firebase: {
    projectId: string;
    /** A service account in production; the stand-in's `host:port` in the sandbox. */
    access: { clientEmail: string; privateKey: string } | { emulatorHost: string };
  };
  airwallex: {
    url: string;
    clientId: string;
    apiKey: string;
    webhookSecret: string;
    /** This instance's share of the account's overall limit: 100 live, 20 in Airwallex's sandbox. */
    requestsPerSecond: number;
  };
  mail: { smtpUrl: string; from: string };
  photos:
    | { directory: string }
    | { bucketUrl: string; region: string; accessKeyId: string; secretAccessKey: string };
}
