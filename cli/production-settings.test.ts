import { expect, test } from 'vitest';
import { PRODUCTION_ENVIRONMENT, randomKey } from '../tests/support/production-environment';
import { readProductionSettings } from './production-settings';

const read = (changes: object) => readProductionSettings({ ...PRODUCTION_ENVIRONMENT, ...changes });

function faultsOf(attempt: () => unknown): string[] {
  try {
    attempt();
    return [];
  } catch (error) {
    return (error as Error).message.split('\n  ').slice(1);
  }
}
const nameOf = (fault: string) => fault.split(' ')[0];

test('an empty environment is told everything that it lacks, at once', () => {
  const optional = ['HOST', 'PORT', 'AIRWALLEX_URL', 'DRAIN_SECONDS', 'TRUSTED_PROXIES'];
  const needed = Object.keys(PRODUCTION_ENVIRONMENT).filter((name) => !optional.includes(name));
  const names = faultsOf(() => readProductionSettings({})).map(nameOf);
  expect(names.sort()).toEqual([...needed, 'TLS_CERT_FILE'].sort());
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', './data'],
  ['FIREBASE_AUTH_EMULATOR_HOST', '127.0.0.1:9099'],
  ['PUBLIC_URL', 'http://cover.example.org'],
  ['PUBLIC_URL', 'https://cover.example.org/app'],
  ['PUBLIC_URL', 'cover.example.org'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', '192.168.0.1,192.168.0.0/33'],
  ['TLS_CERT_FILE', 'package.json'],
  ['APP_SECRET', 'too-few-letters'],
  ['DATA_KEYS', `${randomKey()},c2hvcnQ=`],
  ['FIREBASE_PRIVATE_KEY', 'pasted wrongly'],
  ['AIRWALLEX_ENVIRONMENT', 'live'],
  ['AIRWALLEX_URL', 'http://payments.example.com'],
  ['S3_BUCKET_URL', 'http://photos.example.com/bucket'],
  ['SMTP_URL', 'smtp://user:password@mail.example.com?requireTLS=false'],
  ['PORT', '70000'],
  ['PORT', '1e3'],
])('%s refuses %j, without repeating it', (name, value) => {
  const faults = faultsOf(() => read({ [name]: value }));
  expect(faults.map(nameOf)).toEqual([name]);
  if (value) expect(faults[0]).not.toContain(value);
});

test('production names no stand-in, and reads lists and one-line keys', () => {
  const [first, second] = [randomKey(), randomKey()];
  const { config } = read({
    AIRWALLEX_URL: undefined,
    DATA_KEYS: `${first}, ${second}`,
    TRUSTED_PROXIES: '10.0.0.0/8, fd00::/8',
    FIREBASE_PRIVATE_KEY: PRODUCTION_ENVIRONMENT.FIREBASE_PRIVATE_KEY!.replaceAll('\n', '\\n'),
  });
  expect(config.app).toEqual({
    firebase: { apiKey: 'public-key', projectId: 'demo-production' },
    airwallexEnvironment: 'prod',
    modules: {},
  });
  expect(config.airwallex.url).toBe('https://api.airwallex.com');
  expect(config.dataKeys.map((key) => key.toString('base64'))).toEqual([first, second]);
  expect(config.trustedProxies).toEqual(['10.0.0.0/8', 'fd00::/8']);
  expect(config.firebase.access).toMatchObject({
    privateKey: PRODUCTION_ENVIRONMENT.FIREBASE_PRIVATE_KEY,
  });
});
