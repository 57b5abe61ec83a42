import type { ReactNode } from 'react';
import { useKeptTerms } from '../../hooks/requests/use-queries';
import type { Terms } from '../../lib/contract/insurer';
import { Disclosure } from '../../ui/Disclosure';
import { Fact, Group } from '../../ui/Group';
import { LoadFailure } from '../../ui/LoadFailure';
import { Loading } from '../../ui/Spinner';
import { TermsList } from '../../ui/TermsList';

export function CurrentTerms({ summary }: { summary: Omit<Terms, 'text'> }): ReactNode {
  const { data, error, isPending, refetch } = useKeptTerms(summary.version);
  return (
    <Group title="Current terms" note="A trip keeps the terms that it started with.">
      <Fact label="Version">{summary.version}</Fact>
      <TermsList {...summary} />
      {isPending && <Loading>Loading the full terms…</Loading>}
      {error && <LoadFailure what="The full terms" error={error} onRetry={refetch} />}
      {data && <Disclosure label="Read the full terms">{data.text}</Disclosure>}
    </Group>
  );
}
