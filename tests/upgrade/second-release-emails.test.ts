import { afterAll, beforeAll, expect, test } from 'vitest';
import { readBacklog } from '../../server/jobs/backlog';
import { openRelease } from './release';
import fixture from './second-release/sandbox.json' with { type: 'json' };

const { trips } = fixture;
let world;

beforeAll(async () => {
  world = await openRelease('second-release');
  await world.advance(3600);
  await world.advance(3600);
});
afterAll(() => world?.close());

test.each([
  ['leaving@example.com', ['We have your request to delete your data']],
  ['staying@example.com', ['Your deletion request has been withdrawn']],
  ['mover@example.com', ['Your e-mail address has been changed']],
  ['applicant@example.com', ['Your vehicle is approved']],
  [trips.startQueued.email, ['Your cover is on']],
  [trips.endedByInsurer.email, ['The insurer has ended your cover', 'Your receipt']],
  [trips.receiptQueued.email, ['Your receipt']],
  [trips.credited.email, []],
])('%s gets the e-mails that were waiting, once', async (address, subjects) => {
  const sent = (await world.mail(address)).map(({ subject }) => subject);
  // Loading the dump is a restore, of which riders with running cover may be told.
  expect(sent.filter((subject) => subject !== 'Your cover may be on').sort()).toEqual(subjects);
});

test('no e-mail is left waiting', async () => {
  const backlog = await readBacklog(world.ctx.db, world.ctx.clock.now());
  expect(backlog.find(({ queue }) => queue === 'email')).toMatchObject({ waiting: 0, givenUp: 0 });
});
