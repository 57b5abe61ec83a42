import { signedOutCover } from '../../src/lib/cover/trips';
import { jpeg } from '../support/photos';
import type { Network } from './network';
import type { Phone } from './phone';
import type { Witness } from './witness';

export interface Scene {
  network: Network;
  witness: Witness;
  trueNow(): number;
}

const photo = async (): Promise<Blob> =>
  new Blob([new Uint8Array(await jpeg({ width: 1280, height: 720 }))]);

/** Does what the vehicle's switch offers: on, off, or giving up a check. */
export async function tapSwitch(scene: Scene, phone: Phone, vehicleId: string): Promise<void> {
  const shown = phone.switchOf(vehicleId);
  if (phone.cover.getState().phase === 'signed_out') {
    const offered = signedOutCover(phone.cover.getState(), phone.clock.now());
    const running = offered.find(({ state }) => state === 'on');
    if (running) await switchOff(scene, phone, running.sessionId);
  } else if (shown?.state === 'off' && !shown.blocker) await switchOn(scene, phone, vehicleId);
  else if (shown?.state === 'on') await switchOff(scene, phone, shown.session.id);
  else if (shown?.state === 'checking') await phone.cover.cancelActivation(shown.sessionId);
}

async function switchOn({ witness }: Scene, phone: Phone, vehicleId: string): Promise<void> {
  const { cover } = phone;
  const vehicle = cover.getState().home!.vehicles.find(({ id }) => id === vehicleId)!;
  const { currency } = vehicle;
  const quote = {
    hourlyRate: vehicle.hourlyRate!,
    dailyCap: vehicle.dailyCap!,
    currency,
    termsVersion: vehicle.termsVersion!,
  };
  const request = { ...quote, vehicleId, photoFront: await photo(), photoRear: await photo() };
  const before = cover.getState().uploads;
  const outcome = cover.activate(request);
  const trip = witness.trip(Object.keys(cover.getState().uploads).find((id) => !(id in before))!);
  trip.quote = quote;
  void outcome.then(({ kind }) => {
    if (kind !== 'failed' || phone.cover !== cover || !phone.alive) return;
    trip.reportedFailed = true;
    trip.endKnownTo.add(phone);
  });
}

async function switchOff(
  { witness, network, trueNow }: Scene,
  phone: Phone,
  id: string,
): Promise<void> {
  const trip = witness.trip(id);
  const tap = { atMs: trueNow(), clockKnown: phone.clockKnown, promised: false };
  trip.taps.push(tap);
  trip.shownOnBy.add(phone);
  void phone.cover.switchOff(id);
  await network.quiet();
  if (!phone.alive) return;

  const shown = signedOutCover(phone.cover.getState(), phone.clock.now()).find(
    ({ sessionId }) => sessionId === id,
  );
  witness.require(shown?.state !== 'on', `${id} stayed on when it was switched off`);
  tap.promised = shown?.state === 'ending' ? shown.saved : true;
  witness.require(tap.promised || phone.queueStorage.full, `${id} was switched off but not stored`);
  // With its storage full, a phone cannot carry what it knows over a restart, and says so.
  if (!phone.queueStorage.full) trip.endKnownTo.add(phone);
}
