import type { ReactNode } from 'react';
import { useCoverState } from '../../hooks/cover/use-cover';
import { Notice } from '../../ui/Notice';
import { onDemand } from '../../ui/on-demand';

/** Few launches need it, so it stays out of the first screen's code. */
const Details = onDemand(
  async () => (await import('./DebtDetails')).StandaloneDebtDetails,
  () => <Notice tone="problem" title="A trip is unpaid" />,
);

export function DebtNotice(): ReactNode {
  return useCoverState(({ home }) => Boolean(home?.debts.length)) && <Details />;
}
