import type { CalendarDate } from '../../src/lib/domain/time';
import type { EmailFacts } from '../outbox/draft';

export const RUNNING_COVER =
  'This does not end cover that is running, and you can always switch it off.';

export const COVER_STAYS_OFF =
  'This does not switch cover on. Before you ride or drive, open the app and switch it on.';

/** What an e-mail says to do next may be refused to a rider who is waiting to be erased. */
export const whileLeaving = ({ deletion }: EmailFacts): string | false =>
  deletion !== null &&
  'You have asked us to delete your data. While that request stands, you cannot switch cover on or change a vehicle.';

export const vehicleName = ({
  make,
  model,
  plate,
}: Record<'make' | 'model' | 'plate', string>): string => `${make} ${model} (${plate})`;

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export const formatDay = (day: CalendarDate): string => DAY_FORMAT.format(Date.parse(day));
