import type { ReactNode } from 'react';
import { useMakeDefaultCard, useRetryDebts } from '../../hooks/cards/use-cards';
import { useHome, useToday } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useToast } from '../../hooks/interaction/use-toast';
import { withQueries } from '../../hooks/requests/with-queries';
import { debtText } from '../../lib/wording/debt';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function DebtDetails({ receiptOf }: { receiptOf?: string }): ReactNode {
  const debt = debtText(useHome(), useToday(), receiptOf);
  const { open } = useNavigation();
  const toast = useToast();
  const choice = useMakeDefaultCard();
  const retry = useRetryDebts();
  if (!debt) return null;
  const { kind, title, body, offer, sessionId } = debt;
  // The try may have been made all the same, and then this notice says how it went.
  const onError = ({ message }: Error) => toast(message);

  if (kind === 'trying' || kind === 'delayed') {
    const tryNow = kind === 'delayed' && (
      <Button
        busy={retry.isPending}
        onClick={() => retry.mutate(undefined, { onError, onSuccess: () => toast('Trying again') })}
      >
        Try now
      </Button>
    );
    return <Notice tone="waiting" title={title} body={body} actions={tryNow} />;
  }
  const actions = (
    <>
      {offer && (
        <Button busy={choice.isPending} onClick={() => choice.mutate(offer.cardId, { onError })}>
          {offer.label}
        </Button>
      )}
      <Button onClick={() => open('add-card')}>
        {receiptOf ? 'Update card' : 'Add another card'}
      </Button>
      {!receiptOf && <Button onClick={() => open('receipt', sessionId)}>View receipt</Button>}
    </>
  );
  return <Notice tone="problem" title={title} body={body} actions={actions} />;
}

export const StandaloneDebtDetails = withQueries(DebtDetails);
