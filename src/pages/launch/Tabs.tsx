import { IonTab, IonTabBar, IonTabButton, IonTabs } from '@ionic/react';
import { CircleUserRound, History, House, Motorbike, type LucideIcon } from 'lucide-react';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { BrowserRouter } from 'react-router-dom';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useBrowserHistory } from '../../hooks/navigation/use-browser-history';
import { useNavigator, useVisits } from '../../hooks/navigation/use-navigation';
import { useHomeOnReminderTap } from '../../hooks/navigation/use-reminder-tap';
import { pathTo, screenIn, tabOf, TABS, type Tab } from '../../lib/navigation/paths';
import { pathFor } from './routes';
import { TabPages } from './TabPages';

const BUTTONS: Record<Tab, [label: string, icon: LucideIcon]> = {
  home: ['Home', House],
  vehicles: ['Vehicles', Motorbike],
  history: ['History', History],
  account: ['Account', CircleUserRound],
};

function TabsInRouter(): ReactNode {
  useBrowserHistory(pathFor);
  useHomeOnReminderTap();
  const navigator = useNavigator();
  const path = useVisits(({ current }) => current?.path ?? '');
  useBackButton('tabs', screenIn(path) ? navigator.goBack : null);

  // A caret outlives its field. Chromium then looks for a place for it in every frame, through
  // every row of a long list.
  useLayoutEffect(() => () => getSelection()?.removeAllRanges(), [path]);

  const bar = useRef<HTMLElement>(null);
  const selected = tabOf(path);
  useLayoutEffect(() => {
    const tabs = bar.current?.closest('ion-tabs');
    if (!tabs || !selected) return;
    const select = (): void => void tabs.select(selected);
    select();
    // IonTabs selects its first tab as it loads, and takes no request while it is busy with one.
    tabs.addEventListener('ionTabsDidChange', select);
    return () => tabs.removeEventListener('ionTabsDidChange', select);
  }, [selected]);

  return (
    <IonTabs>
      {TABS.map((tab) => (
        <IonTab key={tab} tab={tab}>
          <TabPages tab={tab} />
        </IonTab>
      ))}
      <nav ref={bar} slot="bottom" aria-label="Main">
        <IonTabBar>
          {TABS.map((tab) => {
            const [label, Icon] = BUTTONS[tab];
            // Given a bare path, the bar would load it by itself at a tap on the tab in view.
            const href = location.origin + pathTo(tab);
            return (
              <IonTabButton
                key={tab}
                tab={tab}
                href={href}
                selected={tab === selected}
                onClick={() => navigator.openTab(tab)}
              >
                <Icon />
                {label}
              </IonTabButton>
            );
          })}
        </IonTabBar>
      </nav>
    </IonTabs>
  );
}

export function Tabs({ startAt }: { startAt: string }): ReactNode {
  // The router reads the address as it first draws. A redirect after that would hold Home back.
  useState(() => {
    const path = pathFor(startAt);
    if (path !== location.pathname) history.replaceState(null, '', path);
  });
  return (
    <BrowserRouter>
      {/* By this id, Ionic finds what to hide from screen readers while a sheet is open. */}
      <div id="ion-view-container-root">
        <TabsInRouter />
      </div>
    </BrowserRouter>
  );
}
