import { bigint, timestamp } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers rows from these builders */

/** Always written from the server's clock, never the database's, so that the sandbox can move it. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const minorUnits = () => bigint({ mode: 'number' });

/** Insertion order, which lists are sorted and paged by. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
