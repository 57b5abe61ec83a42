import * as z from 'zod/mini';
import { insurer, terms } from './insurer';

export const configuration = z.object({
  ...insurer.shape,
  retentionDays: z.nullable(z.int()),
  lateAllowanceDays: z.nullable(z.int()),
  terms: z.nullable(terms),
});
export type Configuration = z.infer<typeof configuration>;

const SECRET_MESSAGE = 'Use whsec_ followed by 24 to 64 random bytes in base64.';
const SECRET = /^whsec_(?:[A-Za-z\d+/]{4}){8,21}(?:[A-Za-z\d+/]{2}[A-Za-z\d+/=]=)?$/;

export const endpointInput = z.object({
  url: z.string('Enter an https address.').check(z.maxLength(2000, 'Use at most 2000 characters.')),
  secret: z.optional(z.string(SECRET_MESSAGE).check(z.regex(SECRET, SECRET_MESSAGE))),
});
export type EndpointInput = z.output<typeof endpointInput>;

export const endpoint = z.object({ url: z.string(), secret: z.string() });
export type Endpoint = z.infer<typeof endpoint>;

export const endpointAddress = z.object({ url: z.nullable(z.string()) });
