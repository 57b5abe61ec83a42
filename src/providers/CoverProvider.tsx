import { useLayoutEffect, useState, type ReactNode } from 'react';
import { TICK_MS } from '../lib/cover/cover';
import { CARD_PAGE_PATH } from '../lib/navigation/card-link';
import { isNative } from '../lib/platform/host';
import { setUpKeyboard } from '../lib/platform/keyboard';
import { onResume } from '../lib/platform/lifecycle';
import { onNetworkChange } from '../lib/platform/network';
import { becomeOnlyTab, isReplacedTab } from '../lib/platform/only-tab';
import { isSiteDataBlocked } from '../lib/platform/site-data';
import { followColourScheme } from '../lib/platform/status-bar';
import { createServices, ServicesContext, type Services } from './services';

function keepInSync({ cover }: Services): (() => void)[] {
  const sync = () => void cover.sync();
  const timer = setInterval(() => {
    if (document.visibilityState === 'visible') void cover.tick();
  }, TICK_MS);
  // Losing the network is only a hint too: the failed try is what marks cover as unconfirmed.
  return [() => clearInterval(timer), onResume(sync), onNetworkChange(sync)];
}

function keepReminding({ cover, clock }: Services): () => void {
  if (!isNative) return () => undefined;
  const started = import('../lib/platform/reminders').then((reminders) =>
    reminders.keepReminding(cover, clock),
  );
  return () => void started.then((stop) => stop());
}

/** Runs the cover logic for as long as the app is open, whoever is signed in. */
export function CoverProvider({ children }: { children: ReactNode }): ReactNode {
  const [services] = useState(createServices);

  // A plain effect would wait for an empty frame to be drawn before it read storage.
  useLayoutEffect(() => {
    // None of these pages has a rider, and each may be open beside the app itself.
    if (isReplacedTab || isSiteDataBlocked || location.pathname === CARD_PAGE_PATH) return;
    becomeOnlyTab();
    const stops = [...keepInSync(services), keepReminding(services), followColourScheme()];
    setUpKeyboard();
    void services.start();
    return () => stops.forEach((stop) => stop());
  }, [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}
