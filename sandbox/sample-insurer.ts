import { eq } from 'drizzle-orm';
import type { Context } from '../server/context';
import { insurerKeys } from '../server/db/schema/insurer';
import { configureInsurer } from '../server/insurer/configuration';
import { createInsurerKey, listInsurerKeys } from '../server/insurer/keys';
import { readPolicy } from '../server/policy/policy';
import { SCOPES } from '../src/lib/contract/back-office';
import type { Memo } from './memo';

export type StoredKey = { id: string; key: string } | null;

const SAMPLE_HELP = {
  supportPhone: '+12025550101',
  supportEmail: 'support@insurer.example',
  accidentSteps: [
    'Get to a safe place. If anyone is hurt, call the emergency services.',
    'Leave cover on until the vehicle is parked or recovered.',
    'Take the other party’s name, plate and insurer. Do not admit fault.',
    'Photograph the scene and the damage.',
    'Call the claims line, and give the reference on your proof of cover.',
  ],
  privacyNoticeUrl: 'https://insurer.example/privacy',
};

const SAMPLE_INSURER = {
  name: 'Sample Insurer',
  // 555-01xx is set aside for fiction.
  claimsPhone: '+12025550100',
  ...SAMPLE_HELP,
  currency: 'USD',
  timeZone: 'UTC',
  threshold: '15000.00',
  terms: {
    version: 'sample-1',
    text: [
      'These are sample terms. They insure nothing.',
      'Cover starts when the app shows it as on. It stops when you switch it off, or after 72 hours.',
      'Each hour begun is charged at the hourly rate, up to the daily cap for each day begun. Your card is charged when cover ends.',
    ].join('\n\n'),
    covered: ['Injury and damage to others', 'Accidental damage', 'Fire and theft'],
    notCovered: ['Any time when cover is off', 'Racing and track days', 'Anyone but the holder'],
  },
};

/** Gives a new database its insurer, and resolves to a live key that has every scope. */
export async function seedInsurer(ctx: Context, stored: Memo<StoredKey>): Promise<string> {
  const { termsVersion, supportPhone, supportEmail, privacyNoticeUrl, accidentSteps } =
    await readPolicy(ctx.db);
  if (termsVersion === null) await configureInsurer(ctx, SAMPLE_INSURER);
  else if (!supportPhone && !supportEmail && !privacyNoticeUrl && accidentSteps.length === 0) {
    await configureInsurer(ctx, SAMPLE_HELP);
  }

  const known = stored.get();
  const keys = await listInsurerKeys(ctx.db);
  if (known && keys.some(({ id, revokedAt }) => id === known.id && !revokedAt)) {
    await ctx.db
      // eslint-disable-next-line own/table-owners -- The server never widens a key, and must not learn to
      .update(insurerKeys)
      .set({ scopes: [...SCOPES] })
      .where(eq(insurerKeys.id, known.id));
    return known.key;
  }
  const created = await createInsurerKey(ctx.db, 'Sandbox', new Date(ctx.clock.now()), SCOPES);
  stored.set(created);
  return created.key;
}
