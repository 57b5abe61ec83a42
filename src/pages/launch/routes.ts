import type { FunctionComponent } from 'react';
import { pathTo, screenIn, tabOf, type Destination, type Tab } from '../../lib/navigation/paths';
import { HomePage } from '../home/HomePage';
import { ProofPage } from '../proof/ProofPage';
import { screen } from '../screens';

type Page = FunctionComponent<{ id: string }>;

const VehicleFormPage = screen(
  async () => (await import('../vehicle-form/VehicleFormPage')).VehicleFormPage,
);
const documents = () => import('../documents/DocumentPage');

// Home and the proof of cover load with the tabs, since they must never wait for a signal.
const FIRST_PAGES: Record<Tab, Page> = {
  home: HomePage,
  vehicles: screen(async () => (await import('../vehicles/VehiclesPage')).VehiclesPage),
  history: screen(async () => (await import('../history/HistoryPage')).HistoryPage),
  account: screen(async () => (await import('../account/AccountPage')).AccountPage),
};

const PAGES = new Map<string, Page>(
  Object.entries({
    profile: screen(async () => (await import('../profile/ProfilePage')).ProfilePage),
    'add-card': screen(async () => (await import('../card/AddCardPage')).AddCardPage),
    'add-vehicle': VehicleFormPage,
    delete: screen(async () => (await import('../account/DeletionPage')).DeletionPage),
    help: screen(async () => (await import('../help/HelpPage')).HelpPage),
    email: screen(async () => (await import('../account/EmailPage')).EmailPage),
    export: screen(async () => (await import('../account/ExportPage')).ExportPage),
    vehicle: screen(async () => (await import('../vehicle/VehiclePage')).VehiclePage),
    'edit-vehicle': VehicleFormPage,
    proof: ProofPage,
    receipt: screen(async () => (await import('../receipt/ReceiptPage')).ReceiptPage),
    certificate: screen(async () => (await documents()).CertificatePage),
    'receipt-copy': screen(async () => (await documents()).ReceiptCopyPage),
    statement: screen(async () => (await documents()).StatementPage),
  } satisfies Record<Destination[0], Page>),
);

export function pageAt(path: string): Page | undefined {
  const [tab, name] = [tabOf(path), screenIn(path)];
  return tab && (name === undefined ? FIRST_PAGES[tab] : PAGES.get(name));
}

/** The path that an address opens. One that names no screen opens Home. */
export function pathFor(address: string): string {
  const path = address.replace(/\/$/, '');
  if (path === '/help') return pathTo('account', 'help');
  return pageAt(path) ? path : pathTo('home');
}
