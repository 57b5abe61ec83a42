import { eq } from 'drizzle-orm';
import type { Profile } from '../../src/lib/contract/account';
import { profileInput, type ProfileInput } from '../../src/lib/contract/profile-input';
import type { Holder } from '../../src/lib/contract/review';
import { changesIdentity, profileIssues } from '../../src/lib/domain/profile';
import { comparisonKey } from '../../src/lib/domain/text';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { profiles } from '../db/schema/riders';
import { insurersToday } from '../policy/policy';
import { Refusal, refuseIssues } from '../refusal';
import { reviewVehiclesAgain } from '../vehicles/review-again';
import { lockOpenAccount } from '../db/lock-account';
import { archiveProfile, dropUnusedPastProfiles } from './past-profiles';

type ProfileRow = Omit<typeof profiles.$inferSelect, 'identityChangedAt' | 'warnedOfExpiry'>;

export function sealNumbers(
  { keyring }: Pick<Context, 'keyring'>,
  userId: string,
  numbers: Pick<Profile, 'nationalId' | 'licenceNumber'>,
): Pick<ProfileRow, 'nationalIdSealed' | 'nationalIdDigest' | 'licenceNumberSealed'> {
  return {
    nationalIdSealed: keyring.seal(`${userId}/national-id`, numbers.nationalId),
    nationalIdDigest: keyring.digest('national-id', comparisonKey(numbers.nationalId)),
    licenceNumberSealed: keyring.seal(`${userId}/licence-number`, numbers.licenceNumber),
  };
}

export function toProfile({ keyring }: Pick<Context, 'keyring'>, row: ProfileRow): Profile {
  return {
    userId: row.userId,
    fullName: row.fullName,
    nationalId: keyring.open(`${row.userId}/national-id`, row.nationalIdSealed),
    birthDate: row.birthDate,
    phone: row.phone ?? '',
    licenceNumber: keyring.open(`${row.userId}/licence-number`, row.licenceNumberSealed),
    licenceExpiry: row.licenceExpiry,
    // A profile is only ever saved whole.
    completed: true,
  };
}

export async function readProfile(ctx: Context, db: Db, userId: string): Promise<Profile | null> {
  const [row] = await db.select().from(profiles).where(eq(profiles.userId, userId));
  return row ? toProfile(ctx, row) : null;
}

/** Saves the fields given, and judges only those. A rider's first save must hold them all. */
export function saveProfile(
  ctx: Context,
  userId: string,
  changes: Partial<ProfileInput>,
): Promise<Profile> {
  return ctx.db.transaction(async (tx) => {
    await lockOpenAccount(tx, userId);
    const saved = await readProfile(ctx, tx, userId);
    if (!saved && !profileInput.safeParse(changes).success) throw new Refusal('profile_incomplete');
    const profile = { userId, completed: true, ...saved, ...changes } as Profile;

    const today = await insurersToday(ctx, tx);
    refuseIssues(profileIssues(profile, today).filter(({ field }) => field in changes));

    const isAnotherPerson = saved !== null && changesIdentity(saved, changes);
    const { fullName, birthDate, phone, licenceExpiry } = profile;
    const values = {
      fullName,
      birthDate,
      phone,
      licenceExpiry,
      ...sealNumbers(ctx, userId, profile),
      ...(isAnotherPerson && { identityChangedAt: new Date(ctx.clock.now()) }),
    };
    await archiveProfile(tx, userId);
    await tx
      .insert(profiles)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: profiles.userId, set: values });
    if (isAnotherPerson) await reviewVehiclesAgain(ctx, tx, userId);
    return profile;
  });
}

export function toHolder(
  ctx: Context,
  row: typeof profiles.$inferSelect | null,
  email: string | null,
): Holder | null {
  return row && { ...toProfile(ctx, row), email, phone: row.phone };
}

/** The phone number always goes. The identity stays where it evidences cover or a hold. */
export async function eraseProfiles(
  tx: Db,
  userId: string,
  { keepsIdentity }: { keepsIdentity: boolean },
): Promise<void> {
  const own = eq(profiles.userId, userId);
  if (keepsIdentity) await tx.update(profiles).set({ phone: null }).where(own);
  else await tx.delete(profiles).where(own);
  await dropUnusedPastProfiles(tx, userId);
}
