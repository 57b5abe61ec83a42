import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readCharge } from '../../server/settlement/charge-record';
import { openRelease } from './release';

const { trips } = JSON.parse(
  readFileSync(join(import.meta.dirname, 'second-release/sandbox.json'), 'utf8'),
);

test('charges and refunds that release 2.0.0 left unfinished carry on, once', async ({
  onTestFinished,
}) => {
  const world = await openRelease('second-release');
  onTestFinished(() => world.close());
  const books = await world.payments();
  const stateOf = async (name) => {
    const { id } = trips[name];
    const { step, status, dueMinor, netPaidMinor } = await readCharge(world.ctx.db, id);
    const moved = books.filter(({ sessionId }) => sessionId === id).map(({ kind }) => kind);
    return [step, status, dueMinor - netPaidMinor, moved.join()];
  };

  expect(await stateOf('pending')).toEqual(['idle', 'paid', 0, 'charge']);
  expect(await stateOf('refundDue')).toEqual(['idle', 'paid', 0, 'charge,refund']);
  expect(await stateOf('refundUnsettled')).toEqual(['watch_refund', 'paid', 0, 'charge,refund']);
  expect(await stateOf('declined')).toEqual(['idle', 'declined', 500, '']);
});
