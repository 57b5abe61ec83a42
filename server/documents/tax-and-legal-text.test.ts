import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useBillingWorld } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { linkTo, wordsAt } from '../../tests/support/documents';
import { world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { sessions } from '../db/schema/sessions';

useBillingWorld();

const configure = (settings) => succeeded(world.insurer.patch('/insurer/config', settings));

async function finishedTrip(by?) {
  const trip = await startTrip({ hourlyRate: '56.00', declaredValue: '120000.00', rider: by });
  await trip.finish();
  return trip;
}

async function shownFor({ rider, id: sessionId, moneyEmails }) {
  const year = new Date(world.ctx.clock.now()).getUTCFullYear();
  const statement = await linkTo(rider, { kind: 'statement', year });
  return {
    certificate: await wordsAt(await linkTo(rider, { kind: 'certificate', sessionId })),
    receipt: await wordsAt(await linkTo(rider, { kind: 'receipt', sessionId })),
    statement: await wordsAt(statement),
    csv: await wordsAt(`${statement}/csv`),
    email: (await moneyEmails()).at(-1).text,
  };
}

test('documents give the sum insured or say that it is unknown, and mention no tax unasked', async () => {
  const trip = await finishedTrip();
  const shown = await shownFor(trip);
  for (const text of [shown.certificate, shown.receipt]) {
    expect(text).toContain('Sum insured US$120,000.00');
  }
  const withoutLink = Object.values(shown)
    .join()
    .replace(/http\S+/, '');
  expect(withoutLink).not.toMatch(/tax|includes/i);

  const unknown = { declaredValueMinor: null, declaredValueCurrency: null };
  await world.ctx.db.update(sessions).set(unknown).where(eq(sessions.id, trip.id));
  const { certificate, receipt } = await shownFor(trip);
  for (const text of [certificate, receipt]) expect(text).toContain('Sum insured Unknown');
});

test('each trip shows the tax that it started with, and the legal text closes everything', async () => {
  await configure({ tax: { name: 'IPT', percent: '12' }, legalText: 'Regulated.\nNumber <1>.' });
  const trip = await finishedTrip();
  expect((await shownFor(trip)).email).toContain('US$56.00 includes US$6.00 of IPT at 12%.');
  await configure({ tax: { name: 'IPT', percent: '40' } });
  await finishedTrip(trip.rider);
  await succeeded(trip.credit('28.00'));
  await world.advance(0);

  const { certificate, receipt, statement, csv, email } = await shownFor(trip);
  for (const text of [receipt, email]) {
    expect(text).toContain('The amount less credits, US$28.00, includes US$3.00 of IPT at 12%.');
  }
  expect(statement).toContain('IPT at 12% US$3.00 IPT at 40% US$16.00');
  expect(csv).toMatch(/,taxName,taxPercent,tax .*,IPT,12,3\.00 .*,IPT,40,16\.00 $/);
  for (const text of [certificate, receipt, statement]) {
    expect(text).toMatch(/Regulated\. Number &#60;1&#62;\. document\.querySelector/);
  }
  expect(email).toContain('Regulated.\nNumber <1>.');
});
