import type { SandboxClock } from '../../sandbox/clock';
import type { Session } from '../../src/lib/contract/session';
import { succeeded } from '../support/client';
import type { Rider } from '../support/controls';
import { approvedVehicle } from '../support/trips';
import type { World } from '../support/world';
import { createNetwork } from './network';
import { Phone, type Surroundings } from './phone';
import type { Scenario, Step } from './scenario';
import { tapSwitch } from './taps';
import { Witness } from './witness';

/** Longer than the longest wait between two tries at a charge. */
const RETRY_GAP_S = 2 * 3600;

async function fixCard(world: World, rider: Rider, addNew: boolean): Promise<void> {
  await world.faults({});
  const cards = (await succeeded(rider.get('/payment-methods'))).items;
  if (!addNew || cards.length > 3) {
    await succeeded(rider.put(`/payment-methods/${cards.at(-1).id}/default`, {}));
  } else {
    const setup = await succeeded(rider.post('/card-setups', {}));
    await world.airwallex.confirmCardSetup(setup.intentId, setup.clientSecret);
    await succeeded(rider.post(`/card-setups/${setup.id}/complete`, {}));
  }
  await world.advance(0);
}

/** Plays a scenario, lets it settle, and returns its sessions with every promise that was broken. */
export async function play(
  world: World,
  scenario: Scenario,
): Promise<{ sessions: Session[]; broken: string[] }> {
  const { clock } = world.ctx;
  const trueNow = (): number => clock.now();
  const witness = new Witness(trueNow);
  const network = createNetwork((exchange) => witness.served(exchange));
  const scene = { network, witness, trueNow };

  await world.faults({});
  world.airwallex.setRepeats(scenario.repeats);
  world.airwallex.setWebhooks('prompt');
  const rider = await world.rider();
  const vehicleIds: string[] = [];
  for (const rates of scenario.rates)
    vehicleIds.push((await approvedVehicle(world, rider, rates)).id);

  const look = (phone: Phone): void =>
    vehicleIds.forEach((id) => witness.saw(phone, phone.switchOf(id)));
  const around: Surroundings = {
    ...scene,
    serverUrl: world.url,
    heard: (phone, reply) => witness.heard(phone, reply),
    drew: look,
  };
  const phones = scenario.skewsMs.map((skewMs) => new Phone(around, rider.token, skewMs));

  /** Good signal, room on the disk and a signed-in rider, for long enough to catch up. */
  async function reconnect(phone: Phone): Promise<void> {
    phone.weather = {};
    phone.queueStorage.full = false;
    if (!phone.token) phone.cover.signIn();
    phone.token = rider.token;
    void phone.cover.sync();
    await network.quiet();
    phone.clockKnown = true;
  }

  async function act(step: Step): Promise<unknown> {
    const phone = phones['phone' in step ? step.phone : 0]!;
    switch (step.kind) {
      case 'tap':
        Object.assign(phone, { weather: step.weather, writesToLive: step.writesToLive });
        return tapSwitch(scene, phone, vehicleIds[step.vehicle]!);
      case 'wait':
        return step.jobsRun
          ? world.advance(step.seconds)
          : (clock as SandboxClock).advance(step.seconds * 1000);
      case 'reconnect':
        return reconnect(phone);
      case 'tick':
        return void phone.cover.tick();
      case 'release':
        return network.release(step.reversed);
      case 'relaunch':
        return phone.launch();
      case 'set_clock':
        Object.assign(phone, { skewMs: step.skewMs, clockKnown: false });
        return step.whileClosed && phone.launch();
      case 'fill_storage':
        return (phone.queueStorage.full = true);
      case 'sign_out':
        await phone.cover.signOut(step.how);
        return (phone.token = null);
      case 'change_rates': {
        return succeeded(
          world.insurer.post(`/insurer/vehicles/${vehicleIds[step.vehicle]}/rates`, step.rates),
        );
      }
      case 'payments':
        return world.faults({ payments: step.mode });
      case 'webhooks':
        return world.airwallex.setWebhooks(step.mode);
      case 'fix_card':
        return fixCard(world, rider, step.addNew);
      case 'restart_server':
        return world.restartServer();
    }
  }

  async function perform(step: Step): Promise<void> {
    await act(step);
    await network.quiet();
    for (const phone of phones) {
      phone.writesToLive = Infinity;
      if (!phone.alive) await phone.launch().then(network.quiet);
      look(phone);
    }
  }

  for (const phone of phones) await phone.launch().then(() => reconnect(phone));
  for (const step of scenario.steps) await perform(step);

  // The faults stop. The phones catch up, and the rider switches off whatever is still on.
  for (const phone of phones) phone.weather = {};
  await network.release(false);
  for (const phone of [...phones, ...phones]) await reconnect(phone);
  const { activeSessions } = await succeeded(rider.get('/home'));
  for (const [vehicle, id] of vehicleIds.entries()) {
    const active = activeSessions.some(({ vehicleId }: Session) => vehicleId === id);
    for (const phone of phones) {
      const state = phone.switchOf(id)?.state;
      witness.require(
        state === (active ? 'on' : 'off'),
        `A phone that had caught up showed ${state}`,
      );
    }
    if (active)
      await perform({ kind: 'tap', phone: 0, vehicle, weather: {}, writesToLive: Infinity });
  }
  for (const phone of phones) {
    witness.require(phone.cover.getState().queue.length === 0, 'A queue never emptied');
  }
  await world.faults({});
  await world.advance(RETRY_GAP_S);
  await fixCard(world, rider, false);
  await world.advance(RETRY_GAP_S);

  const sessions = (await succeeded(rider.get('/sessions?limit=200'))).items;
  witness.audit(sessions, await world.payments());
  return { sessions, broken: [...witness.broken] };
}
