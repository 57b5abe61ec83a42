/** Durable text by key. A write has been stored once it resolves, and rejects if it has not. */
export interface KeyValueStore {
  /** Null for a key that is missing, or whose value can never be read again. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

export interface DeviceClock {
  /** The phone's date and time, which its owner can set to anything. */
  wallMs(): number;
  /** Never goes back, but starts anew with the app and may stand still while the phone sleeps. */
  monotonicMs(): number;
}
