import type { Profile } from '../contract/account';
import { profileChanges, profileInput, type ProfileInput } from '../contract/profile-input';
import { profileIssues } from '../domain/profile';
import type { CalendarDate } from '../domain/time';
import { pick, reading, type Reading } from './reading';

export type ProfileValues = Record<keyof ProfileInput, string>;

export type ProfileSubmission =
  { kind: 'first'; details: ProfileInput } | { kind: 'changes'; details: Partial<ProfileInput> };

export function profileValues(profile: Profile | null): ProfileValues {
  return {
    fullName: profile?.fullName ?? '',
    birthDate: profile?.birthDate ?? '',
    nationalId: profile?.nationalId ?? '',
    phone: profile?.phone ?? '',
    licenceNumber: profile?.licenceNumber ?? '',
    licenceExpiry: profile?.licenceExpiry ?? '',
  };
}

/** With `changed`, only those fields are judged and sent, so that a lapsed licence bars no new phone. */
export function readProfile(
  values: ProfileValues,
  today: CalendarDate,
  changed?: string[],
): Reading<ProfileSubmission | null> {
  const issues = profileIssues(values, today);
  if (!changed) {
    const read = reading(profileInput.safeParse(values), issues);
    return 'input' in read ? { input: { kind: 'first', details: read.input } } : read;
  }
  if (changed.length === 0) return { input: null };
  const read = reading(
    profileChanges.safeParse(pick(values, changed)),
    issues.filter(({ field }) => changed.includes(field)),
  );
  return 'input' in read ? { input: { kind: 'changes', details: read.input } } : read;
}
