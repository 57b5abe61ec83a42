import type { FieldIssue } from './field-issue';
import { comparisonKey, tidy } from './text';
import { daysBetween, yearOf, type CalendarDate } from './time';

const MINIMUM_AGE = 18;
/** Anything older is a slip in the year. */
const MAXIMUM_AGE = 120;
export const LICENCE_WARNING_DAYS = 30;

/** Someone born on 29 February turns a year older on 1 March in common years. */
export function ageOn(birthDate: CalendarDate, today: CalendarDate): number {
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return yearOf(today) - yearOf(birthDate) - (hadBirthday ? 0 : 1);
}

export function isLicenceValid(expiry: CalendarDate, today: CalendarDate): boolean {
  return today <= expiry;
}

export function licenceExpiresSoon(expiry: CalendarDate, today: CalendarDate): boolean {
  return isLicenceValid(expiry, today) && daysBetween(today, expiry) <= LICENCE_WARNING_DAYS;
}

interface Identity {
  fullName: string;
  birthDate: CalendarDate;
  nationalId: string;
}

/** Upper case first, so that "ß" equals "SS". A Turkish "İ" leaves a dot behind in lower case. */
const nameKey = (name: string): string =>
  tidy(name)
    .toUpperCase()
    .toLowerCase()
    .normalize('NFC')
    .replace(/ |\u0307/g, '');

/** Whether the insurer must review the rider again. Case and spacing change nobody. */
export function changesIdentity(saved: Identity, changes: Partial<Identity>): boolean {
  const {
    fullName = saved.fullName,
    birthDate = saved.birthDate,
    nationalId = saved.nationalId,
  } = changes;
  return (
    birthDate !== saved.birthDate ||
    nameKey(fullName) !== nameKey(saved.fullName) ||
    comparisonKey(tidy(nationalId)) !== comparisonKey(tidy(saved.nationalId))
  );
}

export function profileIssues(
  profile: { birthDate: CalendarDate; licenceExpiry: CalendarDate },
  today: CalendarDate,
): FieldIssue[] {
  const issues: FieldIssue[] = [];
  const age = ageOn(profile.birthDate, today);
  if (age < MINIMUM_AGE) {
    issues.push({ field: 'birthDate', message: `You must be ${MINIMUM_AGE} or older.` });
  } else if (age > MAXIMUM_AGE) {
    issues.push({ field: 'birthDate', message: 'Check the year of your birth.' });
  }
  if (!isLicenceValid(profile.licenceExpiry, today)) {
    issues.push({ field: 'licenceExpiry', message: 'This licence has expired.' });
  }
  return issues;
}
