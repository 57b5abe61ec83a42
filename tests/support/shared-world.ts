import { afterAll, beforeAll } from 'vitest';
import { startWorld, type World } from './world';

export const HOUR_S = 3600;
export const DAY_S = 24 * HOUR_S;

export let world: World;

/** Starts the one sandbox that all the tests of a file share. */
export function useWorld(): void {
  beforeAll(async () => void (world = await startWorld()));
  afterAll(() => world.close());
}
