import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { referenceOf } from '../../src/lib/domain/session';
import { resolveCase } from '../../tests/support/back-office';
import { succeeded } from '../../tests/support/client';
import { runInsurerCommand } from '../../tests/support/insurer-command';
import { DAY_S, HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { forgottenTrip, renewTrip, startTrip } from '../../tests/support/started-trip';
import { createInsurerKey } from './keys';

useWorld();

const pathOf = ({ id }) => `/insurer/sessions/${id}/evidence`;
const markupOf = async (trip) => (await succeeded(world.insurer.get(pathOf(trip)))).toString();
const configure = (changes) => succeeded(world.insurer.patch('/insurer/config', changes));

/** What a reader sees, on one line. */
const wordsOf = async (trip) =>
  (await markupOf(trip)).replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');

const publishTerms = (text) =>
  configure({ terms: { version: randomUUID(), text, covered: ['Theft'], notCovered: ['Racing'] } });

test('it gives what was insured, the terms and the photos as they were when the trip began', async () => {
  await publishTerms('Keep it in a locked garage.');
  const trip = await startTrip({ plate: 'OLD 1', declaredValue: '120000' });
  await trip.finish();
  const { holder, photoFrontUrl, photoRearUrl, registrationPhotoUrl } = await trip.record();
  await publishTerms('Park it anywhere.');
  const changes = { plate: 'NEW 2', declaredValue: '250000' };
  await succeeded(trip.rider.post(`/vehicles/${trip.vehicleId}/changes`, changes));

  const words = await wordsOf(trip);
  expect(words).toMatch(/Was covered .* Plate OLD 1 Sum insured US\$120,000\.00/);
  expect(words).toContain(`${trip.termsVersion} Keep it in a locked garage. Included Theft`);
  for (const other of ['NEW 2', '250,000', 'Park it', holder.nationalId, holder.email]) {
    expect(words).not.toContain(other);
  }
  const photos = [];
  for (const url of [photoFrontUrl, photoRearUrl, registrationPhotoUrl]) {
    const jpeg = await succeeded(world.insurer.get(url));
    photos.push(`data:image/jpeg;base64,${jpeg.toString('base64')}`);
  }
  const addresses = (await markupOf(trip)).matchAll(/\b(?:src|href)="([^"]*)"/g);
  expect([...addresses].map(([, address]) => address)).toEqual(photos);
});

test('the timeline has both clocks, in the insurer’s zone, and all of the money in order', async () => {
  await configure({ timeZone: 'Asia/Kolkata' });
  const trip = await forgottenTrip();
  await trip.off(2 * HOUR_S - 1);
  await world.advance(0);
  await succeeded(trip.credit('1.00'));
  await world.advance(0);
  await world.airwallex.dispute(trip.id, '9.00');
  await world.airwallex.webhooksTried();
  await world.advance(0);

  const inKolkata = (instant) =>
    `${new Date(Date.parse(instant) + 5.5 * HOUR_S * 1000).toISOString().slice(11, 19)} GMT+5:30`;
  const { endReceivedAt, endedAt } = await trip.record();
  const words = await wordsOf(trip);
  let rest = words.slice(words.indexOf('Timeline'));
  for (const step of [
    'Cover started',
    'A phone confirmed the cover',
    'Cover ran out',
    'Billed: US$180.00',
    'Paid by card: US$180.00',
    inKolkata(endReceivedAt),
    `${inKolkata(endedAt)} The end of cover was moved back`,
    'Bill lowered: US$170.00',
    'Refunded: US$170.00',
    'Credit given: US$1.00. Reason: Goodwill',
    'The rider’s bank disputed US$9.00',
    'Chargeback, taken by the rider’s bank: US$9.00',
    'Status Charged back',
    'Net paid US$0.00',
  ]) {
    expect(rest).toContain(step);
    rest = rest.slice(rest.indexOf(step) + step.length);
  }
});

test('it says when cover is unconfirmed, void or under review', async () => {
  const unseen = await startTrip({ seen: false });
  expect(await wordsOf(unseen)).toMatch(/ Covered From .* No phone has confirmed this cover/);
  await unseen.tell('abandon');
  expect(await wordsOf(unseen)).toMatch(/Not covered .* The phone cancelled this cover/);

  const trip = await forgottenTrip();
  await world.advance(30 * DAY_S);
  await trip.off(HOUR_S);
  expect(await wordsOf(trip)).toContain('The insurer is reviewing an earlier switch-off');
  await resolveCase(trip, 'late_off', 'refuse');
  const words = await wordsOf(trip);
  expect(words).toContain('The insurer refused the earlier switch-off');
  expect(words).not.toContain('is reviewing');
});

test('it names none of the rider’s other trips, not even a renewal', async () => {
  const trip = await startTrip();
  const other = await startTrip({ rider: trip.rider, plate: 'OTHER 9', hourlyRate: '7.77' });
  await other.finish();
  await world.advance(50 * HOUR_S);
  const renewal = await renewTrip(trip);
  await world.advance(23 * HOUR_S);

  const words = await wordsOf(trip);
  expect(words).toContain('A renewal follows it with no gap');
  for (const secret of [referenceOf(other.id), referenceOf(renewal.id), 'OTHER 9', '7.77']) {
    expect(words).not.toContain(secret);
  }
  expect(await wordsOf(renewal)).not.toContain(referenceOf(trip.id));
});

test('what people typed stays text', async () => {
  const typed = '<img src=x> {end} $&';
  await publishTerms(typed);
  const trip = await startTrip({ make: typed });
  await succeeded(world.insurer.post(`/insurer/sessions/${trip.id}/end`, { reason: typed }));
  await succeeded(trip.credit('1.00', { reason: typed }));
  const markup = await markupOf(trip);
  expect(markup).not.toContain('<img src=x');
  expect(markup.split('&#60;img src=x&#62; {end} $&#38;')).toHaveLength(5);
});

test('reading it is audited, and a finance key is refused', async () => {
  const trip = await startTrip();
  const keyWith = (scope) => createInsurerKey(world.ctx.db, 'test', new Date(), [scope]);
  const [reader, finance] = [await keyWith('read'), await keyWith('finance')];
  expect((await world.client(finance.key).get(pathOf(trip))).status).toBe(403);
  expect((await world.client(reader.key).get(pathOf({ id: randomUUID() }))).status).toBe(404);
  await succeeded(world.client(reader.key).get(pathOf(trip)));

  const { items } = await succeeded(world.insurer.get(`/insurer/audit?keyId=${reader.id}`));
  expect(items.reverse()).toMatchObject([
    { action: 'key.created' },
    { action: 'session.evidence_read', subjectId: trip.id },
    { action: 'identity.read', subjectId: trip.userId },
    ...Array(3).fill({ action: 'photo.read' }),
  ]);
});

test('a lost photo is said to be missing, and an outage gives no page at all', async () => {
  const trip = await startTrip();
  const get = vi.spyOn(world.ctx.photoStore, 'get').mockRejectedValueOnce(new Error('Down'));
  expect((await world.insurer.get(pathOf(trip))).status).toBe(503);
  get.mockRestore();
  await world.ctx.photoStore.remove(trip.photoFrontUrl.split('/').at(-1));
  expect(await wordsOf(trip)).toMatch(/Front, [^.]* This photo is missing from our store\. Rear/);
});

test('the command saves it, by the trip’s reference', async () => {
  const [trip, file] = [await startTrip(), join(world.dataDir, 'claim.html')];
  const reference = referenceOf(trip.id);
  const { code, stdout } = await runInsurerCommand(world, ['evidence', reference, '--out', file]);
  expect([code, stdout]).toEqual([0, expect.stringContaining(file)]);
  expect(await readFile(file, 'utf8')).toContain(`<title>Evidence of cover ${reference}</title>`);
});
