export const TABS = ['home', 'vehicles', 'history', 'account'] as const;
export type Tab = (typeof TABS)[number];

/**
 * Any tab can open these, on its own stack, so that Back returns to where the rider was. The
 * compiler asks for each one's page in `pages/launch/routes.ts`.
 */
export type Destination =
  | [screen: 'profile' | 'add-card' | 'add-vehicle' | 'delete' | 'help' | 'email' | 'export']
  | [screen: 'vehicle' | 'edit-vehicle' | 'proof' | 'receipt', id: string]
  | [screen: 'certificate' | 'receipt-copy' | 'statement', id: string];

export function tabOf(path: string): Tab | undefined {
  return TABS.find((tab) => tab === path.split('/')[1]);
}

/** Undefined for a tab's first screen. */
export const screenIn = (path: string): string | undefined => path.split('/')[2];

/** Which vehicle or trip a screen is about, or '' if it is about none. */
export const idIn = (path: string): string => path.split('/')[3] ?? '';

export function pathTo(tab: Tab, ...destination: Destination | []): string {
  return ['', tab, ...destination].map(encodeURIComponent).join('/');
}
