import { heldSession, signedOutCover } from '../../src/lib/cover/trips';
import { COVER_BUTTONS, type CoverDeed } from '../../src/lib/wording/buttons';
import { homeNotices } from '../../src/lib/wording/home';
import { vehicleNotices } from '../../src/lib/wording/vehicle';
import { jpeg } from '../support/photos';
import type { Network } from './network';
import type { Phone } from './phone';
import type { Witness } from './witness';

export interface Scene {
  network: Network;
  witness: Witness;
}

const photo = async (): Promise<Blob> =>
  new Blob([new Uint8Array(await jpeg({ width: 1280, height: 720 }))]);

/** Presses the switch or, where it cannot be pressed, a button beside it. */
export async function tapSwitch(
  scene: Scene,
  phone: Phone,
  vehicleId: string,
  keeps: boolean,
): Promise<void> {
  const shown = phone.switchOf(vehicleId);
  const { cover } = phone;
  if (cover.getState().phase === 'signed_out') {
    const offered = signedOutCover(cover.getState(), phone.clock.now());
    const running = offered.find(({ state }) => state === 'on');
    if (running) await switchOff(scene, phone, running.sessionId, cover.switchOff);
  } else if (shown?.state === 'on') {
    await switchOff(scene, phone, shown.session.id, cover.switchOff);
  } else if (shown?.state === 'off' && !shown.blocker && (keeps || !shown.ranOut)) {
    await confirm(scene, phone, vehicleId);
  } else await tapBeside(scene, phone, vehicleId, keeps);
}

/** Presses the first or the last of the buttons that the app draws beside the switch. */
export async function tapBeside(
  scene: Scene,
  phone: Phone,
  vehicleId: string,
  first = true,
): Promise<void> {
  const shown = phone.switchOf(vehicleId);
  if (!shown) return;
  const { cover } = phone;
  const vehicle = cover.getState().home!.vehicles.find(({ id }) => id === vehicleId)!;
  const deeds: Record<CoverDeed, (id: string) => unknown> = {
    switch_off: (id) => switchOff(scene, phone, id, cover.switchOff),
    cancel_renewal: (id) => switchOff(scene, phone, id, cover.cancelRenewal),
    cancel_activation: (id) => void cover.cancelActivation(id),
    renew: () => shown.state === 'on' && confirm(scene, phone, vehicleId, shown.session.id),
    keep(id) {
      for (const each of scene.witness.trip(id).lineage) each.shownOnBy.add(phone);
      void cover.keepActivation(id);
    },
  };
  const buttons = vehicleNotices(cover.getState(), vehicle, phone.clock.now(), shown).flatMap(
    ({ kind, sessionId }) =>
      (COVER_BUTTONS[kind] ?? []).map(([, deed]) => [deed, sessionId!] as const),
  );
  const [deed, sessionId] = buttons.at(first ? 0 : -1) ?? [];
  if (!deed) return;
  scene.witness.pressed.add(deed);
  await deeds[deed](sessionId!);
}

/** Answers each notice on Home: with "Switch cover off" if asked to and it has that button, or "Dismiss". */
export async function tapNotices(scene: Scene, phone: Phone, switchesOff: boolean): Promise<void> {
  const { cover } = phone;
  const state = cover.getState();
  for (const { kind, sessionId } of homeNotices(state, phone.clock.now())) {
    if (kind === 'on_hold' || !sessionId) continue;
    if (switchesOff && heldSession(state, sessionId)?.state === 'active') {
      await switchOff(scene, phone, sessionId, cover.switchOff);
    } else if (kind !== 'still_on') void cover.dismissNotice(sessionId);
  }
}

async function confirm(
  { witness }: Scene,
  phone: Phone,
  vehicleId: string,
  renewalOf?: string,
): Promise<void> {
  const { cover } = phone;
  const photos = { photoFront: await photo(), photoRear: await photo() };
  const vehicle = cover.getState().home!.vehicles.find(({ id }) => id === vehicleId)!;
  const quote = {
    hourlyRate: vehicle.hourlyRate!,
    dailyCap: vehicle.dailyCap!,
    currency: vehicle.currency,
    termsVersion: vehicle.termsVersion!,
  };
  const before = cover.getState().uploads;
  void cover.activate({ ...quote, ...photos, vehicleId, renewalOf });
  const id = Object.keys(cover.getState().uploads).find((each) => !(each in before));
  if (id)
    Object.assign(witness.trip(id), { quote, renewalOf: renewalOf && witness.trip(renewalOf) });
}

async function switchOff(
  { witness, network }: Scene,
  phone: Phone,
  id: string,
  act: (id: string) => Promise<unknown>,
): Promise<void> {
  const trip = witness.trip(id);
  const tap = { atMs: witness.trueNow(), clockKnown: phone.clockKnown, promised: false };
  trip.taps.push(tap);
  for (const each of trip.lineage) each.shownOnBy.add(phone);
  void act(id);
  await network.quiet();
  if (!phone.alive) return;

  const state = phone.cover.getState();
  const shown = signedOutCover(state, phone.clock.now()).find(({ sessionId }) => sessionId === id);
  witness.require(shown?.state !== 'on', `${id} stayed on when it was switched off`);
  tap.promised = !state.queue.some(({ kind, storage }) => kind === 'off' && storage !== 'saved');
  witness.require(tap.promised || phone.wasFull, `${id} was switched off but not stored`);
  // With its storage full, a phone cannot carry what it knows over a restart, and says so.
  if (!phone.secureStorage.full && tap.promised) trip.endKnownTo.add(phone);
}
