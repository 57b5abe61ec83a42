import { signedOutCover } from '../../src/lib/cover/trips';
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

/** Does what the vehicle's switch offers: on, off, or settling a check. */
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
  } else if (shown?.state === 'off' && !shown.blocker) await confirm(scene, phone, vehicleId);
  else if (shown?.state === 'on') await switchOff(scene, phone, shown.session.id, cover.switchOff);
  else if (shown?.state === 'checking' && shown.why !== 'clock') {
    const isKept = keeps && shown.why === 'choice';
    if (isKept) scene.witness.trip(shown.sessionId).shownOnBy.add(phone);
    void (isKept ? cover.keepActivation : cover.cancelActivation)(shown.sessionId);
  }
}

/** Does what the card offers about what follows: renewing, or cancelling that. */
export async function tapRenewal(scene: Scene, phone: Phone, vehicleId: string): Promise<void> {
  const shown = phone.switchOf(vehicleId);
  if (shown?.state !== 'on') return;
  const { renewal, session } = shown;
  if (renewal?.state === 'offered' && !renewal.blocker) {
    await confirm(scene, phone, vehicleId, session.id);
  } else if (renewal?.state === 'booked') {
    await switchOff(scene, phone, renewal.session.id, phone.cover.cancelRenewal);
  } else if (renewal?.state === 'checking') void phone.cover.cancelActivation(renewal.sessionId);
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
