import type { FunctionComponent } from 'react';
import { onDemand, type OnDemand } from '../ui/on-demand';
import { UnavailablePage, UnavailableSheet } from './launch/Unavailable';

// What loads on demand and has no address of its own. The tabs' screens are in launch/routes.ts.

const preloads: (() => unknown)[] = [];

/** A signed-in rider's screen, loaded on demand, which may use queries. */
export function screen<Props extends object>(
  load: () => Promise<FunctionComponent<Props>>,
  Unavailable: FunctionComponent<Props> = UnavailablePage,
): OnDemand<Props> {
  const part = onDemand(async () => {
    const [View, { withQueries }] = await Promise.all([
      load(),
      import('../hooks/requests/with-queries'),
    ]);
    return withQueries(View);
  }, Unavailable);
  preloads.push(part.preload);
  return part;
}

export function preloadScreens(): void {
  for (const preload of [SignInPage.preload, ...preloads]) preload();
}

export const ActivationSheet = screen(
  async () => (await import('./activation/ActivationSheet')).ActivationSheet,
  UnavailableSheet,
);
export const SignInPage = onDemand(
  async () => (await import('./sign-in/SignInPage')).SignInPage,
  UnavailablePage,
);
export const ProfileStep = screen(async () => (await import('./profile/ProfilePage')).ProfileStep);
export const AddCardStep = screen(async () => (await import('./card/AddCardPage')).AddCardStep);
export const BrowserCardPage = onDemand(
  async () => (await import('./card/BrowserCardPage')).BrowserCardPage,
  UnavailablePage,
);
export const ReplacedPage = onDemand(
  async () => (await import('./launch/ReplacedPage')).ReplacedPage,
  UnavailablePage,
);
