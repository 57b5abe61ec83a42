import { randomBytes, randomUUID } from 'node:crypto';
import type { Session } from '../../src/lib/contract/session';
import type { Vehicle } from '../../src/lib/contract/vehicle';
import { succeeded, type Client, type Reply } from './client';
import { jpeg } from './photos';

type Fields = Record<string, string | number | null | undefined>;
type Files = Record<string, Buffer | null | undefined>;
/** A Buffer replaces a photo. `undefined` leaves the field or the photo out. */
type Overrides = Record<string, Fields[string] | Buffer>;

export function form(fields: Fields, files: Files = {}): FormData {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) data.set(name, String(value));
  }
  for (const [name, bytes] of Object.entries(files)) {
    if (bytes) data.set(name, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'a.jpg');
  }
  return data;
}

async function formWith(fields: Fields, photos: string[], overrides: Overrides): Promise<FormData> {
  const [allFields, files]: [Fields, Files] = [{ ...fields }, {}];
  for (const name of photos) if (!(name in overrides)) files[name] = await jpeg();
  for (const [name, value] of Object.entries(overrides)) {
    if (Buffer.isBuffer(value)) files[name] = value;
    else allFields[name] = value;
  }
  return form(allFields, files);
}

/** Submits an eligible motorcycle with a plate and a frame number of its own. */
export async function submitVehicle(rider: Client, overrides: Overrides = {}): Promise<Reply> {
  const serial = randomBytes(5).toString('hex').toUpperCase();
  const fields = {
    type: 'motorcycle',
    make: 'Ducati',
    model: 'Panigale V4',
    year: 2022,
    plate: `${serial.slice(0, 4)} ${serial.slice(4, 8)}`,
    vin: `ZDMTEST${serial}`,
    engineCc: 1103,
    declaredValue: '24000',
  };
  return rider.post('/vehicles', await formWith(fields, ['registrationPhoto'], overrides));
}

export function addVehicle(rider: Client, overrides?: Overrides): Promise<Vehicle> {
  return succeeded(submitVehicle(rider, overrides));
}

export async function approvedVehicle(
  { insurer }: { insurer: Client },
  rider: Client,
  { hourlyRate = '5.00', dailyCap = '60.00', currency = 'USD', ...overrides }: Overrides = {},
): Promise<Vehicle> {
  const { id, revision } = await addVehicle(rider, overrides);
  const decision = {
    status: 'approved',
    hourlyRate,
    dailyCap,
    currency,
    revision,
    allowSharedFrame: true,
  };
  await succeeded(insurer.post(`/insurer/vehicles/${id}/decision`, decision));
  return succeeded(rider.get(`/vehicles/${id}`));
}

export async function activate(
  rider: Client,
  { id: vehicleId, hourlyRate, dailyCap, currency, termsVersion }: Vehicle,
  overrides: Overrides = {},
): Promise<Reply> {
  const fields = { id: randomUUID(), vehicleId, hourlyRate, dailyCap, currency, termsVersion };
  return rider.post('/sessions', await formWith(fields, ['photoFront', 'photoRear'], overrides));
}

/** Switches on as another phone would, which also reports that it has shown the cover. */
export async function switchOnElsewhere(rider: Client, vehicle: Vehicle): Promise<Session> {
  const session = await succeeded(activate(rider, vehicle));
  await succeeded(rider.post(`/sessions/${session.id}/seen`, {}));
  return session;
}

export async function renew(
  rider: Client,
  sessionId: string,
  { hourlyRate, dailyCap, currency, termsVersion }: Vehicle,
  overrides: Overrides = {},
): Promise<Reply> {
  const fields = { id: randomUUID(), hourlyRate, dailyCap, currency, termsVersion };
  const body = await formWith(fields, ['photoFront', 'photoRear'], overrides);
  return rider.post(`/sessions/${sessionId}/renewal`, body);
}

/** Later than any clock, so that the server takes the time of receipt. */
const AT_RECEIPT = '2999-01-01T00:00:00.000Z';

export function end(
  rider: Client,
  sessionId: string,
  deviceEndedAt: string | Date = AT_RECEIPT,
): Promise<Reply> {
  return rider.post(`/sessions/${sessionId}/end`, { deviceEndedAt });
}
