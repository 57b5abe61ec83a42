import type { Profile } from '../contract/account';
import { profileInput, type ProfileInput } from '../contract/profile-input';
import { profileIssues } from '../domain/profile';
import type { CalendarDate } from '../domain/time';
import { reading, type Reading } from './reading';

export type ProfileValues = Record<keyof ProfileInput, string>;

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

export function readProfile(values: ProfileValues, today: CalendarDate): Reading<ProfileInput> {
  return reading(profileInput.safeParse(values), profileIssues(values, today));
}
