import * as z from 'zod/mini';

export const API_PREFIX = '/api/v1';

/** Every reply carries the server's time here, in ISO 8601, so that phones can keep to it. */
export const SERVER_TIME_HEADER = 'server-time';

export const id = z.uuid('Not a valid id.');
export const instant = z.iso.datetime();
export const calendarDate = z.iso.date('Enter a real date.');
export const decimal = z
  .string('Enter an amount.')
  .check(z.regex(/^\d{1,14}(\.\d{1,3})?$/, 'Write an amount as digits and a point, such as 5.00.'));
export const currencyCode = z
  .string('Enter a currency.')
  .check(z.regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as USD.'));

export const empty = z.object({});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodMiniType>(
  item: Item,
): z.ZodMiniObject<{
  items: z.ZodMiniArray<Item>;
  nextCursor: z.ZodMiniNullable<z.ZodMiniString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.nullable(z.string()) });
}
