import type { ReactNode } from 'react';
import { useHome } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { formatAmount } from '../../lib/display/words';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function DebtNotice(): ReactNode {
  const { debts } = useHome();
  const { open } = useNavigation();
  const [first] = debts;
  if (!first) return null;
  const owed = debts.map(({ amount, currency }) => formatAmount(amount, currency)).join(' + ');

  return debts.every((debt) => debt.retrying) ? (
    <Notice tone="waiting" title={`Trying your card for ${owed}`}>
      You can switch cover on again as soon as it is paid.
    </Notice>
  ) : (
    <Notice
      tone="problem"
      title={`${owed} is unpaid`}
      actions={
        <>
          <Button onClick={() => open('add-card')}>Add another card</Button>
          <Button onClick={() => open('receipt', first.sessionId)}>View receipt</Button>
        </>
      }
    >
      Add another card, or try yours again from Account.
    </Notice>
  );
}
