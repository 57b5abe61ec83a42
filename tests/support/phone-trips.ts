import type { Vehicle } from '../../src/lib/contract/vehicle';
import { homeNotices } from '../../src/lib/wording/home';
import { remindersFor } from '../../src/lib/wording/reminders';
import { sheetNotice } from '../../src/lib/wording/sheet';
import { vehicleNotices } from '../../src/lib/wording/vehicle';
import { quoteOf } from '../../src/lib/display/quote';
import { CALLS, createNetwork, type Weather } from '../simulation/network';
import { Phone } from '../simulation/phone';
import { succeeded } from './client';
import type { Rider } from './controls';
import { jpeg } from './photos';
import { approvedVehicle } from './trips';
import type { World } from './world';

export const OFFLINE: Weather = Object.fromEntries(CALLS.map((call) => [call, 'lose_request']));

const photo = async () => new Blob([new Uint8Array(await jpeg())]);

/** The app's cover logic for one vehicle, launched against a real server. */
export async function phoneOf(world: World, rider: Rider, vehicle: Vehicle) {
  const network = createNetwork(() => undefined);
  const trueNow = () => world.ctx.clock.now();
  const around = { serverUrl: world.url, network, trueNow, heard() {}, drew() {} };
  const phone = new Phone(around, rider.token, 0);
  const settled = async (action: unknown) => (await action, network.quiet());
  await settled(phone.launch());
  const photos = async () => ({ photoFront: await photo(), photoRear: await photo() });
  const request = { ...quoteOf(vehicle)!, vehicleId: vehicle.id, ...(await photos()) };
  const now = () => [phone.cover.getState(), phone.clock.now()] as const;

  return {
    phone,
    rider,
    vehicle,
    network,
    settled,
    activate: () => phone.cover.activate(request),
    /** With new photos, since a trip that did not fail holds its own. */
    activateAgain: async () => phone.cover.activate({ ...request, ...(await photos()) }),
    renew: async (renewalOf: string) =>
      phone.cover.activate({ ...request, ...(await photos()), renewalOf }),
    shown: () => phone.switchOf(vehicle.id),
    beside: () => vehicleNotices(now()[0], vehicle, now()[1]),
    sheet: () => sheetNotice(now()[0], vehicle, now()[1]),
    notices: () => homeNotices(...now()),
    reminders: () => remindersFor(...now()),
    sessions: async () => (await succeeded(rider.get('/sessions'))).items,
    async reconnect() {
      phone.weather = {};
      await settled(phone.cover.sync());
    },
  };
}

export async function newPhone(world: World) {
  const rider = await world.rider();
  return phoneOf(world, rider, await approvedVehicle(world, rider));
}

/** Cover has been switched on, and then the signal lost. */
export async function coveredPhone(world: World) {
  const trip = await newPhone(world);
  await trip.settled(trip.activate());
  trip.phone.weather = OFFLINE;
  return { ...trip, id: trip.phone.cover.getState().endTokens[0]!.sessionId };
}
