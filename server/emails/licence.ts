import { eq } from 'drizzle-orm';
import { licenceExpiresSoon } from '../../src/lib/domain/profile';
import { calendarDateAt } from '../../src/lib/domain/time';
import { profiles } from '../db/schema/riders';
import type { WriteEmail } from '../outbox/draft';
import { formatDay } from './phrases';

export const licenceExpiring: WriteEmail = async ({ db, clock }, { userId, deletion, policy }) => {
  const [licence] = await db
    .select({ expiry: profiles.licenceExpiry })
    .from(profiles)
    .where(eq(profiles.userId, userId));
  const today = calendarDateAt(clock.now(), policy.timeZone);
  if (deletion || !licence || !licenceExpiresSoon(licence.expiry, today)) return null;
  return {
    subject: 'Your driving licence is about to expire',
    paragraphs: [
      `The licence in your profile is valid through ${formatDay(licence.expiry)}. After that day, cover cannot be switched on or renewed.`,
      'Once you have renewed it, open Account in the app, choose Edit profile and enter its new expiry date.',
    ],
  };
};
