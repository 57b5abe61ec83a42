import type { FunctionComponent } from 'react';
import { pathTo, screenIn, tabOf, type Destination, type Tab } from '../../lib/navigation/paths';
import { HomePage } from '../home/HomePage';
import { ProofPage } from '../proof/ProofPage';
import * as screens from '../screens';

export type Page = FunctionComponent<{ id: string }>;

const FIRST_PAGES: Record<Tab, Page> = {
  home: HomePage,
  vehicles: screens.VehiclesPage,
  history: screens.HistoryPage,
  account: screens.AccountPage,
};

const PAGES = new Map<string, Page>(
  Object.entries({
    profile: screens.ProfilePage,
    'add-card': screens.AddCardPage,
    'add-vehicle': screens.VehicleFormPage,
    delete: screens.DeletionPage,
    help: screens.HelpPage,
    email: screens.EmailPage,
    export: screens.ExportPage,
    vehicle: screens.VehiclePage,
    'edit-vehicle': screens.VehicleFormPage,
    proof: ProofPage,
    receipt: screens.ReceiptPage,
    certificate: screens.CertificatePage,
    'receipt-copy': screens.ReceiptCopyPage,
    statement: screens.StatementPage,
  } satisfies Record<Destination[0], Page>),
);

export function pageAt(path: string): Page | undefined {
  const [tab, screen] = [tabOf(path), screenIn(path)];
  return tab && (screen === undefined ? FIRST_PAGES[tab] : PAGES.get(screen));
}

/** The path that an address opens. One that names no screen opens Home. */
export function pathFor(address: string): string {
  const path = address.replace(/\/$/, '');
  if (path === '/help') return pathTo('account', 'help');
  return pageAt(path) ? path : pathTo('home');
}
