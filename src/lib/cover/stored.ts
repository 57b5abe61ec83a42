import type * as z from 'zod/mini';
import type { KeyValueStore } from './ports';

/** A write that takes longer than this has hung, and nothing a rider does may wait on it. */
const WRITE_TIMEOUT_MS = 2000;
/** Reads happen at launch, when a slow phone is busiest, and are worth waiting for. */
export const READ_TIMEOUT_MS = 8000;

/** The result of a storage call, or `fallback` when it fails or hangs. */
export function orElse<Value>(
  call: Promise<Value>,
  fallback: Value,
  timeoutMs = WRITE_TIMEOUT_MS,
): Promise<Value> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), timeoutMs);
    void call.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });
}

/** Null if nothing readable is stored. `upgrade` brings an older format up to `schema`. */
export function readJson<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodMiniType<Value>,
  upgrade = (stored: Record<string, unknown>): unknown => stored,
): Promise<Value | null> {
  const parse = (text: string | null): Value | null =>
    text ? schema.parse(upgrade(JSON.parse(text) as Record<string, unknown>)) : null;
  return orElse(store.get(key).then(parse), null, READ_TIMEOUT_MS);
}

/** Resolves to whether the value was stored. */
export function writeJson(store: KeyValueStore, key: string, value: unknown): Promise<boolean> {
  return orElse(
    store.set(key, JSON.stringify(value)).then(() => true),
    false,
  );
}
