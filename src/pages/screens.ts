import type { FunctionComponent } from 'react';
import { onDemand, type OnDemand } from '../ui/on-demand';
import { UnavailableNotices } from './home/UnavailableNotices';
import { UnavailablePage, UnavailableSheet } from './launch/Unavailable';

// Home, the proof of cover and all that switches off are not here: they load with the tabs.

const preloads: (() => unknown)[] = [];

/** A signed-in rider's screen, which may use queries. */
function screen<Props extends object>(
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
export const CoverNotices = screen(
  async () => (await import('./home/CoverNotices')).CoverNotices,
  UnavailableNotices,
);
export const LostCoverNotices = screen(
  async () => (await import('./home/CoverNotices')).LostCoverNotices,
  UnavailableNotices,
);
export const ReceiptPage = screen(async () => (await import('./receipt/ReceiptPage')).ReceiptPage);
export const SignInPage = onDemand(
  async () => (await import('./sign-in/SignInPage')).SignInPage,
  UnavailablePage,
);
export const VehiclesPage = screen(
  async () => (await import('./vehicles/VehiclesPage')).VehiclesPage,
);
export const VehiclePage = screen(async () => (await import('./vehicle/VehiclePage')).VehiclePage);
export const VehicleFormPage = screen(
  async () => (await import('./vehicle-form/VehicleFormPage')).VehicleFormPage,
);
export const HistoryPage = screen(async () => (await import('./history/HistoryPage')).HistoryPage);
const documents = () => import('./documents/DocumentPage');
export const CertificatePage = screen(async () => (await documents()).CertificatePage);
export const ReceiptCopyPage = screen(async () => (await documents()).ReceiptCopyPage);
export const StatementPage = screen(async () => (await documents()).StatementPage);
export const AccountPage = screen(async () => (await import('./account/AccountPage')).AccountPage);
export const HelpPage = screen(async () => (await import('./help/HelpPage')).HelpPage);
export const EmailPage = screen(async () => (await import('./account/EmailPage')).EmailPage);
export const ExportPage = screen(async () => (await import('./account/ExportPage')).ExportPage);
export const DeletionPage = screen(
  async () => (await import('./account/DeletionPage')).DeletionPage,
);
export const ProfilePage = screen(async () => (await import('./profile/ProfilePage')).ProfilePage);
export const ProfileStep = screen(async () => (await import('./profile/ProfilePage')).ProfileStep);
export const AddCardPage = screen(async () => (await import('./card/AddCardPage')).AddCardPage);
export const AddCardStep = screen(async () => (await import('./card/AddCardPage')).AddCardStep);
export const BrowserCardPage = onDemand(
  async () => (await import('./card/BrowserCardPage')).BrowserCardPage,
  UnavailablePage,
);
export const ReplacedPage = onDemand(
  async () => (await import('./launch/ReplacedPage')).ReplacedPage,
  UnavailablePage,
);
