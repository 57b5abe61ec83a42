import type { ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useTripSummary } from '../../hooks/trips/use-trips';
import type { Session } from '../../lib/contract/session';
import { formatSumInsured } from '../../lib/display/quote';
import { formatDateTime } from '../../lib/display/time';
import { formatAmount } from '../../lib/display/words';
import type { MoneyLine } from '../../lib/domain/breakdown';
import { formatMoney } from '../../lib/domain/money';
import type { ReceiptText } from '../../lib/domain/receipt';
import { referenceOf } from '../../lib/domain/session';
import { formatDuration } from '../../lib/domain/time';
import { Fact, Group, LinkRow } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Note } from '../../ui/Text';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { DebtDetails } from '../shared/DebtDetails';
import { TripBadge } from '../shared/TripBadge';
import { TripPhotos, TripTerms } from './Evidence';
import styles from './Receipt.module.css';

const factOf = ({ label, text, isTotal }: MoneyLine): ReactNode => (
  <Fact key={label} label={label} strong={isTotal} inSum>
    {text}
  </Fact>
);

function Sums({ session, receipt }: { session: Session; receipt: ReceiptText }): ReactNode {
  const { working, cost, payment, taxNote } = receipt;
  return (
    <>
      {working && (
        <Group title="How it adds up" note={[working.note, taxNote].join(' ').trim()}>
          <Fact label="Billed hours">{session.billedHours}</Fact>
          {working.lines.map(({ label, text, applies }) => (
            <Fact key={label} label={label} inSum>
              {applies ? text : <s>{text}</s>}
            </Fact>
          ))}
          {cost.map((line, at) => factOf({ ...line, isTotal: line.isTotal || at === 0 }))}
        </Group>
      )}
      {payment.length > 0 && <Group title="Payment">{payment.map(factOf)}</Group>}
    </>
  );
}

export function Receipt({ session }: { session: Session }): ReactNode {
  const { open } = useNavigation();
  const summary = useTripSummary(session);
  const { startMs, endMs, receipt, explanation, remarks } = summary;
  const { debts, insurer } = useHome();
  const isDebt = debts.some(({ sessionId }) => sessionId === session.id);
  const hadCover = session.state !== 'failed';

  return (
    <>
      <div className={styles.summary}>
        <VehicleHeading type={session.vehicleType} of={session} />
        <div className={styles.total}>
          {receipt && <p className={styles.amount}>{formatMoney(receipt.amount)}</p>}
          <p role="status">
            <TripBadge kind={summary.kind} label={summary.label} />
          </p>
        </div>
        {explanation && <Note>{explanation}</Note>}
      </div>
      {isDebt && session.chargeStatus !== 'paid' && <DebtDetails receiptOf={session.id} />}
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
        {hadCover && <Fact label="Sum insured">{formatSumInsured(session)}</Fact>}
        <Fact label="Reference">
          <span translate="no">{referenceOf(session.id)}</span>
        </Fact>
      </Group>
      {receipt && <Sums session={session} receipt={receipt} />}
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
      {insurer.legalText && (
        <Note>
          <bdi className={styles.legal}>{insurer.legalText}</bdi>
        </Note>
      )}
    </>
  );
}
