import * as z from 'zod/mini';
import { insurerHelp, terms } from '../contract/insurer';
import { readJson, writeJson } from '../cover/stored';
import { secureStore } from './secure-store';

/** Something small that the app must still know after a restart. No method rejects. */
export interface Note<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<unknown>;
  erase(): Promise<unknown>;
}

function note<Value>(key: string, schema: z.ZodMiniType<Value>): Note<Value> {
  return {
    read: () => readJson(secureStore, key, schema),
    write: (value) => writeJson(secureStore, key, value),
    erase: () => secureStore.remove(key).catch(() => undefined),
  };
}

const awaitedCode = z.object({ email: z.string(), attemptId: z.string(), untilMs: z.number() });
export type AwaitedCode = z.infer<typeof awaitedCode>;

/** The system may kill the app while its rider reads their mail. */
export const signInCodeNote = note('awaited-code', awaitedCode);
export const newAddressCodeNote = note('awaited-new-address-code', awaitedCode);

/** A deletion request signs its rider out, so this random secret is how the phone asks after it. */
export const deletionReceiptNote = note('deletion-receipt', z.string());

/** Newest first. They outlast a sign-out, and do not say whose they are. */
export const phoneTokensNote = note('phone-tokens', z.array(z.string()));

/** For Help with nobody signed in and no signal. */
export const helpNote = note('help', insurerHelp);
export const termsNote = note('terms', terms);
