import { Check, CircleX, CreditCard, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useMakeDefaultCard, useRemoveCard } from '../../hooks/use-changes';
import { useHome } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import type { PaymentMethod } from '../../lib/contract/account';
import { cardName } from '../../lib/domain/card';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { FieldError } from '../../ui/Field';
import { ActionRow, Cell, Group } from '../../ui/Group';
import { Inline, Note } from '../../ui/Text';
import styles from './Cards.module.css';

function CardRow({ card, onRemove }: { card: PaymentMethod; onRemove: Removal }): ReactNode {
  const choice = useMakeDefaultCard();
  const name = cardName(card);
  const failed = card.status === 'failed';
  const { debts } = useHome();
  const trying = card.isDefault && debts.some(({ retrying }) => retrying);
  const declinedAgain = choice.isSuccess && failed && card.isDefault && !trying;
  const chooseLabel = failed ? 'Retry this card' : 'Make default';
  return (
    <div className={styles.card} role="group" aria-label={name}>
      <Inline spread>
        <Inline>
          <CreditCard />
          {name}
        </Inline>
        <Inline>
          {failed && <Badge label="Failed" tone="problem" icon={CircleX} />}
          {card.isDefault && <Badge label="Default" tone="neutral" icon={Check} />}
        </Inline>
      </Inline>
      <div className={styles.actions}>
        {(failed || !card.isDefault) && (
          <Button busy={choice.isPending || trying} onClick={() => choice.mutate(card.id)}>
            {trying ? 'Trying this card…' : chooseLabel}
          </Button>
        )}
        <Button look="destructive" busy={onRemove.busy} onClick={onRemove.ask}>
          Remove
        </Button>
      </div>
      <FieldError>
        {onRemove.failure ??
          choice.error?.message ??
          (declinedAgain ? 'Declined again. Add another card.' : undefined)}
      </FieldError>
    </div>
  );
}

interface Removal {
  ask: () => void;
  busy: boolean;
  failure?: string;
}

export function Cards({ editable }: { editable: boolean }): ReactNode {
  const { paymentMethods } = useHome();
  const { open } = useNavigation();
  // Here rather than in the row, which is gone before its question has faded.
  const removal = useRemoveCard();
  const [asking, setAsking] = useState<PaymentMethod | null>(null);

  return (
    <>
      <Group title="Payment methods" note="Each trip is charged to your default card when it ends.">
        {paymentMethods.map((card) => {
          const own = removal.variables === card.id ? removal : null;
          const onRemove = {
            ask: () => setAsking(card),
            busy: own?.isPending ?? false,
            failure: own?.error?.message,
          };
          return <CardRow key={card.id} card={card} onRemove={onRemove} />;
        })}
        {paymentMethods.length === 0 && (
          <Cell>
            <Note>No card yet. You need one to switch cover on.</Note>
          </Cell>
        )}
        {editable && (
          <ActionRow icon={Plus} onClick={() => open('add-card')}>
            Add card
          </ActionRow>
        )}
      </Group>
      {asking && (
        <Confirm
          title="Remove this card?"
          message={`${cardName(asking)} will not be charged for any new trip.`}
          confirmLabel="Remove card"
          onConfirm={() => removal.mutate(asking.id)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
