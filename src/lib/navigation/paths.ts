export const TABS = ['home', 'vehicles', 'history', 'account'] as const;
export type Tab = (typeof TABS)[number];

/** Any tab can open these, on its own stack, so that Back returns to where the rider was. */
export type Destination =
  | [screen: 'profile' | 'add-card' | 'add-vehicle' | 'delete' | 'help' | 'email' | 'export']
  | [screen: 'vehicle' | 'edit-vehicle' | 'proof' | 'receipt', id: string]
  | [screen: 'certificate' | 'receipt-copy' | 'statement', id: string];

export function tabOf(pathname: string): Tab | undefined {
  return TABS.find((tab) => tab === pathname.split('/')[1]);
}

export function pathTo(tab: Tab, ...destination: Destination | []): string {
  return ['', tab, ...destination].map(encodeURIComponent).join('/');
}
