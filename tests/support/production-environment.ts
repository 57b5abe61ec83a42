import { generateKeyPairSync, randomBytes } from 'node:crypto';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const randomKey = (): string => randomBytes(32).toString('base64');

/** Settings that `serve` accepts. Each service that it can be pointed at is on loopback. */
export const PRODUCTION_ENVIRONMENT: Record<string, string | undefined> = {
  PUBLIC_URL: 'https://cover.example.com',
  HOST: '127.0.0.1',
  PORT: '0',
  TRUSTED_PROXIES: '127.0.0.1',
  DATABASE_URL: 'postgres://127.0.0.1:9/unused',
  APP_SECRET: randomKey(),
  DATA_KEYS: randomKey(),
  FIREBASE_PROJECT_ID: 'demo-production',
  FIREBASE_API_KEY: 'public-key',
  FIREBASE_CLIENT_EMAIL: 'server@demo-production.example',
  FIREBASE_PRIVATE_KEY: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
  AIRWALLEX_ENVIRONMENT: 'prod',
  AIRWALLEX_URL: 'http://127.0.0.1:9',
  AIRWALLEX_CLIENT_ID: 'client',
  AIRWALLEX_API_KEY: randomKey(),
  AIRWALLEX_WEBHOOK_SECRET: randomKey(),
  SMTP_URL: 'smtp://127.0.0.1:9',
  MAIL_FROM: 'Cover <cover@example.com>',
  S3_BUCKET_URL: 'http://127.0.0.1:9/photos',
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: 'photos',
  S3_SECRET_ACCESS_KEY: randomKey(),
  DRAIN_SECONDS: '0',
};
