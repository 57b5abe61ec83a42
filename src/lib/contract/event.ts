import * as z from 'zod/mini';
import { EVENT_TYPES, trackedDeletion, type EventType } from './back-office';
import { insurerCase } from './case';
import { id, instant } from './common';
import { insuredSession } from './insured-session';
import { reviewedVehicle } from './review';
import { riderSummary } from './rider-record';

/** What an event's type begins with. */
export type EventSubject = EventType extends `${infer Subject}.${string}` ? Subject : never;

const about = <Subject extends EventSubject, Data extends z.ZodMiniType>(
  subject: Subject,
  data: Data,
) =>
  z.object({
    id,
    type: z.enum(EVENT_TYPES.filter((type) => type.startsWith(`${subject}.`))),
    timestamp: instant,
    subjectId: id,
    /** The subject as it stands now. Null once it has been deleted or erased. */
    data: z.nullable(data),
    /** In the list alone: asks for the events after this one. */
    cursor: z.optional(z.string()),
  });

/** A webhook's body, and an item in the list of events. Identity documents are in neither. */
export const insurerEvent = z.discriminatedUnion('type', [
  about('vehicle', z.omit(reviewedVehicle, { holder: true })),
  about('session', insuredSession),
  about('charge', insuredSession),
  about('deletion', trackedDeletion),
  about('case', insurerCase),
  about('rider', z.pick(riderSummary, { id: true, hold: true, holds: true })),
]);
export type InsurerEvent = z.infer<typeof insurerEvent>;
