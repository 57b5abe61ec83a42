import type { ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useTripSummary } from '../../hooks/trips/use-trips';
import { workingOf } from '../../lib/domain/receipt';
import type { Session } from '../../lib/contract/session';
import { formatDateTime } from '../../lib/display/time';
import { formatAmount, vehicleName } from '../../lib/display/words';
import { formatMoney } from '../../lib/domain/money';
import { referenceOf } from '../../lib/domain/session';
import { formatDuration } from '../../lib/domain/time';
import { Fact, Group, LinkRow } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { DebtDetails } from '../shared/DebtDetails';
import { TripBadge } from '../shared/TripBadge';
import { TripPhotos, TripTerms } from './Evidence';
import styles from './Receipt.module.css';

function Working({ session, durationMs }: { session: Session; durationMs: number }): ReactNode {
  const { lines, note } = workingOf(session, durationMs, formatMoney);
  return (
    <Group title="How it adds up" note={note}>
      <Fact label="Billed hours">{session.billedHours}</Fact>
      {lines.map(({ label, amount, applies }) => (
        <Fact key={label} label={label}>
          {applies ? formatMoney(amount) : <s>{formatMoney(amount)}</s>}
        </Fact>
      ))}
      <Fact label="Amount" strong>
        {formatAmount(session.amount, session.currency)}
      </Fact>
    </Group>
  );
}

export function Receipt({ session }: { session: Session }): ReactNode {
  const { open } = useNavigation();
  const summary = useTripSummary(session);
  const { startMs, endMs, cost, explanation, lines, remarks } = summary;
  const isDebt = useHome().debts.some(({ sessionId }) => sessionId === session.id);
  const hadCover = session.state !== 'failed';

  return (
    <>
      <div className={styles.summary}>
        <VehicleHeading
          type={session.vehicleType}
          name={vehicleName(session)}
          plate={session.plate}
        />
        <div className={styles.total}>
          {cost && <p className={styles.amount}>{formatMoney(cost)}</p>}
          <p role="status">
            <TripBadge summary={summary} />
          </p>
        </div>
        {explanation && <p className={styles.explanation}>{explanation}</p>}
      </div>
      {isDebt && session.chargeStatus !== 'paid' && <DebtDetails onReceipt />}
      {remarks.map(({ title, body }, index) => (
        <Notice key={index} title={title}>
          {body && <bdi>{body}</bdi>}
        </Notice>
      ))}
      <Group title="Trip">
        <Fact label={summary.startLabel}>{formatDateTime(startMs)}</Fact>
        {endMs !== null && (
          <>
            <Fact label="Ended">{formatDateTime(endMs)}</Fact>
            <Fact label="Duration">{formatDuration(endMs - startMs)}</Fact>
          </>
        )}
        {session.state === 'active' && (
          <Fact label="Hourly rate">{formatAmount(session.hourlyRate, session.currency)}</Fact>
        )}
        <Fact label="Reference">
          <span translate="no">{referenceOf(session.id)}</span>
        </Fact>
      </Group>
      {endMs !== null && summary.billed && (
        <Working session={session} durationMs={endMs - startMs} />
      )}
      {lines.length > 0 && (
        <Group title="Payment">
          {lines.map(({ label, amount }) => (
            <Fact key={label} label={label}>
              {formatMoney(amount)}
            </Fact>
          ))}
        </Group>
      )}
      {hadCover && (
        <>
          <Group title="Documents">
            <LinkRow onClick={() => open('certificate', session.id)}>Certificate of cover</LinkRow>
            {endMs !== null && (
              <LinkRow onClick={() => open('receipt-copy', session.id)}>Receipt to print</LinkRow>
            )}
          </Group>
          <TripPhotos session={session} />
          <TripTerms version={session.termsVersion} />
        </>
      )}
    </>
  );
}
