import {
  IonPage,
  IonRouterOutlet,
  IonTabBar,
  IonTabButton,
  IonTabs,
  useIonRouter,
} from '@ionic/react';
import { IonReactRouter } from '@ionic/react-router';
import { CircleUserRound, History, House, Motorbike, type LucideIcon } from 'lucide-react';
import { useEffect, useState, type FunctionComponent, type ReactNode } from 'react';
import { Navigate, Route, useParams } from 'react-router-dom';
import { useBackButton } from '../../hooks/use-back-button';
import { useNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useOnReturn } from '../../hooks/use-view';
import { pathTo, TABS, type Tab } from '../../lib/navigation/paths';
import { HomePage } from '../home/HomePage';
import { ProofPage } from '../proof/ProofPage';
import * as screens from '../screens';

type Page = FunctionComponent<{ id: string }>;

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
  'vehicle/:id': screens.VehiclePage,
  'edit-vehicle/:id': screens.VehicleFormPage,
  'proof/:id': ProofPage,
  'receipt/:id': screens.ReceiptPage,
};

function RoutedPage({ page: Content }: { page: Page }): ReactNode {
  const { cover } = useServices();
  const { id = '' } = useParams();
  useOnReturn(() => void cover.refresh());
  useEffect(() => {
    // Until then, the launch's own call is still under way or being retried.
    if (cover.getState().fresh) void cover.refresh();
  }, [cover]);
  return (
    <IonPage>
      <Content key={id} id={id} />
    </IonPage>
  );
}

const ROUTES = TABS.flatMap((tab) =>
  [
    [pathTo(tab), ROOTS[tab][2]] as const,
    ...Object.entries(PUSHED).map(([path, page]) => [`${pathTo(tab)}/${path}`, page] as const),
  ].map(([path, page]) => <Route key={path} path={path} element={<RoutedPage page={page} />} />),
);

function TabbedRoutes(): ReactNode {
  const { pathname } = useIonRouter().routeInfo;
  const { back } = useNavigation();
  const isRoot = TABS.some((tab) => pathTo(tab) === pathname);
  useBackButton('tabs', isRoot ? null : back);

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
              <IonTabButton key={tab} tab={tab} href={pathTo(tab)}>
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

export function Tabs({ startAt }: { startAt: Tab | null }): ReactNode {
  // The router reads the address as it first draws. A redirect after that would hold Home back.
  useState(() => startAt && history.replaceState(null, '', pathTo(startAt)));
  return (
    <IonReactRouter>
      <TabbedRoutes />
    </IonReactRouter>
  );
}
