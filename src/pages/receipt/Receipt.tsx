import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/use-navigation';
import { useTripStatus } from '../../hooks/use-trips';
import type { Session } from '../../lib/contract/session';
import { billedEndOf, type TripStatus } from '../../lib/display/status';
import { formatDateTime, formatDuration } from '../../lib/display/time';
import { AUTO_OFF_HOURS, count, formatAmount, vehicleName } from '../../lib/display/words';
import { billFor, ratesOf } from '../../lib/domain/billing';
import { formatMoney } from '../../lib/domain/money';
import { referenceOf } from '../../lib/domain/session';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Fact, Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { TRIP_BADGES } from '../shared/badges';
import styles from './Receipt.module.css';

const EXPLANATIONS: Record<TripStatus, string | null> = {
  active: 'Cover is on. The trip is charged when you switch off.',
  ending: 'You have switched off. The amount follows once that has reached us.',
  checking: 'This trip’s latest state has not arrived yet.',
  failed: 'Cover did not start, so this costs nothing.',
  pending: 'Cover is off. We are charging your card.',
  paid: null,
  declined: null,
  charged_back: null,
};

function Working({ session, durationMs }: { session: Session; durationMs: number }): ReactNode {
  const rates = ratesOf(session);
  const bill = billFor(rates, durationMs);
  const capped = bill.byTheDay.minor < bill.byTheHour.minor;
  const note = capped
    ? 'You pay the lower of the two. The cap applies to each 24 hours or part of them.'
    : `Each hour or part of one is billed, up to ${formatMoney(rates.dailyCap)} a day.`;
  return (
    <Group title="How it adds up" note={note}>
      <Fact label="Billed hours">{session.billedHours}</Fact>
      <Fact label={`${count(bill.billedHours, 'hour')} × ${formatMoney(rates.hourlyRate)}`}>
        {capped ? <s>{formatMoney(bill.byTheHour)}</s> : formatMoney(bill.byTheHour)}
      </Fact>
      {capped && (
        <Fact label={`${count(bill.billedDays, 'day')} × ${formatMoney(rates.dailyCap)} cap`}>
          {formatMoney(bill.byTheDay)}
        </Fact>
      )}
      <Fact label="Amount" strong>
        {formatAmount(session.amount, session.currency)}
      </Fact>
    </Group>
  );
}

export function Receipt({ session }: { session: Session }): ReactNode {
  const { open } = useNavigation();
  const status = useTripStatus(session);
  const { refund, currency } = session;
  const startMs = Date.parse(session.startedAt ?? session.requestedAt);
  const endMs = billedEndOf(session, status);

  return (
    <>
      <div className={styles.summary}>
        <VehicleHeading
          type={session.vehicleType}
          name={vehicleName(session)}
          plate={session.plate}
        />
        <div className={styles.total}>
          {(endMs !== null || status === 'failed') && (
            <p className={styles.amount}>{formatAmount(session.amount, currency)}</p>
          )}
          <p role="status">
            <Badge {...TRIP_BADGES[status]} />
          </p>
        </div>
        {EXPLANATIONS[status] && <p className={styles.explanation}>{EXPLANATIONS[status]}</p>}
      </div>
      {status === 'declined' && (
        <Notice
          tone="problem"
          title="Your card was not charged"
          actions={<Button onClick={() => open('add-card')}>Update card</Button>}
        >
          Cover cannot be switched on until this is paid. Add another card and we will try it at
          once.
        </Notice>
      )}
      {refund && (
        <Notice
          title={`${formatAmount(refund.amount, currency)} ${refund.status === 'refunded' ? 'refunded' : 'is being refunded'}`}
        >
          Your card had already been charged when we heard from your phone, so the difference goes
          back to it.
        </Notice>
      )}
      {endMs !== null && session.endReason === 'auto_off' && (
        <Notice title={`Switched off automatically after ${AUTO_OFF_HOURS} hours`} />
      )}
      <Group title="Trip">
        <Fact label={status === 'failed' ? 'Requested' : 'Started'}>{formatDateTime(startMs)}</Fact>
        {endMs !== null && (
          <>
            <Fact label="Ended">{formatDateTime(endMs)}</Fact>
            <Fact label="Duration">{formatDuration(endMs - startMs)}</Fact>
          </>
        )}
        {session.state === 'active' && (
          <Fact label="Hourly rate">{formatAmount(session.hourlyRate, currency)}</Fact>
        )}
        <Fact label="Reference">{referenceOf(session.id)}</Fact>
      </Group>
      {endMs !== null && <Working session={session} durationMs={endMs - startMs} />}
    </>
  );
}
