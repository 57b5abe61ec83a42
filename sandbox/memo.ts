import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** A small value kept in a JSON file. */
export interface Memo<Value> {
  get(): Value;
  set(value: Value): void;
}

export function openMemo<Value>(path: string, initial: () => Value): Memo<Value> {
  let current: Value;
  function set(value: Value): void {
    // Renamed into place, so that a kill leaves the old value or the new one.
    writeFileSync(`${path}.new`, JSON.stringify(value), { mode: 0o600 });
    renameSync(`${path}.new`, path);
    current = value;
  }
  if (existsSync(path)) current = JSON.parse(readFileSync(path, 'utf8')) as Value;
  else set(initial());
  return { get: () => current, set };
}
