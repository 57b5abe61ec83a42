import { useEffect, useState, type ReactNode } from 'react';
import { TICK_MS } from '../lib/cover/cover';
import { signedOutCover } from '../lib/cover/displayed';
import { MINUTE_MS } from '../lib/domain/time';
import { CARD_PAGE_PATH } from '../lib/navigation/card-link';
import { setUpKeyboard } from '../lib/platform/keyboard';
import { onResume } from '../lib/platform/lifecycle';
import { onDisconnect, onReconnect } from '../lib/platform/network';
import { becomeOnlyTab, isReplacedTab } from '../lib/platform/only-tab';
import { syncReminders } from '../lib/platform/reminders';
import { followColourScheme } from '../lib/platform/status-bar';
import { createServices, ServicesContext, type Services } from './services';

function keepInSync({ cover }: Services): (() => void)[] {
  const sync = () => void cover.sync();
  const timer = setInterval(() => {
    if (document.visibilityState === 'visible') void cover.tick();
  }, TICK_MS);
  // Losing the network is only a hint too: the failed try is what marks cover as unconfirmed.
  return [() => clearInterval(timer), onResume(sync), onReconnect(sync), onDisconnect(sync)];
}

function keepReminding({ cover, clock }: Services): (() => void)[] {
  let last: string | undefined;
  function remind(force: boolean): void {
    const state = cover.getState();
    if (state.phase === 'starting') return;
    const nowMs = clock.now();
    const running = signedOutCover(state, nowMs).filter((entry) => entry.state === 'on');
    // Reminders go by the phone's clock, so they move when its distance from the server's does.
    const wanted = JSON.stringify([running, Math.round((Date.now() - nowMs) / MINUTE_MS)]);
    if (force || wanted !== last) void syncReminders(running, nowMs);
    last = wanted;
  }
  return [cover.subscribe(() => remind(false)), onResume(() => remind(true))];
}

/** Runs the cover logic for as long as the app is open, whoever is signed in. */
export function CoverProvider({ children }: { children: ReactNode }): ReactNode {
  const [services] = useState(createServices);

  useEffect(() => {
    // Neither of these pages has a rider, and both may be open beside the app itself.
    if (isReplacedTab || location.pathname === CARD_PAGE_PATH) return;
    becomeOnlyTab();
    const stops = [...keepInSync(services), ...keepReminding(services), followColourScheme()];
    setUpKeyboard();
    void services.start();
    return () => stops.forEach((stop) => stop());
  }, [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}
