import type { ReactNode } from 'react';
import type { PublicHelp } from '../../hooks/account/use-public-help';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { onDemand } from '../../ui/on-demand';
import { UnavailablePage } from '../launch/Unavailable';

const PublicHelpPage = onDemand(
  async () => (await import('../help/HelpPage')).PublicHelpPage,
  UnavailablePage,
);

interface Props {
  help: PublicHelp;
  children: ReactNode;
}

/** Draws Help in place of a screen that comes before the tabs, which keeps what was typed in it. */
export function WithHelp({ help: { isOpen, close }, children }: Props): ReactNode {
  useBackButton('screen', isOpen ? close : null);
  return (
    <>
      <div style={{ display: isOpen ? 'none' : 'contents' }}>{children}</div>
      {isOpen && <PublicHelpPage onBack={close} />}
    </>
  );
}
