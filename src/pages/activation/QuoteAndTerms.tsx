import type { ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useTerms } from '../../hooks/requests/use-queries';
import type { Quote } from '../../lib/contract/session';
import type { Vehicle } from '../../lib/contract/vehicle';
import { billingNote } from '../../lib/wording/sheet';
import { formatRates, formatSumInsured } from '../../lib/display/quote';
import { formatAmount } from '../../lib/display/words';
import { Disclosure } from '../../ui/Disclosure';
import { Checkbox } from '../../ui/Field';
import { Fact, Group } from '../../ui/Group';
import { LoadStatus } from '../../ui/LoadStatus';
import { TermsList } from '../../ui/TermsList';

interface Props {
  vehicle: Vehicle;
  quote: Quote;
  /** When a renewal would begin. */
  handoverMs: number | null;
  nowMs: number;
}

export function QuoteAndTerms({ vehicle, quote, handoverMs, nowMs }: Props): ReactNode {
  const terms = useTerms(quote.termsVersion);
  const { tax } = useHome().insurer;
  return (
    <>
      <Group title="Rate" note={billingNote(handoverMs, nowMs, tax)}>
        <Fact label="Hourly rate" strong>
          {formatAmount(quote.hourlyRate, quote.currency)}
        </Fact>
        <Fact label="Daily cap">{formatAmount(quote.dailyCap, quote.currency)}</Fact>
      </Group>
      <Group title="Terms">
        <Fact label="Sum insured">{formatSumInsured(vehicle)}</Fact>
        <LoadStatus what="The terms" query={terms} />
        {terms.data && (
          <>
            <TermsList {...terms.data} />
            <Disclosure label="Read the full terms">{terms.data.text}</Disclosure>
          </>
        )}
      </Group>
    </>
  );
}

interface AgreementProps {
  quote: Quote;
  agreed: boolean;
  onAgree: (agreed: boolean) => void;
}

/** Terms that cannot be read cannot be accepted. The rate is repeated, since its own row may be out of view. */
export function Agreement({ quote, agreed, onAgree }: AgreementProps): ReactNode {
  return (
    <Checkbox
      bare
      checked={agreed}
      disabled={!useTerms(quote.termsVersion).data}
      onChange={({ target }) => onAgree(target.checked)}
    >
      {`I accept the terms and this rate: ${formatRates(quote)}`}
    </Checkbox>
  );
}
