import * as z from 'zod/mini';
import { id, instant } from './common';

export const DOCUMENT_KINDS = ['certificate', 'receipt', 'statement'] as const;

export const statementYear = z.int().check(z.gte(2000), z.lte(9998));

export const documentRequest = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['certificate', 'receipt']), sessionId: id }),
  z.object({ kind: z.literal('statement'), year: statementYear }),
]);
export type DocumentRequest = z.infer<typeof documentRequest>;

/** Whoever holds `url` can open the document, as it stands at that moment, until `expiresAt`. */
export const documentLink = z.object({ url: z.string(), expiresAt: instant });
export type DocumentLink = z.infer<typeof documentLink>;
