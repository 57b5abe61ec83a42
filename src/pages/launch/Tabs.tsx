import { IonRouterOutlet, IonTabBar, IonTabButton, isPlatform, IonTabs } from '@ionic/react';
import { IonReactRouter } from '@ionic/react-router';
import { CircleUserRound, History, House, Motorbike, type LucideIcon } from 'lucide-react';
import { useState, type ComponentPropsWithoutRef, type ReactNode } from 'react';
import { Navigate, Route, useLocation } from 'react-router-dom';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import {
  useFollowAddress,
  useNavigator,
  useNavigatorState,
} from '../../hooks/navigation/use-navigation';
import { useHomeOnReminderTap } from '../../hooks/navigation/use-reminder-tap';
import { pathTo, tabOf, TABS, type Tab } from '../../lib/navigation/paths';
import { pathToResume } from '../../lib/navigation/visits';
import { HomePage } from '../home/HomePage';
import { ProofPage } from '../proof/ProofPage';
import * as screens from '../screens';
import { VisitedPage, type Page } from './VisitedPage';

const ROOTS: Record<Tab, [label: string, icon: LucideIcon, page: Page]> = {
  home: ['Home', House, HomePage],
  vehicles: ['Vehicles', Motorbike, screens.VehiclesPage],
  history: ['History', History, screens.HistoryPage],
  account: ['Account', CircleUserRound, screens.AccountPage],
};

const PUSHED: Record<string, Page> = {
  profile: screens.ProfilePage,
  'add-card': screens.AddCardPage,
  'add-vehicle': screens.VehicleFormPage,
  delete: screens.DeletionPage,
  help: screens.HelpPage,
  email: screens.EmailPage,
  export: screens.ExportPage,
  'vehicle/:id': screens.VehiclePage,
  'edit-vehicle/:id': screens.VehicleFormPage,
  'proof/:id': ProofPage,
  'receipt/:id': screens.ReceiptPage,
  'certificate/:id': screens.CertificatePage,
  'receipt-copy/:id': screens.ReceiptCopyPage,
  'statement/:id': screens.StatementPage,
};

const route = (path: string, page: Page): ReactNode => (
  <Route key={path} path={path} element={<VisitedPage page={page} />} />
);

const ROOT_ROUTES = TABS.map((tab) => route(pathTo(tab), ROOTS[tab][2]));

const PUSHED_ROUTES = new Map(
  TABS.flatMap((tab) =>
    Object.entries(PUSHED).map(([screen, page]) => {
      const path = `${pathTo(tab)}/${screen}`;
      return [withoutId(path), route(path, page)];
    }),
  ),
);

function withoutId(path: string): string {
  return path.split('/', 3).join('/');
}

/** Ionic goes through its routes several times at each move, so it gets them as they are needed. */
function useRoutes(): ReactNode[] {
  const needed = PUSHED_ROUTES.get(withoutId(useLocation().pathname));
  const [routes, setRoutes] = useState(ROOT_ROUTES);
  if (needed && !routes.includes(needed)) setRoutes([...routes, needed]);
  return routes;
}

type TabButtonProps = ComponentPropsWithoutRef<typeof IonTabButton> & { tab: Tab };

/**
 * Left alone, the bar would reopen a tab on its last address, even if that visit has ended, and a
 * tap on the tab in view would throw typed text away.
 */
function TabButton({ onClick, ...button }: TabButtonProps): ReactNode {
  const { visits, askToLeave } = useNavigatorState((state) => state);
  const isInView = tabOf(visits.current?.path ?? '') === button.tab;
  return (
    <IonTabButton
      {...button}
      href={pathToResume(visits, button.tab)}
      onClick={isInView && askToLeave ? askToLeave : onClick}
    />
  );
}
// How the bar knows its buttons.
TabButton.isTabButton = true;

function TabbedRoutes(): ReactNode {
  useFollowAddress();
  useHomeOnReminderTap();
  const routes = useRoutes();
  const { visits, askToLeave } = useNavigatorState((state) => state);
  const { back } = useNavigator().navigationFrom(visits.current);
  const isRoot = TABS.some((tab) => pathTo(tab) === visits.current?.path);
  useBackButton('tabs', isRoot ? null : (askToLeave ?? back));

  return (
    <IonTabs>
      <IonRouterOutlet swipeGesture={isPlatform('ios') && !askToLeave}>
        {routes}
        <Route path="*" element={<Navigate to={pathTo('home')} replace />} />
      </IonRouterOutlet>
      <nav slot="bottom" aria-label="Main">
        <IonTabBar>
          {TABS.map((tab) => {
            const [label, Icon] = ROOTS[tab];
            return (
              <TabButton key={tab} tab={tab} href={pathTo(tab)}>
                <Icon />
                {label}
              </TabButton>
            );
          })}
        </IonTabBar>
      </nav>
    </IonTabs>
  );
}

export function Tabs({ startAt }: { startAt: Tab | null }): ReactNode {
  // The router reads the address as it first draws. A redirect after that would hold Home back.
  useState(() => startAt && history.replaceState(null, '', pathTo(startAt)));
  return (
    <IonReactRouter>
      <TabbedRoutes />
    </IonReactRouter>
  );
}
