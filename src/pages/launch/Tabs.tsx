import { IonRouterOutlet, IonTabBar, IonTabButton, IonTabs, useIonRouter } from '@ionic/react';
import { IonReactRouter } from '@ionic/react-router';
import { CircleUserRound, History, House, Motorbike, type LucideIcon } from 'lucide-react';
import { useState, type ComponentPropsWithoutRef, type ReactNode } from 'react';
import { Navigate, Route } from 'react-router-dom';
import { useBackButton } from '../../hooks/use-back-button';
import { useNavigation } from '../../hooks/use-navigation';
import { useHomeOnReminderTap } from '../../hooks/use-reminder-tap';
import { useFollowAddress } from '../../hooks/use-visit';
import { pathTo, TABS, type Tab } from '../../lib/navigation/paths';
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

const ROUTES = TABS.flatMap((tab) =>
  [
    [pathTo(tab), ROOTS[tab][2]] as const,
    ...Object.entries(PUSHED).map(([path, page]) => [`${pathTo(tab)}/${path}`, page] as const),
  ].map(([path, page]) => <Route key={path} path={path} element={<VisitedPage page={page} />} />),
);

/** Left alone, the bar would reopen a tab on its last address, even if that visit has ended. */
function TabButton({
  to,
  ...button
}: ComponentPropsWithoutRef<typeof IonTabButton> & { to: string }): ReactNode {
  return <IonTabButton {...button} href={to} />;
}
// How the bar knows its buttons.
TabButton.isTabButton = true;

function TabbedRoutes(): ReactNode {
  const visits = useFollowAddress();
  const { pathname } = useIonRouter().routeInfo;
  const { back } = useNavigation();
  const isRoot = TABS.some((tab) => pathTo(tab) === pathname);
  useBackButton('tabs', isRoot ? null : back);
  useHomeOnReminderTap();

  return (
    <IonTabs>
      <IonRouterOutlet>
        {ROUTES}
        <Route path="*" element={<Navigate to={pathTo('home')} replace />} />
      </IonRouterOutlet>
      <nav slot="bottom" aria-label="Main">
        <IonTabBar>
          {TABS.map((tab) => {
            const [label, Icon] = ROOTS[tab];
            return (
              <TabButton key={tab} tab={tab} href={pathTo(tab)} to={pathToResume(visits, tab)}>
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
