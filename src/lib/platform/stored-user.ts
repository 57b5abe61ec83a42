import type { KeyValueStore } from '../cover/ports';

export const USER_KEY = 'firebase-user';

export async function hasStoredUser(store: KeyValueStore): Promise<boolean> {
  return (await store.keys()).includes(USER_KEY);
}
