import { expect, onTestFinished, test } from 'vitest';
import { latestCode } from '../../sandbox/riders';
import type { Config } from '../../server/config';
import { createKeyring } from '../../server/keyring';
import { succeeded } from '../support/client';
import { freshEmail } from '../support/controls';
import { startCluster } from '../support/processes';
import { randomKey } from '../support/production-environment';
import { activate, approvedVehicle, end, submitVehicle } from '../support/trips';
import { commandOn } from './serve';

test('APP_SECRET is rotated while serving, with offs, codes and kept debts intact', async () => {
  let config!: Config;
  const cluster = await startCluster({ configure: (standard) => (config = standard) });
  onTestFinished(() => cluster.close());
  const [leaked, fresh] = [config.secret, randomKey()];
  async function deploy(secret: string, ...otherSecrets: string[]): Promise<void> {
    const [before] = cluster.servers;
    Object.assign(config, { secret, otherSecrets });
    await cluster.startServer();
    await before!.kill();
  }
  async function startTrip() {
    const rider = await cluster.rider();
    const session = await succeeded(activate(rider, await approvedVehicle(cluster, rider)));
    const offWith = async (token: string) => (await end(cluster.client(token), session.id)).status;
    return { rider, session, offWith, off: () => offWith(session.endToken) };
  }

  const debtor = await startTrip();
  await cluster.faults({ payments: 'decline' });
  await debtor.off();
  await cluster.advance(0);
  await cluster.faults({});
  const identity = await succeeded(debtor.rider.get('/profile'));
  async function flagsOfDebtorsDouble(): Promise<string[]> {
    const double = await cluster.rider();
    await succeeded(double.put('/profile', identity));
    const { id } = await succeeded(submitVehicle(double));
    return (await succeeded(cluster.insurer.get(`/insurer/vehicles/${id}`))).flags;
  }

  const [early, late] = [await startTrip(), await startTrip()];
  const email = freshEmail();
  await succeeded(cluster.anonymous.post('/auth/code', { email }));
  const code = latestCode(await cluster.mail(email));

  await deploy(fresh, leaked);
  expect(await early.off()).toBe(200);
  expect.soft((await cluster.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
  expect.soft(await flagsOfDebtorsDouble()).toContain('national_id_matches_debt');

  const settings = {
    APP_SECRET: fresh,
    OTHER_APP_SECRET: leaked,
    DATA_KEYS: config.dataKeys[0]!.toString('base64'),
  };
  const retire = () => commandOn(cluster.databaseUrl, ['app-secret', 'retire'], settings);
  expect(await retire()).toEqual({ profiles: 3, endTokens: 3 });
  expect(await retire()).toEqual({ profiles: 0, endTokens: 0 });

  await deploy(fresh);
  expect(await flagsOfDebtorsDouble()).toContain('national_id_matches_debt');
  const next = await startTrip();
  expect(await next.offWith(late.session.endToken)).toBe(401);
  const fromLeaked = createKeyring(leaked, config.dataKeys).digest('end-token', next.session.id);
  expect(await next.offWith(`end_${fromLeaked}`)).toBe(401);
  expect(await late.off()).toBe(200);
  expect(await next.off()).toBe(200);
}, 120_000);
