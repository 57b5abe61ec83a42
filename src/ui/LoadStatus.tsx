import type { ReactNode } from 'react';
import { LoadFailure } from './LoadFailure';
import { Loading } from './Spinner';

interface Props {
  /** Begins a sentence, such as "Your profile". */
  what: string;
  query: { isPending: boolean; error: Error | null; refetch: () => unknown };
}

/** Says that something is loading, or why it could not be loaded. */
export function LoadStatus({ what, query: { isPending, error, refetch } }: Props): ReactNode {
  if (error) return <LoadFailure what={what} error={error} onRetry={refetch} />;
  return isPending && <Loading>{`Loading ${what.toLowerCase()}…`}</Loading>;
}
