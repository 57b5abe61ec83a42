import type { ReactNode } from 'react';
import { useKeptTerms } from '../../hooks/requests/use-queries';
import type { Terms } from '../../lib/contract/insurer';
import { Disclosure } from '../../ui/Disclosure';
import { Fact, Group } from '../../ui/Group';
import { LoadStatus } from '../../ui/LoadStatus';
import { TermsList } from '../../ui/TermsList';

export function CurrentTerms({ summary }: { summary: Omit<Terms, 'text'> }): ReactNode {
  const full = useKeptTerms(summary.version);
  return (
    <Group title="Current terms" note="A trip keeps the terms that it started with.">
      <Fact label="Version">{summary.version}</Fact>
      <TermsList {...summary} />
      <LoadStatus what="The full terms" query={full} />
      {full.data && <Disclosure label="Read the full terms">{full.data.text}</Disclosure>}
    </Group>
  );
}
