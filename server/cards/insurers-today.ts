import { calendarDateAt, type CalendarDate } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { readPolicy } from '../policy/policy';

/** Cards expire by the insurer's calendar. */
export async function insurersToday({ clock }: Context, db: Db): Promise<CalendarDate> {
  return calendarDateAt(clock.now(), (await readPolicy(db)).timeZone);
}
