import type * as z from 'zod/mini';
import type { KeyValueStore } from './ports';

/** A store that takes longer than this has hung, and nothing a rider does may wait on it. */
const STORE_TIMEOUT_MS = 2000;

/** The result of a storage call, or `fallback` when it fails or hangs. */
export function orElse<Value>(call: Promise<Value>, fallback: Value): Promise<Value> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), STORE_TIMEOUT_MS);
    void call.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });
}

export function readJson<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodMiniType<Value>,
): Promise<Value | null> {
  const parse = (text: string | null): Value | null =>
    text ? schema.parse(JSON.parse(text)) : null;
  return orElse(store.get(key).then(parse), null);
}

/** Resolves to whether the value was stored. */
export function writeJson(store: KeyValueStore, key: string, value: unknown): Promise<boolean> {
  return orElse(
    store.set(key, JSON.stringify(value)).then(() => true),
    false,
  );
}
