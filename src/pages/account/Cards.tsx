import { Check, CircleX, Clock, CreditCard, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useMakeDefaultCard, useRemoveCard } from '../../hooks/cards/use-cards';
import { useHome, useToday } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import type { Write } from '../../hooks/requests/use-write';
import type { PaymentMethod } from '../../lib/contract/account';
import { cardName, isCardExpired, isCardExpiring, MAX_CARDS } from '../../lib/domain/card';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { FieldError } from '../../ui/Field';
import { ActionRow, Cell, Group } from '../../ui/Group';
import { Inline, Note } from '../../ui/Text';
import styles from './Cards.module.css';

/** As it is printed on the card. */
const monthOf = (date: string): string => `${date.slice(5, 7)}/${date.slice(2, 4)}`;

interface RowProps {
  card: PaymentMethod;
  /** Null unless this is the card that was last asked to be removed. */
  removal: Write<string> | null;
  onRemove: () => void;
}

function CardRow({ card, removal, onRemove }: RowProps): ReactNode {
  const choice = useMakeDefaultCard();
  const name = cardName(card);
  const today = useToday();
  const expired = isCardExpired(card, today);
  const failed = card.status === 'failed' && !expired;
  const { debts } = useHome();
  const trying = card.isDefault && debts.some(({ retrying }) => retrying);
  const declinedAgain = choice.isSuccess && failed && card.isDefault && !trying && debts.length > 0;
  // While a payment is being tried, the notice about it says all that there is to say.
  const canChoose = !expired && !trying && (failed || !card.isDefault);
  const chooseLabel = failed ? 'Retry this card' : 'Make default';
  return (
    <div className={styles.card} role="group" aria-label={name}>
      <Inline spread>
        <Inline>
          <CreditCard />
          {name}
        </Inline>
        <Inline>
          {expired && <Badge label="Expired" tone="problem" icon={CircleX} />}
          {isCardExpiring(card, today) && (
            <Badge label="Expires soon" tone="waiting" icon={Clock} />
          )}
          {failed && !trying && <Badge label="Failed" tone="problem" icon={CircleX} />}
          {card.isDefault && <Badge label="Default" tone="neutral" icon={Check} />}
        </Inline>
      </Inline>
      {card.expiresOn && (
        <Note>
          {expired ? 'Expired' : 'Expires'} {monthOf(card.expiresOn)}
        </Note>
      )}
      <div className={styles.actions}>
        {canChoose && (
          <Button busy={choice.isPending} onClick={() => choice.mutate(card.id)}>
            {chooseLabel}
          </Button>
        )}
        <Button look="destructive" busy={removal?.isPending} onClick={onRemove}>
          Remove
        </Button>
      </div>
      <FieldError>
        {removal?.error?.message ??
          (canChoose ? choice.error?.message : undefined) ??
          (declinedAgain ? 'Declined again. Add another card.' : undefined)}
      </FieldError>
    </div>
  );
}

export function Cards({ editable }: { editable: boolean }): ReactNode {
  const { paymentMethods } = useHome();
  const { open } = useNavigation();
  // Here rather than in the row, which is gone before its question has faded.
  const removal = useRemoveCard();
  const isFull = paymentMethods.length >= MAX_CARDS;
  const [asking, setAsking] = useState<PaymentMethod | null>(null);

  return (
    <>
      <Group title="Payment methods" note="Each trip is charged to your default card when it ends.">
        {paymentMethods.map((card) => (
          <CardRow
            key={card.id}
            card={card}
            removal={removal.variables === card.id ? removal : null}
            onRemove={() => setAsking(card)}
          />
        ))}
        {paymentMethods.length === 0 && (
          <Cell>
            <Note>No card yet. You need one to switch cover on.</Note>
          </Cell>
        )}
        {editable && isFull && (
          <Cell>
            <Note>You can keep {MAX_CARDS} cards. Remove one to add another.</Note>
          </Cell>
        )}
        {editable && !isFull && (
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
