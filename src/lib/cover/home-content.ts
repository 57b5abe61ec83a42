import type { Home } from '../contract/home';

export type HomeContent = Omit<Home, 'asOf'>;

/** By their vehicles, which a poll that finds no change leaves as they are. */
const contents = new WeakMap<Home['vehicles'], Home>();

/** The same object for as long as only Home's time moves on, so that a poll redraws no screen. */
export function contentOf(home: Home): HomeContent {
  const known = contents.get(home.vehicles);
  const keys = Object.keys(home) as (keyof Home)[];
  if (known && keys.every((key) => key === 'asOf' || known[key] === home[key])) return known;
  contents.set(home.vehicles, home);
  return home;
}
