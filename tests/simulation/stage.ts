import type { SandboxClock } from '../../sandbox/clock';
import { succeeded } from '../support/client';
import type { Rider } from '../support/controls';
import { approvedVehicle } from '../support/trips';
import type { World } from '../support/world';
import type { ClaimKind } from './claims';
import { playInsurer } from './insurer';
import { createNetwork } from './network';
import { Phone, type Surroundings } from './phone';
import { OFFLINE, type Scenario, type Step } from './scenario';
import { ScreenReader, type Truth } from './screen-reader';
import { tapBeside, tapNotices, tapSwitch } from './taps';
import { sendOverHttp } from './wire';
import { Witness } from './witness';

const INTO_LAST_DAY_S = 50 * 3600;
const PAST_HANDOVER_S = 30 * 3600;

async function fixCard(world: World, rider: Rider, addNew: boolean): Promise<void> {
  await world.faults({});
  const cards = (await succeeded(rider.get('/payment-methods'))).items;
  let card = cards.at(-1);
  if (addNew && cards.length < 4) {
    const setup = await succeeded(rider.post('/card-setups', {}));
    await world.airwallex.confirmCardSetup(setup.intentId, setup.clientSecret);
    card = await succeeded(rider.post(`/card-setups/${setup.id}/complete`, {}));
  }
  await succeeded(rider.put(`/payment-methods/${card.id}/default`, {}));
  await world.advance(0);
}

/** A new rider with the scenario's vehicles and phones, and the means to take its steps. */
export async function setStage(world: World, scenario: Scenario, met: Set<ClaimKind>) {
  const clock = world.ctx.clock as SandboxClock;
  const trueNow = (): number => clock.now();
  const witness = new Witness(trueNow, scenario.allowanceDays);
  const reader = new ScreenReader(witness, met);
  const network = createNetwork((exchange) => witness.served(exchange), trueNow);
  const scene = { network, witness };

  await world.faults({});
  await succeeded(
    world.insurer.patch('/insurer/config', { lateAllowanceDays: scenario.allowanceDays }),
  );
  world.airwallex.setRepeats(scenario.repeats);
  world.airwallex.setWebhooks('prompt');
  const rider = await world.rider();
  const insurer = playInsurer(world, rider, witness);
  const vehicleIds: string[] = [];
  for (const rates of scenario.rates)
    vehicleIds.push((await approvedVehicle(world, rider, rates)).id);

  const lastLooks = new Map<Phone, { state: unknown; atMs: number }>();
  function look(phone: Phone): void {
    const [state, atMs] = [phone.cover.getState(), phone.clock.now()];
    const last = lastLooks.get(phone);
    // The app itself redraws for time alone only once a second.
    const isSame = last?.state === state && Math.abs(atMs - last.atMs) < 1000;
    if (isSame || state.phase === 'starting') return;
    lastLooks.set(phone, { state, atMs });
    for (const id of vehicleIds) witness.saw(phone, phone.switchOf(id));
    reader.read(phone);
  }
  const around: Surroundings = {
    network,
    trueNow,
    serverUrl: world.url,
    heard: (phone, reply) => witness.heard(phone, reply),
    drew: look,
  };
  const phones = scenario.skewsMs.map((skewMs) => new Phone(around, rider.token, skewMs));

  async function get(path: string) {
    const headers = { authorization: `Bearer ${rider.token}` };
    const reply = await sendOverHttp({ method: 'GET', url: world.url + path, headers });
    if (reply.status !== 200) throw new Error(`${path} answered ${reply.status}: ${reply.text}`);
    return JSON.parse(reply.text);
  }

  async function truth(): Promise<Truth> {
    const { items } = await get('/api/v1/sessions?limit=200');
    // The list leaves out renewals that have yet to start.
    const isRenewed = items.some(({ state, renewal }) => state === 'active' && renewal);
    const { renewals = [] } = isRenewed ? await get('/api/v1/home') : {};
    return { sessions: [...items, ...renewals], books: (await get('/sandbox/payments')).items };
  }

  /** Good signal, room on the disk and a signed-in rider, for long enough to catch up. */
  async function reconnect(phone: Phone): Promise<void> {
    phone.weather = {};
    phone.queueStorage.full = phone.secureStorage.full = false;
    if (!phone.token) phone.cover.signIn();
    phone.token = rider.token;
    void phone.cover.sync();
    await network.quiet();
    phone.clockKnown = true;
  }

  /** With nothing on its way anywhere, all that the phone says must be true. */
  async function checkWords(phone: Phone): Promise<void> {
    if (network.isHolding()) return;
    const before = await truth();
    await reconnect(phone);
    const after = await truth();
    // Otherwise a job has changed something, and the phone may have looked too soon.
    const isSettled = JSON.stringify(before) === JSON.stringify(after);
    if (isSettled && phone.cover.getState().queue.length === 0) reader.checkAgainst(after, phone);
  }

  /** Sees to whatever keeps the switch from being used, so that the rest of the scenario has trips. */
  async function unblock(phone: Phone, vehicleId: string): Promise<void> {
    const shown = phone.switchOf(vehicleId);
    const blocker = shown?.state === 'off' && shown.blocker;
    if (!blocker) return;
    await (blocker === 'on_hold' ? insurer.workCases() : fixCard(world, rider, false));
    await reconnect(phone);
  }

  async function rideIntoLastDay(phone: Phone, vehicleId: string): Promise<void> {
    if (phone.switchOf(vehicleId)?.state === 'off') {
      phone.weather = {};
      await tapSwitch(scene, phone, vehicleId, true);
      await network.quiet();
    }
    await world.advance(INTO_LAST_DAY_S);
  }

  /** Whether the tap is an off or an activation, what it queues arrives late. */
  async function tapWithNoSignal(
    phone: Phone,
    vehicleId: string,
    { seconds, otherPhone }: Step & { kind: 'no_signal' },
  ): Promise<void> {
    phone.weather = { ...OFFLINE, start: 'lose_reply' };
    await tapSwitch(scene, phone, vehicleId, true).then(network.quiet);
    await world.advance(seconds);
    if (otherPhone === 'away') return;
    const other = phones.find((each) => each !== phone)!;
    await reconnect(other);
    await tapBeside(scene, other, vehicleId, otherPhone === 'first button');
  }

  async function act(step: Step): Promise<unknown> {
    const phone = phones['phone' in step ? step.phone : 0]!;
    const vehicleId = vehicleIds['vehicle' in step ? step.vehicle : 0]!;
    if (step.kind === 'tap' && step.keeps) await unblock(phone, vehicleId);
    if (step.kind === 'tour') await rideIntoLastDay(phone, vehicleId);
    if ('weather' in step)
      Object.assign(phone, { weather: step.weather, writesToLive: step.writesToLive });
    switch (step.kind) {
      case 'tap':
        return tapSwitch(scene, phone, vehicleId, step.keeps);
      case 'tour':
        await tapBeside(scene, phone, vehicleId);
        await network.quiet();
        if (step.cancels) await tapBeside(scene, phone, vehicleId).then(network.quiet);
        return step.ridesOn && world.advance(PAST_HANDOVER_S);
      case 'button':
        return tapBeside(scene, phone, vehicleId, step.first);
      case 'no_signal':
        return tapWithNoSignal(phone, vehicleId, step);
      case 'signal':
        return void phone.cover.sync();
      case 'wait':
        return step.jobsRun ? world.advance(step.seconds) : clock.advance(step.seconds * 1000);
      case 'pocket':
        phone.close();
        return world.advance(step.seconds);
      case 'reconnect':
        return reconnect(phone).then(() => checkWords(phone));
      case 'tick':
        return void phone.cover.tick();
      case 'dismiss':
        return tapNotices(scene, phone, step.switchesOff);
      case 'release':
        return network.release(step.reversed);
      case 'relaunch':
        return phone.launch();
      case 'set_clock':
        Object.assign(phone, { skewMs: step.skewMs, clockKnown: false });
        return step.whileClosed && phone.launch();
      case 'fill_storage':
        phone.wasFull ||= step.both;
        phone.secureStorage.full ||= step.both;
        return (phone.queueStorage.full = true);
      case 'lose_storage':
        phone.queueStorage.values.clear();
        return phone.launch();
      case 'sign_out':
        await phone.cover.signOut(step.how);
        reader.loseTouch(phone);
        return (phone.token = null);
      case 'change_rates':
        return succeeded(world.insurer.post(`/insurer/vehicles/${vehicleId}/rates`, step.rates));
      case 'payments':
        return world.faults({ payments: step.mode });
      case 'webhooks':
        return world.airwallex.setWebhooks(step.mode);
      case 'fix_card':
        return fixCard(world, rider, step.addNew);
      case 'insurer_ends':
        return insurer.endCover(step.pick);
      case 'credit':
        return insurer.credit(step.pick, step.percent);
      case 'outside_refund':
        return insurer.takeBack('refund', step.pick, step.percent);
      case 'chargeback':
        return insurer.takeBack('chargeback', step.pick, 100);
      case 'hold':
        return insurer.hold(step.pick);
      case 'work_cases':
        return insurer.workCases(step.believes);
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
  return { witness, network, rider, phones, vehicleIds, perform, truth };
}
